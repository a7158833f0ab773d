import { getCalendarDate, getTimeOfDay, type User } from '@campus/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useUser, useUserScope } from '../../runtime/runtime-context';
import { GroupedList } from '../../ui/grouped-list';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ListSkeleton, Skeleton } from '../../ui/skeleton';
import { StateMessage } from '../../ui/state-message';
import { RADII } from '../../ui/tokens';
import { StaffEntryButton } from '../admin/staff-entry-button';
import { GuestPrompt } from '../auth/guest-prompt';
import { VerificationPrompt } from '../credentials/verification-prompt';
import { AreaDiagram } from './area-diagram';
import { AttendanceStatusBadge } from './attendance-status-badge';
import { CheckInPhoto } from './check-in-photo';
import { useCheckInHistory } from './check-in-queries';
import type { LocalCheckIn } from './check-in-repository';
import { TermShortcuts } from './term-shortcuts';
import { TodaySessions } from './today-sessions';
import { useCampusTime, useUpcomingSessions } from './upcoming-session-queries';

function HistoryRow({ checkIn }: { checkIn: LocalCheckIn }): ReactNode {
  return (
    <ListRow
      leading={
        <CheckInPhoto
          checkIn={checkIn}
          size="thumbnail"
          style={{ width: 48, height: 48, borderRadius: RADII.thumbnail }}
        />
      }
      title={checkIn.areaName}
      subtitle={getTimeOfDay(checkIn.takenAt)}
      badge={<AttendanceStatusBadge status={checkIn.status} />}
      onPress={() => router.navigate(`/history/${checkIn.id}`)}
    />
  );
}

function AttendanceSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={220} radius={RADII.sheet} />
      <Skeleton width={96} height={24} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

function UserAttendanceScreen({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate, formatRelativeDate } = useFormatters();
  const { queryClient, sync } = useUserScope();
  const { today } = useCampusTime();
  const sessions = useUpcomingSessions();
  const history = useCheckInHistory();

  function refreshScreen(): Promise<void> {
    void sync.uploadNow();
    return queryClient.refetchQueries({ type: 'active' });
  }

  return (
    <Screen
      isTab
      isScrollable={!sessions.data}
      title={t('title')}
      subtitle={formatDate(today, 'long')}
      actions={<StaffEntryButton user={user} />}
      banner={<OfflineBanner query={sessions} />}
    >
      <QueryContent query={sessions} skeleton={<AttendanceSkeleton />}>
        {({ items }) => (
          <GroupedList
            query={{ ...history, refetch: refreshScreen }}
            header={
              <Column gap={20}>
                <TodaySessions sessions={items}>
                  <VerificationPrompt user={user} />
                  <TermShortcuts user={user} />
                </TodaySessions>
                <Section title={t('history')} />
              </Column>
            }
            getKey={(checkIn) => checkIn.id}
            getGroupTitle={(checkIn) => formatRelativeDate(getCalendarDate(checkIn.takenAt), today)}
            renderItem={(checkIn) => <HistoryRow checkIn={checkIn} />}
            emptyState={
              <StateMessage
                graphic={<AreaDiagram size={108} />}
                title={t('noHistory.title')}
                message={t('noHistory.message')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation('attendance');
  const user = useUser();
  if (user) return <UserAttendanceScreen user={user} />;
  return (
    <Screen isTab title={t('title')}>
      <GuestPrompt />
    </Screen>
  );
}
