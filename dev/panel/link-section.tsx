import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { LinkStore } from '@dev/link/preview-link';
import type { FakeNetworkMonitor } from '@dev/stand-ins/fake-network-monitor';

import { NumberControl, PanelSection, ToggleControl } from './panel-controls';

const NUMBER_FIELDS = [
  { key: 'downMbps', label: 'Download (Mbit/s)' },
  { key: 'upMbps', label: 'Upload (Mbit/s)' },
  { key: 'wifiMbps', label: 'Wi-Fi rate (Mbit/s)' },
  { key: 'udpLossPercent', label: 'UDP loss (%)' },
  { key: 'rttMs', label: 'Server round trip (ms)' },
  { key: 'routerRttMs', label: 'Router round trip (ms)' },
] as const;

type LinkSectionProps = { linkStore: LinkStore; networkMonitor: FakeNetworkMonitor };

export function LinkSection({ linkStore, networkMonitor }: LinkSectionProps): ReactElement {
  const conditions = useStore(linkStore);

  return (
    <PanelSection title="Link">
      {NUMBER_FIELDS.map(({ key, label }) => (
        <NumberControl
          key={key}
          label={label}
          value={conditions[key]}
          onChange={(value) => linkStore.setState({ [key]: value })}
        />
      ))}
      <ToggleControl
        label="Internet down"
        value={conditions.isInternetDown}
        onChange={(isInternetDown) => linkStore.setState({ isInternetDown })}
      />
      <ToggleControl
        label="Router silent"
        value={conditions.isRouterSilent}
        onChange={(isRouterSilent) => linkStore.setState({ isRouterSilent })}
      />
      <ToggleControl
        label="Gateway known"
        value={conditions.hasGateway}
        onChange={(hasGateway) => linkStore.setState({ hasGateway })}
      />
      <ToggleControl
        label="Wi-Fi without internet (Android)"
        value={conditions.isWifiWithoutInternet}
        onChange={(isWifiWithoutInternet) => {
          networkMonitor.setNetworkType(isWifiWithoutInternet ? 'cellular' : 'wifi');
          linkStore.setState({ isWifiWithoutInternet });
        }}
      />
    </PanelSection>
  );
}
