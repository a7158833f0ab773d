import type { RosterEntry } from '@campus/domain';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';

export function RosterEntryRow({ entry, onPress }: { entry: RosterEntry; onPress: () => void }): ReactNode {
  const { t } = useTranslation('roster');
  return (
    <ListRow
      title={entry.fullName}
      subtitle={[entry.studentNumber, entry.classGroup].filter(Boolean).join(' · ')}
      badge={entry.accountEmail !== null && <StatusBadge icon={Link} tone="success" label={t('linked')} />}
      onPress={onPress}
    />
  );
}
