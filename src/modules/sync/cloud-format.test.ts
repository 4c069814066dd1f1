import { buildSample } from '@dev/sample-data/record-builders';

import { MAX_CHUNK_LENGTH, serializeChunk } from './cloud-format';

const LONGEST_NUMBER = -1.2345678901234567e-100;

describe('serializeChunk', () => {
  it('fits 500 of the longest possible samples in a chunk', () => {
    const fields = Object.entries(buildSample({ probeFailure: 'unexpectedResponse' })).map(
      ([key, value]) => [key, typeof value === 'number' || value === null ? LONGEST_NUMBER : value],
    );
    const samples = Array(500).fill(Object.fromEntries(fields));
    expect(serializeChunk(samples, 0).length).toBeLessThan(MAX_CHUNK_LENGTH);
  });
});
