import type { StaffSession } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DeepCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { formatWindow, getSessionTitle } from '../attendance/session-labels';
import { SessionPhaseBadge } from '../sessions/session-phase-badge';
import { useStaffSession } from '../sessions/staff-session-queries';
import { CheckInGrid } from './check-in-grid';

function SessionSummary({ session }: { session: StaffSession }): ReactNode {
  const { t } = useTranslation('reviews');
  const { formatDate, formatNumber } = useFormatters();
  return (
    <DeepCard hue="attendance">
      <Row gap={12} isWrapping>
        <Statistic label={t('checkedIn')} value={formatNumber(session.checkInCount)} variant="numberLarge" />
        <Column gap={4} align="flex-end">
          <SessionPhaseBadge session={session} />
          <Text variant="bodyStrong">{formatWindow(session)}</Text>
          <Text variant="secondary">{formatDate(session.date, 'weekday')}</Text>
        </Column>
      </Row>
    </DeepCard>
  );
}

function SessionReview({ session }: { session: StaffSession }): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <Screen
      title={getSessionTitle(session)}
      isScrollable={false}
      actions={
        !session.isCancelled && (
          <IconButton
            icon={Pencil}
            label={t('editSession')}
            onPress={() => router.navigate(`/admin/sessions/${session.id}/edit`)}
          />
        )
      }
    >
      <CheckInGrid sessionId={session.id} header={<SessionSummary session={session} />} />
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
