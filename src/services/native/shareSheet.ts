import Share from 'react-native-share';

import type { ShareSheet } from '../documents';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  },
};
