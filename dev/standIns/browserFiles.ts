import type { ResizeOptions } from '../../src/services/ImageResizer';
import type { Services } from '../../src/services/Services';
import { drawJpeg } from './drawJpeg';
import { getFileName, type MemoryFileSystem } from './memoryFileSystem';
import { createMemoryZipArchiver } from './memoryZipArchiver';
import type { SimulatedDevice } from './simulatedDevice';

/** The file services, on the browser's file dialog, downloads and canvas. */
export function createBrowserFileServices(device: SimulatedDevice, fileSystem: MemoryFileSystem) {
  const urisByPath = new Map<string, string>();
  const readBlob = (path: string, type?: string) =>
    new Blob([new Uint8Array(fileSystem.files.get(path) ?? [])], { type });
  const copyToCache = async (file: File) =>
    fileSystem.writeTemporaryFile(new Uint8Array(await file.arrayBuffer()));

  function getFileUri(path: string): string {
    const uri = urisByPath.get(path) ?? URL.createObjectURL(readBlob(path));
    urisByPath.set(path, uri);
    return uri;
  }

  async function resizeImage(sourcePath: string, { maxSidePixels, jpegQuality }: ResizeOptions) {
    const bitmap = await createImageBitmap(readBlob(sourcePath));
    const scale = Math.min(maxSidePixels / Math.max(bitmap.width, bitmap.height), 1);
    const width = Math.max(Math.round(bitmap.width * scale), 1);
    const height = Math.max(Math.round(bitmap.height * scale), 1);
    const jpeg = drawJpeg({ width, height, jpegQuality }, context =>
      context.drawImage(bitmap, 0, 0, width, height),
    );
    return { path: fileSystem.writeTemporaryFile(jpeg), width, height, bytes: jpeg.length };
  }

  return {
    fileSystem: { ...fileSystem, getFileUri },
    zipArchiver: createMemoryZipArchiver(fileSystem),
    imageResizer: { resizeImage },
    filePicker: {
      async pickFile() {
        const [file] = await openFileDialog({ accept: '', multiple: false });
        return file === undefined
          ? null
          : { name: file.name, sizeBytes: file.size, copyToCache: () => copyToCache(file) };
      },
      exportFile(path, mimeType) {
        const href = URL.createObjectURL(readBlob(path, mimeType));
        Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
        device.appendLog(`Saved file: ${getFileName(path)}`);
        return Promise.resolve(true);
      },
    },
    photoLibrary: {
      async pickPhotos(maxCount) {
        if (device.getState().photoPermission === 'denied') {
          return { status: 'denied' };
        }
        const files = await openFileDialog({ accept: 'image/*', multiple: maxCount > 1 });
        const paths = await Promise.all(files.map(copyToCache));
        return paths.length === 0 ? { status: 'cancelled' } : { status: 'selected', paths };
      },
    },
  } satisfies Partial<Services>;
}

function openFileDialog(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
