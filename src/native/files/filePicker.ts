import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { FilePicker } from '../../services/FilePicker';
import { toFilePath, toFileUri } from './fileUri';

/** The name that a provider reports can be missing, or invalid as a file name. */
const COPY_FILE_NAME = 'document';

/** Resolves with null when the user cancels the dialog, which the library reports as an error. */
async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: copyError=${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}

export const filePicker: FilePicker = {
  async pickFile() {
    const files = await catchCancellation(pick({ mode: 'import' }));
    if (files === null) {
      return null;
    }
    const [{ uri, name, size }] = files;
    return { name: name ?? COPY_FILE_NAME, sizeBytes: size, copyToCache: () => copyToCache(uri) };
  },

  async exportFile(path, mimeType) {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const results = await catchCancellation(
      saveDocuments({ sourceUris: [toFileUri(path)], fileName, mimeType, copy: true }),
    );
    if (results === null) {
      return false;
    }
    const [{ error }] = results;
    if (error) {
      throw new Error(`Exporting the file failed: path=${path}, error=${error}`);
    }
    return true;
  },
};
