import {
  computeBearingDegrees,
  computeDistanceM,
  type Circle as AreaCircle,
  type LocationFix,
} from '@campus/domain';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useTheme, useToneColors, type Tone } from '../../ui/theme';

const VIEW_RADIUS = 100;
const MAX_AREA_RADIUS = 72;
const MAX_FIX_DISTANCE = 86;
const MIN_AREA_RADIUS = 6;

interface AreaDiagramProps {
  size: number;
  /** Without a position, the diagram shows an empty area. */
  position?: { area: AreaCircle; fix: LocationFix };
  tone?: Tone;
}

function projectPosition({
  area,
  fix,
}: {
  area: AreaCircle;
  fix: LocationFix;
}): Record<'x' | 'y' | 'areaRadius' | 'haloRadius', number> {
  const distanceM = computeDistanceM(area, fix);
  const unitsPerMeter = Math.min(MAX_AREA_RADIUS / area.radiusM, MAX_FIX_DISTANCE / distanceM);
  const bearing = (computeBearingDegrees(area, fix) * Math.PI) / 180;
  const distance = distanceM * unitsPerMeter;
  return {
    x: distance * Math.sin(bearing),
    y: -distance * Math.cos(bearing),
    areaRadius: Math.max(area.radiusM * unitsPerMeter, MIN_AREA_RADIUS),
    haloRadius: Math.min(fix.accuracyM * unitsPerMeter, VIEW_RADIUS - distance),
  };
}

/** The area to scale, north up, with the user's position and accuracy halo. It needs no map tiles. */
export function AreaDiagram({ size, position, tone = 'accent' }: AreaDiagramProps): ReactNode {
  const { colors } = useTheme();
  const { color: markerColor } = useToneColors(tone);
  const marker = position && projectPosition(position);
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={VIEW_RADIUS - 1} fill={colors.surface} stroke={colors.divider} />
      <Circle
        r={marker?.areaRadius ?? MAX_AREA_RADIUS}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <G stroke={colors.accent} strokeOpacity={0.14} fill="none">
        <Circle r={24} />
        <Circle r={48} />
        <Line x1={-99} x2={99} />
        <Line y1={-99} y2={99} />
      </G>
      <Circle r={3} fill={colors.accent} />
      {marker && (
        <G>
          <Line
            x2={marker.x}
            y2={marker.y}
            stroke={markerColor}
            strokeWidth={1.5}
            strokeDasharray={[1, 4]}
            strokeLinecap="round"
          />
          <Circle cx={marker.x} cy={marker.y} r={marker.haloRadius} fill={markerColor} fillOpacity={0.25} />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={5}
            fill={markerColor}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        </G>
      )}
    </Svg>
  );
}
