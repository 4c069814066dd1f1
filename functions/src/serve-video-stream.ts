import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';

import {
  createClientKey,
  createEgressLimiter,
  type EgressLimiter,
  parseDailyByteLimit,
} from './egress-limiter';
import { readStreamFile } from './video-stream-files';

/** The price of an invocation and its Firestore requests, as bytes of egress. */
const REQUEST_COST_BYTES = 25_000;

const DAILY_BYTE_LIMIT = parseDailyByteLimit(process.env.VIDEO_DAILY_BUDGET_USD);

let limiterPromise: Promise<EgressLimiter> | undefined;

async function loadLimiter(): Promise<EgressLimiter> {
  // Every function loads this file, and the latency probe's cold start must not include Firestore.
  const { getFirestore } = await import('firebase-admin/firestore');
  return createEgressLimiter(
    getFirestore(initializeApp()).collection('videoEgress'),
    DAILY_BYTE_LIMIT,
  );
}

/**
 * Serves a drive's 3 Mbit/s HLS stream at `/{streamId}/playlist.m3u8`. The app chooses a new
 * `streamId` for each stream, which makes every URL unique; the content is always the same.
 * It answers 429 beyond the daily budget, and serves nothing that it cannot count.
 */
export const serveVideoStream = onRequest(
  { invoker: 'public', maxInstances: 3 },
  async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const file = await readStreamFile(path.posix.basename(request.path));
    if (file === null) return void response.sendStatus(404);

    limiterPromise ??= loadLimiter();
    const limiter = await limiterPromise;
    const clientKey = createClientKey(request.get('X-Forwarded-For'));
    const isHead = request.method === 'HEAD';
    const byteCount = REQUEST_COST_BYTES + (isHead ? 0 : Buffer.byteLength(file.body));
    let refusedUntilMs = await limiter.consumeBytes(clientKey, byteCount);
    // The app asks with HEAD why playback stopped, so every instance must give the same answer.
    if (isHead) refusedUntilMs ??= await limiter.findRefusal(clientKey);

    if (refusedUntilMs === null) response.type(file.contentType).send(file.body);
    else response.set('Retry-After', new Date(refusedUntilMs).toUTCString()).sendStatus(429);
  },
);
