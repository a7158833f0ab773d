import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../ui/form/search-field';
import { useDebouncedSearch } from '../../ui/form/use-debounced-search';
import { GroupedList } from '../../ui/grouped-list';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { useUsers } from './user-queries';
import { UserRow } from './user-row';
import { UserSheet } from './user-sheet';

export function UserListScreen(): ReactNode {
  const { t } = useTranslation('users');
  const { search, searchProps } = useDebouncedSearch();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const users = useUsers(search);
  const selectedUser = users.data?.find(({ id }) => id === selectedId);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <GroupedList
        query={users}
        header={<SearchField label={t('search')} {...searchProps} />}
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} onPress={() => setSelectedId(user.id)} />}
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
