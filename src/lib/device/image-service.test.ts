import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { deviceImageService } from './image-service';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const ASSET = { uri: 'file:///cache/a.heic', width: 3024, height: 4032, mimeType: 'image/heic' };
const ENCODING = { width: 8, mimeType: 'image/png' } as const;

function mockManipulator() {
  const image = { release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({ base64: 'AAAA' }) };
  const context = {
    release: jest.fn(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

async function pickLibraryImage() {
  const image = deviceImageService.pickImage('library');
  await jest.runAllTimersAsync();
  return image;
}

function createCacheFile(...pathSegments: string[]) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true });
  return file;
}

describe('deviceImageService', () => {
  it('returns the picked file', async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...ASSET, fileSize: 900 }] });
    expect(await pickLibraryImage()).toEqual({ ...ASSET, byteCount: 900 });
  });

  it('returns null for a cancelled picker', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickLibraryImage()).toBeNull();
  });

  it('waits for the picker to close only on iOS', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
    const startTimeMs = Date.now();
    await pickLibraryImage();
    expect(Date.now() - startTimeMs).toBe(Platform.OS === 'ios' ? 600 : 0);
  });

  it('returns the pending result of a destroyed activity', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
    expect(await deviceImageService.takePendingImage()).toMatchObject(ASSET);
  });

  it('saves in the requested format', async () => {
    const { image } = mockManipulator();
    await deviceImageService.encodeImage(ASSET.uri, ENCODING);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  });

  it('releases the native bitmaps when saving fails', async () => {
    const { image, context } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(deviceImageService.encodeImage(ASSET.uri, ENCODING)).rejects.toThrow('ENOSPC');
    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });

  it('deletes a picked file in the root of the cache directory', () => {
    const file = createCacheFile('picked.heic');
    deviceImageService.deleteTemporaryFiles([file.uri]);
    expect(file.exists).toBe(false);
  });

  it('deletes the file of an interrupted import', () => {
    const file = createCacheFile('ImagePicker', 'previous.jpg');
    deviceImageService.deleteTemporaryFiles([]);
    expect(file.exists).toBe(false);
  });
});
