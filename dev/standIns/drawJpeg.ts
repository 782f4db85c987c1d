interface JpegOptions {
  width: number;
  height: number;
  /** From 0 to 100. */
  jpegQuality?: number;
}

export async function drawJpeg(
  { width, height, jpegQuality = 90 }: JpegOptions,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  draw(getCanvasContext(canvas));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

export function getCanvasContext(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`No 2D context: width=${canvas.width}, height=${canvas.height}`);
  }
  return context;
}
