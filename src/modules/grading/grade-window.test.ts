import { buildSample } from '@dev/sample-data/record-builders';

import { convertToGradedEvent } from './grade-window';

const CELLULAR_REPLY = buildSample({ networkType: 'cellular' });

describe('convertToGradedEvent', () => {
  it('turns a cellular reply in a Wi-Fi room into a lost probe', () => {
    const event = convertToGradedEvent({ type: 'room', networkType: 'wifi' }, CELLULAR_REPLY);
    expect(event).toMatchObject({ latencyMs: null, lost: true });
  });

  it('keeps a cellular reply on a walk that started on Wi-Fi', () => {
    const event = convertToGradedEvent({ type: 'coverage', networkType: 'wifi' }, CELLULAR_REPLY);
    expect(event).toBe(CELLULAR_REPLY);
  });
});
