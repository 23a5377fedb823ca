import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmContext, type ConfirmOptions} from '../../hooks/useConfirm';
import {ConfirmDialog} from './ConfirmDialog';
import {OverlayBackground} from './OverlayBackground';

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

interface ConfirmProviderProps {
  children: ReactNode;
}

export function ConfirmProvider({children}: ConfirmProviderProps) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const confirm = useCallback((options: ConfirmOptions) => {
    Keyboard.dismiss();
    options.signal?.addEventListener('abort', () =>
      setPending(current => (current?.options === options ? null : current)),
    );
    return new Promise<boolean>(resolve => setPending({options, resolve}));
  }, []);

  // A confirmation that is replaced before it is answered resolves to false.
  useEffect(() => () => pending?.resolve(false), [pending]);

  function handleAnswer(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <OverlayBackground isCovered={pending !== null}>
        {children}
      </OverlayBackground>
      {pending && (
        <ConfirmDialog {...pending.options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}
