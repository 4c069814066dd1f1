import { replayTraces } from './replay-report';
import { parseTrace } from './trace';

const HEADER = 'time_s,lat,lon,accuracy_m,network,latency_ms,router_ms';

/** 100 s at 11.1 m/s, without fixes from 30 s to 70 s, and offline from 40 s to 60 s. */
function createTunnelTrace() {
  const lines = Array.from({ length: 101 }, (_, timeS) => {
    const position = timeS > 30 && timeS < 70 ? ',,' : `${50 + timeS / 10_000},8,5`;
    return `${timeS},${position},${timeS >= 40 && timeS < 60 ? 'none,,' : 'cellular,40,'}`;
  });
  return parseTrace([HEADER, ...lines].join('\n'));
}

describe('replayTraces', () => {
  it('reports the distance and the outages of each trace', async () => {
    const expectedReport = {
      distanceM: expect.closeTo(1113, 0),
      outages: [
        { startS: 40, durationS: 20, lat: expect.closeTo(50.004, 4), lon: 8, cause: 'unknown' },
      ],
    };
    expect(await replayTraces('drive', [createTunnelTrace(), createTunnelTrace()])).toEqual({
      tests: [expectedReport, expectedReport],
      comparison: 'same',
      deadZones: [
        { lat: expect.closeTo(50.005, 4), lon: 8, lengthM: 223, outageTripCount: 2, tripCount: 2 },
      ],
    });
  });

  it('puts a room that loses Wi-Fi after a slower one that keeps it', async () => {
    const traces = ['0,,,,wifi,20,\n20,,,,cellular,20,\n45,,,,wifi,20,', '0,,,,wifi,90,'].map(
      (rows) => parseTrace(`${HEADER}\n${rows}\n60,,,,wifi,20,`),
    );
    expect(await replayTraces('room', traces)).toMatchObject({
      comparison: 'better',
      ranking: [1, 0],
    });
  });

  it('gives each outage of a monitor its time and cause', async () => {
    const rows = [
      '0,,,,wifi,20,3',
      '19,,,,wifi,,3',
      '49,,,,wifi,20,3',
      '79,,,,wifi,,',
      '83,,,,wifi,20,3',
    ];
    const { tests } = await replayTraces('monitor', [
      parseTrace([HEADER, ...rows, '99,,,,wifi,20,3'].join('\n')),
    ]);
    expect(tests[0]?.outages).toMatchObject([
      { startS: 20, durationS: 30, cause: 'beyondRouter' },
      { startS: 80, durationS: 4, cause: 'wifi' },
    ]);
  });

  it('rejects a trace that begins offline', async () => {
    await expect(replayTraces('room', [parseTrace(`${HEADER}\n0,,,,none,,`)])).rejects.toThrow(
      'offline',
    );
  });
});

describe('parseTrace', () => {
  it('reads a byte order mark, semicolons, CRLF and empty rows', () => {
    const csvText = `${HEADER}\n0,50.5,8,5,wifi,40,3\n`;
    const spreadsheetText = `\ufeff${csvText},,,,,,\n`
      .replaceAll(',', ';')
      .replaceAll('\n', '\r\n');
    expect(parseTrace(spreadsheetText)).toEqual(parseTrace(csvText));
  });

  it.each([
    ['0,"50,5",8,5,wifi,40,', 'Line 2, lat="50,5"'],
    ['0,50,8,5,5G,40,', 'Line 2, network="5G"'],
    ['0,50,,5,wifi,40,', 'Line 2 has only one of lat and lon'],
    ['0,50,8', 'Line 2 has 3 fields'],
    ['1,,,,wifi,,\n0,,,,wifi,,', 'Line 3: time_s'],
  ])('names the fault in %j', (rows, expectedMessage) => {
    expect(() => parseTrace(`${HEADER}\n${rows}`)).toThrow(expectedMessage);
  });
});
