import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import { readEvents } from '@/modules/history/event-files';
import { filterEvents } from '@/modules/model/test-event';
import type { StreamCondition } from '@dev/stand-ins/fake-video-player';
import {
  buildDriveRequest,
  launchSurveyPhone,
  recordSurvey,
  type SurveyPhone,
} from '@tests/support/survey-phone';

import { writeCheckpoint } from '../checkpoint';

const STREAM_REQUEST = buildDriveRequest({ driveMode: 'stream' });

async function applyCondition(phone: SurveyPhone, condition: StreamCondition, durationMs: number) {
  phone.videoPlayer.setState({ condition });
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('buffering', () => {
  it.each([
    [500, 0],
    [501, 1],
  ])('for %d ms gives a stall count of %d', async (durationMs, expectedStallCount) => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', durationMs);
    await applyCondition(phone, 'normal', 2000);
    expect(phone.getRun().summary.stallCount).toBe(expectedStallCount);
  });

  it('is placed where it began', async () => {
    const phone = await recordSurvey(4030, STREAM_REQUEST);
    const { lat, lon } = phone.getLastSample();
    await applyCondition(phone, 'throttled', 10_000);
    await applyCondition(phone, 'normal', 0);
    expect(phone.getEvents('stall')).toMatchObject([
      { elapsedMs: 4030, durationMs: 10_000, lat, lon },
    ]);
  });

  it('shows as stalled while it lasts', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 600);
    expect(phone.getRun().streamStatus).toBe('stalled');
  });

  it('is not a stall during the initial loading', async () => {
    const phone = await recordSurvey(0, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 5000);
    await applyCondition(phone, 'normal', 1000);
    expect(phone.getRun()).toMatchObject({ streamStatus: 'playing', summary: { stallCount: 0 } });
  });

  it('is a stall from the start when the initial loading exceeds 10 s', async () => {
    const phone = await recordSurvey(0, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 11_000);
    await applyCondition(phone, 'normal', 1000);
    expect(phone.getEvents('stall')).toMatchObject([{ elapsedMs: 0, durationMs: 11_000 }]);
  });

  it('is one stall when the network never lets the stream play', async () => {
    const phone = await recordSurvey(0, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 60_000);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary.stallCount).toBe(1);
  });

  it.each([
    [3000, []],
    [3001, [3001]],
  ])(
    'for %d ms after a resume gives the stall durations %j',
    async (durationMs, expectedDurationsMs) => {
      const phone = await recordSurvey(4000, STREAM_REQUEST);
      phone.pauseSurvey();
      await phone.resumeRecording();
      await applyCondition(phone, 'throttled', durationMs);
      await applyCondition(phone, 'normal', 1000);
      expect(phone.getEvents('stall').map((stall) => stall.durationMs)).toEqual(
        expectedDurationsMs,
      );
    },
  );

  it('leaves the stall count unmeasured when the service never lets the stream play', async () => {
    const phone = await recordSurvey(0, STREAM_REQUEST);
    await applyCondition(phone, 'serviceError', 20_000);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary.stallCount).toBeNull();
  });

  it('gives a saved stall count of 0 when it never occurs', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary.stallCount).toBe(0);
  });

  it('reloads the stream under a new id after 15 s', async () => {
    const phone = await launchSurveyPhone();
    const playStream = jest.spyOn(phone.videoPlayer, 'playStream');
    await phone.startRecording(STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 16_000);
    expect(new Set(playStream.mock.calls.map(([streamId]) => streamId)).size).toBe(2);
  });

  it.each(['pauseSurvey', 'stopSurvey'] as const)('is saved by %s', async (action) => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 3000);
    phone[action]();

    const events = await readEvents(phone.fileStore, phone.getTest().id);
    expect(filterEvents(events, 'stall')).toMatchObject([{ durationMs: 3000 }]);
    expect(phone.getTest().surveySummary.stallCount).toBe(1);
  });
});

describe('a crash', () => {
  async function recordOpenStall() {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 30_000);
    return phone;
  }

  it('keeps the stall in progress', async () => {
    const phone = await launchSurveyPhone((await recordOpenStall()).fileStore);
    phone.stopSurvey();

    const events = await readEvents(phone.fileStore, phone.getTest().id);
    expect(filterEvents(events, 'stall')).toMatchObject([{ elapsedMs: 4000, durationMs: 30_000 }]);
    expect(phone.getTest().surveySummary.stallCount).toBe(1);
  });

  it('that repeats does not count the stall twice', async () => {
    const { fileStore } = await recordOpenStall();
    await launchSurveyPhone(fileStore);
    expect((await launchSurveyPhone(fileStore)).getRun().summary.stallCount).toBe(1);
  });

  it('between the writes of a stall and of the checkpoint does not count it twice', async () => {
    const crashedPhone = await recordOpenStall();
    const staleCheckpoint = crashedPhone.getRun();
    crashedPhone.pauseSurvey();
    writeCheckpoint(crashedPhone.fileStore, staleCheckpoint);
    expect((await launchSurveyPhone(crashedPhone.fileStore)).getRun().summary.stallCount).toBe(1);
  });
});

