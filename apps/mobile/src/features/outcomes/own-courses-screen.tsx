import { summarizeAttendance, type StudentCourse } from '@campus/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { OfflineBanner } from '../../ui/offline-banner';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { AllowanceText, PercentRing } from './attendance-summary';
import { useOwnCourses } from './outcome-queries';

function OwnCourseRow({ course }: { course: StudentCourse }): ReactNode {
  const summary = summarizeAttendance(course.meetings, course.minimumPercent);
  return (
    <ListRow
      leading={<PercentRing summary={summary} />}
      title={course.name}
      onPress={() => router.navigate(`/courses/${course.id}`)}
    >
      <AllowanceText summary={summary} />
    </ListRow>
  );
}

export function OwnCoursesScreen(): ReactNode {
  const { t } = useTranslation('outcomes');
  const courses = useOwnCourses();
  return (
    <Screen title={t('title')} isScrollable={false} banner={<OfflineBanner query={courses} />}>
      <GroupedList
        query={courses}
        getKey={(course) => course.id}
        getGroupTitle={(course) => course.termName}
        renderItem={(course) => <OwnCourseRow course={course} />}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={BookOpen} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
