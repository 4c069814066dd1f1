import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionLabel } from '@/components/domain/speed-result/direction-label';
import { DIRECTION_PRESENTATIONS } from '@/components/domain/speed-result/direction-presentation';
import { Text } from '@/components/ui/text';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useFormatters } from '@/hooks/app-context';
import type { TransferDirection } from '@/modules/model/speed-result';

import { EasedSpeed } from './eased-speed';
import { useProgress } from './use-progress';

type LiveSpeedProps = { direction: TransferDirection };

function LiveSpeed({ direction }: LiveSpeedProps): ReactElement {
  const { noun } = DIRECTION_PRESENTATIONS[direction];
  const liveMbps = useProgress('liveMbps');
  const { text, unit } = useFormatters().formatSpeed(liveMbps);
  const variant = useIsCompactHeight() ? 'metricExtraLarge' : 'metricHero';

  return (
    <View accessible aria-label={`Current ${noun} speed: ${text}`} style={styles.speed}>
      {liveMbps === null ? (
        <Text variant={variant} color="secondary">
          {text}
        </Text>
      ) : (
        <EasedSpeed mbps={liveMbps} variant={variant} />
      )}
      <Text variant="bodyLarge" color="secondary">
        {liveMbps === null ? 'Getting ready…' : unit}
      </Text>
    </View>
  );
}

/** The current speed as the screen's large number. */
export function LiveSpeedReading({ direction }: LiveSpeedProps): ReactElement {
  return (
    <View style={styles.reading}>
      <DirectionLabel direction={direction} variant="button" />
      <LiveSpeed direction={direction} />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  speed: { alignItems: 'center', alignSelf: 'stretch' },
});
