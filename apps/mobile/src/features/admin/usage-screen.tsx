import { dailyUsageSchema, type DailyUsage } from '@campus/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedApiQuery } from '../../api/use-api-query';
import { useFormatters } from '../../i18n/use-formatters';
import { DeepCard } from '../../ui/card';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { DetailRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Statistic } from '../../ui/statistic';
import { useCampusTime } from '../attendance/upcoming-session-queries';

function UsageTotals({ days }: { days: DailyUsage[] }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  const formatTotal = (field: Exclude<keyof DailyUsage, 'date'>): string =>
    formatNumber(days.reduce((sum, day) => sum + day[field], 0));
  return (
    <DeepCard hue="attendance">
      <Row gap={12} align="flex-end" isWrapping>
        <Statistic label={t('usage.checkIns')} value={formatTotal('submittedCheckInCount')} />
        <Statistic label={t('usage.runs')} value={formatTotal('finishedRunCount')} />
        <Statistic label={t('usage.targets')} value={formatTotal('reachedTargetCount')} />
      </Row>
    </DeepCard>
  );
}

function DayUsage({ day }: { day: DailyUsage }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  return (
    <ListGroup>
      <DetailRow label={t('usage.checkIns')} value={formatNumber(day.submittedCheckInCount)} />
      <DetailRow label={t('usage.refused')} value={formatNumber(day.rejectedCheckInCount)} />
      <DetailRow
        label={t('usage.runs')}
        value={t('usage.runsValue', {
          count: day.finishedRunCount,
          distance: formatNumber(day.runDistanceM / 1000, 1),
        })}
      />
      <DetailRow label={t('usage.targets')} value={formatNumber(day.reachedTargetCount)} />
    </ListGroup>
  );
}

export function UsageScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const { formatRelativeDate } = useFormatters();
  const { today } = useCampusTime();
  const usage = usePagedApiQuery({ resource: 'usage', path: '/admin/analytics', schema: dailyUsageSchema });
  return (
    <Screen title={t('menu.usage.title')} subtitle={t('usage.period')} isScrollable={false}>
      <GroupedList
        query={usage}
        header={usage.data && <UsageTotals days={usage.data} />}
        getKey={(day) => day.date}
        getGroupTitle={(day) => formatRelativeDate(day.date, today)}
        renderItem={(day) => <DayUsage day={day} />}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={ChartColumn} />}
            title={t('usage.empty.title')}
            message={t('usage.empty.message')}
          />
        }
      />
    </Screen>
  );
}
