import type { Excuse } from '@campus/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { openExcuseRequest } from './excuse-navigation';
import { useOwnExcuses } from './excuse-queries';
import { ExcuseSheet, ExcuseStatusBadge, useExcuseDescription } from './excuse-sheet';

export function OwnExcusesScreen(): ReactNode {
  const { t } = useTranslation('excuses');
  const [selectedExcuse, setSelectedExcuse] = useState<Excuse | null>(null);
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={<Button label={t('request')} icon={Plus} onPress={openExcuseRequest} />}
    >
      <GroupedList
        query={useOwnExcuses()}
        getKey={(excuse) => excuse.id}
        getGroupTitle={useExcuseDescription()}
        renderItem={(excuse) => (
          <ListRow
            title={excuse.courseName}
            badge={<ExcuseStatusBadge status={excuse.status} />}
            onPress={() => setSelectedExcuse(excuse)}
          />
        )}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={FileText} />}
            title={t('empty.own.title')}
            message={t('empty.own.message')}
          />
        }
      />
      {selectedExcuse && (
        <ExcuseSheet
          excuse={selectedExcuse}
          title={selectedExcuse.courseName}
          onClose={() => setSelectedExcuse(null)}
        />
      )}
    </Screen>
  );
}
