import type { CollectionReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { RateLimiterRes, RateLimiterStoreAbstract } from 'rate-limiter-flexible';

type Counter = { points: number; expiresAt: Date };

/** Returns null when the counter is missing or has expired. */
function parseCounter(snapshot: DocumentSnapshot): Counter | null {
  if (!snapshot.exists) return null;
  const expiresAt: Date = snapshot.get('expiresAt').toDate();
  return expiresAt.getTime() > Date.now() ? { points: snapshot.get('points'), expiresAt } : null;
}

/**
 * A rate-limiter-flexible store with one document for each key in `collection`.
 * It implements the store methods that `consume` and `get` call.
 */
export class FirestoreRateLimiter extends RateLimiterStoreAbstract {
  private readonly collection: CollectionReference;

  constructor(collection: CollectionReference, options: { points: number; duration: number }) {
    super({ ...options, storeClient: collection, keyPrefix: '' });
    this.collection = collection;
  }

  _upsert(key: string, points: number, durationMs: number): Promise<Counter> {
    const reference = this.collection.doc(key);
    return reference.firestore.runTransaction(async (transaction) => {
      const storedCounter = parseCounter(await transaction.get(reference));
      const counter = {
        points: (storedCounter?.points ?? 0) + points,
        expiresAt: storedCounter?.expiresAt ?? new Date(Date.now() + durationMs),
      };
      transaction.set(reference, counter);
      return counter;
    });
  }

  async _get(key: string): Promise<Counter | null> {
    return parseCounter(await this.collection.doc(key).get());
  }

  _getRateLimiterRes(_key: string, _changedPoints: number, counter: Counter): RateLimiterRes {
    const remainingPoints = Math.max(this.points - counter.points, 0);
    return new RateLimiterRes(
      remainingPoints,
      counter.expiresAt.getTime() - Date.now(),
      counter.points,
    );
  }
}
