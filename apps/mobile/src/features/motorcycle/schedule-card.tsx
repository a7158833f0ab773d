import type { ServiceSchedule, TopicId } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list-group';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme';
import { ServiceStatusBadge, STATUS_APPEARANCES } from './service-status-badge';
import { TOPIC_ICONS } from './topic-icons';
import { useServiceFormatters } from './use-service-formatters';

const SCHEDULE_ENDPOINTS = ['lastService', 'nextService'] as const;

function ScheduleProgress({ schedule }: { schedule: ServiceSchedule }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { formatDateAndOdometer, formatRemainder } = useServiceFormatters();
  const { color } = useToneColors(STATUS_APPEARANCES[schedule.status].tone);
  return (
    <Column gap={8}>
      <Row justify="space-between" isWrapping>
        <Text variant="number" style={{ fontSize: 32, lineHeight: 40 }}>
          {formatRemainder(schedule)}
        </Text>
        <ServiceStatusBadge status={schedule.status} />
      </Row>
      <ProgressBar fraction={schedule.elapsedFraction} label={t('schedule.progress')} color={color} />
      {SCHEDULE_ENDPOINTS.map((endpoint) => (
        <Row key={endpoint} accessible justify="space-between" isWrapping>
          <Text variant="secondary">{t(`schedule.${endpoint}`)}</Text>
          <Text variant="secondaryStrong">{formatDateAndOdometer(schedule[endpoint])}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function ScheduleCard({
  topicId,
  schedule,
}: {
  topicId: TopicId;
  schedule: ServiceSchedule | null;
}): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { formatInterval } = useServiceFormatters();
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={TOPIC_ICONS[topicId]} />
        <Column flex={1}>
          <Text variant="bodyStrong">{formatInterval(topicId)}</Text>
          <Text variant="secondary">{t('schedule.whicheverFirst')}</Text>
        </Column>
      </Row>
      <Divider />
      {schedule ? (
        <ScheduleProgress schedule={schedule} />
      ) : (
        <Text variant="secondary">{t('schedule.empty')}</Text>
      )}
    </Card>
  );
}
