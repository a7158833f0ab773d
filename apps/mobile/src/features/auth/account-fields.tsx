import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/form/text-field';

type AccountFieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FullNameField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fullName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function StudentNumberField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('studentNumber')}
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
