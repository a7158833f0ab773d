import type { CollectionProgress, StepProgress } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { GUTTER, RADII } from '../../ui/tokens';

interface StepIndicatorProps {
  progress: CollectionProgress;
  currentIndex?: number;
  /** Defaults to the accent. */
  completedColor?: string;
}

/** One segment for each step of a collection. */
export function StepIndicator({ progress, currentIndex, completedColor }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation('dhikr');
  const { colors } = useTheme();
  const { steps, completedStepCount } = progress;

  function getSegmentColor(step: StepProgress): string {
    if (step.index === currentIndex) return colors.text;
    return step.isComplete ? (completedColor ?? colors.accent) : colors.divider;
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={t('stepsDone', { value: completedStepCount, total: steps.length })}
      style={styles.row}
    >
      {steps.map((step) => (
        <View key={step.dhikrId} style={[styles.segment, { backgroundColor: getSegmentColor(step) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingHorizontal: GUTTER, paddingBottom: 8 },
  segment: { flex: 1, height: 4, borderRadius: RADII.full },
});
