import type { RoomSummary } from '@/modules/model/survey-summary';
import { buildRoomSummary, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';

import { diagnoseDelay, diagnoseRoom } from './diagnosis';

function buildRoom(
  medianLatencyMs: number | null,
  roomOverrides: Partial<RoomSummary>,
  lostProbeCount = 0,
) {
  return buildTest({
    type: 'room',
    surveySummary: buildSurveySummary({ medianLatencyMs, lostProbeCount }),
    roomSummary: buildRoomSummary(roomOverrides),
  });
}

describe('diagnoseDelay', () => {
  it('points to Wi-Fi for a router at 90 ms and the internet at 110 ms', () => {
    expect(diagnoseDelay(90, 110)?.cause).toBe('wifi');
  });

  it('points beyond the router for a router at 3 ms and the internet at 180 ms', () => {
    expect(diagnoseDelay(3, 180)?.cause).toBe('beyondRouter');
  });

  it('points to both when a slow router explains less than half of the delay', () => {
    expect(diagnoseDelay(70, 300)?.cause).toBe('both');
  });

  it('returns null without a router reply', () => {
    expect(diagnoseDelay(null, 180)).toBeNull();
  });

  it('returns null for a healthy connection', () => {
    expect(diagnoseDelay(45, 59)).toBeNull();
  });

  it('returns null for a router that is far slower than the internet behind it', () => {
    expect(diagnoseDelay(400, 70)).toBeNull();
  });
});

describe('diagnoseRoom', () => {
  it('compares the medians of the router and the probe', () => {
    expect(diagnoseRoom(buildRoom(110, { medianRouterRttMs: 90 }))).toEqual({
      cause: 'wifi',
      routerRttMs: 90,
      internetRttMs: 110,
    });
  });

  it('points beyond a quick router when no probe had a reply', () => {
    expect(diagnoseRoom(buildRoom(null, { medianRouterRttMs: 3 }))?.cause).toBe('beyondRouter');
  });

  it('returns null for a slow router when no probe had a reply', () => {
    expect(diagnoseRoom(buildRoom(null, { medianRouterRttMs: 900 }))).toBeNull();
  });

  it('returns null without a router reply', () => {
    expect(diagnoseRoom(buildRoom(180, { medianRouterRttMs: null }))).toBeNull();
  });

  it.each([70, null])('does not clear Wi-Fi that was lost, at a median of %s ms', (latencyMs) => {
    expect(diagnoseRoom(buildRoom(latencyMs, { wasWifiLost: true }))).toBeNull();
  });

  it('does not clear the Wi-Fi when 6 of 30 probes were lost', () => {
    expect(diagnoseRoom(buildRoom(180, { medianRouterRttMs: 3 }, 6))).toBeNull();
  });

  it('points to slow Wi-Fi that was also lost', () => {
    const room = buildRoom(110, { medianRouterRttMs: 90, wasWifiLost: true }, 20);
    expect(diagnoseRoom(room)?.cause).toBe('wifi');
  });

  it('returns null for a survey that was too short to grade', () => {
    expect(diagnoseRoom(buildRoom(180, { worstGrade: null }))).toBeNull();
  });
});
