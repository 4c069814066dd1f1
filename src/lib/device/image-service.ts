import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImageService, PickedImage } from '@/modules/device/image-service';

/** Before Android 10, the picker's camera also needs WRITE_EXTERNAL_STORAGE, which is blocked. */
const MIN_CAMERA_API_LEVEL = 29;
/** iOS resolves while its picker is still closing, and cannot present a Modal until it has closed. */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;
const JPEG_QUALITY = 0.8;
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** At quality 1, both platforms copy a library file without decoding it. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function waitForPickerDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
}

function parsePickerResult({ assets }: ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  if (asset === undefined) return null;
  const { uri, width, height, mimeType, fileSize } = asset;
  return { uri, width, height, mimeType: mimeType ?? null, byteCount: fileSize ?? null };
}

export const deviceImageService: ImageService = {
  canUseCamera: Platform.OS !== 'android' || Platform.Version >= MIN_CAMERA_API_LEVEL,

  requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,

  pickImage: async (source) => {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return parsePickerResult(await launchPicker(PICKER_OPTIONS).finally(waitForPickerDismissal));
  },

  takePendingImage: async () => {
    const result = await getPendingResultAsync();
    return result !== null && 'assets' in result ? parsePickerResult(result) : null;
  },

  encodeImage: async (uri, { width, mimeType }) => {
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    // Without `release`, the native bitmaps stay allocated until the next garbage collection.
    const context = ImageManipulator.manipulate(uri).resize({ width });
    const image = await context.renderAsync().finally(() => context.release());
    const { base64, ...file } = await image
      .saveAsync({ format, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
    if (!base64) throw new Error(`saveAsync returned no data for format=${format}`);
    return { ...file, base64 };
  },

  deleteTemporaryFiles: (uris) => {
    // iOS can put a picked file directly in the cache directory. For a file of an unknown type,
    // Android makes no copy and returns the `content:` URI of the user's original.
    const files = uris.filter((uri) => uri.startsWith('file:')).map((uri) => new File(uri));
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    for (const entry of [...files, ...directories]) {
      if (entry.exists) entry.delete();
    }
  },
};
