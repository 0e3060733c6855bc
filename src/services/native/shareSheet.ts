import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { ShareSheet } from '../documents';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const result = await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
    if (result.success) return 'delivered';
    // On Android, a receiver that took the file often reports a cancellation too.
    return Platform.OS === 'android' ? 'unknown' : 'dismissed';
  },
};
