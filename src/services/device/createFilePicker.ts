import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { MapFileError } from '../../domain/MapFileError';
import { ARCHIVE_TOO_LARGE_MESSAGE } from '../../storage/archive';
import type { FilePicker } from '../FilePicker';
import type { ExternalFileCopier } from './ExternalFileCopier';
import { resolveNullOnCancel } from './resolveNullOnCancel';

/** Declared in Info.plist. */
const ECOMAP_TYPE_IDENTIFIER = 'app.kithmap.ecomap';

export function createFilePicker(copier: ExternalFileCopier): FilePicker {
  return {
    async pickFile() {
      const selection = await resolveNullOnCancel(
        pick({
          // In 'import' mode, iOS copies the whole file before its size is known.
          mode: 'open',
          // Android filters by MIME type, which providers do not know for .ecomap.
          type: Platform.OS === 'ios' ? ECOMAP_TYPE_IDENTIFIER : '*/*',
        }),
      );
      if (!selection) {
        return null;
      }
      const [{ uri, name }] = selection;
      try {
        const path = await copier.copyFile(uri);
        if (!path) {
          throw new MapFileError(ARCHIVE_TOO_LARGE_MESSAGE);
        }
        return { path, name: name ?? '' };
      } finally {
        await releaseSecureAccess([uri]);
      }
    },
  };
}
