import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconEmblem, StateMessage } from '../../ui/state-message';

export function GuestPrompt(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <StateMessage
      graphic={<IconEmblem icon={LogIn} />}
      title={t('guestPrompt.title')}
      message={t('guestPrompt.message')}
      action={{ label: t('signIn'), variant: 'primary', onPress: () => router.push('/sign-in') }}
    />
  );
}
