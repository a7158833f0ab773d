import type { StaffSession, StudentAttendance } from '@campus/domain';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { GroupedList, type ListQuery } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { openExcuseRecording } from '../excuses/excuse-navigation';
import { getMeetingState, MEETING_APPEARANCES, type MeetingState } from '../outcomes/outcome-appearance';

function getStudentState({ meetings: [meeting] }: StudentAttendance): MeetingState {
  return meeting ? getMeetingState(meeting) : 'planned';
}

function getStudentGroup(student: StudentAttendance): 'missing' | 'excused' | 'attending' {
  const state = getStudentState(student);
  if (state === 'absent' || state === 'planned') return 'missing';
  return state === 'excused' ? 'excused' : 'attending';
}

function StudentRow({ session, student }: { session: StaffSession; student: StudentAttendance }): ReactNode {
  const { t } = useTranslation(['reviews', 'outcomes']);
  const { rosterEntryId, fullName, studentNumber, isLinked } = student;
  const state = getStudentState(student);
  const badge =
    getStudentGroup(student) === 'missing' ? (
      <Button
        label={t('classList.excuse')}
        aria-label={t('classList.excuseStudent', { name: fullName })}
        variant="secondary"
        isCompact
        onPress={() =>
          openExcuseRecording({ rosterEntryId, sessionId: session.id, date: session.date, subject: fullName })
        }
      />
    ) : (
      <StatusBadge {...MEETING_APPEARANCES[state]} label={t(`outcomes:outcome.${state}`)} />
    );
  return (
    <ListRow leading={<Avatar fullName={fullName} />} title={fullName} subtitle={studentNumber} badge={badge}>
      {!isLinked && (
        <Text variant="caption" color="warning">
          {t('classList.noAccount')}
        </Text>
      )}
    </ListRow>
  );
}

interface ClassListProps {
  session: StaffSession;
  students: ListQuery<StudentAttendance>;
  header: ReactNode;
}

/** Who is missing, then who is excused, then who is in. */
export function ClassList({ session, students, header }: ClassListProps): ReactNode {
  const { t } = useTranslation('reviews');
  const listGroup = (group: string): StudentAttendance[] =>
    students.data?.filter((student) => getStudentGroup(student) === group) ?? [];
  const groups = {
    missing: listGroup('missing'),
    excused: listGroup('excused'),
    attending: listGroup('attending'),
  };
  return (
    <GroupedList
      query={{ ...students, data: students.data && Object.values(groups).flat() }}
      header={header}
      getKey={(student) => student.rosterEntryId}
      getGroupTitle={(student) => {
        const group = getStudentGroup(student);
        return `${t(`classList.${group}`)} · ${groups[group].length}`;
      }}
      renderItem={(student) => <StudentRow session={session} student={student} />}
      emptyState={
        <StateMessage
          graphic={<IconEmblem icon={UsersRound} />}
          title={t('classList.emptyTitle')}
          message={t('classList.emptyMessage')}
        />
      }
    />
  );
}
