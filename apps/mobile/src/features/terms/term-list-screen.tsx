import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { useTerms } from './term-queries';

export function TermListScreen(): ReactNode {
  const { t } = useTranslation('terms');
  const { formatDate } = useFormatters();
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={<Button label={t('newTerm')} icon={Plus} onPress={() => router.navigate('/admin/terms/new')} />}
    >
      <GroupedList
        query={useTerms()}
        getKey={(term) => term.id}
        renderItem={(term) => (
          <ListRow
            leading={<IconTile icon={CalendarRange} />}
            title={term.name}
            subtitle={`${formatDate(term.startDate, 'medium')} – ${formatDate(term.endDate, 'medium')}`}
            onPress={() => router.navigate(`/admin/terms/${term.id}`)}
          >
            <Text variant="secondary">{t('minimumSummary', { percent: term.minimumPercent })}</Text>
          </ListRow>
        )}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={CalendarRange} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
