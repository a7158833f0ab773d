import { memo, type ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { DEEP_COLORS } from '../../ui/tokens';

const PREFERRED_BEAD_COUNT = 33;
const MAX_BEAD_COUNT = 50;

/** `radiusRatio` is relative to the distance between neighbouring beads. */
const BEAD_APPEARANCES = {
  uncounted: { radiusRatio: 0.22, color: DEEP_COLORS.uncountedBead },
  counted: { radiusRatio: 0.35, color: DEEP_COLORS.gold },
  latest: { radiusRatio: 0.47, color: DEEP_COLORS.gold },
};
type BeadStatus = keyof typeof BEAD_APPEARANCES;

/** A short round gets several beads for each count, and a long round several counts for each bead. */
function computeBeadCount(roundSize: number): number {
  const beadsPerCount = Math.max(Math.round(PREFERRED_BEAD_COUNT / roundSize), 1);
  return Math.min(roundSize * beadsPerCount, MAX_BEAD_COUNT);
}

function getBeadStatus(index: number, latestIndex: number): BeadStatus {
  if (index === latestIndex) return 'latest';
  return index < latestIndex ? 'counted' : 'uncounted';
}

// A tap changes two beads, so the others skip rendering.
const Bead = memo(Circle);

interface BeadRingProps {
  size: number;
  /** From 0 to `roundSize`. */
  count: number;
  roundSize: number;
}

export function BeadRing({ size, count, roundSize }: BeadRingProps): ReactNode {
  const beadCount = computeBeadCount(roundSize);
  const latestIndex = Math.ceil((count * beadCount) / roundSize) - 1;
  const beadSpacing = (Math.PI * size) / beadCount;
  const ringRadius = (size - beadSpacing) / 2;
  return (
    <Svg width={size} height={size}>
      {Array.from({ length: beadCount }, (_, index) => {
        const angle = (2 * Math.PI * index) / beadCount;
        const { radiusRatio, color } = BEAD_APPEARANCES[getBeadStatus(index, latestIndex)];
        return (
          <Bead
            key={index}
            cx={size / 2 + ringRadius * Math.sin(angle)}
            cy={size / 2 - ringRadius * Math.cos(angle)}
            r={beadSpacing * radiusRatio}
            fill={color}
          />
        );
      })}
    </Svg>
  );
}
