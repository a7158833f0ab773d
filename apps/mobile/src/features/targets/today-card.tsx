import { computeTargetPercent, sumCounts, type TasbihState } from '@campus/domain';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Statistic } from '../../ui/statistic';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { useStreakDayCount } from './target-queries';

function StreakBadge({ date }: { date: string }): ReactNode {
  const { t } = useTranslation('targets');
  const { data: dayCount } = useStreakDayCount(date);
  if (dayCount === undefined) return null;
  if (dayCount === 0) return <StatusBadge icon={Flame} tone="neutral" label={t('noStreak')} />;
  return <StatusBadge icon={Flame} tone="warning" label={t('streak', { value: dayCount })} />;
}

function TargetRing({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation('targets');
  return (
    <ProgressRing size={96} fraction={percent / 100} label={t('percentOfTarget', { percent })}>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {percent}%
      </Text>
    </ProgressRing>
  );
}

/** Today's total and the streak. A `dailyTarget` of 0 hides the progress. */
export function TodayCard({ today, dailyTarget }: { today: TasbihState; dailyTarget: number }): ReactNode {
  const { t } = useTranslation(['targets', 'tasbih']);
  const { formatNumber } = useFormatters();
  const total = sumCounts(today.counts);
  const hasTarget = dailyTarget > 0;
  return (
    <Card>
      <Row gap={12}>
        <Column flex={1} gap={4} align="flex-start">
          <Statistic
            label={t('tasbih:dailyTotal')}
            value={formatNumber(total)}
            unit={hasTarget ? t('tasbih:ofTotal', { total: dailyTarget }) : undefined}
          />
          <StreakBadge date={today.date} />
        </Column>
        {hasTarget ? (
          <TargetRing percent={computeTargetPercent(total, dailyTarget)} />
        ) : (
          <Text variant="secondary">{t('daily.none')}</Text>
        )}
      </Row>
    </Card>
  );
}
