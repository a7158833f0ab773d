import type { StaffSession } from '@campus/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { getSessionSubtitle, getSessionTitle } from '../attendance/session-labels';
import { SessionPhaseBadge } from './session-phase-badge';

export function StaffSessionRow({
  session,
  title = getSessionTitle(session),
}: {
  session: StaffSession;
  title?: string;
}): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <ListRow
      title={title}
      subtitle={getSessionSubtitle(session)}
      badge={<SessionPhaseBadge session={session} />}
      onPress={() => router.navigate(`/admin/sessions/${session.id}`)}
    >
      <Text variant="secondary">
        {[session.classGroup, t('checkInCount', { count: session.checkInCount })].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
