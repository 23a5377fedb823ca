import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useBackHandler} from '../../hooks/useBackHandler';
import {useOverlayContext} from '../../hooks/useOverlayContext';
import {SheetContext} from './SheetProvider';

const OPEN_INDEX = 0;

/** Drives the imperative BottomSheetModal from an `isOpen` prop. */
export function useSheetModal(isOpen: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);
  const registerOpenSheet = useOverlayContext(SheetContext);
  // Undefined in a nested sheet, which renders outside the navigator.
  const navigation = useContext(NavigationContext);
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    const unregisterSheet = registerOpenSheet();
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();

    return () => {
      isOpenRef.current = false;
      unregisterSheet();
      modal?.dismiss();
    };
  }, [isOpen, registerOpenSheet]);

  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  // onDismiss also follows a close by the parent, which may have opened another sheet since.
  function handleDismiss() {
    setHasOpened(false);
    if (isOpenRef.current) {
      onClose();
    }
  }

  // The library ignores a dismiss that precedes the opening animation.
  function handleIndexChange(index: number) {
    if (index !== OPEN_INDEX) {
      return;
    }
    if (isOpenRef.current) {
      setHasOpened(true);
    } else {
      modalRef.current?.dismiss();
    }
  }

  return {modalRef, hasOpened, handleDismiss, handleIndexChange};
}
