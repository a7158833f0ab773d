import { computePaceSecondsPerKm, formatPace, KILOMETER_M, type RunTotals } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { useRunFormatters } from './use-run-formatters';

const SLOWER_BAR_OPACITY = 0.35;
// Speeds within a run differ by a few percent, which proportional bars would hide.
const BAR_LENGTH_EXPONENT = 3;

/** One row for each kilometre, with a bar that is longer for a faster one. */
export function SplitTable({ splits }: { splits: RunTotals[] }): ReactNode {
  const { t } = useTranslation('runs');
  const { colors } = useTheme();
  const { formatKilometers } = useRunFormatters();
  const fastestPaceSecondsPerKm = Math.min(...splits.map(computePaceSecondsPerKm));

  function renderSplit(split: RunTotals, index: number): ReactNode {
    const kilometer =
      split.distanceM === KILOMETER_M
        ? String(index + 1)
        : formatKilometers(index * KILOMETER_M + split.distanceM);
    const pace = formatPace(split);
    const speedFraction = fastestPaceSecondsPerKm / computePaceSecondsPerKm(split);
    const widthPercent = 100 * speedFraction ** BAR_LENGTH_EXPONENT;
    const opacity = speedFraction === 1 ? 1 : SLOWER_BAR_OPACITY;
    return (
      <Row key={index} accessible aria-label={t('splits.row', { kilometer, pace })} gap={12}>
        <Text variant="secondary" style={styles.cell}>
          {kilometer}
        </Text>
        <Column flex={1}>
          <View
            style={[styles.bar, { width: `${widthPercent}%`, backgroundColor: colors.accent, opacity }]}
          />
        </Column>
        <Text variant="secondaryStrong" align="right" style={styles.cell}>
          {pace}
        </Text>
      </Row>
    );
  }

  return (
    <Card>
      <Row aria-hidden justify="space-between">
        <Text variant="caption">{t('splits.kilometer')}</Text>
        <Text variant="caption">{t('splits.pace')}</Text>
      </Row>
      {splits.map(renderSplit)}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 42, fontVariant: ['tabular-nums'] },
  bar: { minWidth: 14, height: 14, borderRadius: RADII.full },
});
