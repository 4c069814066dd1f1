import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/hooks/app-context';
import type { SpeedTestPhase, SpeedTestProgress } from '@/modules/measurement/speed-test/progress';

import { useProgress } from './use-progress';

const PHASE_LABELS: Record<SpeedTestPhase, string> = {
  latency: 'Latency',
  download: 'Download',
  upload: 'Upload',
  router: 'Router',
};
const FILL_TIMING = { duration: 250, easing: Easing.linear };

function getCompletedRatio(progress: SpeedTestProgress | null, phase: SpeedTestPhase): number {
  if (progress === null) return 1;
  if (phase === progress.phase) return progress.phaseRatio;
  return progress.phases.indexOf(phase) < progress.phases.indexOf(progress.phase) ? 1 : 0;
}

type PhaseSegmentProps = { phase: SpeedTestPhase; isCurrent: boolean };

/** Fills without rendering, because a render between two timed round trips delays the second. */
function PhaseSegment({ phase, isCurrent }: PhaseSegmentProps): ReactElement {
  const { speedTestStore } = useStores();
  const { colors, tones } = useTheme();
  const { fill } = phase === 'upload' ? tones.upload : tones.accent;
  const completedRatio = useSharedValue(
    getCompletedRatio(speedTestStore.getState().progress, phase),
  );
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: completedRatio.get() }] }));

  useEffect(
    () =>
      speedTestStore.subscribe(({ progress }, previousState) => {
        const ratio = getCompletedRatio(progress, phase);
        if (ratio === getCompletedRatio(previousState.progress, phase)) return;
        completedRatio.set(withTiming(ratio, FILL_TIMING));
      }),
    [speedTestStore, completedRatio, phase],
  );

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
  const stepNumber = phases.indexOf(currentPhase) + 1;
  const label = `${PHASE_LABELS[currentPhase]}, step ${stepNumber} of ${phases.length}`;
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.bar}>
      {phases.map((phase) => (
        <PhaseSegment key={phase} phase={phase} isCurrent={phase === currentPhase} />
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
