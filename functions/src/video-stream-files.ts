import { readFile } from 'node:fs/promises';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const SEGMENT_DURATION_S = 2;

/** One hour. The app opens a new stream at the end, and a short playlist reloads quickly. */
const SEGMENT_COUNT = 1800;

/** Ticks per second of the track in init.mp4. */
const TRACK_TIMESCALE = 15_360;

/** The first field of a box follows its 4-byte type and 4 bytes of version and flags. */
const BOX_FIELD_OFFSET = 8;

type StreamFile = { contentType: string; body: string | Buffer };

function createPlaylist(): string {
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    '#EXT-X-INDEPENDENT-SEGMENTS',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_S}`,
    '#EXT-X-MAP:URI="init.mp4"',
    ...Array.from(
      { length: SEGMENT_COUNT },
      (_, segmentIndex) => `#EXTINF:${SEGMENT_DURATION_S},\n${segmentIndex}.m4s`,
    ),
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}

/**
 * Returns the stored segment with the sequence number and decode time of `segmentIndex`. Repeating
 * it unchanged would need discontinuities, at which a player may rebuffer and report a false stall.
 */
async function createSegment(segmentIndex: number): Promise<Buffer> {
  const segment = await readFile(path.join(ASSET_DIRECTORY, 'segment.m4s'));
  const decodeTime = BigInt(segmentIndex * SEGMENT_DURATION_S * TRACK_TIMESCALE);
  segment.writeUInt32BE(segmentIndex + 1, segment.indexOf('mfhd') + BOX_FIELD_OFFSET);
  segment.writeBigUInt64BE(decodeTime, segment.indexOf('tfdt') + BOX_FIELD_OFFSET);
  return segment;
}

/** Resolves to null when the stream has no file named `fileName`. */
export async function readStreamFile(fileName: string): Promise<StreamFile | null> {
  if (fileName === 'playlist.m3u8') {
    return { contentType: 'application/vnd.apple.mpegurl', body: createPlaylist() };
  }
  if (fileName === 'init.mp4') {
    return { contentType: 'video/mp4', body: await readFile(path.join(ASSET_DIRECTORY, fileName)) };
  }

  const segmentIndex = Number.parseInt(fileName, 10);
  if (!/^\d+\.m4s$/.test(fileName) || segmentIndex >= SEGMENT_COUNT) return null;
  return { contentType: 'video/mp4', body: await createSegment(segmentIndex) };
}
