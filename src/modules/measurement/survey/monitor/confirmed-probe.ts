import { startInterval } from '@/lib/utils/interval';
import { sendProbe, warmUpRegion } from '@/modules/network/probe/probe';
import { PROBE_REGIONS } from '@/modules/network/probe/probe-service';

import { ESTIMATED_PROBE_BYTES } from '../drive/data-estimate';
import type { RecordingContext } from '../run-context';
import type { RunProber, RunProberDependencies } from '../run-prober';

type ProbeRegion = (typeof PROBE_REGIONS)[number];

/** A nearby region, which can answer within a probe's timeout. */
const BACKUP_REGIONS: Record<ProbeRegion, ProbeRegion> = {
  'us-central1': 'us-east4',
  'us-east4': 'us-central1',
  'us-west2': 'us-central1',
  'southamerica-east1': 'us-east4',
  'europe-west1': 'us-east4',
  'africa-south1': 'europe-west1',
  'me-central1': 'europe-west1',
  'asia-south1': 'asia-southeast1',
  'asia-southeast1': 'asia-northeast1',
  'asia-northeast1': 'asia-southeast1',
  'australia-southeast1': 'asia-southeast1',
};

/** Keeps the backup's function and connection open, because a cold start outlasts a probe. */
const KEEP_ALIVE_INTERVAL_MS = 30_000;

/**
 * Wraps `context.sendSampleProbe`. After a probe without a reply, each probe also goes to a second
 * region, and is lost only if both are. A fault of one region therefore never makes an outage.
 */
export function startConfirmedProbes(
  dependencies: RunProberDependencies,
  { getRun, signal, countBytes, sendSampleProbe }: RecordingContext,
): RunProber['sendSampleProbe'] {
  let wasLastProbeAnswered = false;

  async function sendToBackup<Result>(
    send: (dependencies: RunProberDependencies, region: string) => Promise<Result>,
  ): Promise<Result | null> {
    if (dependencies.networkMonitor.getState().type === 'none') return null;
    const region = PROBE_REGIONS.find((name) => name === getRun().probeRegion) ?? PROBE_REGIONS[0];
    countBytes(ESTIMATED_PROBE_BYTES);
    return send(dependencies, BACKUP_REGIONS[region]);
  }

  startInterval(dependencies.clock, KEEP_ALIVE_INTERVAL_MS, signal, () => {
    void sendToBackup(warmUpRegion);
  });

  return async () => {
    const pendingResult = sendSampleProbe();
    const pendingBackupResult = wasLastProbeAnswered ? null : sendToBackup(sendProbe);
    // The next probe can be due before this one has timed out.
    wasLastProbeAnswered = false;
    const result = await pendingResult;
    if (result === null || result.probeFailure === null) {
      wasLastProbeAnswered = true;
      return result;
    }

    const backupResult = await pendingBackupResult;
    const hasBackupReply = backupResult?.probeFailure === null;
    const isServiceFault = hasBackupReply || backupResult?.probeFailure === 'serviceError';
    return isServiceFault
      ? { latencyMs: null, probeFailure: 'serviceError', hasBackupReply }
      : result;
  };
}
