import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconEmblem } from '../../ui/state-message';
import { useTheme, useToneColors } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { STATUS_APPEARANCES } from '../attendance/attendance-status-badge';
import { CheckInPhoto } from '../attendance/check-in-photo';
import { isActiveCheckIn } from '../attendance/check-in-queries';
import type { LocalCheckIn } from '../attendance/check-in-repository';

/** The check-in's photo, ringed in its status colour. A check-in that does not count shows its status icon alone. */
export function ResultGraphic({ checkIn }: { checkIn: LocalCheckIn }): ReactNode {
  const { colors } = useTheme();
  const { icon: Icon, tone } = STATUS_APPEARANCES[checkIn.status];
  const { color } = useToneColors(tone);
  if (!isActiveCheckIn(checkIn)) return <IconEmblem icon={Icon} tone={tone} />;
  return (
    <View style={[styles.ring, { borderColor: color }]}>
      <CheckInPhoto checkIn={checkIn} size="thumbnail" style={styles.photo} />
      <View style={[styles.badge, { backgroundColor: color, borderColor: colors.background }]}>
        <Icon size={28} strokeWidth={2.5} color={colors.background} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 6, borderWidth: 3, borderRadius: RADII.full },
  photo: { width: 160, height: 160, borderRadius: RADII.full },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 12,
    borderWidth: 4,
    borderRadius: RADII.full,
  },
});
