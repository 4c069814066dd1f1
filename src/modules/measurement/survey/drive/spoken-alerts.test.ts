import type { Sample } from '@/modules/model/survey-events';
import { buildSample } from '@dev/sample-data/record-builders';
import { createFakeSpeech } from '@dev/stand-ins/fake-speech';
import { buildDriveRequest, recordSurvey } from '@tests/support/survey-phone';

import { createSpokenAlerts } from './spoken-alerts';

const SAMPLES_BY_SYMBOL: Record<string, Partial<Sample>> = {
  '.': {},
  x: { lost: true, probeFailure: 'timeout' },
  t: { lost: true, probeFailure: 'timeout', isTransferActive: true },
  s: { probeFailure: 'serviceError' },
};

/** Each symbol of `pattern` is one sample. */
function getSpokenTexts(pattern: string) {
  const speech = createFakeSpeech();
  const alerts = createSpokenAlerts(speech);
  [...pattern].forEach((symbol, index) =>
    alerts.addSample(buildSample({ ...SAMPLES_BY_SYMBOL[symbol], elapsedMs: index * 2000 })),
  );
  return speech.spokenTexts;
}

describe('spoken alerts', () => {
  it('ignore two lost probes', () => {
    expect(getSpokenTexts('..xx..xx..')).toEqual([]);
  });

  it('announce a long outage once', () => {
    expect(getSpokenTexts('x'.repeat(100))).toEqual(['Connection lost']);
  });

  it('announce the return after five replies', () => {
    expect(getSpokenTexts('xxx.....')).toEqual(['Connection lost', 'Connection back']);
  });

  it('do not announce a return that lasts four replies', () => {
    expect(getSpokenTexts('xxx....'.repeat(20))).toEqual(['Connection lost']);
  });

  it('stay silent on short outages within a minute of the return', () => {
    expect(getSpokenTexts('xxx.....'.repeat(4))).toEqual(['Connection lost', 'Connection back']);
  });

  it('announce an outage that outlasts that minute', () => {
    expect(getSpokenTexts(`xxx.....${'x'.repeat(30)}`)).toEqual([
      'Connection lost',
      'Connection back',
      'Connection lost',
    ]);
  });

  it("ignore probes lost under the app's own load", () => {
    expect(getSpokenTexts('..ttt..')).toEqual([]);
  });

  it('do not take service errors for replies', () => {
    expect(getSpokenTexts('xxxsssss')).toEqual(['Connection lost']);
  });

  it('announce a pause for full storage', async () => {
    const phone = await recordSurvey(1000, buildDriveRequest());
    phone.fileStore.setDiskFull(true);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.speech.spokenTexts).toEqual(['Drive paused. Storage is full.']);
  });

  it('announce a pause for leaving the app', async () => {
    const phone = await recordSurvey(1000, buildDriveRequest());
    phone.visibilityMonitor.setState('background');
    expect(phone.speech.spokenTexts).toEqual(['Drive paused. Open Wayping to resume.']);
  });

  it('do not announce a pause by the user', async () => {
    const phone = await recordSurvey(1000, buildDriveRequest());
    phone.pauseSurvey();
    expect(phone.speech.spokenTexts).toEqual([]);
  });

  it.each([
    ['a drive with alerts on', buildDriveRequest(), ['Connection lost']],
    ['a drive with alerts off', buildDriveRequest({ shouldSpeakAlerts: false }), []],
    ['a coverage survey', { type: 'coverage' } as const, []],
  ])('follow the request of %s', async (_description, request, expectedTexts) => {
    const phone = await recordSurvey(1000, request);
    phone.networkMonitor.setNetworkType('none');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.speech.spokenTexts).toEqual(expectedTexts);
  });
});
