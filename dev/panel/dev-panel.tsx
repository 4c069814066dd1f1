import type { ReactElement } from 'react';

import type { PreviewPhone } from '@dev/preview/preview-phone';

import { HistorySection } from './history-section';
import { HomeWifiSection } from './home-wifi-section';
import { LinkSection } from './link-section';
import { PanelSection } from './panel-controls';
import { PhoneSection } from './phone-section';
import { PowerSection } from './power-section';
import { SurveySection } from './survey-section';
import { TestLoginSection } from './test-login-section';

type DevPanelProps = { phone: PreviewPhone; onRelaunch: () => void };

export function DevPanel({ phone, onRelaunch }: DevPanelProps): ReactElement {
  return (
    <>
      <PhoneSection services={phone.services} onRelaunch={onRelaunch} />
      <LinkSection linkStore={phone.linkStore} networkMonitor={phone.services.networkMonitor} />
      <SurveySection services={phone.services} />
      <PowerSection services={phone.services} />
      <HomeWifiSection store={phone.homeWifiStore} />
      <TestLoginSection accountStore={phone.stores.accountStore} />
      <HistorySection phone={phone} />
      <PanelSection title="Adapters">
        <button onClick={() => void phone.selfTestStore.getState().runSelfTest()}>
          Run self-test
        </button>
      </PanelSection>
    </>
  );
}
