import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { DEEP_COLORS } from '../../ui/tokens';

const WIDTH = 310;
const HEIGHT = 140;
const RADIUS_X = 140;
const RADIUS_Y = 112;
const HORIZON_Y = 126;
const STARS = [
  { cx: 22, cy: 34, r: 1.5 },
  { cx: 52, cy: 14, r: 1 },
  { cx: 8, cy: 66, r: 1 },
  { cx: 246, cy: 12, r: 1 },
  { cx: 302, cy: 62, r: 1.5 },
];

function getArcPoint(fraction: number): { cx: number; cy: number } {
  const angle = Math.PI * fraction;
  return { cx: WIDTH / 2 - RADIUS_X * Math.cos(angle), cy: HORIZON_Y - RADIUS_Y * Math.sin(angle) };
}

function createArcPath(endFraction: number): string {
  const [start, end] = [getArcPoint(0), getArcPoint(endFraction)];
  return `M${start.cx} ${start.cy} A${RADIUS_X} ${RADIUS_Y} 0 0 1 ${end.cx} ${end.cy}`;
}

function NightSky(): ReactNode {
  return (
    <G fill={DEEP_COLORS.gold}>
      <Path d="M281 13 A13 13 0 1 0 294 30 A11 11 0 0 1 281 13 Z" />
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} />
      ))}
    </G>
  );
}

interface DayArcProps extends PropsWithChildren {
  /** Each gets a marker. The arc spans from the earliest to the latest. */
  times: Date[];
  nowMs: number;
}

/** The sun's progress through `times`, or a night sky outside them, around `children`. */
export function DayArc({ times, nowMs, children }: DayArcProps): ReactNode {
  const timesMs = times.map((time) => time.getTime());
  const [startMs, endMs] = [Math.min(...timesMs), Math.max(...timesMs)];
  const getFraction = (timeMs: number): number => (timeMs - startMs) / (endMs - startMs);
  const progress = getFraction(nowMs);
  const isDaytime = progress >= 0 && progress < 1;

  return (
    <View style={styles.container}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <G fill="none" strokeLinecap="round">
            <Path
              d={createArcPath(1)}
              stroke={DEEP_COLORS.uncountedBead}
              strokeWidth={2}
              strokeDasharray={[1, 6]}
            />
            {progress > 0 && (
              <Path d={createArcPath(Math.min(progress, 1))} stroke={DEEP_COLORS.gold} strokeWidth={3} />
            )}
          </G>
          {timesMs.map((timeMs, index) => (
            <Circle
              key={index}
              {...getArcPoint(getFraction(timeMs))}
              r={4.5}
              fill={timeMs <= nowMs ? DEEP_COLORS.gold : DEEP_COLORS.uncountedBead}
            />
          ))}
          {isDaytime ? (
            <G fill={DEEP_COLORS.gold}>
              <Circle {...getArcPoint(progress)} r={14} opacity={0.25} />
              <Circle {...getArcPoint(progress)} r={8} />
            </G>
          ) : (
            <NightSky />
          )}
        </Svg>
      </View>
      <Column flex={1} align="center" justify="flex-end">
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 380, aspectRatio: WIDTH / HEIGHT },
});
