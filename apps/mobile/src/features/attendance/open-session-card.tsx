import { MINUTE_MS, type AttendanceSession } from '@campus/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/text';
import { DEEP_COLORS } from '../../ui/tokens';
import { AttendanceStatusBadge } from './attendance-status-badge';
import { isActiveCheckIn, useSessionCheckIn } from './check-in-queries';
import { getSessionSubtitle, getSessionTitle } from './session-labels';
import { useStatusExplanation } from './use-status-explanation';

const MAX_DISPLAYED_MINUTES = 180;

interface SessionProps {
  session: AttendanceSession;
  nowMs: number;
}

function TimeLeftRing({ session, nowMs }: SessionProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const endsAtMs = Date.parse(session.endsAt);
  const remainingMs = endsAtMs - nowMs;
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  const isInHours = minuteCount > MAX_DISPLAYED_MINUTES;
  return (
    <ProgressRing
      size={108}
      color={DEEP_COLORS.gold}
      fraction={remainingMs / (endsAtMs - Date.parse(session.startsAt))}
      label={t('timeLeft', { duration: formatDuration(remainingMs) })}
    >
      <Text variant="number" allowFontScaling={false} style={{ marginVertical: -4 }}>
        {isInHours ? Math.floor(minuteCount / 60) : minuteCount}
      </Text>
      <Text variant="caption" allowFontScaling={false}>
        {t(isInHours ? 'hoursLeft' : 'minutesLeft')}
      </Text>
    </ProgressRing>
  );
}

export function OpenSessionCard({ session, nowMs }: SessionProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { data: checkIn } = useSessionCheckIn(session.id);
  const explainStatus = useStatusExplanation();
  const isCheckedIn = isActiveCheckIn(checkIn);
  const failedCheckIn = isCheckedIn ? null : checkIn;
  return (
    <DeepCard hue="attendance">
      <Row gap={12}>
        <Column flex={1} gap={12} align="flex-start">
          <Column gap={4} style={{ alignSelf: 'stretch' }}>
            <Text variant="secondary">{t('openNow')}</Text>
            <Text variant="heading">{getSessionTitle(session)}</Text>
            <Text variant="secondary">{getSessionSubtitle(session)}</Text>
          </Column>
          <AttendanceStatusBadge status={checkIn?.status ?? 'none'} />
        </Column>
        <TimeLeftRing session={session} nowMs={nowMs} />
      </Row>
      {failedCheckIn && (
        <Text variant="secondary" color="text">
          {explainStatus(failedCheckIn)}
        </Text>
      )}
      <Button
        label={t(failedCheckIn ? 'checkInAgain' : 'checkIn')}
        icon={Camera}
        variant={isCheckedIn ? 'secondary' : 'primary'}
        onPress={() => router.navigate(`/check-in/${session.id}`)}
      />
    </DeepCard>
  );
}
