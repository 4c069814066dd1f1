import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DirectionLabel } from '@/components/domain/speed-result/direction-label';
import { DIRECTION_PRESENTATIONS } from '@/components/domain/speed-result/direction-presentation';
import { Card } from '@/components/ui/card';
import { MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { radii, useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters, useStores } from '@/hooks/app-context';

const TITLE = 'Measuring speed';

/** The running speed sample. Leaving the screen skips it, because the phone may leave the room. */
export function RoomSpeedProgress(): ReactElement {
  const { roomResultStore } = useStores();
  const { formatSpeed } = useFormatters();
  const { colors, tones } = useTheme();
  const progress = useStore(roomResultStore, (state) => state.progress);
  const direction = progress?.direction ?? 'download';
  const completedPercent = Math.round((progress?.completedRatio ?? 0) * 100);
  const backgroundColor = tones[DIRECTION_PRESENTATIONS[direction].tone].fill;
  useAnnouncement(TITLE);
  useFocusEffect(useCallback(() => roomResultStore.getState().skipSpeedSample, [roomResultStore]));

  return (
    <Card>
      <View>
        <Text variant="heading" role="heading">
          {TITLE}
        </Text>
        <Text color="secondary">
          {progress?.isServerBusy
            ? 'The server is busy. Waiting for a turn…'
            : 'The survey is saved. Stay here for a few seconds.'}
        </Text>
      </View>
      <View>
        <DirectionLabel direction={direction} variant="label" />
        <MetricValue quantity={formatSpeed(progress?.liveMbps ?? null)} variant="metricLarge" />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={TITLE}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={completedPercent}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.track, { backgroundColor, width: `${completedPercent}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, height: 4 },
});
