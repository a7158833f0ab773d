import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Skeleton } from '../../ui/skeleton';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import type { DailyTotal } from '../tasbih/daily-total-repository';
import { useWeekTotals } from './target-queries';

function WeekCard({ days, dailyTarget }: { days: DailyTotal[]; dailyTarget: number }): ReactNode {
  const { t } = useTranslation('targets');
  const { formatNumber, formatWeekday } = useFormatters();
  const weekTotal = days.reduce((sum, day) => sum + day.total, 0);
  const bars = days.map(({ date, total }) => ({
    value: total,
    valueText: formatNumber(total),
    label: formatWeekday(DateTime.fromISO(date).weekday, 'short'),
  }));
  return (
    <Card>
      <Row gap={12}>
        <Statistic label={t('week.total')} value={formatNumber(weekTotal)} />
        <Statistic label={t('week.average')} value={formatNumber(weekTotal / days.length)} />
      </Row>
      {weekTotal === 0 && <Text variant="secondary">{t('week.empty')}</Text>}
      <BarChart bars={bars} height={weekTotal === 0 ? 48 : 140} targetValue={dailyTarget} />
    </Card>
  );
}

export function WeekChart({ today, dailyTarget }: { today: string; dailyTarget: number }): ReactNode {
  return (
    <QueryContent query={useWeekTotals(today)} skeleton={<Skeleton height={280} radius={RADII.card} />}>
      {(days) => <WeekCard days={days} dailyTarget={dailyTarget} />}
    </QueryContent>
  );
}
