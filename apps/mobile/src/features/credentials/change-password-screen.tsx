import { passwordChangeSchema } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/form/form-containers';
import { PasswordField } from '../../ui/form/password-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useChangePassword } from './credential-mutations';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('credentials');
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <FormScreen
      title={t('change.title')}
      form={form}
      mutation={useChangePassword()}
      successMessage={t('change.done')}
      isGuarded={false}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('change.currentPassword')}
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('change.hint')}
        autoComplete="new-password"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
