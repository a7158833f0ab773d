import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/form/text-field';
import { TEXT_VARIANTS } from '../../ui/tokens';

const { fontFamily, fontSize } = TEXT_VARIANTS.title;

export function CodeField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation('credentials');
  return (
    <TextField
      label={t('code')}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      style={{ fontFamily, fontSize, letterSpacing: 8, textAlign: 'center' }}
      {...props}
    />
  );
}
