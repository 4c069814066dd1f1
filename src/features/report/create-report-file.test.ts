import { CancellationError } from '@/lib/utils/time-slicer';
import { createStores } from '@/modules/app/stores';
import { DEFAULT_REPORT_OPTIONS } from '@/modules/export/report/report-options';
import { createFormatters } from '@/modules/format/formatters';
import { listFinishedTests } from '@/modules/history/finished-tests';
import { getSiteGroupKey, groupTestsBySite } from '@/modules/sites/site-groups';
import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';
import { buildSpeedResult, buildTest, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { recordFloorSurvey } from '@dev/sample-data/sample-home';
import { recordRoomWithSpeed } from '@dev/sample-data/sample-office';
import { SAMPLE_POINTS } from '@dev/sample-data/sample-points';
import { recordTrip } from '@dev/sample-data/trip-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';

import { MissingEventsError } from './complete-events';
import { createReportFile } from './create-report-file';
import { defineReport } from './report-definition';

const ALL_TRIPS = { kind: 'trips', filter: {} };
const COORDINATES_PATTERN = /\d+\.\d{5}, -?\d+\.\d{5}/;

async function createPhone() {
  const services = createFakeServices();
  const stores = createStores(services);
  await stores.historyStore.getState().loadHistory();
  await stores.siteStore.getState().loadSites();
  const controller = new AbortController();

  async function createReport(subject, options = {}) {
    const tests = listFinishedTests(stores.historyStore.getState().testsById);
    const definition = defineReport(
      subject,
      groupTestsBySite(tests, stores.siteStore.getState().sites),
    );
    const { fileName } = await createReportFile(definition, {
      services,
      stores,
      formatters: createFormatters(services.locale, stores.settingsStore.getState().settings.units),
      servers: [],
      options: { ...DEFAULT_REPORT_OPTIONS, ...options },
      signal: controller.signal,
      onProgress: () => {},
    });
    const { html } = services.pdfPrinter.printedDocuments.at(-1);
    return { fileName, html, text: html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
  }

  const saveTest = ({ test, events = [] }) => stores.historyStore.getState().saveTest(test, events);
  return { ...stores.siteStore.getState(), services, controller, saveTest, createReport };
}

/** Uses `name` for a site, its floor, every point and a room. */
async function createSiteReport(name, wifiName, options = {}) {
  const phone = await createPhone();
  const site = phone.createSite({ name, wifiNames: [wifiName] });
  const points = SAMPLE_POINTS.ground.map((point) => ({ ...point, label: name }));
  const room = recordRoomWithSpeed({ spotName: name, downMbps: 1, upMbps: 1 });
  phone.saveTest(
    recordFloorSurvey(phone.addFloor(site.id, { name }), points, {
      id: 'floor',
      startedAt: START_TIMESTAMP,
    }),
  );
  phone.saveTest({ ...room, test: { ...room.test, siteId: site.id } });
  return phone.createReport({ kind: 'site', groupKey: getSiteGroupKey(site.id) }, options);
}

async function createTrendsReport(options = {}) {
  const phone = await createPhone();
  const speedResult = buildSpeedResult({
    serverName: 'vps.example.org',
    serverHost: 'vps.example.org',
    isBuiltInServer: false,
  });
  phone.saveTest({
    test: buildTest({
      startedAt: Date.now(),
      networkType: 'wifi',
      carrierOrSsid: 'Zebra',
      speedResult,
    }),
  });
  return phone.createReport({ kind: 'trends', groupKey: 'wifi:Zebra', period: 'week' }, options);
}

async function createTripPhone(trips) {
  const phone = await createPhone();
  trips.map(recordTrip).forEach(phone.saveTest);
  return phone;
}

beforeEach(() => jest.useRealTimers());

describe('text that users typed', () => {
  it.each([
    ['<script>', '&lt;script&gt;'],
    ['R&D', 'R&amp;D'],
    ['Sala, "São João" 客厅', 'Sala, &quot;São João&quot; 客厅'],
  ])('escapes %s wherever it appears', async (text, expectedHtml) => {
    const { html } = await createSiteReport(text, 'Zebra', {
      title: text,
      author: text,
      note: text,
    });

    expect(html).toContain(expectedHtml);
    expect(html).not.toContain(text);
  });
});

describe('network names and server addresses', () => {
  it('omits a site, floor, point and room that are named after their Wi-Fi', async () => {
    const { html, fileName } = await createSiteReport('Zebra 5G upstairs', 'zebra_5g');

    expect(html + fileName).not.toMatch(/zebra/i);
  });

  it('omits both by default, also from the file name', async () => {
    const { html, fileName } = await createTrendsReport();

    expect(html + fileName).not.toMatch(/Zebra|vps\.example/);
  });

  it('includes the network name when chosen', async () => {
    expect((await createTrendsReport({ includesNetworkNames: true })).text).toContain(
      'Connection report: Zebra',
    );
  });

  it('includes the server address when chosen', async () => {
    expect((await createTrendsReport({ includesServerAddresses: true })).text).toContain(
      'Speed server vps.example.org',
    );
  });

  it('compares carriers under aliases', async () => {
    const phone = await createTripPhone([
      { carrier: 'Zebra', outages: [[1000, 3000]] },
      { carrier: 'Yak' },
    ]);

    const { html, text } = await phone.createReport({
      kind: 'trips',
      filter: { carrier: 'Zebra' },
    });

    expect(text).toMatch(/Carrier \d against Carrier \d/);
    expect(html).not.toMatch(/Zebra|Yak/);
  });
});

describe('a dead zone within 300 m of the start', () => {
  const trips = [{ outages: [[60, 280]] }, { outages: [[60, 280]] }];

  it('has no coordinates', async () => {
    const phone = await createTripPhone(trips);

    expect((await phone.createReport(ALL_TRIPS)).text).not.toMatch(COORDINATES_PATTERN);
  });

  it('still counts', async () => {
    const { text } = await (await createTripPhone(trips)).createReport(ALL_TRIPS);

    expect(text).toContain('1 place keeps losing connection');
    expect(text).toContain('and the 2 outages on it');
  });

  it('has coordinates when trip ends are included', async () => {
    const phone = await createTripPhone(trips);

    expect((await phone.createReport(ALL_TRIPS, { includesTripEnds: true })).text).toMatch(
      COORDINATES_PATTERN,
    );
  });

  it('has no coordinates in the report of one trip', async () => {
    const { text } = await (
      await createTripPhone(trips)
    ).createReport({ kind: 'test', testId: 'trip-0' });

    expect(text).toContain('Left out: near a start or end');
    expect(text).not.toMatch(COORDINATES_PATTERN);
  });
});

describe('createReportFile', () => {
  it('lists a drop with its length and cause, and the unmonitored time', async () => {
    const phone = await createPhone();
    const monitorSummary = buildMonitorSummary(START_TIMESTAMP, 3_600_000, {
      outages: [buildDegradedPeriod(START_TIMESTAMP + 60_000, 58_000)],
      unmonitoredPeriods: [buildDegradedPeriod(START_TIMESTAMP + 600_000, 600_000)],
    });
    phone.saveTest({ test: buildTest({ type: 'monitor', id: 'monitor', monitorSummary }) });

    const { text } = await phone.createReport({ kind: 'test', testId: 'monitor' });

    expect(text).toContain('58 s Answered Beyond your router');
    expect(text).toContain('leaves out 10 min');
  });

  it('ends with the phone model, app version, time zone and disclaimer', async () => {
    expect((await createTrendsReport()).text).toMatch(
      /Google Pixel 9.*Wayping \d.*Europe\/Amsterdam.*not a certified measurement/,
    );
  });

  it('rejects a trip whose events are incomplete', async () => {
    const phone = await createPhone();
    const { test, events } = recordTrip({}, 0);
    phone.saveTest({ test, events: events.slice(0, 10) });

    await expect(phone.createReport({ kind: 'test', testId: test.id })).rejects.toThrow(
      MissingEventsError,
    );
  });

  it('prints nothing after a cancellation', async () => {
    const phone = await createTripPhone([{}]);

    const report = phone.createReport(ALL_TRIPS);
    phone.controller.abort();

    await expect(report).rejects.toThrow(CancellationError);
    expect(phone.services.pdfPrinter.printedDocuments).toEqual([]);
  });
});
