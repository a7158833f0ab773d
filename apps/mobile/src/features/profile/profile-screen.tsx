import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { MutationButton } from '../../ui/mutation-button';
import { Screen } from '../../ui/screen';
import { GuestPrompt } from '../auth/guest-prompt';
import { StudentCard } from './student-card';
import { useSignOut } from './use-sign-out';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const user = useUser();
  const signOut = useSignOut();
  return (
    <Screen isTab title={t('title')}>
      {user ? <StudentCard user={user} /> : <GuestPrompt />}
      {user && (
        <MutationButton label={t('signOut.action')} icon={LogOut} variant="secondary" mutation={signOut} />
      )}
    </Screen>
  );
}
