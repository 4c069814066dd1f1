import { findDeadZones } from '@/modules/analysis/dead-zones/dead-zones';
import { createFormatters } from '@/modules/format/formatters';
import { buildTrip } from '@dev/sample-data/trip-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { describeDeadZones } from './dead-zone-presentation';

const formatters = createFormatters(DEFAULT_LOCALE, 'mbit');

describe('describeDeadZones', () => {
  it.each([
    [10, '1 place keeps losing connection'],
    [11, 'No place loses connection often'],
  ])('titles a zone in 2 of %i trips "%s"', (tripCount, expectedTitle) => {
    const trips = Array.from({ length: tripCount }, (_, index) =>
      buildTrip({ outages: index < 2 ? [[2100, 2250]] : [] }, index),
    );
    expect(describeDeadZones(formatters, findDeadZones(trips)).title).toBe(expectedTitle);
  });
});
