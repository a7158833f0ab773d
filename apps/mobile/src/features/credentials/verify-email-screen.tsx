import { emailVerificationSchema } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { FormScreen } from '../../ui/form/form-containers';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { MutationButton } from '../../ui/mutation-button';
import { Text } from '../../ui/text';
import { CodeField } from './code-field';
import { useRequestVerificationCode, useVerifyEmail } from './credential-mutations';

export function VerifyEmailScreen(): ReactNode {
  const { t } = useTranslation('credentials');
  const user = useUser();
  const form = useSchemaForm({
    schema: emailVerificationSchema,
    defaultValues: { code: '' },
    ruleMessages: { code: t('codeRule') },
  });
  return (
    <FormScreen
      title={t('verification.title')}
      form={form}
      mutation={useVerifyEmail()}
      submitLabel={t('verification.action')}
      successMessage={t('verification.done')}
      isGuarded={false}
    >
      <Text color="textSecondary">{t('verification.prompt', { email: user?.email })}</Text>
      <CodeField control={form.control} name="code" hint={t('verification.hint')} />
      <MutationButton
        label={t('resend')}
        variant="secondary"
        mutation={useRequestVerificationCode()}
        successMessage={t('codeSent')}
      />
    </FormScreen>
  );
}
