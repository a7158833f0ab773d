import type { ReactNode } from 'react';
import { Column, type LayoutProps } from './layout';
import { DeepThemeProvider, useTheme, type ColorName } from './theme';
import { RADII } from './tokens';

export function Card({
  color = 'surface',
  gap = 12,
  style,
  ...props
}: LayoutProps & { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ padding: 16, borderRadius: RADII.card, backgroundColor: colors[color] }, style]}
    />
  );
}

/** The dominant card of a screen, deep blue or deep green in both themes. */
export function DeepCard({
  hue,
  style,
  ...props
}: LayoutProps & { hue: 'attendance' | 'worship' }): ReactNode {
  return (
    <DeepThemeProvider hue={hue}>
      <Card
        gap={16}
        {...props}
        style={[{ padding: 20, borderRadius: RADII.sheet, overflow: 'hidden' }, style]}
      />
    </DeepThemeProvider>
  );
}
