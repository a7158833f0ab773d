import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isServerUnavailable } from '../../api/request-error';
import { useRuntime } from '../../runtime/runtime-context';
import { ErrorNotice, Notice } from '../../ui/notice';

export function AuthErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('auth');
  const { accounts } = useRuntime();

  async function continueAsGuest(): Promise<void> {
    if (!accounts.store.getState().scope) await accounts.continueAsGuest();
    router.dismissTo('/worship');
  }

  if (!isServerUnavailable(error)) return <ErrorNotice error={error} />;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('unavailable.action'), onPress: () => void continueAsGuest() }}
    />
  );
}
