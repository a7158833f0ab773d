import { computePrayerDay, formatPrayerTime, type ZonedPrayerLocation } from '@campus/domain';
import Mountain from 'lucide-react-native/icons/mountain';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../ui/form/field-frame';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { OptionRow } from '../../ui/selection-rows';

const TABLES = [
  { name: 'lowland', isHighland: false, icon: TreePalm },
  { name: 'highland', isHighland: true, icon: Mountain },
] as const;

interface KemenagTableFieldProps {
  location: ZonedPrayerLocation;
  today: string;
  error: string | undefined;
  onChange: (isHighland: boolean) => void;
}

export function KemenagTableField({ location, today, error, onChange }: KemenagTableFieldProps): ReactNode {
  const { t } = useTranslation('prayer');
  return (
    <FieldFrame label={t('form.table')} hint={t('form.tableHint')} error={error}>
      <ListGroup>
        {TABLES.map(({ name, isHighland, icon }) => (
          <OptionRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={formatPrayerTime(computePrayerDay({ ...location, isHighland }, today), 'maghrib')}
            subtitle={t(`tables.${name}`)}
            isSelected={location.isHighland === isHighland}
            onPress={() => onChange(isHighland)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
