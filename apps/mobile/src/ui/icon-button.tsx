import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme';
import { RADII, TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, isTinted, isDisabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isTinted && { backgroundColor: colors.accentTint }]}
    >
      <Icon size={22} color={isTinted ? colors.accent : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
