import type { Test } from '@/modules/model/test-record';
import { listExportRecords } from '@tests/support/export-content';
import { startMonitor } from '@tests/support/monitor-phone';

async function exportMonitor() {
  const phone = await startMonitor();
  await phone.recordSeconds(18);
  await phone.recordSeconds(20, { isInternetUp: false });
  await phone.recordSeconds(30, { delayMs: 400, routerRttMs: 300 });
  await phone.recordSeconds(40, { response: 'serviceError' });
  await phone.recordSeconds(30);
  const { events } = phone.getRun();
  phone.stopSurvey();
  return listExportRecords(phone.getTest() as Test, events);
}

describe('the export of a monitor', () => {
  it.each([
    { record_type: 'survey_summary', monitored_s: 100, online_percent: 80, outage_count: 1 },
    { weak_spot_kind: 'outage', duration_s: 20, cause: 'beyondRouter' },
    { weak_spot_kind: 'slow', duration_s: 30, cause: 'wifi' },
    { record_type: 'not_monitored', duration_s: 40 },
  ])('has the record %j', async (expectedRecord) => {
    expect(await exportMonitor()).toContainEqual(expect.objectContaining(expectedRecord));
  });
});
