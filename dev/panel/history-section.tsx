import type { ReactElement } from 'react';

import type { PreviewPhone } from '@dev/preview/preview-phone';
import {
  createLongDrive,
  createSampleHistory,
  createShortTests,
  storeRecordedTests,
} from '@dev/sample-data/sample-history';
import { addSampleHome } from '@dev/sample-data/sample-home';
import { addSampleOffice } from '@dev/sample-data/sample-office';
import { addTrendWeek } from '@dev/sample-data/sample-trend-week';

import { PanelSection } from './panel-controls';

const LARGE_TEST_COUNT = 5000;
const LONG_DRIVE_DURATION_S = 8 * 3600;

export function HistorySection({ phone }: { phone: PreviewPhone }): ReactElement {
  const { clock, fileStore } = phone.services;
  const storage = { fileStore, ...phone.stores };

  function loadSampleHistory(): void {
    storeRecordedTests(storage, createSampleHistory(clock.getWallTimeMs()));
    addSampleHome(storage, clock.getWallTimeMs());
    addSampleOffice(storage, clock.getWallTimeMs());
    addTrendWeek(storage, clock.getWallTimeMs());
  }

  function loadLargeHistory(): void {
    const longDrive = createLongDrive(LONG_DRIVE_DURATION_S, clock.getWallTimeMs());
    const shortTests = createShortTests(LARGE_TEST_COUNT, longDrive.test.startedAt);
    storeRecordedTests(storage, [longDrive, ...shortTests]);
  }

  return (
    <PanelSection title="History">
      <button onClick={loadSampleHistory}>Load sample history</button>
      <button onClick={loadLargeHistory}>Load 5,000 tests and an 8-hour drive</button>
    </PanelSection>
  );
}
