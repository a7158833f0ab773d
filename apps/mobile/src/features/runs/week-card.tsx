import { KILOMETER_M, SECOND_MS } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Skeleton } from '../../ui/skeleton';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { useWeeklyTotals } from './run-queries';
import { useRunFormatters } from './use-run-formatters';
import type { WeekTotals } from './weekly-totals';

function WeekSummary({ weeks }: { weeks: WeekTotals[] }): ReactNode {
  const { t } = useTranslation('runs');
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const { formatKilometers } = useRunFormatters();
  const { distanceM = 0, movingSeconds = 0, runCount = 0 } = weeks.at(-1) ?? {};
  const bars = weeks.map((week) => ({
    value: week.distanceM / KILOMETER_M,
    valueText: formatNumber(week.distanceM / KILOMETER_M, week.distanceM > 0 ? 1 : 0),
    label: formatDate(week.startDate, 'short'),
  }));
  return (
    <Card>
      <Row gap={12} align="flex-start" isWrapping>
        <Statistic
          label={t('thisWeek')}
          value={formatKilometers(distanceM)}
          unit="km"
          variant="numberLarge"
        />
        {runCount > 0 && (
          <Column align="flex-end">
            <Text variant="secondaryStrong">{t('runCount', { count: runCount })}</Text>
            <Text variant="secondary">{formatDuration(movingSeconds * SECOND_MS)}</Text>
          </Column>
        )}
      </Row>
      {weeks.some((week) => week.runCount > 0) && <BarChart bars={bars} height={96} />}
    </Card>
  );
}

/** This week's distance above a chart of the recent weeks. */
export function WeekCard(): ReactNode {
  return (
    <QueryContent query={useWeeklyTotals()} skeleton={<Skeleton height={260} radius={RADII.card} />}>
      {(weeks) => <WeekSummary weeks={weeks} />}
    </QueryContent>
  );
}
