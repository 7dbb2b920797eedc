import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { MapFileError } from '../../../domain/MapFileError';

export interface DialogTask {
  isBusy: boolean;
  errorMessage?: string;
  /** failureMessage shows if task rejects. */
  runTask: (task: () => Promise<void>, failureMessage: string) => Promise<void>;
}

/**
 * Runs the task that ends a dialog, once. It stays busy after a success, because
 * the buttons can still be tapped while the dialog fades out.
 */
export function useDialogTask(): DialogTask {
  // State alone would let through a second tap that arrives before the next render.
  const hasStarted = useRef(false);
  const [status, setStatus] = useState<Omit<DialogTask, 'runTask'>>({
    isBusy: false,
  });

  async function runTask(
    task: () => Promise<void>,
    failureMessage: string,
  ): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setStatus({ isBusy: true });
    try {
      await task();
    } catch (error) {
      const errorMessage =
        error instanceof MapFileError
          ? `This ecomap can't be read. ${error.message}`
          : failureMessage;
      hasStarted.current = false;
      // Makes room for the message in a short window.
      Keyboard.dismiss();
      setStatus({ isBusy: false, errorMessage });
    }
  }

  return { ...status, runTask };
}
