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
import { SurveyFigures } from './survey-figures';

type ResultImageProps = { test: Test; events: readonly TestEvent[]; onBack: () => void };

function describeMethod({ type, driveMode, speedResult }: Test): string {
  if (driveMode !== null) return DRIVE_MODE_LABELS[driveMode];
  if (speedResult === null) return `${TEST_TYPE_PRESENTATIONS[type].label} survey`;
  // People often name a custom server after its address, so the name is private too.
  const serverName = speedResult.isBuiltInServer ? speedResult.serverName : 'Custom server';
  return `${speedResult.mode.toUpperCase()} · ${serverName}`;
}

function ResultImage({ test, events, onBack }: ResultImageProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const title = getTestTitle(test);
  const imageSharing = useShareImage(title, test.startedAt);
  const { type, networkType, speedResult, surveySummary, roomSummary } = test;

  return (
    <ImagePreviewScreen {...imageSharing} caption={formatDateTime(test.startedAt)} onBack={onBack}>
      <View style={styles.heading}>
        <Text variant="metricSmall">{title}</Text>
        <Text variant="caption" color="secondary">
          {`${NETWORK_PRESENTATIONS[networkType].label} · ${describeMethod(test)}`}
        </Text>
      </View>
      {speedResult && (
        <SpeedFigures result={speedResult} networkType={networkType} events={events} />
      )}
      {type !== 'speed' && surveySummary && (
        <SurveyFigures type={type} summary={surveySummary} room={roomSummary} events={events} />
      )}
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
