import { isCustomDhikr, searchDhikr, type Dhikr } from '@campus/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/form/search-field';
import { QueryList } from '../../ui/grouped-list';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { GUTTER } from '../../ui/tokens';
import { openTasbih } from '../tasbih/open-tasbih';
import { DhikrCard } from './dhikr-card';
import { useDhikrList } from './dhikr-queries';
import { ReadingSettingsButton } from './reading-settings-button';

function openNewDhikrForm(): void {
  router.navigate('/worship/dhikr/new');
}

function DhikrListItem({ dhikr }: { dhikr: Dhikr }): ReactNode {
  const { t } = useTranslation(['dhikr', 'common']);
  const isCustom = isCustomDhikr(dhikr);
  return (
    <DhikrCard
      dhikr={dhikr}
      caption={isCustom ? t('list.custom') : undefined}
      requiredCount={dhikr.suggestedCount}
      onPress={() => openTasbih(dhikr.id)}
      footer={
        isCustom && (
          <Button
            label={t('common:edit')}
            aria-label={t('list.edit', { title: dhikr.title })}
            icon={Pencil}
            variant="plain"
            isCompact
            onPress={() => router.navigate(`/worship/dhikr/${dhikr.id}`)}
          />
        )
      }
    />
  );
}

export function DhikrListScreen(): ReactNode {
  const { t } = useTranslation('dhikr');
  const { data: dhikrList, error, refetch } = useDhikrList();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  return (
    <Screen
      title={t('list.title')}
      isScrollable={false}
      actions={
        <>
          <ReadingSettingsButton />
          <IconButton icon={Plus} label={t('list.add')} isTinted onPress={openNewDhikrForm} />
        </>
      }
    >
      <Column style={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}>
        <SearchField label={t('list.search')} value={search} onChange={setSearch} />
      </Column>
      <QueryList
        // A new key returns the list to its first result.
        key={deferredSearch}
        query={{ data: dhikrList && searchDhikr(dhikrList, deferredSearch), error, refetch }}
        getKey={(dhikr) => dhikr.id}
        renderItem={(dhikr) => <DhikrListItem dhikr={dhikr} />}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={SearchX} />}
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            action={{ label: t('list.add'), icon: Plus, onPress: openNewDhikrForm }}
          />
        }
      />
    </Screen>
  );
}
