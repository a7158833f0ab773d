import type { WeeklySchedule } from '@campus/domain';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Section } from '../../ui/section';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { formatWindow } from '../attendance/session-labels';
import { useSchedules } from './schedule-queries';
import { ScheduleSheet } from './schedule-sheet';

export function ScheduleSection({
  courseId,
  isEditable,
}: {
  courseId: string;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation(['schedules', 'common']);
  const { formatWeekday } = useFormatters();
  const [editor, setEditor] = useState<{ schedule?: WeeklySchedule } | null>(null);
  return (
    <Section
      title={t('title')}
      action={
        isEditable
          ? {
              label: t('common:add'),
              'aria-label': t('newSchedule'),
              icon: Plus,
              onPress: () => setEditor({}),
            }
          : undefined
      }
    >
      <QueryContent query={useSchedules(courseId)} skeleton={<ListSkeleton rowCount={1} />}>
        {(schedules) =>
          schedules.length === 0 ? (
            <Text color="textSecondary">{t('none')}</Text>
          ) : (
            <ListGroup>
              {schedules.map((schedule) => (
                <ListRow
                  key={schedule.id}
                  leading={<IconTile icon={Repeat} />}
                  title={`${formatWeekday(schedule.weekday)}, ${formatWindow(schedule)}`}
                  subtitle={schedule.areaName}
                  onPress={isEditable ? () => setEditor({ schedule }) : undefined}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
      {editor && (
        <ScheduleSheet courseId={courseId} schedule={editor.schedule} onClose={() => setEditor(null)} />
      )}
    </Section>
  );
}
