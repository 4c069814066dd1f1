import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getRegionName, PLAN_REGIONS } from '@/components/domain/floor-plan/plan-geometry';
import type { HomeWifiStore } from '@dev/stand-ins/fake-home-wifi';

import { ChoiceControl, NumberControl, PanelSection, ToggleControl } from './panel-controls';

const MESH_NODE_OPTIONS = ['none', ...PLAN_REGIONS.map(({ name }) => name)];

export function HomeWifiSection({ store }: { store: HomeWifiStore }): ReactElement {
  const state = useStore(store);

  function moveMeshNode(regionName: string): void {
    const region = PLAN_REGIONS.find(({ name }) => name === regionName);
    store.setState({ meshNodePosition: region?.position ?? null });
  }

  return (
    <PanelSection title="Floor plan">
      <ToggleControl
        label="Speed falls with distance"
        value={state.isEnabled}
        onChange={(isEnabled) => store.setState({ isEnabled })}
      />
      <NumberControl
        label="Beside the router (Mbit/s)"
        value={state.routerMbps}
        onChange={(routerMbps) => store.setState({ routerMbps })}
      />
      <ChoiceControl
        label="Mesh node"
        options={MESH_NODE_OPTIONS}
        value={state.meshNodePosition ? getRegionName(state.meshNodePosition) : 'none'}
        onChange={moveMeshNode}
      />
      <ToggleControl
        label="Phone roams"
        value={state.shouldRoam}
        onChange={(shouldRoam) => store.setState({ shouldRoam })}
      />
    </PanelSection>
  );
}
