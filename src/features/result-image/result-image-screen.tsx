import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImagePreviewScreen } from '@/components/domain/analysis/image-preview-screen';
import { useFormatters } from '@/components/domain/formatters-context';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { TestLoadingScreen } from '@/components/domain/test-loading-screen';
import { DRIVE_MODE_LABELS, TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useShareImage } from '@/hooks/use-share-image';
import { useTest } from '@/hooks/use-test';
import { useTestEvents } from '@/hooks/use-test-events';
import { getTestTitle } from '@/modules/format/test-title';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import { SpeedFigures } from './speed-figures';
import { RoomFigures, RouteFigures, SurveyFigures } from './survey-figures';

type ResultImageProps = { test: Test; events: readonly TestEvent[]; onBack: () => void };

function describeMethod(test: Test): string {
  if (test.type === 'drive') return DRIVE_MODE_LABELS[test.driveMode];
  if (test.type !== 'speed') return `${TEST_TYPE_PRESENTATIONS[test.type].label} survey`;
  const { mode, isBuiltInServer, serverName } = test.speedResult;
  // People often name a custom server after its address, so the name is private too.
  return `${mode.toUpperCase()} · ${isBuiltInServer ? serverName : 'Custom server'}`;
}

function renderTypeFigures(test: Test, events: readonly TestEvent[]): ReactElement {
  switch (test.type) {
    case 'speed':
      return (
        <SpeedFigures result={test.speedResult} networkType={test.networkType} events={events} />
      );
    case 'coverage':
    case 'drive':
      return <RouteFigures summary={test.surveySummary} events={events} />;
    case 'room':
      return <RoomFigures room={test.roomSummary} />;
  }
}

function ResultImage({ test, events, onBack }: ResultImageProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const title = getTestTitle(test);
  const imageSharing = useShareImage(title, test.startedAt);

  return (
    <ImagePreviewScreen {...imageSharing} caption={formatDateTime(test.startedAt)} onBack={onBack}>
      <View style={styles.heading}>
        <Text variant="metricSmall">{title}</Text>
        <Text variant="caption" color="secondary">
          {`${NETWORK_PRESENTATIONS[test.networkType].label} · ${describeMethod(test)}`}
        </Text>
      </View>
      {test.type !== 'speed' && <SurveyFigures summary={test.surveySummary} />}
      {renderTypeFigures(test, events)}
    </ImagePreviewScreen>
  );
}

export function ResultImageScreen({ route, navigation }: ScreenProps<'ResultImage'>): ReactElement {
  const test = useTest(route.params.testId);
  const { data: events, isError, refetch } = useTestEvents(route.params.testId);
  if (test && events) return <ResultImage test={test} events={events} onBack={navigation.goBack} />;
  return (
    <TestLoadingScreen
      title="Share as image"
      isDeleted={test === null}
      isError={isError}
      onBack={navigation.goBack}
      onRetry={() => void refetch()}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.tiny },
});
