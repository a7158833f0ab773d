import { getWindowPhase, type AttendanceSession } from '@campus/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useUser } from '../../runtime/runtime-context';
import { useLocalSetting } from '../../runtime/use-local-setting';
import { DeepCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TodaySummaryCard } from '../admin/today-summary-card';
import { INTERRUPTED_SESSION_ID } from './interrupted-check-in';
import { OpenSessionCard } from './open-session-card';
import { getSessionTitle } from './session-labels';
import { SessionRow } from './session-row';
import { useCampusTime } from './upcoming-session-queries';

interface NoOpenSessionCardProps {
  hasSessionsToday: boolean;
  nextSession: AttendanceSession | undefined;
}

function NoOpenSessionCard({ hasSessionsToday, nextSession }: NoOpenSessionCardProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const message = nextSession
    ? t('noSessions.next', {
        title: getSessionTitle(nextSession),
        date: formatDate(nextSession.date, 'weekday'),
        time: nextSession.startTime,
      })
    : t('noSessions.message');
  return (
    <DeepCard hue="attendance">
      <Row gap={16}>
        <IconTile icon={CalendarCheck} />
        <Column flex={1} gap={4}>
          <Text variant="heading">{t(hasSessionsToday ? 'noSessions.noneOpen' : 'noSessions.title')}</Text>
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
    </DeepCard>
  );
}

/** `children` follow the open sessions, and precede the day's other sessions. */
export function TodaySessions({
  sessions,
  children,
}: PropsWithChildren<{ sessions: AttendanceSession[] }>): ReactNode {
  const { t } = useTranslation('attendance');
  const { nowMs, today } = useCampusTime();
  const isLecturer = useUser()?.isLecturer;
  const [interruptedSessionId] = useLocalSetting(INTERRUPTED_SESSION_ID);

  const todaySessions = sessions.filter((session) => session.date === today);
  const nextSession = sessions.find(
    (session) => !session.isCancelled && getWindowPhase(session, nowMs) === 'upcoming',
  );
  const openSessions = todaySessions.filter(
    (session) => !session.isCancelled && getWindowPhase(session, nowMs) === 'open',
  );
  const otherSessions = todaySessions.filter((session) => !openSessions.includes(session));
  const interruptedSession = openSessions.find((session) => session.id === interruptedSessionId);
  return (
    <>
      {interruptedSession && (
        <Notice
          icon={Camera}
          tone="warning"
          title={t('interrupted.title')}
          message={t('interrupted.message', { title: getSessionTitle(interruptedSession) })}
          action={{
            label: t('interrupted.action'),
            onPress: () => router.navigate(`/check-in/${interruptedSession.id}`),
          }}
        />
      )}
      {openSessions.map((session) => (
        <OpenSessionCard key={session.id} session={session} nowMs={nowMs} />
      ))}
      {isLecturer && <TodaySummaryCard />}
      {openSessions.length === 0 && !isLecturer && (
        <NoOpenSessionCard hasSessionsToday={todaySessions.length > 0} nextSession={nextSession} />
      )}
      {children}
      {otherSessions.length > 0 && (
        <Section title={t(openSessions.length > 0 ? 'alsoToday' : 'today')}>
          <ListGroup>
            {otherSessions.map((session) => (
              <SessionRow key={session.id} session={session} nowMs={nowMs} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
