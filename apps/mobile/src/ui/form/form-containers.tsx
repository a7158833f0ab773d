import type { UseMutationResult } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isServerUnavailable } from '../../api/request-error';
import { Button, type ButtonProps } from '../button';
import { MutationButton, type MutationButtonProps } from '../mutation-button';
import { navigateBack } from '../navigate-back';
import { ErrorNotice } from '../notice';
import { Screen } from '../screen';
import type { ScreenHeaderProps } from '../screen-header';
import { Sheet } from '../sheet';
import { showToast } from '../toast';
import { useDiscardConfirmation, useDiscardGuard } from './use-discard-guard';

interface FormProps<Values extends FieldValues, Output, Result> extends PropsWithChildren, ScreenHeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  mutation: UseMutationResult<Result, Error, Output>;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  successMessage?: string;
  onSaved?: (result: Result) => void;
}

const DisableGuardContext = createContext<(() => void) | null>(null);

function SubmitControls<Values extends FieldValues, Output, Result>({
  form,
  mutation,
  submitLabel,
  submitVariant,
  successMessage,
  onSaved,
}: FormProps<Values, Output, Result>): ReactNode {
  const { t } = useTranslation();
  const submitForm = form.handleSubmit((output) =>
    mutation.mutate(output, {
      onSuccess(result) {
        if (successMessage) showToast('success', successMessage);
        onSaved?.(result);
      },
    }),
  );
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={isServerUnavailable(mutation.error) ? t('retry') : (submitLabel ?? t('save'))}
        variant={submitVariant}
        isBusy={mutation.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}

/** A screen that submits a form, shows a failed save, guards unsaved changes, and by default goes back once saved. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  onSaved = navigateBack,
  isGuarded = true,
  ...props
}: FormProps<Values, Output, Result> & { isGuarded?: boolean }): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control });
  const disableGuard = useDiscardGuard(isDirty && isGuarded);

  function handleSaved(result: Result): void {
    disableGuard();
    onSaved(result);
  }

  return (
    <Screen
      title={props.title}
      subtitle={props.subtitle}
      actions={props.actions}
      footer={<SubmitControls {...props} onSaved={handleSaved} />}
    >
      <DisableGuardContext value={disableGuard}>{props.children}</DisableGuardContext>
    </Screen>
  );
}

/** A MutationButton in a FormScreen, such as Delete, whose `onSuccess` leaves without asking about unsaved changes. */
export function FormExitButton<Result>({ onSuccess, ...props }: MutationButtonProps<Result>): ReactNode {
  const disableGuard = use(DisableGuardContext);

  function handleSuccess(): void {
    disableGuard?.();
    onSuccess?.();
  }

  return <MutationButton {...props} onSuccess={handleSuccess} />;
}

/** Like FormScreen, for a short form. By default it closes once saved. */
export function FormSheet<Values extends FieldValues, Output, Result>({
  onClose,
  onSaved = onClose,
  ...props
}: Omit<FormProps<Values, Output, Result>, 'actions'> & { onClose: () => void }): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control });
  const confirmDiscard = useDiscardConfirmation(isDirty);
  return (
    <Sheet
      title={props.title}
      subtitle={props.subtitle}
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitControls {...props} onSaved={onSaved} />}
    >
      {props.children}
    </Sheet>
  );
}
