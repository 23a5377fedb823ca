import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

/** For a call whose control has no space for an ErrorNotice. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return error => showToast(getErrorMessage(error), 'error');
}
