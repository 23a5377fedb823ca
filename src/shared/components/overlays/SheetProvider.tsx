import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useState, type ReactNode} from 'react';
import {OverlayBackground} from './OverlayBackground';

/** Registers an open sheet and returns the function that unregisters it. */
type RegisterOpenSheet = () => () => void;

export const SheetContext = createContext<RegisterOpenSheet | null>(null);

interface SheetProviderProps {
  children: ReactNode;
}

export function SheetProvider({children}: SheetProviderProps) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <OverlayBackground isCovered={openSheetCount > 0}>
          {children}
        </OverlayBackground>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}
