import type { Coordinates } from '@campus/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { RouteMapProps } from '../../device/run-services';
import { useTheme } from '../../ui/theme';
import { ROUTE_STYLE } from './route-style';
import {
  fitViewport,
  formatRoutePath,
  projectToViewport,
  type Rectangle,
  type Viewport,
} from './route-viewport';

const POSITION_HALO_RADIUS = 22;

interface RouteMarkerProps {
  viewport: Viewport;
  point: Coordinates | undefined;
  color: string;
  hasHalo?: boolean;
}

function RouteMarker({ viewport, point, color, hasHalo }: RouteMarkerProps): ReactNode {
  const { colors } = useTheme();
  if (!point) return null;
  const { x, y } = projectToViewport(viewport, point);
  return (
    <>
      {hasHalo && <Circle cx={x} cy={y} r={POSITION_HALO_RADIUS} fill={color} opacity={0.18} />}
      <Circle
        cx={x}
        cy={y}
        r={ROUTE_STYLE.markerRadius + ROUTE_STYLE.markerBorderWidth}
        fill={colors.surface}
      />
      <Circle cx={x} cy={y} r={ROUTE_STYLE.markerRadius} fill={color} />
    </>
  );
}

interface RouteDrawingProps extends RouteMapProps {
  /** Returns SVG elements to draw below the route. */
  renderBackground?: (viewport: Viewport) => ReactNode;
}

/** The route without map tiles. It zooms out to keep the whole route and the runner in view. */
export function RouteDrawing({
  segments,
  position,
  insets = { top: 0, bottom: 0 },
  renderBackground,
}: RouteDrawingProps): ReactNode {
  const { colors } = useTheme();
  const [layout, setLayout] = useState<Rectangle>();

  function renderRoute({ width, height }: Rectangle): ReactNode {
    const { padding, lineWidth, outlineWidth } = ROUTE_STYLE;
    const points = segments.flat().concat(position ?? []);
    const viewport = fitViewport(points, {
      x: padding,
      y: padding + insets.top,
      width: width - 2 * padding,
      height: height - 2 * padding - insets.top - insets.bottom,
    });
    const line = {
      d: formatRoutePath(viewport, segments),
      fill: 'none',
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    } as const;
    return (
      <Svg width={width} height={height}>
        {renderBackground?.(viewport)}
        <Path {...line} stroke={colors.surface} strokeWidth={outlineWidth} />
        <Path {...line} stroke={colors.accent} strokeWidth={lineWidth} />
        <RouteMarker viewport={viewport} point={segments[0]?.[0]} color={colors.success} />
        <RouteMarker
          viewport={viewport}
          point={points.at(-1)}
          color={colors.accent}
          hasHalo={position !== undefined}
        />
      </Svg>
    );
  }

  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={StyleSheet.absoluteFill}>
      {layout && layout.width > 0 && renderRoute(layout)}
    </View>
  );
}
