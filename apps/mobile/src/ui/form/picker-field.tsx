import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Text } from '../text';
import { useTheme } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, useFieldBoxStyle, type FieldProps } from './field-frame';

interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  isDisabled?: boolean;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field whose value is chosen in a picker instead of typed. */
export function PickerField({
  icon: Icon,
  valueText,
  isDisabled,
  renderPicker,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(fieldProps.error, isOpen);
  const text = valueText ?? t('choose');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <FieldFrame {...fieldProps}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          disabled={isDisabled}
          onPress={openPicker}
          style={[boxStyle, { gap: 4, padding: 12, paddingStart: 16, paddingEnd: 8 }]}
        >
          <Text color={valueText ? 'text' : 'textSecondary'} style={{ flex: 1 }}>
            {text}
          </Text>
          <Icon size={20} color={colors.textSecondary} />
        </Touchable>
      </FieldFrame>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}
