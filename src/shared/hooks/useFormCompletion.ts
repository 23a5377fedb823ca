import {useNavigation} from '@react-navigation/native';
import {useDiscardGuard} from './useDiscardGuard';
import {useToast} from './useToast';

type CompleteForm = (successMessage: string, navigate?: () => void) => void;

/**
 * Guards a form while `isDirty`. The returned function ends a successful save: it displays
 * `successMessage` and calls `navigate`, which defaults to going back.
 */
export function useFormCompletion(isDirty: boolean): CompleteForm {
  const navigation = useNavigation();
  const showToast = useToast();
  const disableDiscardGuard = useDiscardGuard(isDirty);

  return (successMessage, navigate = navigation.goBack) => {
    disableDiscardGuard();
    showToast(successMessage);
    navigate();
  };
}
