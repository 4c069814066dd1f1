import { createFormatters } from '@/modules/format/formatters';
import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSample, buildSpeedSample, buildTest } from '@dev/sample-data/record-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';
import { collectText } from '@tests/support/export-content';
import { buildTunnelDrive } from '@tests/support/route-overlays';

import { writeGeoJson } from './geojson';
import { writeKml } from './kml';

const DRIVE = buildTest({ type: 'drive' });
const PAUSE = { kind: 'pause', timestamp: 0, elapsedMs: 3000, reason: 'user' } as const;
const OUTAGE_LATENCIES_MS = [20, null, null, null, 20];

function createKml(test: Test, events: TestEvent[]) {
  return collectText((output) =>
    writeKml(test, events, output, createFormatters(DEFAULT_LOCALE, 'mbit')),
  );
}

function createGeoJson(test: Test, events: TestEvent[]) {
  return collectText((output) => writeGeoJson(test, events, output));
}

/** The sample at `index` of a drive that goes south. */
function buildDriveSample(index: number, overrides: Partial<Sample> = {}) {
  return buildSample({
    elapsedMs: index * 2000,
    lat: -23.55 - index * 0.0003,
    lon: -46.6,
    ...overrides,
  });
}

function listGeometries(events: TestEvent[], recordType: string) {
  const { features } = JSON.parse(createGeoJson(DRIVE, events)) as {
    features: { geometry: object; properties: { record_type: string } }[];
  };
  return features
    .filter(({ properties }) => properties.record_type === recordType)
    .map(({ geometry }) => geometry);
}

describe('GeoJSON', () => {
  it('writes a sample as a point, longitude first', () => {
    expect(listGeometries([buildSample({ lat: -23.55052, lon: -46.63331 })], 'sample')).toEqual([
      { type: 'Point', coordinates: [-46.63331, -23.55052] },
    ]);
  });

  it('leaves out a sample without a position', () => {
    expect(listGeometries([buildSample(UNKNOWN_POSITION)], 'sample')).toEqual([]);
  });

  it('places an outage before the first fix at that fix', () => {
    const events = buildProbeSeries([null, null, null, 20, 20], { speedMps: 25 }).map((sample) =>
      sample.lost ? { ...sample, ...UNKNOWN_POSITION } : sample,
    );
    expect(listGeometries(events, 'weak_spot')).toEqual([listGeometries(events, 'sample')[0]]);
  });

  it('cuts the line at the antimeridian', () => {
    const events = [179.9999, -179.9999].map((lon, index) =>
      buildDriveSample(index, { lat: -16.8, lon }),
    );
    expect(JSON.stringify(listGeometries(events, 'route')[0])).toBe(
      '{"type":"MultiLineString","coordinates":[[[179.9999,-16.8],[180,-16.8]],[[-180,-16.8],[-179.9999,-16.8]]]}',
    );
  });

  it('splits the line at a pause', () => {
    const events = [
      buildDriveSample(0),
      buildDriveSample(1),
      PAUSE,
      buildDriveSample(3),
      buildDriveSample(4),
    ];
    expect(listGeometries(events, 'route').map((geometry) => JSON.stringify(geometry))).toEqual([
      '{"type":"LineString","coordinates":[[-46.6,-23.55],[-46.6,-23.5503]]}',
      '{"type":"LineString","coordinates":[[-46.6,-23.5509],[-46.6,-23.5512]]}',
    ]);
  });

  it.each(['route', 'weak_spot', 'stall', 'speed_sample'])(
    'writes an estimated %s in a tunnel',
    (recordType) => {
      expect(JSON.parse(createGeoJson(DRIVE, buildTunnelDrive())).features).toContainEqual({
        type: 'Feature',
        geometry: expect.objectContaining({ coordinates: expect.any(Array) }),
        properties: expect.objectContaining({ record_type: recordType, position_estimated: true }),
      });
    },
  );

  it('places a weak spot at the last fix when the drive ends in the tunnel', () => {
    const events = buildTunnelDrive().slice(0, 12);
    expect(listGeometries(events, 'weak_spot')).toEqual([listGeometries(events, 'sample').at(-1)]);
  });

  it('writes a weak spot without geometry when the last fix is a minute old', () => {
    const events = buildProbeSeries(Array(35).fill(20).fill(null, 32), { speedMps: 25 }).map(
      (sample, index) => (index < 2 ? sample : { ...sample, ...UNKNOWN_POSITION }),
    );
    expect(listGeometries(events, 'weak_spot')).toEqual([null]);
  });

  it('writes a weak spot as a line', () => {
    const samples = buildProbeSeries(OUTAGE_LATENCIES_MS, { speedMps: 14 });
    expect(listGeometries(samples, 'weak_spot')).toMatchObject([{ type: 'LineString' }]);
  });

  it('writes a weak spot without length as a point', () => {
    expect(listGeometries(buildProbeSeries(OUTAGE_LATENCIES_MS), 'weak_spot')).toEqual([
      { type: 'Point', coordinates: [4.89, 52.37] },
    ]);
  });

  it('keeps the name', () => {
    const name = 'Sala, "São João" 客厅';
    expect(JSON.parse(createGeoJson({ ...DRIVE, name }, [])).name).toBe(name);
  });
});

