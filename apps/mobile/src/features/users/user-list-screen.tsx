import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { SearchField } from '../../ui/form/search-field';
import { useDebouncedValue } from '../../ui/form/use-debounced-value';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { StatusBadge } from '../../ui/status-badge';
import { useUsers } from './user-queries';
import { UserSheet } from './user-sheet';

export function UserListScreen(): ReactNode {
  const { t } = useTranslation('users');
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const users = useUsers(useDebouncedValue(search));
  const selectedUser = users.data?.find(({ id }) => id === selectedId);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <GroupedList
        query={users}
        header={<SearchField label={t('search')} value={search} onChange={setSearch} />}
        getKey={(user) => user.id}
        renderItem={(user) => (
          <ListRow
            leading={<Avatar fullName={user.fullName} photoUrl={user.photoUrl} />}
            title={user.fullName}
            subtitle={user.studentNumber}
            badge={
              user.isAdmin && <StatusBadge icon={ShieldCheck} tone="accent" label={t('administrator')} />
            }
            onPress={() => setSelectedId(user.id)}
          />
        )}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={UserRoundSearch} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {selectedUser && <UserSheet user={selectedUser} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}
