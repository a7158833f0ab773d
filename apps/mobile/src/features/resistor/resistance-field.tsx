import {
  BAND_COUNTS,
  findNearestResistanceOhms,
  formatResistance,
  localizeNumbers,
  parseResistance,
  type BandCount,
} from '@campus/domain';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { FieldFrame, useFieldBoxStyle } from '../../ui/form/field-frame';
import { ThemedTextInput } from '../../ui/form/themed-text-input';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import type { TypedValue } from './resistor-editor';

const MAX_TEXT_LENGTH = 24;

interface BandCountProps {
  bandCount: BandCount;
  onSelectBandCount: (bandCount: BandCount) => void;
}

/** Renders nothing when `bandCount` bands express `resistanceOhms` exactly. */
function InexactValueNotice({
  resistanceOhms,
  bandCount,
  onSelectBandCount,
}: BandCountProps & { resistanceOhms: number }): ReactNode {
  const { t } = useTranslation('resistor');
  const language = useLanguage();
  const nearestOhms = findNearestResistanceOhms(resistanceOhms, bandCount);
  if (nearestOhms === resistanceOhms) return null;

  const exactBandCount = BAND_COUNTS.find(
    (count) => findNearestResistanceOhms(resistanceOhms, count) === resistanceOhms,
  );
  return (
    <Notice
      icon={EqualApproximately}
      tone="warning"
      message={t('value.inexact', {
        bandCount,
        nearest: localizeNumbers(formatResistance(nearestOhms), language),
      })}
      action={
        exactBandCount && {
          label: t('value.switchBandCount', { bandCount: exactBandCount }),
          onPress: () => onSelectBandCount(exactBandCount),
        }
      }
    />
  );
}

interface ResistanceFieldProps extends BandCountProps {
  typedValue: TypedValue | null;
  onChange: (typedValue: TypedValue | null) => void;
}

/** Applies each keystroke at once, so it belongs to no form. */
export function ResistanceField({
  typedValue,
  onChange,
  ...bandCountProps
}: ResistanceFieldProps): ReactNode {
  const { t } = useTranslation('resistor');
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const parsed = typedValue?.parsed;
  const error = parsed && !parsed.ok ? t(`value.errors.${parsed.error}`) : undefined;
  return (
    <Column gap={8}>
      <FieldFrame label={t('value.label')} error={error}>
        <View style={useFieldBoxStyle(error, isFocused)}>
          <ThemedTextInput
            aria-label={t('value.label')}
            placeholder={t('value.hint')}
            value={typedValue?.text ?? ''}
            onChangeText={(text) => onChange(text ? { text, parsed: parseResistance(text, language) } : null)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            maxLength={MAX_TEXT_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Text color="textSecondary" style={{ paddingRight: 16 }}>
            Ω
          </Text>
        </View>
      </FieldFrame>
      {parsed?.ok && <InexactValueNotice resistanceOhms={parsed.resistanceOhms} {...bandCountProps} />}
    </Column>
  );
}
