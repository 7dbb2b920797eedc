import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';

/** Both platforms parse the URL, so an unescaped %, # or ? would change the path. */
function createFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createShareSheet(): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      await Share.open({
        url: createFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
