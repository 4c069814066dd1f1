import path from 'node:path';

import { onRequest } from 'firebase-functions/https';

import { readStreamFile } from './video-stream-files';

/**
 * Serves a drive's 3 Mbit/s HLS stream at `/{streamId}/playlist.m3u8`. The app chooses a new
 * `streamId` for each stream, which makes every URL unique; the content is always the same.
 */
export const serveVideoStream = onRequest(
  { invoker: 'public', maxInstances: 3 },
  async (request, response) => {
    const file = await readStreamFile(path.posix.basename(request.path));
    if (file === null) response.sendStatus(404);
    else response.set('Cache-Control', 'no-store').type(file.contentType).send(file.body);
  },
);
