import { onRequest } from 'firebase-functions/https';

import { BUILT_IN_SERVERS } from '@/modules/servers/built-in-servers';

/** Returns the current list of built-in iperf3 servers. */
export const iperf = onRequest({ invoker: 'public', maxInstances: 2 }, (request, response) => {
  if (request.method !== 'GET') {
    response.set('Allow', 'GET').sendStatus(405);
    return;
  }
  response.set('Cache-Control', 'public, max-age=3600').json({ servers: BUILT_IN_SERVERS });
});
