import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Column } from './layout';
import { useToneColors, type Tone } from './theme';
import { RADII } from './tokens';

export function IconTile({ icon: Icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const { color, tint } = useToneColors(tone);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: 40, height: 40, borderRadius: RADII.input, backgroundColor: tint }}
    >
      <Icon size={20} color={color} />
    </Column>
  );
}
