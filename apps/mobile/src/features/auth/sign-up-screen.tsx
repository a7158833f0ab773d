import { signUpSchema, type SignUpInput } from '@campus/domain';
import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/request-error';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { PasswordField } from '../../ui/form/password-field';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { EmailField, FullNameField, StudentNumberField } from './account-fields';
import { AuthErrorNotice } from './auth-error-notice';
import { useSignUp } from './auth-mutations';

function isEmailTaken(error: Error | null): boolean {
  return getErrorCode(error) === 'email_taken';
}

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);
  const signUp = useSignUp();
  const { control, formState, handleSubmit, setError, setFocus } = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { fullName: '', studentNumber: '', email: '', password: '', language: useLanguage() },
    ruleMessages: { email: t('emailRule'), studentNumber: t('studentNumberRule') },
  });

  useDiscardGuard(formState.isDirty && (signUp.isIdle || signUp.isError));

  function sendSignUp(input: SignUpInput): void {
    if (signUp.isPending) return;
    signUp.mutate(input, {
      onError(error) {
        if (isEmailTaken(error))
          setError('email', { message: t('errors:email_taken') }, { shouldFocus: true });
      },
    });
  }
  const submitForm = (): void => void handleSubmit(sendSignUp)();

  return (
    <Screen
      title={t('signUp')}
      footer={
        <>
          {!isEmailTaken(signUp.error) && <AuthErrorNotice error={signUp.error} />}
          <Button label={t('signUp')} isBusy={signUp.isPending} onPress={submitForm} />
        </>
      }
    >
      <FullNameField
        control={control}
        name="fullName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('studentNumber')}
      />
      <StudentNumberField
        control={control}
        name="studentNumber"
        hint={t('studentNumberHint')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('privacyLink')}
        icon={Shield}
        variant="plain"
        isCompact
        onPress={() => router.navigate('/privacy')}
      />
    </Screen>
  );
}
