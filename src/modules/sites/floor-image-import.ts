import type { ImageService, ImageSource, PickedImage } from '@/modules/device/image-service';
import type { Logger } from '@/modules/device/logger';

import { type FloorImageInput, floorImageInputSchema } from './site-fields';

/** Both platforms decode the whole source, at four bytes a pixel. This admits a 64 MP camera. */
export const MAX_SOURCE_MEGAPIXELS = 65;
export const MAX_SOURCE_MEGABYTES = 100;

/** Tried in order until the result fits the sync limit. The last fits as an incompressible 16-bit PNG. */
const LONGER_SIDES_PX = [2048, 1200, 800];

/** Any other format may have transparent pixels, so it is stored as PNG. */
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export type ImageImportFailure = 'cameraDenied' | 'pickerFailed' | 'tooLarge' | 'unreadable';

export type ImageImportOutcome =
  | { status: 'imported'; image: FloorImageInput }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ImageImportFailure };

/** `pending` is an image that was picked after Android destroyed the app's activity. */
export type ImageImportSource = ImageSource | 'pending';

type ImportDependencies = { imageService: ImageService; logger: Logger };

function validateSource({ width, height, byteCount }: PickedImage): ImageImportFailure | null {
  if (width <= 0 || height <= 0) return 'unreadable';
  if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) return 'tooLarge';
  return byteCount !== null && byteCount > MAX_SOURCE_MEGABYTES * 1e6 ? 'tooLarge' : null;
}

function deleteTemporaryFiles({ imageService, logger }: ImportDependencies, uris: string[]): void {
  try {
    imageService.deleteTemporaryFiles(uris);
  } catch (error) {
    logger.logError('Deleting temporary image files failed', error);
  }
}

async function downscaleImage(
  dependencies: ImportDependencies,
  source: PickedImage,
): Promise<ImageImportOutcome> {
  const { imageService, logger } = dependencies;
  const mimeType = PHOTO_MIME_TYPES.includes(source.mimeType ?? '') ? 'image/jpeg' : 'image/png';
  const temporaryUris = [source.uri];
  try {
    const reason = validateSource(source);
    if (reason !== null) return { status: 'failed', reason };

    for (const longerSidePx of LONGER_SIDES_PX) {
      const scale = Math.min(1, longerSidePx / Math.max(source.width, source.height));
      const encoding = { width: Math.round(source.width * scale), mimeType } as const;
      const { uri, base64, width, height } = await imageService.encodeImage(source.uri, encoding);
      temporaryUris.push(uri);
      const image = floorImageInputSchema.safeParse({
        base64,
        mimeType,
        aspectRatio: width / height,
      });
      if (image.success) return { status: 'imported', image: image.data };
    }
    return { status: 'failed', reason: 'tooLarge' };
  } catch (error) {
    logger.logError(`Encoding an image failed: mimeType=${source.mimeType}`, error);
    return { status: 'failed', reason: 'unreadable' };
  } finally {
    deleteTemporaryFiles(dependencies, temporaryUris);
  }
}

/** Resolves to an upright, downscaled copy of the user's image without its metadata. Never rejects. */
export async function importFloorImage(
  dependencies: ImportDependencies,
  source: ImageImportSource,
): Promise<ImageImportOutcome> {
  const { imageService, logger } = dependencies;
  try {
    if (source === 'camera' && !(await imageService.requestCameraAccess())) {
      return { status: 'failed', reason: 'cameraDenied' };
    }
    const image =
      source === 'pending'
        ? await imageService.takePendingImage()
        : await imageService.pickImage(source);
    if (image !== null) return await downscaleImage(dependencies, image);
    // A process that was killed during an import leaves the original behind.
    deleteTemporaryFiles(dependencies, []);
    return { status: 'cancelled' };
  } catch (error) {
    logger.logError(`Picking an image failed: source=${source}`, error);
    return { status: 'failed', reason: 'pickerFailed' };
  }
}
