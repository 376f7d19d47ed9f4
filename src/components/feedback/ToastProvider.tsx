import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { Tone } from '../../themes';
import { Toast, type ToastProps } from './Toast';

export const TOAST_DURATION_MS = 5000;

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const { haptics } = useServices();
  const [toast, setToast] = useState<ToastProps>();

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      haptics.triggerFeedback(tone === 'success' ? 'success' : 'warning');
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      setToast({ message, tone });
    },
    [haptics],
  );

  useEffect(() => {
    if (toast === undefined) {
      return;
    }
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** Returns `showToast`. A toast is drawn under an open dialog or sheet, so close that first. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
