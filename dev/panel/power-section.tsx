import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '@dev/stand-ins/fake-services';

import { NumberControl, PanelSection, ToggleControl } from './panel-controls';

type PowerSectionProps = { services: Pick<FakeServices, 'battery' | 'screenDimmer'> };

export function PowerSection({
  services: { battery, screenDimmer },
}: PowerSectionProps): ReactElement {
  const batteryState = useStore(battery);
  const { isDimmed } = useStore(screenDimmer);
  return (
    <PanelSection title="Power">
      <NumberControl
        label="Battery (%)"
        value={batteryState.levelPercent ?? 0}
        onChange={(levelPercent) => battery.setState({ levelPercent })}
      />
      <ToggleControl
        label="Plugged in"
        value={batteryState.isPluggedIn}
        onChange={(isPluggedIn) => battery.setState({ isPluggedIn })}
      />
      <label>
        Brightness
        <output>{isDimmed ? 'Dimmed' : 'Normal'}</output>
      </label>
    </PanelSection>
  );
}
