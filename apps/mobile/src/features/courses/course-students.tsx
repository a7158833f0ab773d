import { summarizeAttendance, type Course, type StudentAttendance } from '@campus/domain';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useUser } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { AllowanceText, PercentRing } from '../outcomes/attendance-summary';
import { useCourseAttendance } from '../outcomes/outcome-queries';
import { AddStudentSheet } from './enrollment-sheets';
import { StudentSheet } from './student-sheet';

/** Lists the students below the minimum first. */
export function CourseStudents({ course, header }: { course: Course; header: ReactNode }): ReactNode {
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatters();
  const isAdmin = useUser()?.isAdmin;
  const [selectedStudent, setSelectedStudent] = useState<StudentAttendance | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const query = useCourseAttendance(course.id);
  const students =
    query.data?.map((student) => ({
      ...student,
      summary: summarizeAttendance(student.meetings, course.minimumPercent),
    })) ?? [];
  const eligibleStudents = students.filter(({ summary }) => summary.isEligible);
  const ineligibleStudents = students.filter(({ summary }) => !summary.isEligible);

  return (
    <>
      <GroupedList
        query={{ ...query, data: query.data && [...ineligibleStudents, ...eligibleStudents] }}
        header={header}
        getKey={(student) => student.rosterEntryId}
        getGroupTitle={({ summary }) =>
          summary.isEligible
            ? t('students.onTrack', { count: eligibleStudents.length })
            : t('students.belowMinimum', { percent: course.minimumPercent, count: ineligibleStudents.length })
        }
        renderItem={(student) => (
          <ListRow
            leading={<PercentRing summary={student.summary} />}
            title={student.fullName}
            subtitle={student.studentNumber}
            onPress={() => setSelectedStudent(student)}
          >
            {student.removedFromDate ? (
              <Text variant="secondary">
                {t('students.removedFrom', { date: formatDate(student.removedFromDate, 'short') })}
              </Text>
            ) : (
              <AllowanceText summary={student.summary} />
            )}
          </ListRow>
        )}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={UsersRound} />}
            title={t('students.empty.title')}
            message={t('students.empty.message', { classGroup: course.classGroup })}
          />
        }
        footer={
          isAdmin && (
            <Button
              label={t('enrollment.add')}
              icon={UserRoundPlus}
              variant="secondary"
              onPress={() => setIsAdding(true)}
            />
          )
        }
      />
      {selectedStudent && (
        <StudentSheet course={course} student={selectedStudent} onClose={() => setSelectedStudent(null)} />
      )}
      {isAdding && <AddStudentSheet courseId={course.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
