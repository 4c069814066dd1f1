import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharer } from './file-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const deviceFileSharer = createDeviceFileSharer();

const CSV_FILE = {
  fileName: 'walk.csv',
  mimeType: 'text/csv',
  content: 'São João',
  encoding: 'utf8',
} as const;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('deviceFileSharer', () => {
  it('opens the share sheet with a cache file and its MIME type', async () => {
    await deviceFileSharer.shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^file:.*\/cache\/shared\/walk\.csv$/),
      { mimeType: 'text/csv' },
    );
  });

  it('writes text as UTF-8', async () => {
    await deviceFileSharer.shareFile(CSV_FILE);
    expect(await getSharedFile().text()).toBe('São João');
  });

  it('appends the written chunks in order', async () => {
    const writeChunks = async (writeChunk) => [' 1', ' 2'].forEach(writeChunk);
    await deviceFileSharer.shareFile({ ...CSV_FILE, writeChunks });
    expect(await getSharedFile().text()).toBe('São João 1 2');
  });

  it('leaves no partial file when writing fails', async () => {
    const writeChunks = () => Promise.reject(new Error('Cancelled'));
    await expect(deviceFileSharer.shareFile({ ...CSV_FILE, writeChunks })).rejects.toThrow(
      'Cancelled',
    );
    expect(new File(Paths.cache, 'shared', CSV_FILE.fileName).exists).toBe(false);
  });

  it('decodes base64 content', async () => {
    await deviceFileSharer.shareFile({ ...CSV_FILE, content: 'iVBORw==', encoding: 'base64' });
    expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  it('deletes the previous copy when it shares another file', async () => {
    await deviceFileSharer.shareFile(CSV_FILE);
    const previousFile = getSharedFile();
    await deviceFileSharer.shareFile({ ...CSV_FILE, fileName: 'drive.csv' });
    expect(previousFile.exists).toBe(false);
  });

  it('deletes the copy on request', async () => {
    await deviceFileSharer.shareFile(CSV_FILE);
    deviceFileSharer.deleteSharedCopy();
    expect(getSharedFile().exists).toBe(false);
  });

  it('keeps the copy while it is being shared', async () => {
    jest.mocked(shareAsync).mockImplementationOnce(async () => deviceFileSharer.deleteSharedCopy());
    await deviceFileSharer.shareFile(CSV_FILE);
    expect(getSharedFile().exists).toBe(true);
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
    await expect(deviceFileSharer.shareFile(CSV_FILE)).rejects.toThrow('Failed to share the file');
  });
});
