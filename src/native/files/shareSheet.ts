import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../../services/ShareSheet';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareContent({ title, text, filePaths }) {
    const options: ShareOptions = { title, subject: title, failOnCancel: false };
    if (text !== undefined) {
      options.message = text;
    }
    // Android treats even an empty list as a request to share files.
    if (filePaths.length > 0) {
      options.urls = filePaths.map(toFileUri);
    }
    await Share.open(options);
  },
};
