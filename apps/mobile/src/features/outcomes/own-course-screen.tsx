import { summarizeAttendance } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryItemScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { openExcuseRequest } from '../excuses/excuse-navigation';
import { AttendanceSummaryCard } from './attendance-summary';
import { MeetingGrid } from './meeting-grid';
import { useOwnCourses } from './outcome-queries';

export function OwnCourseScreen(): ReactNode {
  const { t } = useTranslation('outcomes');
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const courses = useOwnCourses();
  return (
    <QueryItemScreen query={courses} id={courseId}>
      {({ name, code, lecturers, meetings, minimumPercent, lateAfterMinutes }) => (
        <Screen
          title={name}
          subtitle={[code, ...lecturers.map(({ fullName }) => fullName)].join(' · ')}
          banner={<OfflineBanner query={courses} />}
          onRefresh={courses.refetch}
        >
          <AttendanceSummaryCard
            summary={summarizeAttendance(meetings, minimumPercent)}
            minimumPercent={minimumPercent}
          />
          <Section title={t('meetings')}>
            <MeetingGrid
              meetings={meetings}
              onExcuse={({ sessionId, date }) => openExcuseRequest({ sessionId, date, subject: name })}
            />
            <Text variant="secondary">{t('countingRule')}</Text>
            {lateAfterMinutes !== null && (
              <Text variant="secondary">{t('lateRule', { minutes: lateAfterMinutes })}</Text>
            )}
          </Section>
        </Screen>
      )}
    </QueryItemScreen>
  );
}
