import { createFormatters } from '@/modules/format/formatters';
import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { describeOutageCauses } from './monitor-presentation';

describe('describeOutageCauses', () => {
  it('counts each cause when they differ, the most frequent first', () => {
    const outages = (['wifi', 'beyondRouter', 'beyondRouter'] as const).map((cause, index) =>
      buildDegradedPeriod(index * 60_000, 4000, cause),
    );
    const summary = buildMonitorSummary(0, 3_600_000, { outages });
    expect(describeOutageCauses(createFormatters(DEFAULT_LOCALE, 'mbit'), summary)).toBe(
      'The causes differed: 2 beyond your router and 1 from your Wi-Fi or router.',
    );
  });
});
