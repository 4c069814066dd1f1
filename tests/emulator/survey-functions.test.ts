import { DEFAULT_FUNCTION_REGION } from '@/lib/firebase/firebase-settings';
import { STREAM_BYTES_PER_SECOND } from '@/modules/measurement/survey/drive/data-estimate';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { LOOPBACK_HOST } from '@dev/endpoints';

const getFunctionUrl = createEmulatorFunctionUrlResolver(LOOPBACK_HOST);

describe('probe function', () => {
  it('answers HEAD in Sydney with an uncached 200 and the probe header', async () => {
    const url = getFunctionUrl('australia-southeast1', 'probe');
    const { status, headers } = await fetch(url, { method: 'HEAD' });

    expect({ status, ...Object.fromEntries(headers) }).toMatchObject({
      status: 200,
      'x-wayping-probe': '1',
      'cache-control': 'no-store',
    });
  });
});

describe('serveVideoStream function', () => {
  async function downloadFile(fileName: string) {
    const streamUrl = getFunctionUrl(DEFAULT_FUNCTION_REGION, 'serveVideoStream');
    const response = await fetch(`${streamUrl}/stream-1/${fileName}`);
    const { status, headers } = response;
    return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
  }

  it('lists an hour of 2 s segments, each under its own URL', async () => {
    const { body } = await downloadFile('playlist.m3u8');
    expect(new Set(body.toString().match(/#EXTINF:2,\n\d+\.m4s/g)).size).toBe(1800);
  });

  it('serves segments of the size that the app counts', async () => {
    expect((await downloadFile('0.m4s')).body.length).toBe(2 * STREAM_BYTES_PER_SECOND);
  });

  it('gives the last segment a start time of 3,598 s', async () => {
    const { body: initialization } = await downloadFile('init.mp4');
    const { body: segment } = await downloadFile('1799.m4s');

    const timescale = initialization.readUInt32BE(initialization.indexOf('mdhd') + 16);
    const decodeTime = Number(segment.readBigUInt64BE(segment.indexOf('tfdt') + 8));
    expect(decodeTime / timescale).toBe(3598);
  });

  it('forbids caching', async () => {
    expect((await downloadFile('0.m4s')).headers.get('cache-control')).toBe('no-store');
  });

  it.each(['1800.m4s', '-1.m4s', 'segment.m4s', ''])('answers 404 for "%s"', async (fileName) => {
    expect((await downloadFile(fileName)).status).toBe(404);
  });
});
