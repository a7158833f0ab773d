import { computeDistanceM, type Circle, type LocationFix } from '@campus/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useFormatters } from '../../i18n/use-formatters';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { AreaDiagram } from '../attendance/area-diagram';

const PULSE_DURATION_MS = 1600;

function useDiagramSize(): number {
  return useWindowDimensions().height < 720 ? 150 : 260;
}

export function LocatingGraphic(): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.get()),
    transform: [{ scale: progress.get() }],
  }));
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)), [progress]);
  return (
    <View>
      <AreaDiagram size={useDiagramSize()} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: RADII.full, backgroundColor: colors.accent },
          pulseStyle,
        ]}
      />
    </View>
  );
}

/** Rounds a distance outside the area up, so that 100.3 m is not shown as equal to a radius of 100 m. */
export function computeDisplayedDistanceM(area: Circle, fix: LocationFix): number {
  const distanceM = computeDistanceM(area, fix);
  return distanceM > area.radiusM ? Math.ceil(distanceM) : distanceM;
}

export function PositionGraphic({ area, fix }: { area: Circle; fix: LocationFix }): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDistance } = useFormatters();
  const distanceM = computeDisplayedDistanceM(area, fix);
  return (
    <Column align="center">
      <AreaDiagram
        size={useDiagramSize()}
        position={{ area, fix }}
        tone={distanceM > area.radiusM ? 'danger' : 'accent'}
      />
      <Text variant="numberLarge" style={{ marginTop: 8 }}>
        {formatDistance(distanceM)}
      </Text>
      <Text variant="secondary" align="center">
        {t('fromCentre', { accuracy: formatDistance(fix.accuracyM) })}
      </Text>
    </Column>
  );
}
