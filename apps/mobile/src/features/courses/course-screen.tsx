import type { Course } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { IconButton } from '../../ui/icon-button';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ReportButtons } from '../reports/report-buttons';
import { ScheduleSection } from '../schedules/schedule-section';
import { useCourse } from './course-queries';
import { CourseSessions } from './course-sessions';
import { CourseStudents } from './course-students';
import { LecturerSection } from './lecturer-section';

const VIEWS = ['students', 'sessions', 'setup'] as const;
type CourseView = (typeof VIEWS)[number];

function CourseViews({ course, initialView }: { course: Course; initialView: CourseView }): ReactNode {
  const { t } = useTranslation('courses');
  const isAdmin = useUser()?.isAdmin ?? false;
  const [view, setView] = useState(initialView);
  const viewControl = (
    <SegmentedControl
      label={course.name}
      value={view}
      onChange={setView}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
    />
  );
  return (
    <Screen
      title={course.name}
      subtitle={`${course.code} · ${course.classGroup} · ${course.termName}`}
      isScrollable={view === 'setup'}
      actions={
        isAdmin && (
          <IconButton
            icon={Pencil}
            label={t('editCourse')}
            onPress={() => router.navigate(`/admin/courses/${course.id}/edit`)}
          />
        )
      }
      footer={view === 'students' && <ReportButtons course={course} />}
    >
      {view === 'students' && <CourseStudents course={course} header={viewControl} />}
      {view === 'sessions' && <CourseSessions course={course} header={viewControl} />}
      {view === 'setup' && (
        <>
          {viewControl}
          <ScheduleSection courseId={course.id} isEditable={isAdmin} />
          <LecturerSection course={course} isEditable={isAdmin} />
        </>
      )}
    </Screen>
  );
}

export function CourseScreen(): ReactNode {
  const { courseId, view = 'students' } = useLocalSearchParams<{ courseId: string; view?: CourseView }>();
  return (
    <QueryScreen query={useCourse(courseId)}>
      {(course) => <CourseViews course={course} initialView={view} />}
    </QueryScreen>
  );
}
