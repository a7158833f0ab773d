import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-context';
import type { Confirmation } from '../device/ui-services';

export type ConfirmationOptions = Pick<Confirmation, 'title' | 'message' | 'confirmLabel'> &
  Partial<Confirmation>;

/** Returns a function that shows the system's dialog, destructive by default, and calls `onConfirm` if the user agrees. */
export function useConfirmation(): (options: ConfirmationOptions, onConfirm: () => void) => void {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return (options, onConfirm) => {
    void dialogs
      .requestConfirmation({ cancelLabel: t('cancel'), isDestructive: true, ...options })
      .then((isConfirmed) => {
        if (isConfirmed) onConfirm();
      });
  };
}
