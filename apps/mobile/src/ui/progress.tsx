import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from './layout';
import { useTheme } from './theme';
import { RADII } from './tokens';

interface ProgressProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  /** Defaults to the accent. */
  color?: string;
}

function toPercent(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1) * 100;
}

export function ProgressBar({ fraction, label, color }: ProgressProps): ReactNode {
  const { colors } = useTheme();
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
}

export function ProgressRing({
  fraction,
  label,
  color,
  size,
  children,
}: PropsWithChildren<ProgressProps & { size: number }>): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 12);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const arcLength = (circumference * toPercent(fraction)) / 100;
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.accent}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.full, overflow: 'hidden' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
