import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {ToastContext, type ToastVariant} from '../../hooks/useToast';
import {Toast, type ToastProps} from './Toast';

const DURATIONS_MS = {success: 3500, info: 5000, error: 6000};

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({children}: ToastProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback(
    (message: string, variant: ToastVariant = 'success') =>
      setToast({message, variant}),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.variant]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
