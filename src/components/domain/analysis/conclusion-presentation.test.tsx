import { concludeConnection } from '@/modules/analysis/assessment/connection-conclusion';
import type { ConnectionMeasurements } from '@/modules/analysis/assessment/connection-measurements';
import { createFormatters } from '@/modules/format/formatters';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { describeConnection } from './conclusion-presentation';

function describeWith(overrides: Partial<ConnectionMeasurements>) {
  const conclusion = concludeConnection({ downMbps: 100, upMbps: 20, latencyMs: 12, ...overrides });
  return describeConnection(createFormatters(DEFAULT_LOCALE, 'mbit'), conclusion);
}

describe('describeConnection', () => {
  it('says that 2.5/0.8 Mbit/s is too slow, whatever its loaded latency', () => {
    expect(describeWith({ downMbps: 2.5, upMbps: 0.8, loadedLatencyMs: 488 })).toMatchObject({
      title: 'Too slow for video and calls',
      evidence: 'Download speed was 2.50 Mbit/s, but for video it should be 15 Mbit/s or more.',
    });
  });

  it('gives loss as a percentage', () => {
    expect(describeWith({ lossRatio: 0.15 }).evidence).toBe(
      'Packet loss was 15%, but for calls it should be under 1%.',
    );
  });

  it('names what was not measured', () => {
    expect(describeWith({ upMbps: null }).evidence).toBe(
      'Upload speed wasn’t measured, so there’s no verdict on calls and games.',
    );
  });

  it('claims nothing without any verdict', () => {
    expect(describeWith({ downMbps: null }).title).toBe('Too little measured to tell');
  });
});
