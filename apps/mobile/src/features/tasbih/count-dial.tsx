import { computeTasbihRound } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DEEP_COLORS } from '../../ui/tokens';
import { BeadRing } from './bead-ring';

const MIN_FITTED_CHARACTER_COUNT = 3;
const LABEL_MAX_FONT_SCALE = 1.2;

interface CountDialProps {
  size: number;
  count: number;
  roundSize: number;
}

/** The current count inside the bead ring. */
export function CountDial({ size, count, roundSize }: CountDialProps): ReactNode {
  const { t } = useTranslation('tasbih');
  const countText = useFormatters().formatNumber(count);
  const { roundNumber, countInRound } = computeTasbihRound(count, roundSize);
  const fontSize = size / Math.max(countText.length, MIN_FITTED_CHARACTER_COUNT);
  return (
    <View>
      <BeadRing size={size} count={countInRound} roundSize={roundSize} />
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="captionStrong" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE} style={styles.caption}>
          {count === 0 && t('tapHint')}
          {roundNumber > 1 && t('round', { value: roundNumber })}
        </Text>
        <Text variant="numberHero" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.1 }}>
          {countText}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
          {t('ofTotal', { total: roundNumber * roundSize })}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { minHeight: 16, color: DEEP_COLORS.gold } });
