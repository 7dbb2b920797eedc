import { useRef, useState } from 'react';
import { useLibrary } from '../../../contexts/AppStateContext';
import { useServices } from '../../../contexts/ServicesContext';
import { MapFileError } from '../../../domain/MapFileError';
import { useRequireAccess } from '../../../hooks/useRequireAccess';
import {
  openFiles,
  UNREADABLE_FILE_MESSAGE,
  type OpenFilesResult,
} from './openFiles';

export interface FilePickerImport {
  isImporting: boolean;
  importPickedFile: () => Promise<void>;
}

export function useFilePickerImport(
  onResult: (result: OpenFilesResult) => void,
): FilePickerImport {
  const library = useLibrary();
  const { filePicker } = useServices();
  const requireAccess = useRequireAccess();
  const [isImporting, setIsImporting] = useState(false);
  // The picker rejects a second call while it is open.
  const isRunning = useRef(false);

  async function importPickedFile(): Promise<void> {
    if (isRunning.current || !requireAccess('import')) {
      return;
    }
    isRunning.current = true;
    setIsImporting(true);
    try {
      const file = await filePicker.pickFile();
      if (file) {
        onResult(await openFiles([{ kind: 'copy', ...file }], library));
      }
    } catch (error) {
      const message =
        error instanceof MapFileError ? error.message : UNREADABLE_FILE_MESSAGE;
      onResult({
        mapKeys: [],
        importedCount: 0,
        failures: [{ message }],
      });
    } finally {
      isRunning.current = false;
      setIsImporting(false);
    }
  }

  return { isImporting, importPickedFile };
}
