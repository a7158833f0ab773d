import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

const MENU_ITEMS = [
  { name: 'sessions', icon: CalendarClock },
  { name: 'areas', icon: MapPin },
  { name: 'users', icon: UsersRound },
] as const;

export function AdminScreen(): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <Screen title={t('title')}>
      <ListGroup>
        {MENU_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.subtitle`)}
            onPress={() => router.navigate(`/admin/${name}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
