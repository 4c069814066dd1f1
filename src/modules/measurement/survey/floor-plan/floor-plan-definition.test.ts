import { getTestGrade } from '@/modules/history/test-grade';
import { buildPoint } from '@dev/sample-data/point-builders';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { listExportRecords } from '@tests/support/export-content';
import { TEST_SERVER } from '@tests/support/speed-test-harness';
import { launchSurveyPhone } from '@tests/support/survey-phone';

import { createFloorPlanRequest } from './floor-plan-request';
import { listRemainingPoints } from './floor-plan-run';

const CENTER = { x: 0.5, y: 0.5 };
const FLOOR = {
  id: 'floor-1',
  siteId: 'site-1',
  name: 'Ground floor',
  aspectRatio: 1,
  routerPosition: { x: 0.1, y: 0.1 },
};

async function startFloorPlan(previousSurvey?) {
  const phone = await launchSurveyPhone();
  const server = addFakeIperf3Server(phone.sockets, TEST_SERVER);
  addFakeRouter(phone, { rttMs: 3 });
  const sendProbeRequest = jest.spyOn(phone.probeClient, 'sendRequest');
  await phone.startRecording(createFloorPlanRequest(FLOOR, TEST_SERVER, previousSurvey));
  const getPoints = () => phone.getRun().summary.points;

  async function waitUntilMeasured() {
    while (phone.getRun().activeMeasurement !== null) await jest.advanceTimersByTimeAsync(100);
    return getPoints().at(-1);
  }

  function measurePoint(position = CENTER, previousPoint?) {
    phone.getRun().controls.addPoint(position, previousPoint);
    return waitUntilMeasured();
  }

  /** Resolves during the point's download. */
  async function startPoint() {
    phone.getRun().controls.addPoint(CENTER);
    await jest.advanceTimersByTimeAsync(1100);
  }

  return {
    ...phone,
    controls: phone.getRun().controls,
    server,
    sendProbeRequest,
    getPoints,
    waitUntilMeasured,
    measurePoint,
    startPoint,
  };
}

describe('a point', () => {
  it('has latency, loss, router time and both speeds', async () => {
    const phone = await startFloorPlan();
    expect(await phone.measurePoint()).toMatchObject({
      latencyMs: 10,
      lossRatio: 0,
      routerRttMs: 3,
      downMbps: expect.closeTo(100, 0),
      upMbps: expect.closeTo(20, 0),
      failureReason: null,
    });
  });

  it('counts an unanswered handshake as loss', async () => {
    const phone = await startFloorPlan();
    let connectCount = 0;
    phone.server.behavior.interceptConnect = () => (++connectCount === 5 ? 'timeout' : undefined);
    expect((await phone.measurePoint()).lossRatio).toBeCloseTo(0.1);
  });

  it('has the access point and band', async () => {
    const phone = await startFloorPlan();
    phone.networkMonitor.setAccessPoint({ accessPointId: '02:00:5e:00:53:01', band: '5' });
    expect(await phone.measurePoint()).toMatchObject({
      accessPointId: '02:00:5e:00:53:01',
      band: '5',
    });
  });

  it('is a reference measurement only beside the router', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint({ x: 0.15, y: 0.15 });
    await phone.measurePoint({ x: 0.2, y: 0.1 });
    expect(phone.getPoints().map((point) => point.isReferenceMeasurement)).toEqual([true, false]);
  });

  it('ends with a haptic', async () => {
    const phone = await startFloorPlan();
    const playHaptic = jest.spyOn(phone.haptics, 'playHaptic');
    await phone.measurePoint();
    expect(playHaptic.mock.calls).toEqual([['success']]);
  });

  it('adds its bytes to the data use', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    expect(phone.getRun().bytesUsed / 1_000_000).toBeCloseTo(12.3, 0);
  });

  it('needs no probe of the internet', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    expect(phone.sendProbeRequest).not.toHaveBeenCalled();
  });
});

