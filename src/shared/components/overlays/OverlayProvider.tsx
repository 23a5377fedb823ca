import type {ReactNode} from 'react';
import {ConfirmProvider} from './ConfirmProvider';
import {SheetProvider} from './SheetProvider';
import {ToastProvider} from './ToastProvider';

interface OverlayProviderProps {
  children: ReactNode;
}

/** The nesting sets the stacking order: toasts above dialogs above sheets. */
export function OverlayProvider({children}: OverlayProviderProps) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <SheetProvider>{children}</SheetProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
