import { systemClock } from '@/lib/utils/clock';

import { BUILT_IN_SERVERS } from './built-in-servers';
import { createServerDirectory } from './server-directory';

const [server] = BUILT_IN_SERVERS;

function fetchServersWith(fetch: typeof globalThis.fetch) {
  return createServerDirectory({
    url: 'http://127.0.0.1/iperf',
    fetch,
    clock: systemClock,
  }).fetchServers();
}

describe('fetchServers', () => {
  afterEach(() => jest.useRealTimers());

  it('returns a valid list', async () => {
    expect(await fetchServersWith(async () => Response.json({ servers: [server] }))).toEqual([
      server,
    ]);
  });

  it('rejects an error status', async () => {
    await expect(fetchServersWith(async () => new Response('', { status: 503 }))).rejects.toThrow(
      'status=503',
    );
  });

  it('rejects the page of a captive portal', async () => {
    await expect(fetchServersWith(async () => new Response('<html>'))).rejects.toThrow('JSON');
  });

  it.each([
    ['an empty list', []],
    ['an invalid port', [{ ...server, portRange: { first: 0, last: 5201 } }]],
    ['a descending port range', [{ ...server, portRange: { first: 5210, last: 5201 } }]],
    ['a custom server', [{ ...server, builtIn: false }]],
  ])('rejects %s', async (_, servers) => {
    await expect(fetchServersWith(async () => Response.json({ servers }))).rejects.toMatchObject({
      name: 'ZodError',
    });
  });

  it('aborts the request after 10 s', async () => {
    jest.useFakeTimers();
    const fetch = jest.fn().mockReturnValue(new Promise(() => {}));
    const pendingServers = fetchServersWith(fetch);

    jest.advanceTimersByTime(10_000);

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
    await expect(pendingServers).rejects.toThrow('timeoutMs=10000');
  });
});
