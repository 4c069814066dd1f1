const UINT32_RANGE = 2 ** 32;

/** Returns a repeatable replacement for `Math.random` (the SplitMix32 algorithm). */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return ((hash ^ (hash >>> 15)) >>> 0) / UINT32_RANGE;
  };
}
