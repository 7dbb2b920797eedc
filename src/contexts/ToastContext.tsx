import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/common/Toast';
import { useRequiredContext } from '../hooks/useRequiredContext';

type ShowToast = (message: string) => void;

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

const ToastContext = createContext<ShowToast | null>(null);
const ToastTopContext = createContext<((top?: number) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  // An object, so that repeating a message restarts the timeout.
  const [toast, setToast] = useState<{ message: string }>();
  const [top, setTop] = useState<number>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs =
      BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * toast.message.length;
    const timeout = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastTopContext value={setTop}>{children}</ToastTopContext>
      {toast && <Toast message={toast.message} top={top} />}
    </ToastContext>
  );
}

/** While the calling screen is focused, toasts show top points below the window's edge. */
export function useToastTop(top: number): void {
  const setTop = useRequiredContext(ToastTopContext);
  useFocusEffect(
    useCallback(() => {
      setTop(top);
      return () => setTop(undefined);
    }, [top, setTop]),
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
