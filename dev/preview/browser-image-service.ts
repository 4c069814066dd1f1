import { deviceImageService } from '@/lib/device/image-service';
import type { ImageService } from '@/modules/device/image-service';

/** Both libraries' web builds take real files, and keep them as object URLs instead of cache files. */
export const browserImageService: ImageService = {
  ...deviceImageService,
  deleteTemporaryFiles: (uris) => uris.forEach((uri) => URL.revokeObjectURL(uri)),
};
