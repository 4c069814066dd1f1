import Papa from 'papaparse';

import { findDeadZones } from '@/modules/dead-zones/dead-zones';
import { buildTrip } from '@dev/sample-data/trip-builders';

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

function exportContent(format) {
  const formatters = {
    formatDuration: (durationMs) => `${durationMs / 1000} s`,
    formatSpeed: jest.fn(),
  };
  return exportDeadZones({ analysis, description: CARRIER, nowMs: 0 }, format, formatters).content;
}

const exportRows = (dialect) =>
  Papa.parse(exportContent(dialect), { header: true, skipEmptyLines: true }).data;

describe('exportDeadZones', () => {
  it('writes a CSV row for each zone and each one-off outage', () => {
    expect(exportRows('comma')).toMatchObject([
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

  it('keeps a carrier that looks like a formula as text', () => {
    expect(exportRows('semicolon')[0]).toMatchObject({ network_name: "'=AT&T" });
  });

  it('writes a zone as a GeoJSON line', () => {
    expect(JSON.parse(exportContent('geojson')).features[0]).toMatchObject({
      geometry: { type: 'LineString' },
      properties: { record_type: 'dead_zone', longitude_deg: 4.89 },
    });
  });

  it('names each KML placemark', () => {
    expect(exportContent('kml')).toMatch(/Dead zone 1: 2 of 3 trips, 20 s.*No connection, 6 s/s);
  });
});
