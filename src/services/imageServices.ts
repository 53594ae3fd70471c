export type ImageSource = 'library' | 'camera';

export type ImagePickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Requests the permission for `source`, then opens the system picker. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Returns, once, the URI of an image that was picked after Android destroyed the activity. */
  takePendingImageUri(): Promise<string | null>;
}

export interface EncodedImage {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
  extension: 'jpg' | 'png';
}

export interface ImageProcessor {
  /**
   * Re-encodes the image upright and at most `maxSide` pixels on its long side: as PNG if it has
   * transparent pixels, otherwise as JPEG.
   */
  encodeImage(sourceUri: string, maxSide: number): Promise<EncodedImage>;
}
