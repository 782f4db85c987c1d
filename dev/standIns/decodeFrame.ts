import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { createCanvasContext } from './drawJpeg';

// The library's default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Returns the payloads of the codes in the video's current frame. */
export async function decodeFrame(video: HTMLVideoElement): Promise<string[]> {
  const { videoWidth, videoHeight } = video;
  if (videoWidth === 0) {
    return [];
  }
  const context = createCanvasContext(videoWidth, videoHeight);
  context.drawImage(video, 0, 0);
  const results = await readBarcodes(context.getImageData(0, 0, videoWidth, videoHeight));
  return results.map(result => result.text);
}