describe('a point without Wi-Fi', () => {
  it.each([
    ['cellular', 'noConnection'],
    ['none', 'noConnection'],
    ['other', 'networkChanged'],
  ])('on network type %s fails with %s and opens no socket', async (networkType, failureReason) => {
    const phone = await startFloorPlan();
    const openTcpSocket = jest.spyOn(phone.sockets, 'openTcpSocket');
    phone.networkMonitor.setNetworkType(networkType);
    expect(await phone.measurePoint()).toMatchObject({ failureReason, downMbps: null });
    expect(openTcpSocket).not.toHaveBeenCalled();
  });

  it.each([50, 200, 1100, 1600, 2200])(
    'opens no socket after Wi-Fi drops at %d ms',
    async (disconnectTimeMs) => {
      const phone = await startFloorPlan();
      const openTcpSocket = jest.spyOn(phone.sockets, 'openTcpSocket');
      phone.controls.addPoint(CENTER);
      await jest.advanceTimersByTimeAsync(disconnectTimeMs);
      openTcpSocket.mockClear();
      phone.networkMonitor.setNetworkType('cellular');
      expect((await phone.waitUntilMeasured()).failureReason).toBe('noConnection');
      expect(openTcpSocket).not.toHaveBeenCalled();
      expect(phone.getRun().cellularBytesUsed).toBe(0);
    },
  );

  it('has no connection when the phone stays on a Wi-Fi that carries nothing', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    phone.sockets.setLinkUp(false);
    expect((await phone.measurePoint()).failureReason).toBe('noConnection');
  });

  it('has no connection when the Wi-Fi carries nothing after a resume', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    phone.pauseSurvey();
    phone.sockets.setLinkUp(false);
    await phone.resumeRecording();
    expect((await phone.measurePoint()).failureReason).toBe('noConnection');
  });
});

describe('a failing server', () => {
  it('is not recorded as noConnection when it fails before the router is found', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    phone.pauseSurvey();
    Object.assign(phone.server.behavior, { rttMs: 0, interceptConnect: () => 'unreachable' });
    await phone.resumeRecording();
    expect((await phone.measurePoint()).failureReason).toBe('unreachable');
  });

  it('is retried while it is busy', async () => {
    const phone = await startFloorPlan();
    phone.server.behavior.busyPorts = [5201, 5202, 5203];
    setTimeout(() => (phone.server.behavior.busyPorts = []), 6000);
    expect((await phone.measurePoint()).downMbps).toBeCloseTo(100, 0);
  });

  it('is not recorded as noConnection when it stays busy', async () => {
    const phone = await startFloorPlan();
    phone.server.behavior.busyPorts = [5201, 5202, 5203];
    expect((await phone.measurePoint()).failureReason).toBe('busy');
  });

  it('is not recorded as noConnection when it is silent and the router answers', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    phone.server.behavior.interceptConnect = () => 'timeout';
    expect((await phone.measurePoint()).failureReason).toBe('timeout');
  });

  it('does not erase the reading of a repeated point', async () => {
    const phone = await startFloorPlan();
    const point = await phone.measurePoint();
    phone.server.behavior.busyPorts = [5201, 5202, 5203];
    phone.controls.repeatPoint(1);
    expect(await phone.waitUntilMeasured()).toEqual(point);
    expect(phone.getRun().repeatFailureReason).toBe('busy');
  });
});

