import { TOPIC_IDS, type ServiceSchedule, type TopicId } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { OdometerCard } from './odometer-card';
import { ScooterDiagram } from './scooter-diagram';
import { useServiceLog } from './service-log-queries';
import { ServiceStatusBadge } from './service-status-badge';
import { TOPIC_ICONS } from './topic-icons';
import { openTopic } from './topic-navigation';
import { useServiceFormatters } from './use-service-formatters';

function TopicRow({ topicId, schedule }: { topicId: TopicId; schedule?: ServiceSchedule | null }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { formatInterval, formatRemainder } = useServiceFormatters();
  return (
    <ListRow
      title={t(`topics.${topicId}.title`)}
      subtitle={schedule ? formatRemainder(schedule) : formatInterval(topicId)}
      leading={<IconTile icon={TOPIC_ICONS[topicId]} />}
      badge={schedule && <ServiceStatusBadge status={schedule.status} />}
      onPress={() => openTopic(topicId)}
    />
  );
}

export function MotorcycleScreen(): ReactNode {
  const { t } = useTranslation('motorcycle');
  const logQuery = useServiceLog();
  return (
    <Screen title={t('title')}>
      <ScooterDiagram getStatus={(topicId) => logQuery.data?.getSchedule(topicId)?.status} />
      <QueryContent query={logQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(log) => <OdometerCard log={log} />}
      </QueryContent>
      <Section title={t('topicList')}>
        <ListGroup>
          {TOPIC_IDS.map((topicId) => (
            <TopicRow key={topicId} topicId={topicId} schedule={logQuery.data?.getSchedule(topicId)} />
          ))}
        </ListGroup>
        <Text variant="secondary">{t('manualPrecedence')}</Text>
      </Section>
    </Screen>
  );
}
