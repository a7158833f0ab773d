import { router } from 'expo-router';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useLinkRequests } from './link-queries';

export function PendingLinksNotice({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation('rosterLinks');
  const count = useLinkRequests({ courseId }).data?.length;
  if (!count) return null;
  return (
    <Notice
      icon={UserRoundCheck}
      tone="warning"
      title={t('waiting', { count })}
      message={t('notice')}
      action={{
        label: t('title'),
        onPress: () => router.navigate({ pathname: '/admin/links/confirm', params: { courseId } }),
      }}
    />
  );
}
