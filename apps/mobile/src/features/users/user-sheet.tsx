import type { User } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/list-group';
import { DetailRow } from '../../ui/list-row';
import { MutationButton } from '../../ui/mutation-button';
import { Sheet } from '../../ui/sheet';
import { useSetAdminFlag } from './user-queries';

interface UserSheetProps {
  user: User;
  onClose: () => void;
}

function AdminRoleButton({ user, onClose }: UserSheetProps): ReactNode {
  const { t } = useTranslation('users');
  const change = user.isAdmin ? 'revoke' : 'grant';
  const name = user.fullName;
  return (
    <MutationButton
      label={t(`${change}.action`)}
      variant={user.isAdmin ? 'destructive' : 'primary'}
      mutation={useSetAdminFlag(user.id, !user.isAdmin)}
      confirmation={{
        title: t(`${change}.title`, { name }),
        message: t(`${change}.message`),
        isDestructive: user.isAdmin,
      }}
      successMessage={t(`${change}.done`, { name })}
      onSuccess={onClose}
    />
  );
}

export function UserSheet({ user, onClose }: UserSheetProps): ReactNode {
  const { t } = useTranslation('users');
  return (
    <Sheet title={user.fullName} onClose={onClose} footer={<AdminRoleButton user={user} onClose={onClose} />}>
      <ListGroup>
        <DetailRow label={t('email')} value={user.email} />
        <DetailRow label={t('studentNumber')} value={user.studentNumber} />
        {user.programme !== null && <DetailRow label={t('programme')} value={user.programme} />}
      </ListGroup>
    </Sheet>
  );
}
