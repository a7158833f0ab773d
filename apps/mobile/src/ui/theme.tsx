import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { DARK_PALETTE, DEEP_COLORS, LIGHT_PALETTE, type Palette } from './tokens';

export type AccentName = 'attendance' | 'worship' | 'run' | 'tools';
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';
export type ColorName = keyof Palette | 'accent' | 'accentTint';

interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

function createTheme(isDark: boolean, accent: AccentName): Theme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return { isDark, colors: { ...palette, accent: palette[accent], accentTint: palette[`${accent}Tint`] } };
}

const ThemeContext = createContext(createTheme(false, 'attendance'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useToneColors(tone: Tone): { color: string; tint: string } {
  const { colors } = useTheme();
  if (tone === 'neutral') return { color: colors.textSecondary, tint: colors.surfaceMuted };
  return { color: colors[tone], tint: colors[`${tone}Tint`] };
}

interface ThemeProviderProps extends PropsWithChildren {
  accent: AccentName;
  /** Defaults to the enclosing theme's value. */
  isDark?: boolean;
}

export function ThemeProvider({ accent, isDark, children }: ThemeProviderProps): ReactNode {
  const parentTheme = useTheme();
  const resolvedIsDark = isDark ?? parentTheme.isDark;
  const theme = useMemo(() => createTheme(resolvedIsDark, accent), [resolvedIsDark, accent]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives the shared components inside it the colours for the deep blue or deep green surface. */
export function DeepThemeProvider({
  hue,
  children,
}: PropsWithChildren<{ hue: 'attendance' | 'worship' }>): ReactNode {
  const { isDark } = useTheme();
  const theme = useMemo(
    () => ({
      isDark,
      colors: {
        ...DARK_PALETTE,
        successTint: DEEP_COLORS.overlay,
        warningTint: DEEP_COLORS.overlay,
        dangerTint: DEEP_COLORS.overlay,
        danger: DEEP_COLORS.danger,
        background: DEEP_COLORS[hue],
        surface: DEEP_COLORS[hue],
        surfaceMuted: DEEP_COLORS.overlay,
        divider: DEEP_COLORS.overlay,
        text: DEEP_COLORS.text,
        textSecondary: DEEP_COLORS.textSecondary,
        accent: DEEP_COLORS.text,
        accentTint: DEEP_COLORS.overlay,
        onAccent: DEEP_COLORS[hue],
      },
    }),
    [isDark, hue],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
