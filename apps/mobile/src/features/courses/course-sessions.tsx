import type { Course } from '@campus/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/layout';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { useCourseSessions } from '../sessions/staff-session-queries';
import { StaffSessionRow } from '../sessions/staff-session-row';

export function CourseSessions({ course, header }: { course: Course; header: ReactNode }): ReactNode {
  const { t } = useTranslation(['courses', 'schedules']);
  const { formatDate } = useFormatters();
  const openForCourse = (pathname: string): void =>
    router.navigate({ pathname, params: { courseId: course.id, courseName: course.name } });
  return (
    <GroupedList
      query={useCourseSessions(course.id)}
      header={
        <>
          {header}
          <Row gap={8} isWrapping>
            <Button
              label={t('sessions.makeUp')}
              icon={Plus}
              variant="secondary"
              isCompact
              onPress={() => openForCourse('/admin/sessions/new')}
              style={{ flexGrow: 1 }}
            />
            <Button
              label={t('schedules:hours.title')}
              icon={Clock}
              variant="secondary"
              isCompact
              onPress={() => openForCourse('/admin/hours')}
              style={{ flexGrow: 1 }}
            />
          </Row>
        </>
      }
      getKey={(session) => session.id}
      renderItem={(session) => (
        <StaffSessionRow session={session} title={formatDate(session.date, 'weekday')} />
      )}
      emptyState={
        <StateMessage
          graphic={<IconEmblem icon={CalendarClock} />}
          title={t('sessions.empty.title')}
          message={t('sessions.empty.message')}
        />
      }
    />
  );
}
