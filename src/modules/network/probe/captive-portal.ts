import type { Sample } from '@/modules/model/survey-events';

/** A handover between access points can also reset a connection or two. */
const MIN_INTERCEPTED_PROBE_COUNT = 3;

/**
 * A portal has no certificate for the probe service, so on Wi-Fi it usually shows as a failed TLS
 * handshake or a reset connection, not as a response. A weak signal shows as a timeout.
 */
function isInterceptedProbe({ probeFailure, networkType }: Sample): boolean {
  return (
    probeFailure === 'unexpectedResponse' ||
    (probeFailure === 'networkError' && networkType === 'wifi')
  );
}

/** Returns a function that takes each sample and returns whether a captive portal is likely. */
export function createCaptivePortalDetector(): (sample: Sample) => boolean {
  let interceptedProbeCount = 0;
  return (sample) => {
    interceptedProbeCount = isInterceptedProbe(sample) ? interceptedProbeCount + 1 : 0;
    return interceptedProbeCount >= MIN_INTERCEPTED_PROBE_COUNT;
  };
}
