import { buildImageFile, type FakeImageFile } from '@dev/stand-ins/fake-image-service';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';

import { importFloorImage } from './floor-image-import';

let services: FakeServices;
let encodeImage: jest.SpyInstance;

beforeEach(() => {
  services = createFakeServices();
  encodeImage = jest.spyOn(services.imageService, 'encodeImage');
});

function importFile(overrides: Partial<FakeImageFile> = {}) {
  services.imageService.nextFile = buildImageFile(overrides);
  return importFloorImage(services, 'library');
}

const getEncodedWidths = () => encodeImage.mock.calls.map(([, { width }]) => width);

describe('importFloorImage', () => {
  it('scales a portrait 48-megapixel photo to a height of 2048 pixels', async () => {
    expect(await importFile({ width: 6048, height: 8064 })).toMatchObject({
      image: { aspectRatio: 0.75 },
    });
    expect(getEncodedWidths()).toEqual([1536]);
  });

  it('re-encodes a small image at its own size', async () => {
    await importFile({ width: 600, height: 400 });
    expect(getEncodedWidths()).toEqual([600]);
  });

  it.each([
    ['image/jpeg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
    ['image/webp', 'image/png'],
    [null, 'image/png'],
  ])('stores %s as %s', async (mimeType, expectedType) => {
    expect(await importFile({ mimeType })).toMatchObject({ image: { mimeType: expectedType } });
  });

  it('scales an incompressible PNG further until it fits the sync limit', async () => {
    const { status } = await importFile({
      width: 4000,
      height: 4000,
      mimeType: 'image/png',
      encodedBytesPerPixel: 8,
    });
    expect(status).toBe('imported');
    expect(getEncodedWidths()).toEqual([2048, 1200, 800]);
  });

  it.each([{ width: 12_000, height: 9000 }, { byteCount: 100_000_001 }])(
    'refuses %j without decoding it',
    async (file) => {
      expect(await importFile(file)).toEqual({ status: 'failed', reason: 'tooLarge' });
      expect(encodeImage).not.toHaveBeenCalled();
    },
  );

  it.each([{ width: 0, height: 0 }, { width: -1, height: -1 }, { isDecodable: false }])(
    'reports %j as unreadable',
    async (file) => {
      expect(await importFile(file)).toEqual({ status: 'failed', reason: 'unreadable' });
    },
  );

  it.each([{}, { isDecodable: false }, { byteCount: 100_000_001 }])(
    'leaves no temporary file after %j',
    async (file) => {
      await importFile(file);
      expect(services.imageService.temporaryFilesByUri.size).toBe(0);
    },
  );

  it('keeps the image when its temporary files cannot be deleted', async () => {
    services.imageService.deleteTemporaryFiles = () => {
      throw new Error('Unable to delete');
    };
    expect((await importFile()).status).toBe('imported');
  });

  it('reports a cancelled picker', async () => {
    services.imageService.nextFile = null;
    expect(await importFloorImage(services, 'library')).toEqual({ status: 'cancelled' });
  });

  it('deletes the files of an interrupted import when no image is pending', async () => {
    const deleteTemporaryFiles = jest.spyOn(services.imageService, 'deleteTemporaryFiles');
    await importFloorImage(services, 'pending');
    expect(deleteTemporaryFiles).toHaveBeenCalled();
  });

  it('reports a failed picker', async () => {
    services.imageService.pickImage = () => Promise.reject(new Error('Failed to write a file'));
    expect(await importFile()).toEqual({ status: 'failed', reason: 'pickerFailed' });
  });

  it('requests access before opening the camera', async () => {
    expect((await importFloorImage(services, 'camera')).status).toBe('imported');
  });

  it('reports denied camera access', async () => {
    services.imageService.isCameraAllowed = false;
    expect(await importFloorImage(services, 'camera')).toEqual({
      status: 'failed',
      reason: 'cameraDenied',
    });
  });
});
