import { useErrorMessage } from '../i18n/use-error-message';
import { showToast } from './toast';

/** Returns an `onError` handler for an action that has no room for an ErrorNotice. */
export function useErrorToast(): (error: Error) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast('error', getErrorMessage(error));
}
