import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme';
import { LIGHT_PALETTE } from './tokens';

type RowContent = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'children'>;

const OPTION_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps extends RowContent {
  role?: keyof typeof OPTION_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'radio', isSelected, ...props }: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  const Icon = OPTION_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isSelected}
      trailing={<Icon size={24} color={isSelected ? colors.accent : colors.controlBorder} />}
    />
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself is hidden from touches and screen readers. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // react-native-web reads activeThumbColor for a switch that is on.
  const thumbColors = { thumbColor: LIGHT_PALETTE.surface, activeThumbColor: LIGHT_PALETTE.surface };
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.accent, false: colors.controlBorder }}
            {...thumbColors}
          />
        </View>
      }
    />
  );
}
