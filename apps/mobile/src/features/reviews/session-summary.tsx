import type { StaffSession } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { DEEP_COLORS } from '../../ui/tokens';
import { formatWindow } from '../attendance/session-labels';
import { SessionPhaseBadge } from '../sessions/session-phase-badge';

export function SessionSummary({
  session,
  studentCount = 0,
}: {
  session: StaffSession;
  studentCount?: number;
}): ReactNode {
  const { t } = useTranslation('reviews');
  const { formatDate, formatNumber } = useFormatters();
  return (
    <DeepCard hue="attendance" gap={8}>
      <Row gap={12} isWrapping>
        <Statistic
          label={t('checkedIn')}
          value={formatNumber(session.checkInCount)}
          unit={studentCount > 0 ? `/ ${formatNumber(studentCount)}` : undefined}
          variant="numberLarge"
        />
        <Column gap={4} align="flex-end">
          <SessionPhaseBadge session={session} />
          <Text variant="bodyStrong">{formatWindow(session)}</Text>
          <Text variant="secondary">{formatDate(session.date, 'weekday')}</Text>
        </Column>
      </Row>
      {studentCount > 0 && (
        <ProgressBar
          fraction={session.checkInCount / studentCount}
          label={t('checkedIn')}
          color={DEEP_COLORS.gold}
        />
      )}
    </DeepCard>
  );
}
