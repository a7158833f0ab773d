import type { User } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppMark } from '../../ui/app-mark';
import { Avatar } from '../../ui/avatar';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list-group';
import { Text } from '../../ui/text';

export function StudentCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <DeepCard hue="attendance">
      <Row gap={16}>
        <Avatar fullName={user.fullName} photoUrl={user.photoUrl} size={64} />
        <Column flex={1}>
          <Text variant="heading">{user.fullName}</Text>
          {user.programme !== null && <Text variant="secondary">{user.programme}</Text>}
          <Text variant="secondary">{user.email}</Text>
        </Column>
      </Row>
      <Divider />
      <Row gap={12}>
        <Column flex={1}>
          <Text variant="caption">{t('studentNumber')}</Text>
          <Text variant="number">{user.studentNumber}</Text>
        </Column>
        <AppMark size={44} />
      </Row>
    </DeepCard>
  );
}
