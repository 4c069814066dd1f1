import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DirectionLabel } from '@/components/domain/speed-result/direction-label';
import { DIRECTION_PRESENTATIONS } from '@/components/domain/speed-result/direction-presentation';
import { Card } from '@/components/ui/card';
import { MetricValue } from '@/components/ui/metric';
import { LabelledProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters, useStores } from '@/hooks/app-context';

const TITLE = 'Measuring speed';

/** The running speed sample. Leaving the screen skips it, because the phone may leave the room. */
export function RoomSpeedProgress(): ReactElement {
  const { roomResultStore } = useStores();
  const { formatSpeed } = useFormatters();
  const progress = useStore(roomResultStore, (state) => state.progress);
  const direction = progress?.direction ?? 'download';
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
      <LabelledProgressBar
        label={TITLE}
        ratio={progress?.completedRatio ?? 0}
        tone={DIRECTION_PRESENTATIONS[direction].tone}
      />
    </Card>
  );
}
