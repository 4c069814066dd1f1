import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloorRow } from '@/components/domain/floor-plan/floor-row';
import { FloorMenuButton } from '@/components/domain/sites/floor-menu-button';
import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { spacing } from '@/components/ui/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import type { SurveyedFloor } from '@/modules/sites/surveyed-floors';

function FloorLink({ floor, test }: SurveyedFloor): ReactElement {
  const navigation = useAppNavigation();
  const canEdit = useCanEditRecord(floor);
  if (test !== null) {
    return (
      <FloorRow
        test={test}
        title={floor.name}
        onPress={() => navigation.push('TestDetail', { testId: test.id })}
      />
    );
  }

  const openSetup = (): void =>
    navigation.push('SurveySetup', {
      surveyType: 'floorPlan',
      siteId: floor.siteId,
      floorId: floor.id,
    });
  return (
    <ListRow
      leading={<IconTile icon={TEST_TYPE_PRESENTATIONS.floorPlan.icon} />}
      title={floor.name}
      subtitle="Not surveyed yet"
      trailing={null}
      onPress={canEdit ? openSetup : undefined}
    />
  );
}

export function FloorList({ floors }: { floors: readonly SurveyedFloor[] }): ReactElement | null {
  if (floors.length === 0) return null;
  return (
    <Section title="Floors">
      <ListCard>
        {floors.map((entry) => (
          <View key={entry.floor.id} style={styles.row}>
            <View style={styles.link}>
              <FloorLink {...entry} />
            </View>
            <FloorMenuButton floor={entry.floor} />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.medium },
  link: { flex: 1 },
});
