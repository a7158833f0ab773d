import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { DEEP_COLORS } from './tokens';

const BEAD_COUNT = 12;
const GOLD_BEAD_COUNT = 8;

/** A ring of beads around a check mark, for a deep blue background. assets/icon.svg is the same drawing. */
export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {Array.from({ length: BEAD_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / BEAD_COUNT;
        const isGold = index < GOLD_BEAD_COUNT;
        return (
          <Circle
            key={index}
            cx={41 * Math.sin(angle)}
            cy={-41 * Math.cos(angle)}
            r={isGold ? 7 : 5}
            fill={isGold ? DEEP_COLORS.gold : DEEP_COLORS.textSecondary}
          />
        );
      })}
      <Path
        d="M-17 1 -5 13 17 -12"
        fill="none"
        stroke={DEEP_COLORS.text}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
