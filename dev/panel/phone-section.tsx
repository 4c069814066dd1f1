import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { networkTypeSchema } from '@/modules/model/network';
import { eraseBrowserStorage } from '@dev/preview/browser-file-store';
import type { FakeServices } from '@dev/stand-ins/fake-services';

import { ChoiceControl, PanelSection, ToggleControl } from './panel-controls';

type PhoneSectionProps = {
  services: Pick<FakeServices, 'networkMonitor' | 'visibilityMonitor' | 'fileStore'>;
  onRelaunch: () => void;
};

export function PhoneSection({ services, onRelaunch }: PhoneSectionProps): ReactElement {
  const { networkMonitor, visibilityMonitor, fileStore } = services;
  const networkType = useStore(networkMonitor, (state) => state.type);
  const visibility = useStore(visibilityMonitor);
  const [isDiskFull, setIsDiskFull] = useState(false);

  return (
    <PanelSection title="Phone">
      <ChoiceControl
        label="Network"
        options={networkTypeSchema.options}
        value={networkType}
        onChange={networkMonitor.setNetworkType}
      />
      <ToggleControl
        label="Locked"
        value={visibility === 'background'}
        onChange={(isLocked) => visibilityMonitor.setState(isLocked ? 'background' : 'foreground')}
      />
      <ToggleControl
        label="Storage full"
        value={isDiskFull}
        onChange={(nextIsDiskFull) => {
          setIsDiskFull(nextIsDiskFull);
          fileStore.setDiskFull(nextIsDiskFull);
        }}
      />
      <button onClick={onRelaunch}>Crash and relaunch</button>
      <button onClick={() => void eraseBrowserStorage().then(onRelaunch)}>Reinstall</button>
    </PanelSection>
  );
}
