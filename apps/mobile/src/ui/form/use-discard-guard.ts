import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../use-confirmation';

/** Returns a function that calls `discardChanges`, after a confirmation if there are unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): (discardChanges: () => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (discardChanges) => {
    if (!hasUnsavedChanges) return discardChanges();
    requestConfirmation(
      {
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      },
      discardChanges,
    );
  };
}

/** Asks before Back or a swipe discards unsaved changes. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation(hasUnsavedChanges);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, ({ repeat }) =>
    confirmDiscard(() => {
      setIsLeaving(true);
      repeat();
    }),
  );
  return () => {
    setIsLeaving(true);
    disablePrevention();
  };
}
