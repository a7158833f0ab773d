import type { User } from '@campus/domain';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { ListGroup } from '../../ui/list-group';
import { ActionRow, LinkRow } from '../../ui/menu-row';
import { Screen } from '../../ui/screen';
import { GuestPrompt } from '../auth/guest-prompt';
import { VerificationPrompt } from '../credentials/verification-prompt';
import { DeleteAccountRow, DownloadDataRow } from '../privacy/privacy-rows';
import { LanguageRow, ThemeRow } from './preference-rows';
import { StudentCard } from './student-card';
import { useSignOut } from './use-sign-out';

function SettingsGroup(): ReactNode {
  const { t } = useTranslation(['profile', 'privacy']);
  return (
    <ListGroup>
      <LanguageRow />
      <ThemeRow />
      <LinkRow icon={Bell} title={t('reminders')} href="/worship/reminders" />
      <LinkRow icon={Shield} title={t('privacy:title')} href="/privacy" />
    </ListGroup>
  );
}

function UserProfile({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['profile', 'credentials']);
  const signOut = useSignOut();
  return (
    <>
      <StudentCard user={user} />
      <VerificationPrompt user={user} />
      <ListGroup>
        <LinkRow icon={UserRoundPen} title={t('edit')} href="/profile/edit" />
        <LinkRow icon={KeyRound} title={t('credentials:change.title')} href="/profile/password" />
      </ListGroup>
      <SettingsGroup />
      <ListGroup>
        <DownloadDataRow />
        <ActionRow
          icon={LogOut}
          title={t('signOut.action')}
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
      </ListGroup>
      <ListGroup>
        <DeleteAccountRow user={user} />
      </ListGroup>
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const user = useUser();
  return (
    <Screen isTab title={t('title')}>
      {user ? (
        <UserProfile user={user} />
      ) : (
        <>
          <GuestPrompt />
          <SettingsGroup />
        </>
      )}
    </Screen>
  );
}
