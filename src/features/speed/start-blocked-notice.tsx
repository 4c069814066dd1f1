import type { ReactElement } from 'react';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Notice, OfflineNotice } from '@/components/ui/notice';
import { useActiveTestType } from '@/hooks/use-active-test-type';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNetworkType } from '@/hooks/use-network-type';

/** Says why a test cannot start now. Renders nothing when it can. */
export function StartBlockedNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const networkType = useNetworkType();
  const activeTestType = useActiveTestType();
  if (networkType === 'none') return <OfflineNotice />;
  if (activeTestType === null || activeTestType === 'speed') return null;

  const { label, icon } = TEST_TYPE_PRESENTATIONS[activeTestType];
  return (
    <Notice
      icon={icon}
      tone="accent"
      title={`${label} survey in progress`}
      message="One test runs at a time. Finish the survey first."
      action={{ label: 'Open survey', onPress: () => navigation.navigate('SurveyRun') }}
    />
  );
}
