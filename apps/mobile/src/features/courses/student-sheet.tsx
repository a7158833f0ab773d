import { summarizeAttendance, type Course, type Meeting, type StudentAttendance } from '@campus/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { openExcuseRecording } from '../excuses/excuse-navigation';
import { AttendanceSummaryCard } from '../outcomes/attendance-summary';
import { MeetingGrid } from '../outcomes/meeting-grid';
import { EnrollmentSheet } from './enrollment-sheets';

interface StudentSheetProps {
  course: Course;
  student: StudentAttendance;
  onClose: () => void;
}

export function StudentSheet({ course, student, onClose }: StudentSheetProps): ReactNode {
  const { t } = useTranslation(['courses', 'excuses']);
  const isAdmin = useUser()?.isAdmin;
  const [isRemoving, setIsRemoving] = useState(false);
  const { rosterEntryId, fullName, meetings } = student;

  function recordExcuse(meeting?: Meeting): void {
    onClose();
    openExcuseRecording({
      rosterEntryId,
      subject: fullName,
      sessionId: meeting?.sessionId,
      date: meeting?.date,
    });
  }

  return (
    <Sheet
      title={fullName}
      subtitle={student.studentNumber}
      footer={<Button label={t('excuses:record')} variant="secondary" onPress={recordExcuse} />}
      onClose={onClose}
    >
      <AttendanceSummaryCard
        summary={summarizeAttendance(meetings, course.minimumPercent)}
        minimumPercent={course.minimumPercent}
      />
      <MeetingGrid meetings={meetings} onExcuse={recordExcuse} />
      {isAdmin && student.removedFromDate === null && (
        <Button label={t('enrollment.remove')} variant="destructive" onPress={() => setIsRemoving(true)} />
      )}
      {isRemoving && (
        <EnrollmentSheet
          courseId={course.id}
          rosterEntryId={rosterEntryId}
          fullName={fullName}
          isEnrolled={false}
          onSaved={onClose}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
