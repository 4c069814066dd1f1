import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { ActivityIndicator, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { StackHeader } from '@/components/ui/screen-header';
import { spacing, type Tone, useTheme } from '@/components/ui/theme';
import { ThemeProvider } from '@/components/ui/theme-provider';

import type { CheckResult, SelfTestState, SelfTestStore } from './self-test-store';

const ICON_SIZE = 22;

const STATUS_PRESENTATIONS: Record<CheckResult['status'], { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: CircleDashed, tone: 'none' },
  running: { icon: Hourglass, tone: 'accent' },
  passed: { icon: CircleCheck, tone: 'good' },
  failed: { icon: CircleX, tone: 'poor' },
};

function CheckRow({ name, status, description }: CheckResult): ReactElement {
  const { icon: Icon, tone } = STATUS_PRESENTATIONS[status];
  const color = useTheme().tones[tone].text;
  const statusIcon = (
    <View accessible role="img" aria-label={`${name}: ${status}`} style={styles.statusIcon}>
      {status === 'running' ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon size={ICON_SIZE} color={color} />
      )}
    </View>
  );
  return <ListRow title={name} subtitle={description} leading={statusIcon} />;
}

function SummaryNotice({
  status,
  results,
}: Pick<SelfTestState, 'status' | 'results'>): ReactElement {
  const { running, passed, failed } = STATUS_PRESENTATIONS;
  if (status === 'blocked') {
    return (
      <Notice
        icon={Hourglass}
        tone="fair"
        title="A test is in progress"
        message="Stop it, then run the self-test again."
      />
    );
  }
  if (status === 'running')
    return <Notice {...running} title={`Running ${results.length} checks`} />;

  const failedNames = results
    .filter((result) => result.status === 'failed')
    .map(({ name }) => name);
  if (failedNames.length === 0) {
    return <Notice {...passed} title={`All ${results.length} checks passed`} />;
  }
  return (
    <Notice
      {...failed}
      title={`${failedNames.length} of ${results.length} checks failed`}
      message={failedNames.join(', ')}
    />
  );
}

/** A sibling of the app, so that the app's source knows nothing of it. */
export function SelfTestModal({ store }: { store: SelfTestStore }): ReactElement | null {
  const { status, results, runSelfTest, closeSelfTest } = useStore(store);
  if (status === 'closed') return null;

  return (
    <Modal onRequestClose={closeSelfTest}>
      <ThemeProvider>
        <SafeAreaProvider>
          <SafeAreaView style={styles.fill}>
            <StackHeader title="Self-test" onBack={closeSelfTest} />
            <ScrollView contentContainerStyle={styles.content}>
              <SummaryNotice status={status} results={results} />
              {results.length > 0 && (
                <ListCard>
                  {results.map((result) => (
                    <CheckRow key={result.name} {...result} />
                  ))}
                </ListCard>
              )}
            </ScrollView>
            <Button
              label="Run again"
              isDisabled={status === 'running'}
              onPress={() => void runSelfTest()}
              style={styles.button}
            />
          </SafeAreaView>
        </SafeAreaProvider>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.medium, paddingHorizontal: spacing.screen },
  statusIcon: { width: ICON_SIZE },
  button: { marginHorizontal: spacing.screen, marginVertical: spacing.medium },
});
