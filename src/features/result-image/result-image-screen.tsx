import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImagePreviewScreen } from '@/components/domain/image-preview-screen';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { MODE_LABELS } from '@/components/domain/speed-result/options-presentation';
import { type LoadedTest, TestLoader } from '@/components/domain/test-loader';
import { DRIVE_MODE_LABELS, TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { getTestTitle } from '@/modules/format/test-title';
import type { Test } from '@/modules/model/test-record';

import { ResultMetrics } from './result-metrics';

function describeMethod(test: Test): string {
  if (test.type === 'drive') return DRIVE_MODE_LABELS[test.driveMode];
  if (test.type !== 'speed') return `${TEST_TYPE_PRESENTATIONS[test.type].label} survey`;
  const { mode, isBuiltInServer, serverName } = test.speedResult;
  // People often name a custom server after its address, so the name is private too.
  return `${MODE_LABELS[mode]} · ${isBuiltInServer ? serverName : 'Custom server'}`;
}

export function ResultImageScreen({ route }: ScreenProps<'ResultImage'>): ReactElement {
  const { formatDateTime } = useFormatters();

  function renderScreen({ test, events }: LoadedTest): ReactElement {
    const title = getTestTitle(test);
    const { startedAt, networkType } = test;
    return (
      <ImagePreviewScreen
        test={test}
        title={title}
        timestamp={startedAt}
        caption={formatDateTime(startedAt)}
        privacyNote={
          test.type === 'floorPlan' ? 'Includes your plan and any text on it' : undefined
        }
      >
        <View style={styles.heading}>
          <Text variant="metricSmall">{title}</Text>
          <Text variant="caption" color="secondary">
            {`${NETWORK_PRESENTATIONS[networkType].label} · ${describeMethod(test)}`}
          </Text>
        </View>
        <ResultMetrics test={test} events={events} />
      </ImagePreviewScreen>
    );
  }

  return (
    <TestLoader testId={route.params.testId} title="Share as image" renderScreen={renderScreen} />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.tiny },
});
