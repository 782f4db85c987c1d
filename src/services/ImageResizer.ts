export interface ResizeOptions {
  /** The limit of the longest side. A smaller image is not scaled up. */
  maxSidePixels: number;
  /** From 0 to 100. */
  jpegQuality: number;
}

export interface ResizedImage {
  /** A temporary file, which the caller deletes. */
  path: string;
  width: number;
  height: number;
  bytes: number;
}

export interface ImageResizer {
  /** Writes a JPEG without metadata. Rejects when `sourcePath` is not a readable image. */
  resizeImage: (sourcePath: string, options: ResizeOptions) => Promise<ResizedImage>;
}
