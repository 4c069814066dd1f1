import { TestEnvironment } from 'jest-environment-node';

/** Runs a test file in a zone with daylight-saving time. A test's own `process.env` is only a copy. */
export default class AmsterdamEnvironment extends TestEnvironment {
  private readonly originalTimeZone = process.env.TZ;

  override async setup() {
    process.env.TZ = 'Europe/Amsterdam';
    await super.setup();
  }

  override async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
