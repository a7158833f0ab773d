import { passwordResetSchema } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormScreen } from '../../ui/form/form-containers';
import { PasswordField } from '../../ui/form/password-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { MutationButton } from '../../ui/mutation-button';
import { Text } from '../../ui/text';
import { EmailField } from '../auth/account-fields';
import { CodeField } from './code-field';
import { useResetCodeRequest, useResetPassword } from './credential-mutations';

const emailFormSchema = v.pick(passwordResetSchema, ['email']);

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation(['credentials', 'auth']);
  const params = useLocalSearchParams<{ email?: string }>();
  const requestResetCode = useResetCodeRequest();
  const form = useSchemaForm({
    schema: emailFormSchema,
    defaultValues: { email: params.email ?? '' },
    ruleMessages: { email: t('auth:emailRule') },
  });
  const mutation = useMutation({
    mutationFn: ({ email }: { email: string }) => requestResetCode(email).then(() => email),
  });
  return (
    <FormScreen
      title={t('reset.title')}
      form={form}
      mutation={mutation}
      submitLabel={t('reset.sendCode')}
      onSaved={onCodeSent}
      isGuarded={false}
    >
      <Text color="textSecondary">{t('reset.intro')}</Text>
      <EmailField control={form.control} name="email" returnKeyType="done" />
    </FormScreen>
  );
}

function CodeStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('credentials');
  const requestResetCode = useResetCodeRequest();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    ruleMessages: { code: t('codeRule') },
  });
  const resend = useMutation({ mutationFn: () => requestResetCode(email) });
  return (
    // The root layout leaves this screen once the user is signed in.
    <FormScreen
      title={t('reset.title')}
      form={form}
      mutation={useResetPassword()}
      submitLabel={t('reset.action')}
      onSaved={() => undefined}
      isGuarded={false}
    >
      <Text color="textSecondary">{t('reset.sent', { email })}</Text>
      <CodeField control={form.control} name="code" />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('change.hint')}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <MutationButton
        label={t('resend')}
        variant="secondary"
        mutation={resend}
        successMessage={t('codeSent')}
      />
    </FormScreen>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return email ? <CodeStep email={email} /> : <EmailStep onCodeSent={setEmail} />;
}
