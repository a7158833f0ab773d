import { formatCoordinates, type Area } from '@campus/domain';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { AreaDiagram } from '../attendance/area-diagram';
import { useAreas } from './area-queries';

function AreaRow({ area }: { area: Area }): ReactNode {
  const { t } = useTranslation('areas');
  const { formatDistance } = useFormatters();
  return (
    <ListRow
      leading={area.active ? <IconTile icon={MapPin} /> : <IconTile icon={MapPinOff} tone="neutral" />}
      title={area.name}
      subtitle={t('radiusSummary', { radius: formatDistance(area.radiusM) })}
      onPress={() => router.navigate(`/admin/areas/${area.id}`)}
    >
      <Text variant="caption">{formatCoordinates(area)}</Text>
    </ListRow>
  );
}

export function AreaListScreen(): ReactNode {
  const { t } = useTranslation('areas');
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={<Button label={t('newArea')} icon={Plus} onPress={() => router.navigate('/admin/areas/new')} />}
    >
      <GroupedList
        query={useAreas()}
        getKey={(area) => area.id}
        getGroupTitle={(area) => (area.active ? '' : t('inactive'))}
        renderItem={(area) => <AreaRow area={area} />}
        emptyState={
          <StateMessage
            graphic={<AreaDiagram size={140} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
