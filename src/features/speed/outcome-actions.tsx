import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/button';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useServerProbes } from '@/hooks/use-server-probes';
import { useServers } from '@/hooks/use-servers';
import { getFailureCause } from '@/modules/analysis/assessment/failure-cause';
import type { SpeedTestOutcome } from '@/modules/measurement/speed-test/speed-test-store';
import type { Server } from '@/modules/model/server';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';
import { findBestCandidate, listAlternativeServers } from '@/modules/servers/server-selection';

import type { TestSetup } from './use-test-setup';

type RecoveryProps = { failedTest: SpeedTest; setup: TestSetup };

function TcpRetryButton({ setup }: { setup: TestSetup }): ReactElement {
  const { settingsStore, speedTestStore } = useStores();

  function retryWithTcp(): void {
    const speedTestOptions: SpeedTestOptions = { ...setup.options, mode: 'tcp' };
    settingsStore.getState().updateSettings({ speedTestOptions });
    speedTestStore.getState().startTest(setup.server, speedTestOptions);
  }

  return <Button label="Test with TCP" onPress={retryWithTcp} isDisabled={!setup.canStart} />;
}

/** Renders nothing once every alternative has turned out to be busy or unreachable. */
function AlternativeServerButton({ failedTest, setup }: RecoveryProps): ReactElement | null {
  const { settingsStore, speedTestStore } = useStores();
  const { builtInServers } = useServers();
  const alternatives = listAlternativeServers(builtInServers, failedTest, useFinishedTests());
  const alternative = findBestCandidate(useServerProbes(alternatives));
  if (alternative === null) return null;

  function retryWithServer(server: Server): void {
    settingsStore.getState().updateSettings({ selectedServerId: server.id });
    speedTestStore.getState().startTest(server, setup.options);
  }

  return (
    <Button
      label={`Try ${alternative.name}`}
      onPress={() => retryWithServer(alternative)}
      isDisabled={!setup.canStart}
    />
  );
}

function RecoveryButton({ failedTest, setup }: RecoveryProps): ReactElement | null {
  const failureCause = getFailureCause(failedTest);
  if (failureCause === 'udpBlocked') return <TcpRetryButton setup={setup} />;
  // Only the phone's settings can fix this. Any other server would measure the cellular link.
  if (failureCause === 'localServerOnCellular') return null;
  return <AlternativeServerButton failedTest={failedTest} setup={setup} />;
}

type OutcomeActionsProps = { outcome: SpeedTestOutcome; setup: TestSetup };

export function OutcomeActions({
  outcome: { test, isSaved },
  setup,
}: OutcomeActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const retryProps = { label: 'Test again', onPress: setup.startTest, isDisabled: !setup.canStart };

  if (test.status !== 'failed') {
    return (
      <ButtonRow>
        {test.status === 'completed' && isSaved && (
          <Button
            label="View details"
            variant="secondary"
            onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
          />
        )}
        <Button {...retryProps} />
      </ButtonRow>
    );
  }
  return (
    <>
      <RecoveryButton failedTest={test} setup={setup} />
      <ButtonRow>
        <Button
          label="All servers"
          variant="secondary"
          onPress={() => navigation.navigate('ServerPicker')}
        />
        <Button {...retryProps} variant="secondary" />
      </ButtonRow>
    </>
  );
}
