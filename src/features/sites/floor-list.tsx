import type { ReactElement } from 'react';

import { FloorRow } from '@/components/domain/floor-plan/floor-row';
import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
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
          <FloorLink key={entry.floor.id} {...entry} />
        ))}
      </ListCard>
    </Section>
  );
}
