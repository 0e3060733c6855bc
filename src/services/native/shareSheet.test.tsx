import { Platform } from 'react-native';
import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const FILE = { path: '/cache/My #1.pdf', mimeType: 'application/pdf' };

it('shares an encoded URL with an explicit type', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/My%20%231.pdf', type: 'application/pdf' }),
  );
});

it('reports a completed share', async () => {
  await expect(shareSheet.shareFile(FILE)).resolves.toBe('delivered');
});

it('trusts a reported dismissal only on iOS', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });

  await expect(shareSheet.shareFile(FILE)).resolves.toBe(
    Platform.select({ ios: 'dismissed', android: 'unknown' }),
  );
});
