import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Column } from './layout';
import { Text } from './text';
import { useToneColors, type Tone } from './theme';
import { RADII } from './tokens';

/** An icon inside two rings, for a state that has no graphic of its own. */
export function IconEmblem({ icon: Icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const { color, tint } = useToneColors(tone);
  return (
    <Column style={[styles.outerRing, { borderColor: tint }]}>
      <Column style={[styles.innerDisc, { backgroundColor: tint }]}>
        <Icon size={36} strokeWidth={1.75} color={color} />
      </Column>
    </Column>
  );
}

interface StateMessageProps {
  graphic: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, error or permission state: a graphic, a heading, one sentence and at most one action. */
export function StateMessage({ graphic, title, message, action }: StateMessageProps): ReactNode {
  return (
    <Column gap={20} align="center" justify="center" style={styles.container}>
      {graphic}
      <Column gap={8} style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 24 },
  texts: { maxWidth: 320 },
  outerRing: { padding: 10, borderWidth: 2, borderRadius: RADII.full },
  innerDisc: { padding: 24, borderRadius: RADII.full },
});
