import type { ReactElement, ReactNode } from 'react';

import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Notice, OfflineNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useFormatters } from '@/hooks/app-context';
import { useActiveTestType } from '@/hooks/use-active-test-type';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNetworkType } from '@/hooks/use-network-type';
import { SURVEY_DEFINITIONS } from '@/modules/measurement/survey/survey-definitions';
import { mayUseCellularData } from '@/modules/model/network';
import type { SurveyType } from '@/modules/model/test-record';

import { LocationNotice } from '../location-notice';

type SetupFrameProps = {
  surveyType: SurveyType;
  /** Null for a survey that never uses cellular data. */
  bytesPerHour: number | null;
  children: ReactNode;
  footer?: ReactNode;
};

/** A setup screen. Notices of unmet preconditions and cellular data use precede `children`. */
export function SetupFrame({
  surveyType,
  bytesPerHour,
  children,
  footer,
}: SetupFrameProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatBytes } = useFormatters();
  const networkType = useNetworkType();
  const isSpeedTestActive = useActiveTestType() === 'speed';
  const title = TEST_TYPE_PRESENTATIONS[surveyType].label;

  return (
    <Screen header={<StackHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      {networkType === 'none' && <OfflineNotice />}
      {isSpeedTestActive && (
        <Notice
          icon={TEST_TYPE_PRESENTATIONS.speed.icon}
          tone="accent"
          title="A speed test is running"
          message="You can start as soon as it ends."
        />
      )}
      {SURVEY_DEFINITIONS[surveyType].needsLocation && <LocationNotice phase="setup" />}
      {bytesPerHour !== null && mayUseCellularData(networkType) && (
        <Notice
          icon={NETWORK_PRESENTATIONS[networkType].icon}
          tone="fair"
          title={
            networkType === 'cellular' ? 'You’re on cellular data' : 'You may be on cellular data'
          }
          message={`This uses about ${formatBytes(bytesPerHour).text} an hour. Check your data allowance.`}
        />
      )}
      {children}
    </Screen>
  );
}
