import type { RosterEntry } from '@campus/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/form/search-field';
import { useDebouncedSearch } from '../../ui/form/use-debounced-search';
import { GroupedList } from '../../ui/grouped-list';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { RosterEntryRow } from './roster-entry-row';
import { RosterEntrySheet } from './roster-entry-sheet';
import { useRoster } from './roster-queries';

export function RosterScreen(): ReactNode {
  const { t } = useTranslation('roster');
  const { search, searchProps } = useDebouncedSearch();
  const [editor, setEditor] = useState<{ entry?: RosterEntry } | null>(null);
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={<IconButton icon={Plus} label={t('newEntry')} onPress={() => setEditor({})} />}
      footer={
        <Button label={t('import')} icon={FileUp} onPress={() => router.navigate('/admin/imports/roster')} />
      }
    >
      <GroupedList
        query={useRoster(search)}
        header={<SearchField label={t('search')} {...searchProps} />}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <RosterEntryRow entry={entry} onPress={() => setEditor({ entry })} />}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={ClipboardList} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {editor && <RosterEntrySheet entry={editor.entry} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
