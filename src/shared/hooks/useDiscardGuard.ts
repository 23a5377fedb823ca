import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/**
 * Asks for confirmation before the screen is removed while `isDirty`.
 * Returns a function that disables the guard; call it before navigating after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [controller] = useState(() => new AbortController());

  usePreventRemove(isDirty, async ({data}) => {
    const canLeave =
      controller.signal.aborted ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
        // A save can succeed while the dialog is open.
        signal: controller.signal,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => controller.abort(), [controller]);
}