describe('a floor-plan run', () => {
  it('ignores a second point while one is being measured', async () => {
    const phone = await startFloorPlan();
    await phone.startPoint();
    await phone.measurePoint({ x: 0.9, y: 0.9 });
    expect(phone.getPoints()).toMatchObject([{ position: CENTER }]);
  });

  it('cancels only the measurement in progress at an undo', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    await phone.startPoint();
    phone.controls.undoEdit();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.getPoints()).toMatchObject([{ pointNumber: 1 }]);
  });

  it('discards the measurement in progress at a pause', async () => {
    const phone = await startFloorPlan();
    await phone.startPoint();
    phone.pauseSurvey();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.getPoints()).toEqual([]);
    expect(phone.sockets.getOpenSocketCount()).toBe(0);
  });

  it('does not reuse the number of a deleted point', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    phone.controls.deletePoint(1);
    expect((await phone.measurePoint()).pointNumber).toBe(2);
  });

  it('holds at most 200 points', async () => {
    const phone = await startFloorPlan();
    phone.networkMonitor.setNetworkType('none');
    for (let count = 0; count < 201; count += 1) await phone.measurePoint();
    expect(phone.getPoints()).toHaveLength(200);
  });

  it('saves a point without a connection as the slowest', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    phone.networkMonitor.setNetworkType('none');
    await phone.measurePoint();
    phone.stopSurvey();
    expect(phone.getTest()).toMatchObject({
      siteId: 'site-1',
      floorId: 'floor-1',
      floorPlanSummary: { pointCount: 2, noConnectionCount: 1, minDownMbps: 0 },
    });
  });

  it.each([
    [4, null],
    [90, 'good'],
  ])('that skips a previous point of %d Mbit/s has the grade %s', async (downMbps, grade) => {
    const phone = await startFloorPlan({ testId: 'test-0', points: [buildPoint({ downMbps })] });
    for (const x of [0.1, 0.2, 0.3, 0.4]) await phone.measurePoint({ x, y: 0.1 });
    phone.stopSurvey();
    expect(getTestGrade(phone.getTest())).toBe(grade);
  });

  it('counts an earlier point as beside a router that is marked later', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint(CENTER);
    phone.controls.setRouterPosition(CENTER);
    expect(phone.getRun().summary.points).toMatchObject([{ isReferenceMeasurement: true }]);
  });

  it('returns a moved router to its points at an undo', async () => {
    const phone = await startFloorPlan();
    phone.controls.setRouterPosition(CENTER);
    await phone.measurePoint(CENTER);
    phone.controls.setRouterPosition({ x: 0.9, y: 0.9 });
    phone.controls.undoEdit();
    expect(phone.getRun()).toMatchObject({
      request: { routerPosition: CENTER },
      summary: { points: [{ isReferenceMeasurement: true }] },
    });
  });

  it('recovers its points and router after a crash', async () => {
    const phone = await startFloorPlan();
    phone.controls.setRouterPosition(CENTER);
    const point = await phone.measurePoint();
    const relaunchedPhone = await launchSurveyPhone(phone.fileStore);
    expect(relaunchedPhone.getRun()).toMatchObject({
      pauseReason: 'crash',
      request: { routerPosition: CENTER, server: { host: TEST_SERVER.host } },
      summary: { points: [point] },
    });
  });

  it('exports its current points instead of their edits', async () => {
    const phone = await startFloorPlan();
    await phone.measurePoint();
    await phone.measurePoint({ x: 0.25, y: 0.75 });
    phone.controls.deletePoint(1);
    phone.controls.labelPoint(2, 'Office');
    const { events } = phone.getRun();
    phone.stopSurvey();
    expect(listExportRecords(phone.getTest(), events)).toMatchObject([
      { record_type: 'survey_summary', floor_name: 'Ground floor' },
      { record_type: 'point', point_label: 'Office', plan_x_percent: 25, plan_y_percent: 75 },
    ]);
  });
});

describe('a repeated survey', () => {
  const PREVIOUS_SURVEY = {
    testId: 'test-0',
    points: [buildPoint({ pointNumber: 3, label: 'Office' }), buildPoint({ pointNumber: 4 })],
  };

  it('takes over the label of a previous point', async () => {
    const phone = await startFloorPlan(PREVIOUS_SURVEY);
    const point = await phone.measurePoint(CENTER, phone.getRun().request.previousPoints[0]);
    expect(point).toMatchObject({ label: 'Office', previousPointNumber: 3 });
  });

  it('lists the previous points that remain', async () => {
    const phone = await startFloorPlan(PREVIOUS_SURVEY);
    const { request } = phone.getRun();
    await phone.measurePoint(CENTER, request.previousPoints[0]);
    expect(listRemainingPoints(request, phone.getPoints())).toMatchObject([{ pointNumber: 4 }]);
  });
});