describe('KML', () => {
  const poorSamples = [0, 1].map((index) => buildDriveSample(index, { grade: 'poor' }));

  it('writes a line, longitude first', () => {
    expect(createKml(DRIVE, poorSamples)).toContain(
      '<coordinates>-46.6,-23.55 -46.6,-23.5503</coordinates>',
    );
  });

  it('draws a poor segment in red', () => {
    expect(createKml(DRIVE, poorSamples)).toMatch(
      /<Style id="poor">\s*<LineStyle>\s*<color>ff4328d9<.*<styleUrl>#poor</s,
    );
  });

  it('names a weak spot by its kind and duration', () => {
    expect(createKml(DRIVE, buildProbeSeries(OUTAGE_LATENCIES_MS))).toContain(
      '<name>No connection, 6 s</name>',
    );
  });

  it('says that the position of a weak spot in a tunnel is estimated', () => {
    expect(createKml(DRIVE, buildTunnelDrive())).toContain(
      '<name>No connection, 8 s (position estimated)</name>',
    );
  });

  it('formats a long duration as the screen does', () => {
    expect(createKml(DRIVE, buildProbeSeries(Array(109).fill(null)))).toContain(
      '<name>No connection, 3 min 38 s</name>',
    );
  });

  it.each([
    ['89.4 Mbit/s', { speedDownMbps: 89.437 }],
    ['at least 100 Mbit/s', { isDownLowerBound: true }],
    ['No connection', { speedDownMbps: null, failureReason: 'noConnection' }],
    ['Not measured', { speedDownMbps: null, failureReason: 'busy' }],
  ] as const)('names a speed sample "%s"', (expectedName, fields) => {
    expect(createKml(DRIVE, [buildSample(), buildSpeedSample(fields)])).toContain(
      `<name>${expectedName}</name>`,
    );
  });

  it('names a stall by its duration', () => {
    const stall = { ...buildSample(), kind: 'stall', durationMs: 1500 } as const;
    expect(createKml(DRIVE, [stall])).toContain('<name>Stall, 1.5 s</name>');
  });

  it.each([
    ['</name>&', '&lt;/name&gt;&amp;'],
    ['Sala, "São João" 客厅 🏠', 'Sala, &quot;São João&quot; 客厅 🏠'],
    ['a\u0007b', 'ab'],
  ])('writes the name %j as text', (name, expectedXml) => {
    expect(createKml({ ...DRIVE, name }, [])).toContain(`<name>${expectedXml}</name>`);
  });
});

describe.each([
  ['GeoJSON', createGeoJson],
  ['KML', createKml],
])('the %s description', (_, serializeRoute) => {
  it('names the carrier', () => {
    const test = { ...DRIVE, networkType: 'cellular', carrierOrSsid: 'Example Mobile' } as const;
    expect(serializeRoute(test, [])).toContain('on cellular (Example Mobile)');
  });

  it('omits the SSID', () => {
    expect(serializeRoute({ ...DRIVE, carrierOrSsid: 'Attic' }, [])).not.toContain('Attic');
  });
});
