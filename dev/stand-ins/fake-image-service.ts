import type { ImageService, PickedImage } from '@/modules/device/image-service';
import { ROTATED_PHOTO } from '@dev/sample-data/rotated-photo';

export type FakeImageFile = Omit<PickedImage, 'uri'> & {
  /** False for a file whose header is intact but whose pixels cannot be decoded. */
  isDecodable: boolean;
  encodedBytesPerPixel: number;
};

export type FakeImageService = ImageService & {
  isCameraAllowed: boolean;
  /** What the user picks or photographs. Null cancels. */
  nextFile: FakeImageFile | null;
  pendingFile: FakeImageFile | null;
  temporaryFilesByUri: Map<string, FakeImageFile>;
};

/** A 12-megapixel photo. */
export function buildImageFile(overrides: Partial<FakeImageFile> = {}): FakeImageFile {
  return {
    width: 4032,
    height: 3024,
    mimeType: 'image/jpeg',
    byteCount: 3_000_000,
    isDecodable: true,
    encodedBytesPerPixel: 0.05,
    ...overrides,
  };
}

export function createFakeImageService(): FakeImageService {
  let hasCameraAccess = false;
  let fileCount = 0;

  function writeTemporaryFile(file: FakeImageFile): PickedImage {
    fileCount += 1;
    const uri = `file:///cache/image-${fileCount}`;
    service.temporaryFilesByUri.set(uri, file);
    const { width, height, mimeType, byteCount } = file;
    return { uri, width, height, mimeType, byteCount };
  }

  const service: FakeImageService = {
    canUseCamera: true,
    isCameraAllowed: true,
    nextFile: buildImageFile(),
    pendingFile: null,
    temporaryFilesByUri: new Map(),

    requestCameraAccess: async () => {
      hasCameraAccess = service.isCameraAllowed;
      return hasCameraAccess;
    },

    pickImage: async (source) => {
      // iOS rejects instead of prompting (ImagePickerModule.swift:57).
      if (source === 'camera' && !hasCameraAccess) throw new Error('Missing camera permission');
      return service.nextFile && writeTemporaryFile(service.nextFile);
    },

    // Reading the result clears it (ImagePickerModule.kt:93).
    takePendingImage: async () => {
      const file = service.pendingFile;
      service.pendingFile = null;
      return file && writeTemporaryFile(file);
    },

    encodeImage: async (sourceUri, { width }) => {
      const file =
        sourceUri === ROTATED_PHOTO.uri
          ? buildImageFile(ROTATED_PHOTO)
          : service.temporaryFilesByUri.get(sourceUri);
      if (!file?.isDecodable) throw new Error('Loading bitmap failed');
      // Android truncates the height (ResizeTransformer.kt:17).
      const height = Math.trunc(width / (file.width / file.height));
      if (width <= 0 || height <= 0) throw new Error('width and height must be > 0');
      // A file is written even when base64 is requested (ImageManipulatorModule.kt:121).
      const { uri } = writeTemporaryFile({ ...file, width, height });
      const byteCount = width * height * file.encodedBytesPerPixel;
      return { uri, width, height, base64: 'AAAA'.repeat(Math.ceil(byteCount / 3)) };
    },

    deleteTemporaryFiles: (uris) => {
      for (const uri of uris) service.temporaryFilesByUri.delete(uri);
    },
  };
  return service;
}
