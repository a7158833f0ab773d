import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from './theme';
import { TEXT_VARIANTS } from './tokens';

// Text that is already large scales less with the system's text size, as it does in system apps.
const LARGE_FONT_SIZE = 28;
const LARGE_FONT_MAX_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, and otherwise to `text`. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? LARGE_FONT_MAX_SCALE : 2}
      {...props}
      style={[
        variantStyle,
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        variant.startsWith('number') && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
