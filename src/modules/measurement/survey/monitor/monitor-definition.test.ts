import { buildMonitorRequest, startMonitor } from '@tests/support/monitor-phone';
import { launchSurveyPhone } from '@tests/support/survey-phone';

describe('a monitor', () => {
  it('starts without location access', async () => {
    const phone = await launchSurveyPhone();
    phone.locationProvider.setState({ access: 'denied' });
    expect(await phone.startSurvey(buildMonitorRequest())).toBe('started');
  });

  it('saves itself after the chosen time', async () => {
    const phone = await startMonitor({}, buildMonitorRequest({ durationMs: 60_000 }));
    await phone.recordSeconds(90);
    expect(phone.getTest()).toMatchObject({
      status: 'completed',
      monitorSummary: { monitoredDurationMs: 60_000, wasBatteryLow: false },
    });
  });

  it('saves itself at 10% battery', async () => {
    const phone = await startMonitor();
    phone.battery.setState({ levelPercent: 10, isPluggedIn: false });
    await phone.recordSeconds(30);
    expect(phone.getTest()).toMatchObject({
      status: 'completed',
      monitorSummary: { wasBatteryLow: true },
    });
  });

  it.each([
    { levelPercent: 11, isPluggedIn: false },
    { levelPercent: 5, isPluggedIn: true },
    { levelPercent: null, isPluggedIn: false },
  ])('continues with the battery at %j', async (batteryState) => {
    const phone = await startMonitor();
    phone.battery.setState(batteryState);
    await phone.recordSeconds(60);
    expect(phone.getRun().status).toBe('recording');
  });

  it('keeps its outages after a crash', async () => {
    const phone = await startMonitor();
    await phone.recordSeconds(10, { isInternetUp: false });
    await phone.recordSeconds(10);
    const relaunchedPhone = await launchSurveyPhone(phone.fileStore);
    relaunchedPhone.stopSurvey();
    expect(relaunchedPhone.getTest()).toMatchObject({
      monitorSummary: { outages: [{ durationMs: 10_000, cause: 'beyondRouter' }] },
    });
  });
});
