import { onRequest } from 'firebase-functions/https';

import { PROBE_HEADER_NAME, PROBE_REGIONS } from '../../src/modules/network/probe/probe-service';

/** Answers a survey's latency probe. It does no work, so the response time is the network's. */
export const probe = onRequest(
  { region: [...PROBE_REGIONS], invoker: 'public', maxInstances: 3 },
  (_request, response) => {
    response
      .set({
        [PROBE_HEADER_NAME]: '1',
        'Access-Control-Expose-Headers': PROBE_HEADER_NAME,
        'Cache-Control': 'no-store',
      })
      .end();
  },
);
