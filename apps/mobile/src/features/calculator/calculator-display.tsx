import {
  computeLiveResult,
  formatCalculatorValue,
  formatExpression,
  MAX_LITERAL_DIGIT_COUNT,
  type CalculatorState,
} from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADII, TEXT_VARIANTS } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { DisplayLine } from './display-line';
import { localizeExpression } from './localize-expression';

const PRIMARY_FONT_SIZE = 64;
const SECONDARY_FONT_SIZE = 32;

export function CalculatorDisplay({ state }: { state: CalculatorState }): ReactNode {
  const { t } = useTranslation('calculator');
  const language = useLanguage();
  const isComplete = state.calculation !== null;
  const tokens = state.calculation?.expression ?? state.tokens;
  const evaluation = computeLiveResult(tokens);

  function formatResult(): string {
    if (!evaluation) return '';
    return evaluation.ok ? localizeExpression(formatCalculatorValue(evaluation.value), language) : t('error');
  }

  const expressionText = localizeExpression(formatExpression(tokens), language) || '0';
  const resultText = formatResult();
  const resultLabel = resultText && t('result', { text: resultText });
  const liveResultColor = state.error && !evaluation?.ok ? 'danger' : 'textSecondary';
  const errorMessage = state.error && t(`errors.${state.error}`, { limit: MAX_LITERAL_DIGIT_COUNT });
  useAnnouncement(isComplete ? resultLabel : errorMessage);

  return (
    <Card
      gap={0}
      justify="flex-end"
      style={{ flexGrow: 1, paddingHorizontal: 20, borderRadius: RADII.sheet }}
    >
      <Text
        variant="secondary"
        color="danger"
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.message}
      >
        {errorMessage}
      </Text>
      <DisplayLine
        text={expressionText}
        label={t('expression', { text: expressionText })}
        maxFontSize={isComplete ? SECONDARY_FONT_SIZE : PRIMARY_FONT_SIZE}
        color={isComplete || tokens.length === 0 ? 'textSecondary' : 'text'}
      />
      <DisplayLine
        text={resultText}
        label={resultLabel}
        maxFontSize={isComplete ? PRIMARY_FONT_SIZE : SECONDARY_FONT_SIZE}
        color={isComplete ? 'accent' : liveResultColor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reserves the message's line, so that the keys do not move when it appears.
  message: { minHeight: TEXT_VARIANTS.secondary.lineHeight },
});
