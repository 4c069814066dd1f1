import { createHash } from 'node:crypto';

import type { CollectionReference } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { RateLimiterRes } from 'rate-limiter-flexible';

import { FirestoreRateLimiter } from './firestore-rate-limiter';

const DEFAULT_DAILY_BUDGET_USD = 10;
const BYTES_PER_USD = 1e9 / 0.12;
const CLIENT_BUDGET_RATIO = 0.1;
const WINDOW_DURATION_S = 86_400;
const TOTAL_KEY = 'total';

/** An instance reserves ten segments at a time, so that few requests wait for a transaction. */
const RESERVATION_BYTES = 8_000_000;

const MAX_CACHED_KEY_COUNT = 10_000;

/** Each method resolves to null if the request is allowed, or to the Unix time of the next window. */
export type EgressLimiter = {
  consumeBytes: (key: string, byteCount: number) => Promise<number | null>;
  /** Also finds a refusal by another instance, while this one still has reserved bytes. */
  findRefusal: (key: string) => Promise<number | null>;
};

type KeyState = {
  reservedBytes: number;
  refusedUntilMs: number;
  reservation: Promise<void> | null;
};

/** Converts the deployment parameter to bytes. Unset means the default, and 0 refuses everyone. */
export function parseDailyByteLimit(budgetUsdText = ''): number {
  const budgetUsd = budgetUsdText.trim() === '' ? DEFAULT_DAILY_BUDGET_USD : Number(budgetUsdText);
  if (!Number.isFinite(budgetUsd) || budgetUsd < 0) {
    throw new Error(`VIDEO_DAILY_BUDGET_USD=${budgetUsdText} is not a number of at least 0`);
  }
  return Math.floor(budgetUsd * BYTES_PER_USD);
}

/**
 * Identifies a client by the last entry of `forwardedFor`, which Google's front end appends; a
 * client can forge the others. An IPv6 client owns a whole /64, so only its first 8 bytes count.
 */
export function createClientKey(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  const bytes = ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8) : [];
  return createHash('sha256').update(Buffer.from(bytes)).digest('hex');
}

function createKeyLimiter(collection: CollectionReference, byteLimit: number): EgressLimiter {
  const limiter = new FirestoreRateLimiter(collection, {
    points: byteLimit,
    duration: WINDOW_DURATION_S,
  });
  const statesByKey = new Map<string, KeyState>();

  function getState(key: string): KeyState {
    // Forgetting a state only forfeits its reserved bytes.
    if (statesByKey.size > MAX_CACHED_KEY_COUNT) statesByKey.clear();
    const state = statesByKey.get(key) ?? {
      reservedBytes: 0,
      refusedUntilMs: 0,
      reservation: null,
    };
    statesByKey.set(key, state);
    return state;
  }

  async function reserveBytes(key: string, state: KeyState): Promise<void> {
    try {
      await limiter.consume(key, RESERVATION_BYTES);
      state.reservedBytes += RESERVATION_BYTES;
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      state.refusedUntilMs = Date.now() + rejection.msBeforeNext;
    } finally {
      state.reservation = null;
    }
  }

  return {
    consumeBytes: async (key, byteCount) => {
      const state = getState(key);
      while (!isRefused(state) && state.reservedBytes < byteCount) {
        state.reservation ??= reserveBytes(key, state);
        await state.reservation;
      }
      if (isRefused(state)) return state.refusedUntilMs;
      state.reservedBytes -= byteCount;
      return null;
    },

    findRefusal: async (key) => {
      const state = getState(key);
      const counter = isRefused(state) ? null : await limiter.get(key);
      if (counter !== null && counter.consumedPoints > byteLimit) {
        state.refusedUntilMs = Date.now() + counter.msBeforeNext;
      }
      return isRefused(state) ? state.refusedUntilMs : null;
    },
  };
}

function isRefused({ refusedUntilMs }: KeyState): boolean {
  return Date.now() < refusedUntilMs;
}

/**
 * Bounds the bytes of each client and of all together, across every instance that shares
 * `collection`. A known refusal is repeated from memory, so it costs no Firestore request.
 */
export function createEgressLimiter(
  collection: CollectionReference,
  dailyByteLimit: number,
): EgressLimiter {
  const totalLimiter = createKeyLimiter(collection, dailyByteLimit);
  const clientLimiter = createKeyLimiter(
    collection,
    Math.floor(dailyByteLimit * CLIENT_BUDGET_RATIO),
  );

  return {
    // Once the total is refused no client is counted, and a refused client uses none of the total.
    consumeBytes: async (clientKey, byteCount) =>
      (await totalLimiter.consumeBytes(TOTAL_KEY, 0)) ??
      (await clientLimiter.consumeBytes(clientKey, byteCount)) ??
      totalLimiter.consumeBytes(TOTAL_KEY, byteCount),

    findRefusal: async (clientKey) =>
      (await totalLimiter.findRefusal(TOTAL_KEY)) ?? clientLimiter.findRefusal(clientKey),
  };
}
