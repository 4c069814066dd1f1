import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeLocationProvider } from '@dev/stand-ins/fake-location-provider';
import type { FakeProbeClient } from '@dev/stand-ins/fake-probe-client';
import type { FakeSpeech } from '@dev/stand-ins/fake-speech';
import type { FakeVideoPlayer } from '@dev/stand-ins/fake-video-player';

import { ChoiceControl, NumberControl, PanelSection, ToggleControl } from './panel-controls';

function LocationControls({ provider }: { provider: FakeLocationProvider }): ReactElement {
  const state = useStore(provider);
  return (
    <PanelSection title="Location">
      <ChoiceControl
        label="Permission"
        options={['granted', 'notAsked', 'denied', 'approximate', 'servicesOff']}
        value={state.access}
        onChange={(access) => provider.setState({ access })}
      />
      <ChoiceControl
        label="Answer to the prompt"
        options={['granted', 'denied', 'approximate']}
        value={state.promptAnswer}
        onChange={(promptAnswer) => provider.setState({ promptAnswer })}
      />
      <ChoiceControl
        label="Movement"
        options={['still', 'walk', 'drive']}
        value={state.movement}
        onChange={(movement) => provider.setState({ movement })}
      />
      <NumberControl
        label="Accuracy (m)"
        value={state.accuracyM}
        onChange={(accuracyM) => provider.setState({ accuracyM })}
      />
      <ToggleControl
        label="GPS reception"
        value={state.hasReception}
        onChange={(hasReception) => provider.setState({ hasReception })}
      />
    </PanelSection>
  );
}

function ProbeControls({ client }: { client: FakeProbeClient }): ReactElement {
  const state = useStore(client);
  return (
    <PanelSection title="Survey probes">
      <ChoiceControl
        label="Probe response"
        options={['reply', 'captivePortal', 'serviceError', 'emulator']}
        value={state.response}
        onChange={(response) => client.setState({ response })}
      />
      <NumberControl
        label="Probe delay (ms)"
        value={state.delayMs}
        onChange={(delayMs) => client.setState({ delayMs })}
      />
      <NumberControl
        label="Probe jitter (ms)"
        value={state.jitterMs}
        onChange={(jitterMs) => client.setState({ jitterMs })}
      />
      <NumberControl
        label="Probe loss (%)"
        value={state.lossPercent}
        onChange={(lossPercent) => client.setState({ lossPercent })}
      />
      <ToggleControl
        label="Nearest region down"
        value={state.isNearestRegionDown}
        onChange={(isNearestRegionDown) => client.setState({ isNearestRegionDown })}
      />
    </PanelSection>
  );
}

type DriveControlsProps = { player: FakeVideoPlayer; speech: FakeSpeech };

function DriveControls({ player, speech }: DriveControlsProps): ReactElement {
  const state = useStore(player);
  const lastSpokenText = useStore(speech.lastTextStore);
  return (
    <PanelSection title="Drive">
      <ChoiceControl
        label="Stream"
        options={['normal', 'throttled', 'outage', 'serviceError', 'refused']}
        value={state.condition}
        onChange={(condition) => player.setState({ condition })}
      />
      <label>
        Last spoken alert
        <output>{lastSpokenText ?? 'None'}</output>
      </label>
    </PanelSection>
  );
}

type SurveySectionProps = {
  services: {
    locationProvider: FakeLocationProvider;
    probeClient: FakeProbeClient;
    videoPlayer: FakeVideoPlayer;
    speech: FakeSpeech;
  };
};

export function SurveySection({ services }: SurveySectionProps): ReactElement {
  return (
    <>
      <LocationControls provider={services.locationProvider} />
      <ProbeControls client={services.probeClient} />
      <DriveControls player={services.videoPlayer} speech={services.speech} />
    </>
  );
}
