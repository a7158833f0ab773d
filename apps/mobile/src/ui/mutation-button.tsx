import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './notice';
import { showToast } from './toast';
import { useConfirmation, type ConfirmationOptions } from './use-confirmation';

export interface MutationButtonProps<Result> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  mutation: UseMutationResult<Result, Error, void>;
  /** Asks first. The confirming button takes this button's label. */
  confirmation?: Omit<ConfirmationOptions, 'confirmLabel'>;
  successMessage?: string;
  onSuccess?: () => void;
}

/** A button that runs a mutation, with its progress, its error above the button, and a toast on success. */
export function MutationButton<Result>({
  mutation,
  confirmation,
  successMessage,
  onSuccess,
  ...buttonProps
}: MutationButtonProps<Result>): ReactNode {
  const requestConfirmation = useConfirmation();

  function reportSuccess(): void {
    if (successMessage) showToast('success', successMessage);
    onSuccess?.();
  }

  function handlePress(): void {
    const startMutation = (): void => mutation.mutate(undefined, { onSuccess: reportSuccess });
    if (confirmation)
      requestConfirmation({ ...confirmation, confirmLabel: buttonProps.label }, startMutation);
    else startMutation();
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button {...buttonProps} isBusy={mutation.isPending} onPress={handlePress} />
    </>
  );
}
