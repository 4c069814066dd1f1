import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InsightPrompt } from '@/components/domain/insight-prompt';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeadZones } from '@/hooks/use-dead-zones';
import { isFrequentZone } from '@/modules/analysis/dead-zones/dead-zones';

import { describeProgress } from './trip-load-progress';
import { useFirstTripPrompt } from './use-first-trip-prompt';

function ZoneCount({ zoneCount }: { zoneCount: number }): ReactElement {
  return (
    <View style={styles.zoneCount}>
      <Text variant="heading" color="poor">
        {useFormatters().formatInteger(zoneCount)}
      </Text>
      <Text variant="caption" color="secondary">
        recurring
      </Text>
    </View>
  );
}

/** The Insights section for walks and drives. */
export function RoadSection(): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const prompt = useFirstTripPrompt();
  const { analysis, ...tripLoad } = useDeadZones();
  const zoneCount = analysis?.zones.filter(isFrequentZone).length ?? 0;

  return (
    <Section title="On the road">
      {analysis?.tripCount === 0 && tripLoad.unreadableCount === 0 ? (
        <InsightPrompt {...prompt} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon={MapPinOff} tone={zoneCount > 0 ? 'poor' : 'accent'} />}
            title="Dead zones"
            subtitle={
              analysis === null
                ? describeProgress(formatters, tripLoad)
                : `${analysis.zones.length > 0 ? 'From' : 'None in'} ${formatters.formatCount(analysis.tripCount, 'trip')}`
            }
            trailing={zoneCount > 0 ? <ZoneCount zoneCount={zoneCount} /> : undefined}
            onPress={() => navigation.navigate('DeadZones')}
          />
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  zoneCount: { alignItems: 'flex-end' },
});
