import { spawnSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Papa from 'papaparse';

import { loadDirectoryFileStore } from '@dev/stand-ins/directory-file-store';

const PHONE_DIRECTORY = 'tests/fixtures/format-1/phone';

let inputDirectory: string;

beforeEach(() => {
  inputDirectory = mkdtempSync(join(tmpdir(), 'wayping-'));
});

afterEach(() => rmSync(inputDirectory, { recursive: true }));

function runExport(...commandArguments: string[]) {
  return spawnSync('npm', ['run', '--silent', 'export:history', '--', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'UTC' },
  });
}

function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** A weak spot's position and length are not stored: the current route filter derives them. */
function omitSegmentGeometry(row: Record<string, string>) {
  const { latitude_deg, longitude_deg, distance_m, ...otherColumns } = row;
  return row.record_type === 'weak_spot' ? otherColumns : row;
}

/** Format 1 exported a Wi-Fi room's cellular replies as answered, although its screen did not. */
function markOffWifiProbeAsLost(row: Record<string, string>) {
  const isOffWifi = row.test_type === 'room' && row.network === 'cellular';
  return isOffWifi ? { ...row, latency_ms: '', lost: 'true' } : row;
}

/** Format 1 counted an outage as poor or fair while the phone had a network. */
function omitOutageShares(row: Record<string, string>) {
  const { fair_percent, poor_percent, offline_percent, ...otherColumns } = row;
  return Number(row.loss_percent) > 0 ? otherColumns : row;
}

/** Format 1 exported no outages of rooms. */
function isRoomOutage(row: Record<string, string>) {
  return row.test_type === 'room' && row.record_type === 'weak_spot';
}

describe('export:history', () => {
  it('keeps the values that format 1 exported', () => {
    const formerRows = parseCsv(readFileSync('tests/fixtures/format-1/history.csv', 'utf8'));
    const expectedRows = formerRows
      .map(omitSegmentGeometry)
      .map(markOffWifiProbeAsLost)
      .map(omitOutageShares);
    const rows = parseCsv(runExport(PHONE_DIRECTORY).stdout).filter((row) => !isRoomOutage(row));
    expect(rows).toMatchObject(expectedRows);
  });

  it('exports the outage time of a format 1 survey as its offline share', () => {
    const rows = parseCsv(runExport(PHONE_DIRECTORY).stdout).filter(
      (row) => Number(row.outage_count) > 0,
    );
    expect(rows).not.toHaveLength(0);
    for (const row of rows) {
      const outagePercent = (100 * Number(row.outage_duration_s)) / Number(row.duration_s);
      expect(Number(row.offline_percent)).toBeCloseTo(outagePercent);
    }
  });

  it('changes nothing in the directory', () => {
    cpSync(PHONE_DIRECTORY, inputDirectory, { recursive: true });
    expect(runExport(inputDirectory).status).toBe(0);
    expect(loadDirectoryFileStore(inputDirectory).textsByPath).toEqual(
      loadDirectoryFileStore(PHONE_DIRECTORY).textsByPath,
    );
  });

  it('names a test of a newer version that it skips', () => {
    appendFileSync(join(inputDirectory, 'index.jsonl'), '{"schemaVersion":99,"id":"later"}');
    expect(runExport(inputDirectory).stderr).toContain('testId=later, schemaVersion=99');
  });

  it.each([
    ['no argument', () => [], 'Usage:'],
    ['a missing directory', () => [join(inputDirectory, 'missing')], 'missing: no such directory'],
    ['a directory without app files', () => [inputDirectory], 'not a Wayping document directory'],
  ])('rejects %s', (_name, getArguments, expectedMessage) => {
    expect(runExport(...getArguments())).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
