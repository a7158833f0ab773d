import { getWindowPhase } from '@campus/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { DeepCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ErrorNotice } from '../../ui/notice';
import { Statistic } from '../../ui/statistic';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import { useStaffSessions } from '../sessions/staff-session-queries';
import { StaffSessionRow } from '../sessions/staff-session-row';

// A lecturer has one open session and wants its live view. An administrator may have a hundred.
const MAX_LISTED_OPEN_SESSION_COUNT = 2;

export function TodaySummaryCard(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { formatNumber } = useFormatters();
  const { today, nowMs } = useCampusTime();
  const { data, error, refetch } = useStaffSessions(today);
  const sessions = data?.filter((session) => !session.isCancelled) ?? [];
  const openSessions = sessions.filter((session) => getWindowPhase(session, nowMs) === 'open');
  const formatCount = (count: number): string => (data ? formatNumber(count) : '–');
  return (
    <>
      <ErrorNotice error={error} action={{ label: t('common:retry'), onPress: () => void refetch() }} />
      <DeepCard hue="attendance">
        <Row gap={12} align="flex-end">
          <Statistic label={t('today.sessions')} value={formatCount(sessions.length)} />
          <Statistic label={t('today.open')} value={formatCount(openSessions.length)} />
          <Statistic
            label={t('today.checkIns')}
            value={formatCount(sessions.reduce((sum, session) => sum + session.checkInCount, 0))}
          />
        </Row>
        <Button
          label={t('today.action')}
          icon={CalendarClock}
          onPress={() => router.navigate('/admin/sessions')}
        />
      </DeepCard>
      {openSessions.length > 0 && openSessions.length <= MAX_LISTED_OPEN_SESSION_COUNT && (
        <ListGroup>
          {openSessions.map((session) => (
            <StaffSessionRow key={session.id} session={session} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