describe('a player error', () => {
  it('is one stall for a 40 s outage, after which playback recovers', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'outage', 40_000);
    await applyCondition(phone, 'normal', 3000);

    expect(phone.getEvents('stall')).toMatchObject([{ elapsedMs: 4000, durationMs: 41_400 }]);
    expect(phone.getRun().streamStatus).toBe('playing');
  });

  it('is a stall when a resume falls inside the outage', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    phone.pauseSurvey();
    await applyCondition(phone, 'outage', 0);
    await phone.resumeRecording();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(phone.getRun().streamStatus).toBe('stalled');
  });

  it('shows as a service error when the playlist has an error status', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'serviceError', 5000);
    expect(phone.getRun().streamStatus).toBe('serviceError');
  });

  it('is not a stall when the service caused it', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'throttled', 3000);
    await applyCondition(phone, 'serviceError', 5000);
    await applyCondition(phone, 'normal', 3000);
    expect(phone.getRun()).toMatchObject({ streamStatus: 'playing', summary: { stallCount: 0 } });
  });

  it('keeps the outage that preceded a service error', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'outage', 9000);
    await applyCondition(phone, 'serviceError', 20_000);
    expect(phone.getEvents('stall')).toMatchObject([{ durationMs: 9000 }]);
  });
});

describe('a refusal', () => {
  it('shows as a service error while the player only buffers', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'refused', 600);
    expect(phone.getRun().streamStatus).toBe('serviceError');
  });

  it.each([3000, 200_000])('is no stall when the drive stops after %d ms', async (durationMs) => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'refused', durationMs);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary.stallCount).toBe(0);
  });

  it('is no stall when the player reports an error', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    jest.spyOn(phone.videoPlayer, 'requestPlaylistStatus').mockResolvedValue(429);
    await applyCondition(phone, 'serviceError', 20_000);
    expect(phone.getRun()).toMatchObject({
      streamStatus: 'serviceError',
      summary: { stallCount: 0 },
    });
  });

  it('marks the stall count as partial, also after a crash', async () => {
    const crashedPhone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(crashedPhone, 'refused', 5000);
    const phone = await launchSurveyPhone(crashedPhone.fileStore);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary).toMatchObject({
      stallCount: 0,
      hadVideoServiceError: true,
    });
  });

  it('keeps the drive from being graded good', async () => {
    const phone = await recordSurvey(20_000, STREAM_REQUEST);
    await applyCondition(phone, 'refused', 20_000);
    phone.stopSurvey();
    expect(assessSurvey(phone.getTest())).toMatchObject({
      finding: 'streamInterrupted',
      grade: null,
    });
  });

  it('is retried once a minute', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    const playStream = jest.spyOn(phone.videoPlayer, 'playStream');
    await applyCondition(phone, 'refused', 150_000);
    expect(playStream).toHaveBeenCalledTimes(2);
  });

  it('ends once the service serves again', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    await applyCondition(phone, 'refused', 5000);
    await applyCondition(phone, 'normal', 60_000);
    expect(phone.getRun()).toMatchObject({ streamStatus: 'playing', summary: { stallCount: 0 } });
  });
});

describe('the stream', () => {
  it('counts 3 Mbit/s and the probes as data used', async () => {
    const phone = await recordSurvey(5000, STREAM_REQUEST);
    const initialByteCount = phone.getRun().bytesUsed;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.getRun().bytesUsed - initialByteCount).toBe(22_491_480);
  });

  it('closes during a pause', async () => {
    const phone = await recordSurvey(4000, STREAM_REQUEST);
    phone.pauseSurvey();
    expect(phone.videoPlayer.getState().isStreamOpen).toBe(false);
  });

  it('starts again at its end without a stall', async () => {
    const phone = await launchSurveyPhone();
    const playStream = jest.spyOn(phone.videoPlayer, 'playStream');
    await phone.startRecording(STREAM_REQUEST);
    await jest.advanceTimersByTimeAsync(4000);
    const [, listener] = playStream.mock.calls[0]!;
    listener.onStatusChange('ended');
    await jest.advanceTimersByTimeAsync(4000);

    expect(playStream).toHaveBeenCalledTimes(2);
    expect(phone.getRun()).toMatchObject({ streamStatus: 'playing', summary: { stallCount: 0 } });
  });
});
