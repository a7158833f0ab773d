import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../ui/grouped-list';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { NoLinkRequests } from './confirm-links-screen';
import { useLinkRequestCounts } from './link-queries';

export function LinkClassesScreen(): ReactNode {
  const { t } = useTranslation('rosterLinks');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <GroupedList
        query={useLinkRequestCounts()}
        getKey={({ classGroup }) => classGroup}
        renderItem={({ classGroup, requestCount }) => (
          <ListRow
            leading={<IconTile icon={UsersRound} />}
            title={classGroup || t('noClass')}
            subtitle={t('waiting', { count: requestCount })}
            onPress={() => router.navigate({ pathname: '/admin/links/confirm', params: { classGroup } })}
          />
        )}
        emptyState={<NoLinkRequests />}
      />
    </Screen>
  );
}
