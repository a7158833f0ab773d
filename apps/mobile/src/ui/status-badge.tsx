import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { useToneColors, type Tone } from './theme';
import { RADII } from './tokens';

export interface StatusAppearance {
  icon: LucideIcon;
  tone: Tone;
}

/** A status always has an icon and a word as well as a colour. */
export function StatusBadge({ icon: Icon, tone, label }: StatusAppearance & { label: string }): ReactNode {
  const { color, tint } = useToneColors(tone);
  return (
    <Row
      gap={4}
      style={{
        maxWidth: '100%',
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: RADII.input,
        backgroundColor: tint,
      }}
    >
      <Icon size={14} strokeWidth={2.5} color={color} />
      <Text variant="captionStrong" style={{ color }}>
        {label}
      </Text>
    </Row>
  );
}
