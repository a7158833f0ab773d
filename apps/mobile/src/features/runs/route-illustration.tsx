import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const ROUTE_PATH = 'M18 86C40 92 62 88 60 68S30 40 48 24s44 2 54 24 36 34 46 12 4-30 14-40';

/** The outline of a route, for states that have no route to show. */
export function RouteIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={180} height={108} fill="none">
      <Path d={ROUTE_PATH} stroke={colors.accentTint} strokeWidth={20} strokeLinecap="round" />
      <Path
        d={ROUTE_PATH}
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[1, 8]}
      />
      <Circle cx={18} cy={86} r={7} fill={colors.accent} />
      <Circle cx={162} cy={20} r={6} fill={colors.surface} stroke={colors.accent} strokeWidth={3} />
    </Svg>
  );
}
