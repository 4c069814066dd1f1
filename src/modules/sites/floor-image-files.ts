import type { FloorImage } from '@/modules/model/site';
import type { FileStore } from '@/modules/storage/file-store';

const IMAGE_DIRECTORY = 'floor-images';

function getImagePath(imageId: string): string {
  return `${IMAGE_DIRECTORY}/${imageId}`;
}

export function deleteImageFile(fileStore: FileStore, imageId: string): void {
  fileStore.deleteFile(getImagePath(imageId));
}

/** Call it before saving the image's record. The next launch deletes a file without a record. */
export function writeImageFile(fileStore: FileStore, imageId: string, base64: string): void {
  try {
    fileStore.writeText(getImagePath(imageId), base64);
  } catch (error) {
    deleteImageFile(fileStore, imageId);
    throw error;
  }
}

export function listImageFileIds(fileStore: FileStore): string[] {
  return fileStore.listFileNames(IMAGE_DIRECTORY);
}

/** Resolves to the image in base64, or to null when its file is missing or damaged. */
export async function readImageFile(
  fileStore: FileStore,
  image: FloorImage,
): Promise<string | null> {
  const base64 = await fileStore.readText(getImagePath(image.id));
  // A power cut truncates a file, or leaves zero bytes in it.
  return base64?.length === image.base64Length && !base64.includes('\0') ? base64 : null;
}

/** Resolves to a `data:` URI, or to null when the image's file is missing or damaged. */
export async function readFloorImageUri(
  fileStore: FileStore,
  image: FloorImage,
): Promise<string | null> {
  const base64 = await readImageFile(fileStore, image);
  return base64 === null ? null : `data:${image.mimeType};base64,${base64}`;
}
