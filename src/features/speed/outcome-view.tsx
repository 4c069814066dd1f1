import SaveOff from 'lucide-react-native/icons/save-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useServices, useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNetworkType } from '@/hooks/use-network-type';
import type { SpeedTestOutcome } from '@/modules/measurement/speed-test/speed-test-store';
import { mayUseCellularData } from '@/modules/model/network';
import type { SpeedTest } from '@/modules/model/test-record';

import { DataEstimateNotice } from './data-estimate-notice';
import { OutcomeActions } from './outcome-actions';
import { OutcomeContent } from './outcome-content';
import { SpeedHeader } from './speed-header';
import { StartBlockedNotice } from './start-blocked-notice';
import { useTestSetup } from './use-test-setup';

/** iOS reports a denied Local Network permission as a missing route. */
function mayLackLocalNetworkAccess({ failureReason, speedResult }: SpeedTest): boolean {
  return Platform.OS === 'ios' && failureReason === 'unreachable' && !speedResult.isBuiltInServer;
}

function SaveFailureNotice(): ReactElement {
  const { speedTestStore } = useStores();

  function retrySave(): void {
    speedTestStore.getState().retrySave();
    if (!speedTestStore.getState().outcome?.isSaved)
      showErrorToast('Still couldn’t save this test');
  }

  return (
    <Notice
      icon={SaveOff}
      tone="poor"
      title="This test isn’t saved"
      message="Your phone’s storage may be full. Free up some space, then save it again."
      action={{ label: 'Save again', onPress: retrySave }}
    />
  );
}

/** The last test, whether it completed, failed or was cancelled. */
export function OutcomeView({ outcome }: { outcome: SpeedTestOutcome }): ReactElement {
  const { speedTestStore } = useStores();
  const { linkOpener } = useServices();
  const navigation = useAppNavigation();
  const setup = useTestSetup();
  const { downMbps, upMbps } = outcome.test.speedResult;
  const canShare = outcome.isSaved && (downMbps !== null || upMbps !== null);
  const hasMovedToCellular =
    mayUseCellularData(useNetworkType()) && !mayUseCellularData(outcome.test.networkType);

  function openImage(): void {
    navigation.navigate('ResultImage', { testId: outcome.test.id });
  }

  return (
    <Screen
      header={
        <SpeedHeader
          onShare={canShare ? openImage : undefined}
          onClose={() => speedTestStore.getState().dismissOutcome()}
        />
      }
      footer={<OutcomeActions outcome={outcome} setup={setup} />}
    >
      {!outcome.isSaved && <SaveFailureNotice />}
      <StartBlockedNotice />
      {hasMovedToCellular && <DataEstimateNotice options={setup.options} />}
      <OutcomeContent outcome={outcome} />
      {mayLackLocalNetworkAccess(outcome.test) && (
        <Button label="Open settings" variant="link" onPress={linkOpener.openAppSettings} />
      )}
    </Screen>
  );
}
