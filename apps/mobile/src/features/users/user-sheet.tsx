import { studentNumberChangeSchema, type ManagedUser } from '@campus/domain';
import Copy from 'lucide-react-native/icons/copy';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form/form-containers';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListGroup } from '../../ui/list-group';
import { DetailRow } from '../../ui/list-row';
import { MutationButton } from '../../ui/mutation-button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { StudentNumberField } from '../auth/account-fields';
import { useCorrectStudentNumber, useSetAdminFlag } from './user-queries';

interface UserSheetProps {
  user: ManagedUser;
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
      isDisabled={!user.isAdmin && !user.isEmailVerified}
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

function StudentNumberSheet({ user, onClose, onSaved }: UserSheetProps & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['users', 'auth']);
  const form = useSchemaForm({
    schema: studentNumberChangeSchema,
    defaultValues: { studentNumber: user.studentNumber },
    ruleMessages: { studentNumber: t('auth:studentNumberRule') },
  });
  return (
    <FormSheet
      title={t('correction.action')}
      subtitle={user.fullName}
      form={form}
      mutation={useCorrectStudentNumber(user.id)}
      successMessage={t('correction.done')}
      onSaved={onSaved}
      onClose={onClose}
    >
      <StudentNumberField
        control={form.control}
        name="studentNumber"
        hint={user.rosterLink === 'linked' ? t('correction.linkedHint') : undefined}
        autoFocus
        returnKeyType="done"
      />
    </FormSheet>
  );
}

export function UserSheet({ user, onClose }: UserSheetProps): ReactNode {
  const { t } = useTranslation(['users', 'auth', 'errors', 'profile']);
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <Sheet
      title={user.fullName}
      onClose={onClose}
      footer={
        <>
          <Button label={t('correction.action')} variant="secondary" onPress={() => setIsCorrecting(true)} />
          <AdminRoleButton user={user} onClose={onClose} />
        </>
      }
    >
      <ListGroup>
        <DetailRow label={t('auth:email')} value={user.email} />
        <DetailRow label={t('auth:studentNumber')} value={user.studentNumber} />
        {user.programme !== null && <DetailRow label={t('profile:programme')} value={user.programme} />}
      </ListGroup>
      {!user.isEmailVerified && (
        <Notice
          icon={MailWarning}
          tone="warning"
          title={t('unverified')}
          message={t('errors:email_not_verified')}
        />
      )}
      {user.hasDuplicateNumber && (
        <Notice icon={Copy} tone="danger" title={t('duplicateNumber')} message={t('duplicateExplanation')} />
      )}
      {isCorrecting && (
        <StudentNumberSheet user={user} onSaved={onClose} onClose={() => setIsCorrecting(false)} />
      )}
    </Sheet>
  );
}
