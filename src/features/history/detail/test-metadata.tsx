import type { ReactElement } from 'react';

import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { describeResultOptions } from '@/components/domain/speed-result/options-presentation';
import type { LoadedTest } from '@/components/domain/test-loader';
import { DRIVE_MODE_LABELS } from '@/components/domain/test-presentation';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatters } from '@/hooks/app-context';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { getProbeRegionName } from '@/modules/format/probe-region-name';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { canHaveCarrier } from '@/modules/model/carrier';
import type { SpeedResult } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';
import { formatServerAddress } from '@/modules/servers/server-address';

import { useSyncPresentation } from '../use-sync-presentation';
import { CarrierRow } from './carrier-row';

function describeNetwork({ networkType, carrierOrSsid }: Test): string {
  const { label } = NETWORK_PRESENTATIONS[networkType];
  return networkType === 'wifi' && carrierOrSsid !== null ? `${label} · ${carrierOrSsid}` : label;
}

function describeAddress({ serverHost, serverPort }: SpeedResult): string {
  return formatServerAddress({
    host: serverHost,
    portRange: { first: serverPort, last: serverPort },
  });
}

function describeMethod(test: Test): Record<string, string | null> {
  if (test.type === 'speed') {
    return {
      Server: test.speedResult.serverName,
      Address: describeAddress(test.speedResult),
      Settings: describeResultOptions(test.speedResult),
    };
  }
  const { serverName, probeRegion } = test.surveySummary;
  return {
    Mode: test.type === 'drive' ? DRIVE_MODE_LABELS[test.driveMode] : null,
    Server: serverName,
    'Latency server': probeRegion && getProbeRegionName(probeRegion),
  };
}

/** When and how a test ran. A row that does not apply to it is left out. */
export function TestMetadata({ test, events }: LoadedTest): ReactElement {
  const { formatDateTime, formatBytes } = useFormatters();
  const sync = useSyncPresentation(test);
  const group = useSiteGroupOfTest(test);
  const dataUsed = formatBytes(test.bytesUsed).text;
  const valuesByTitle = {
    Started: formatDateTime(test.startedAt),
    Place: group.kind === 'site' ? group.site.name : null,
    Network: describeNetwork(test),
    ...describeMethod(test),
    // The platforms report no byte count for a survey's probes and video.
    'Data used': test.type === 'speed' ? dataUsed : `About ${dataUsed}`,
    Sync:
      !test.wasUploadedIncomplete && hasMissingEvents(test, events)
        ? `${sync.label}, incomplete`
        : sync.label,
  };

  return (
    <Section title="Details">
      <ListCard>
        {canHaveCarrier(test) && <CarrierRow test={test} />}
        {Object.entries(valuesByTitle).map(([title, value]) =>
          value ? <ListRow key={title} title={title} value={value} /> : null,
        )}
      </ListCard>
    </Section>
  );
}
