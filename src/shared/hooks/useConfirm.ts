import {createContext} from 'react';
import type {IconName} from '../components/ui/Icon';
import {useOverlayContext} from './useOverlayContext';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
  /** Aborting it closes the dialog, which resolves to false. */
  signal?: AbortSignal;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useOverlayContext(ConfirmContext);
}
