import type { User } from '@campus/domain';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function VerificationPrompt({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('credentials');
  if (user.isEmailVerified) return null;
  return (
    <Notice
      icon={Mail}
      tone="accent"
      title={t('verification.title')}
      message={t('verification.prompt', { email: user.email })}
      action={{ label: t('verification.enterCode'), onPress: () => router.navigate('/profile/verify-email') }}
    />
  );
}
