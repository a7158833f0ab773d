import { getTimeOfDay, type StaffCheckIn } from '@campus/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Column } from '../../ui/layout';
import { PrivatePhoto } from '../../ui/private-photo';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { AttendanceStatusBadge } from '../attendance/attendance-status-badge';

interface CheckInTileProps {
  checkIn: StaffCheckIn;
  onPress: () => void;
}

export function CheckInTile({ checkIn, onPress }: CheckInTileProps): ReactNode {
  const { t } = useTranslation('reviews');
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colors.surface }]}>
      <PrivatePhoto
        path={`/checkins/${checkIn.id}/thumbnail`}
        label={t('photoOf', { name: checkIn.fullName })}
        style={styles.photo}
      />
      <Column style={styles.caption}>
        <Text variant="secondaryStrong" numberOfLines={1}>
          {checkIn.fullName}
        </Text>
        <Text variant="secondary">{`${getTimeOfDay(checkIn.takenAt)} · ${formatDistance(checkIn.distanceM)}`}</Text>
      </Column>
      <Column gap={4} align="flex-start" style={styles.badges}>
        {checkIn.status === 'rejected' && <AttendanceStatusBadge status="rejected" />}
        {checkIn.flags.map((flag) => (
          <StatusBadge key={flag} icon={Flag} tone="warning" label={t(`flags.${flag}.label`)} />
        ))}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48%', marginBottom: 12, borderRadius: RADII.card, overflow: 'hidden' },
  photo: { aspectRatio: 1 },
  caption: { paddingHorizontal: 12, paddingVertical: 8 },
  badges: { position: 'absolute', top: 8, left: 8, right: 8 },
});
