import Papa from 'papaparse';

import { findDeadZones } from '@/modules/analysis/dead-zones/dead-zones';
import { buildTrip } from '@dev/sample-data/trip-builders';
import { joinChunks } from '@dev/stand-ins/fake-file-sharer';
import { createExportTask } from '@tests/support/export-content';

import { exportDeadZones } from './dead-zone-export';

const CARRIER = '=AT&T';
const analysis = findDeadZones([
  buildTrip(
    {
      carrier: CARRIER,
      outages: [
        [900, 1200],
        [3000, 3090],
      ],
    },
    0,
  ),
  buildTrip({ carrier: CARRIER, outages: [[900, 1200]] }, 1),
  buildTrip({}, 2),
]);

async function exportContent(format) {
  const formatters = {
    formatDuration: (durationMs) => `${durationMs / 1000} s`,
    formatSpeed: jest.fn(),
  };
  const request = { analysis, description: CARRIER, nowMs: 0 };
  const file = exportDeadZones({ ...createExportTask(), formatters }, request, format);
  return (await joinChunks(file)).content;
}

const exportRows = async (dialect) =>
  Papa.parse(await exportContent(dialect), { header: true, skipEmptyLines: true }).data;

describe('exportDeadZones', () => {
  it('writes a CSV row for each zone and each one-off outage', async () => {
    expect(await exportRows('comma')).toMatchObject([
      {
        zone_number: '1',
        distance_m: '299',
        duration_s: '20',
        outage_trip_count: '2',
        trip_count: '3',
      },
      { record_type: 'one_off_outage', duration_s: '6' },
    ]);
  });

  it('keeps a carrier that looks like a formula as text', async () => {
    expect((await exportRows('semicolon'))[0]).toMatchObject({ network_name: "'=AT&T" });
  });

  it('writes a zone as a GeoJSON line', async () => {
    expect(JSON.parse(await exportContent('geojson')).features[0]).toMatchObject({
      geometry: { type: 'LineString' },
      properties: { record_type: 'dead_zone', longitude_deg: 4.89 },
    });
  });

  it('names each KML placemark', async () => {
    expect(await exportContent('kml')).toMatch(
      /Dead zone 1: 2 of 3 trips, 20 s.*No connection, 6 s/s,
    );
  });
});
