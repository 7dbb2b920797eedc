import { fileURLToPath } from 'node:url';
import {
  createNativeError,
  nativeModules,
} from '../../../../dev/testing/nativeModules';
import { createShareSheet } from '../createShareSheet';

const nativeShare = nativeModules.RNShare;
const shareSheet = createShareSheet();

test.each(['100% sure.pdf', '%41.pdf', 'Case #4?.pdf', 'عائلة 家族 👪.pdf'])(
  'shares %p by a URL that parses back to its path',
  async name => {
    nativeShare.open.mockResolvedValue({ success: true });
    await shareSheet.shareFile('/cache/' + name, 'application/pdf');
    const [[{ urls }]] = nativeShare.open.mock.calls;
    expect(fileURLToPath(urls[0])).toBe('/cache/' + name);
  },
);

test('resolves if the user cancels sharing a file', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(
    shareSheet.shareFile('/cache/a.pdf', 'application/pdf'),
  ).resolves.toBeUndefined();
});

test('resolves if the user cancels sharing text', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: '' });
  await expect(shareSheet.shareText('Summary')).resolves.toBeUndefined();
});

test('rejects if the chosen activity fails', async () => {
  nativeShare.open.mockRejectedValue(
    createNativeError('error', 'activityError'),
  );
  await expect(shareSheet.shareText('Summary')).rejects.toThrow(
    'activityError',
  );
});
