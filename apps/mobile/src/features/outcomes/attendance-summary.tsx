import type { AttendanceSummary } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { DEEP_COLORS } from '../../ui/tokens';

interface SummaryProps {
  summary: AttendanceSummary;
}

export function PercentRing({
  summary: { percent, isEligible },
  isLarge,
}: SummaryProps & { isLarge?: boolean }): ReactNode {
  const { t } = useTranslation('outcomes');
  const { colors } = useTheme();
  const text = percent === null ? '–' : `${Math.floor(percent)}%`;
  const eligibleColor = isLarge ? DEEP_COLORS.gold : colors.accent;
  return (
    <ProgressRing
      size={isLarge ? 120 : 56}
      fraction={(percent ?? 0) / 100}
      color={isEligible ? eligibleColor : colors.danger}
      label={percent === null ? t('noPercent') : t('percentLabel', { percent: text })}
    >
      <Text variant={isLarge ? 'number' : 'captionStrong'} allowFontScaling={false}>
        {text}
      </Text>
    </ProgressRing>
  );
}

export function AllowanceText({
  summary: { percent, plannedCount, remainingAbsenceCount: count },
}: SummaryProps): ReactNode {
  const { t } = useTranslation('outcomes');
  if (count < 0)
    return (
      <Text variant="secondaryStrong" color="danger">
        {t('allowance.exceeded')}
      </Text>
    );
  if (count > 0) return <Text variant="secondary">{t('allowance.some', { count })}</Text>;
  if (plannedCount > 0)
    return (
      <Text variant="secondaryStrong" color="warning">
        {t('allowance.none')}
      </Text>
    );
  return (
    percent !== null && (
      <Text variant="secondaryStrong" color="success">
        {t('allowance.reached')}
      </Text>
    )
  );
}

export function AttendanceSummaryCard({
  summary,
  minimumPercent,
}: SummaryProps & { minimumPercent: number }): ReactNode {
  const { t } = useTranslation('outcomes');
  const { present, late, absent } = summary.counts;
  return (
    <DeepCard hue="attendance">
      <Row gap={20}>
        <PercentRing summary={summary} isLarge />
        <Column flex={1} gap={4}>
          <Text variant="secondary">{t('minimum', { percent: minimumPercent })}</Text>
          <Text variant="heading">
            {summary.percent === null
              ? t('noPercent')
              : t('attended', { attended: present + late, held: present + late + absent })}
          </Text>
          <AllowanceText summary={summary} />
        </Column>
      </Row>
    </DeepCard>
  );
}
