import type { ManagedUser } from '@campus/domain';
import Copy from 'lucide-react-native/icons/copy';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Presentation from 'lucide-react-native/icons/presentation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';

const BADGES = [
  { name: 'administrator', icon: ShieldCheck, tone: 'accent', isShown: (user: ManagedUser) => user.isAdmin },
  { name: 'lecturer', icon: Presentation, tone: 'accent', isShown: (user: ManagedUser) => user.isLecturer },
  {
    name: 'unverified',
    icon: MailWarning,
    tone: 'warning',
    isShown: (user: ManagedUser) => !user.isEmailVerified,
  },
  {
    name: 'duplicateNumber',
    icon: Copy,
    tone: 'danger',
    isShown: (user: ManagedUser) => user.hasDuplicateNumber,
  },
] as const;

export function UserRow({ user, onPress }: { user: ManagedUser; onPress: () => void }): ReactNode {
  const { t } = useTranslation('users');
  const badges = BADGES.filter(({ isShown }) => isShown(user));
  return (
    <ListRow
      leading={<Avatar fullName={user.fullName} photoUrl={user.photoUrl} />}
      title={user.fullName}
      subtitle={user.studentNumber}
      onPress={onPress}
    >
      <Text variant="secondary">{user.email}</Text>
      {badges.length > 0 && (
        <Row gap={4} isWrapping style={{ marginTop: 4 }}>
          {badges.map(({ name, icon, tone }) => (
            <StatusBadge key={name} icon={icon} tone={tone} label={t(name)} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}
