import { fromBase64 } from '@exodus/bytes/base64.js';

interface JpegOptions {
  width: number;
  height: number;
  /** From 0 to 100. */
  jpegQuality?: number;
}

export function drawJpeg(
  { width, height, jpegQuality = 90 }: JpegOptions,
  draw: (context: CanvasRenderingContext2D) => void,
): Uint8Array {
  const context = createCanvasContext(width, height);
  draw(context);
  // toBlob encodes in idle time, which takes seconds on a busy machine.
  const dataUrl = context.canvas.toDataURL('image/jpeg', jpegQuality / 100);
  return fromBase64(dataUrl.slice(dataUrl.indexOf(',') + 1));
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`No 2D context: width=${width}, height=${height}`);
  }
  return context;
}
