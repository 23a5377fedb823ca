import {createContext} from 'react';
import {useOverlayContext} from './useOverlayContext';

export type ToastVariant = 'success' | 'info' | 'error';

type ShowToast = (message: string, variant?: ToastVariant) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useOverlayContext(ToastContext);
}
