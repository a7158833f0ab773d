import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { DEEP_COLORS } from '../../ui/tokens';

const ROW_OFFSETS = [29, 41, 53, 65];

/** A sheet with an upload arrow, for the deep blue card. */
export function SpreadsheetGraphic(): ReactNode {
  return (
    <Svg width={76} height={84} viewBox="0 0 76 84" aria-hidden>
      <Rect width={64} height={76} rx={10} fill={DEEP_COLORS.overlay} />
      <Path d="M0 18v-8A10 10 0 0 1 10 0h44a10 10 0 0 1 10 10v8z" fill={DEEP_COLORS.text} />
      <G strokeWidth={4} strokeLinecap="round">
        <Path d="M10 9h10m9 0h25" stroke={DEEP_COLORS.attendance} />
        {ROW_OFFSETS.map((offset) => (
          <Path key={offset} d={`M10 ${offset}h10m9 0h25`} stroke={DEEP_COLORS.textSecondary} opacity={0.6} />
        ))}
      </G>
      <Circle
        cx={58}
        cy={66}
        r={16}
        fill={DEEP_COLORS.gold}
        stroke={DEEP_COLORS.attendance}
        strokeWidth={4}
      />
      <Path
        d="M58 72V60m-5 5 5-5 5 5"
        fill="none"
        stroke={DEEP_COLORS.attendance}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
