import { getBandRoles, type BandCount, type Resistor } from '@campus/domain';
import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BAND_FILLS } from './band-appearance';

export const RESISTOR_SIZE = { width: 320, height: 72 };

const BAND_WIDTH = 15;
const BAND_CENTERS: Record<BandCount, number[]> = {
  4: [76, 126, 162, 244],
  5: [76, 120, 152, 184, 244],
  6: [76, 116, 144, 172, 204, 244],
};
const BODY_PATH =
  'M44 36C44 15 54 4 70 4H82C96 4 98 11 110 11H210C222 11 224 4 238 4H250C266 4 276 15 276 36' +
  'C276 57 266 68 250 68H238C224 68 222 61 210 61H110C98 61 96 68 82 68H70C54 68 44 57 44 36Z';
const COLORS = { body: '#E8CFA3', outline: '#8A6F44', lead: '#98A0A8', leadHighlight: '#DDE2E6' };

export function getBandCenterX(bandCount: BandCount, bandIndex: number): number {
  const centerX = BAND_CENTERS[bandCount][bandIndex];
  if (centerX === undefined)
    throw new RangeError(`bandIndex must be below ${bandCount}, received ${bandIndex}`);
  return centerX;
}

/** SVG elements within RESISTOR_SIZE. The caller provides the Svg. */
export function ResistorDrawing({ resistor }: { resistor: Resistor }): ReactNode {
  const clipId = useId();
  const shadingId = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={BODY_PATH} />
        </ClipPath>
        <LinearGradient id={shadingId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="white" stopOpacity={0.05} />
          <Stop offset={0.24} stopColor="white" stopOpacity={0.4} />
          <Stop offset={0.45} stopColor="white" stopOpacity={0} />
          <Stop offset={0.6} stopColor="black" stopOpacity={0} />
          <Stop offset={1} stopColor="black" stopOpacity={0.28} />
        </LinearGradient>
      </Defs>
      <Path d="M10 36H310" stroke={COLORS.lead} strokeWidth={6} strokeLinecap="round" />
      <Path d="M11 35H309" stroke={COLORS.leadHighlight} strokeWidth={1.5} strokeLinecap="round" />
      <Path d={BODY_PATH} fill={COLORS.body} />
      <G clipPath={`url(#${clipId})`}>
        {getBandRoles(resistor.bandCount).map((role, index) => (
          <Rect
            key={role}
            x={getBandCenterX(resistor.bandCount, index) - BAND_WIDTH / 2}
            width={BAND_WIDTH}
            height={RESISTOR_SIZE.height}
            fill={BAND_FILLS[resistor[role]]}
            stroke={resistor[role] === 'none' ? COLORS.outline : 'none'}
            strokeDasharray={[3, 3]}
          />
        ))}
      </G>
      <Path d={BODY_PATH} fill={`url(#${shadingId})`} stroke={COLORS.outline} strokeOpacity={0.5} />
    </G>
  );
}
