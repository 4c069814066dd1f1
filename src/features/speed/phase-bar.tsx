import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/text';
import { radii, spacing, useTheme } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import type { SpeedTestPhase } from '@/modules/speed-test/progress';

import { useProgress } from './use-progress';

const PHASE_LABELS: Record<SpeedTestPhase, string> = {
  latency: 'Latency',
  download: 'Download',
  upload: 'Upload',
  router: 'Router',
};
const FILL_TIMING = { duration: 250, easing: Easing.linear };

type PhaseSegmentProps = { phase: SpeedTestPhase; isCurrent: boolean; completedRatio: number };

function PhaseSegment({ phase, isCurrent, completedRatio }: PhaseSegmentProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fill } = phase === 'upload' ? tones.upload : tones.accent;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(completedRatio, FILL_TIMING) }],
  }));

  return (
    <View style={styles.segment}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View style={[styles.fill, { backgroundColor: fill }, fillStyle]} />
      </View>
      <Text variant={isCurrent ? 'label' : 'caption'} color={isCurrent ? 'primary' : 'secondary'}>
        {PHASE_LABELS[phase]}
      </Text>
    </View>
  );
}

export function PhaseBar({ currentPhase }: { currentPhase: SpeedTestPhase }): ReactElement {
  const phases = useProgress('phases') ?? [];
  const phaseRatio = useProgress('phaseRatio') ?? 0;
  const currentIndex = phases.indexOf(currentPhase);
  const label = `${PHASE_LABELS[currentPhase]}, step ${currentIndex + 1} of ${phases.length}`;
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.bar}>
      {phases.map((phase, index) => (
        <PhaseSegment
          key={phase}
          phase={phase}
          isCurrent={phase === currentPhase}
          completedRatio={Math.min(1, Math.max(0, currentIndex + phaseRatio - index))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: spacing.small },
  segment: { flexGrow: 1, gap: 6, minWidth: '23%' },
  track: { borderRadius: radii.full, height: 4, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
