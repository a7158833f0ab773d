import type { StaffSession } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { getSessionTitle } from '../attendance/session-labels';
import { useSessionAttendance } from '../outcomes/outcome-queries';
import { PendingLinksNotice } from '../roster-links/pending-links-notice';
import { useStaffSession } from '../sessions/staff-session-queries';
import { CheckInGrid } from './check-in-grid';
import { ClassList } from './class-list';
import { SessionSummary } from './session-summary';

const VIEWS = ['class', 'photos'] as const;

function CourseSessionViews({ session, courseId }: { session: StaffSession; courseId: string }): ReactNode {
  const { t } = useTranslation('reviews');
  const students = useSessionAttendance(session.id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('class');
  const header = (
    <>
      <SessionSummary session={session} studentCount={students.data?.length} />
      <PendingLinksNotice courseId={courseId} />
      <SegmentedControl
        label={t('title')}
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      />
    </>
  );
  return view === 'class' ? (
    <ClassList session={session} students={students} header={header} />
  ) : (
    <CheckInGrid sessionId={session.id} header={header} />
  );
}

function SessionReview({ session }: { session: StaffSession }): ReactNode {
  const { t } = useTranslation('sessions');
  const { id, courseId, classGroup, area, isCancelled } = session;
  return (
    <Screen
      title={getSessionTitle(session)}
      subtitle={courseId ? `${classGroup} · ${area.name}` : undefined}
      isScrollable={false}
      actions={
        !isCancelled && (
          <IconButton
            icon={Pencil}
            label={t('editSession')}
            onPress={() => router.navigate(`/admin/sessions/${id}/edit`)}
          />
        )
      }
    >
      {courseId ? (
        <CourseSessionViews session={session} courseId={courseId} />
      ) : (
        <CheckInGrid sessionId={id} header={<SessionSummary session={session} />} />
      )}
    </Screen>
  );
}

export function SessionReviewScreen(): ReactNode {
  const { t } = useTranslation('reviews');
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <QueryScreen query={useStaffSession(sessionId)} title={t('title')}>
      {(session) => <SessionReview session={session} />}
    </QueryScreen>
  );
}
