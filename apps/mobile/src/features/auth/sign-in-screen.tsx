import { signInSchema } from '@campus/domain';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { PasswordField } from '../../ui/form/password-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { EmailField } from './account-fields';
import { AuthErrorNotice } from './auth-error-notice';
import { AuthFrame } from './auth-frame';
import { useSignIn } from './auth-mutations';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const revocation = useStore(useRuntime().accounts.store, (state) => state.revocation);
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    ruleMessages: { email: t('emailRule') },
  });

  function submitForm(): void {
    if (!signIn.isPending) void handleSubmit((input) => signIn.mutate(input))();
  }

  return (
    <AuthFrame title={t('signIn')}>
      {revocation && <Notice icon={Info} tone="accent" message={t(`revocation.${revocation}`)} />}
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
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('forgotPassword')}
        variant="plain"
        isCompact
        onPress={() =>
          router.navigate({ pathname: '/reset-password', params: { email: getValues('email') } })
        }
        style={{ alignSelf: 'flex-end', marginVertical: -12, paddingHorizontal: 0 }}
      />
      <AuthErrorNotice error={signIn.error} />
      <Button label={t('signIn')} isBusy={signIn.isPending} onPress={submitForm} />
      <Button label={t('goToSignUp')} variant="secondary" onPress={() => router.push('/sign-up')} />
    </AuthFrame>
  );
}
