export type ImageSource = 'camera' | 'library';

/** A temporary copy of the user's file, with all of its metadata. */
export type PickedImage = {
  uri: string;
  /** In pixels, after EXIF rotation. An undecodable file has 0 on iOS and -1 on Android. */
  width: number;
  height: number;
  mimeType: string | null;
  byteCount: number | null;
};

type ImageEncoding = { width: number; mimeType: 'image/jpeg' | 'image/png' };

/** `uri` is a temporary file. */
type EncodedImage = { uri: string; width: number; height: number; base64: string };

export type ImageService = {
  canUseCamera: boolean;
  requestCameraAccess: () => Promise<boolean>;
  /** Resolves to null when the user cancels. Only the camera needs a permission. */
  pickImage: (source: ImageSource) => Promise<PickedImage | null>;
  /** Resolves, once, to an image that was picked after Android destroyed the app's activity. */
  takePendingImage: () => Promise<PickedImage | null>;
  /**
   * Applies the EXIF rotation, scales to `width` and encodes the pixels without the source's
   * metadata. JPEG turns transparent pixels black on Android. Rejects for an undecodable file.
   */
  encodeImage: (uri: string, encoding: ImageEncoding) => Promise<EncodedImage>;
  /** Deletes `uris`, and the files that an interrupted import left behind. */
  deleteTemporaryFiles: (uris: readonly string[]) => void;
};
