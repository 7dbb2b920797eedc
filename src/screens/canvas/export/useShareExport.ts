import { useEffect, useRef, useState } from 'react';
import { useGraphics } from '../../../contexts/AppStateContext';
import { useServices } from '../../../contexts/ServicesContext';
import { encodeFile } from '../../../export/encodeFile';
import { saveExport } from '../../../export/exportFiles';
import { MIME_TYPES } from '../../../export/exportFormats';
import type { PreparedExport } from '../../../export/prepareExport';

export type ShareStatus =
  | { kind: 'idle' }
  | { kind: 'encoding'; progress: number }
  | { kind: 'sharing' }
  | { kind: 'failed'; message: string };

interface ShareExport {
  status: ShareStatus;
  shareExport: (prepared: PreparedExport) => Promise<void>;
  clearFailure: () => void;
}

const FAILURE_MESSAGES = {
  encode: "Couldn't create the file. Try again, or choose another format.",
  save: "Couldn't save the file. Free up some space, then try again.",
  share: "Couldn't open the share sheet. Try again.",
};

/** Resolves after pending state has been drawn, because encoding then blocks the JavaScript thread. */
function waitForFrame(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}

export function useShareExport(): ShareExport {
  const { fileSystem, shareSheet } = useServices();
  const graphics = useGraphics();
  const [status, setStatus] = useState<ShareStatus>({ kind: 'idle' });
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function showProgress(progress: number): Promise<void> {
    setStatus({ kind: 'encoding', progress });
    await waitForFrame();
  }

  async function shareExport(prepared: PreparedExport): Promise<void> {
    let step: keyof typeof FAILURE_MESSAGES = 'share';
    try {
      if (prepared.format === 'summary') {
        setStatus({ kind: 'sharing' });
        await shareSheet.shareText(prepared.text);
      } else {
        step = 'encode';
        await showProgress(0);
        const file = await encodeFile(prepared, graphics, showProgress);
        step = 'save';
        const path = await saveExport(fileSystem, prepared.fileName, file);
        step = 'share';
        // Closing the export sheet during encoding cancels the export.
        if (isMountedRef.current) {
          setStatus({ kind: 'sharing' });
          await shareSheet.shareFile(path, MIME_TYPES[prepared.format]);
        }
      }
      setStatus({ kind: 'idle' });
    } catch {
      setStatus({ kind: 'failed', message: FAILURE_MESSAGES[step] });
    }
  }

  return {
    status,
    shareExport,
    clearFailure: () => setStatus({ kind: 'idle' }),
  };
}
