import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { TEXT_VARIANTS } from '../../ui/tokens';
import { ScooterDrawing } from '../motorcycle/scooter-drawing';
import { ResistorDrawing } from '../resistor/resistor-drawing';
import { DEFAULT_RESISTOR } from '../resistor/resistor-editor';

const BREADBOARD_HOLES = createGrid([26, 40, 54, 68, 82, 96, 110], [38, 50, 62, 74, 86, 98]);
const CALCULATOR_KEYS = createGrid([38, 59, 80], [59, 78, 97]);

function createGrid(xValues: number[], yValues: number[]): { x: number; y: number }[] {
  return yValues.flatMap((y) => xValues.map((x) => ({ x, y })));
}

function Canvas({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ aspectRatio: 1 }}>
      <Svg width="100%" height="100%" viewBox="0 0 136 136">
        {children}
      </Svg>
    </View>
  );
}

export function ResistorIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Rect
        x={14}
        y={18}
        width={108}
        height={100}
        rx={12}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Path d="M24 27H112M24 109H112" stroke={colors.accent} strokeOpacity={0.5} strokeLinecap="round" />
      {BREADBOARD_HOLES.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={1.8} fill={colors.accent} fillOpacity={0.35} />
      ))}
      <G transform="translate(68 68) rotate(-35.5) scale(0.36 0.42) translate(-160 -36)">
        <ResistorDrawing resistor={DEFAULT_RESISTOR} />
      </G>
    </Canvas>
  );
}

export function CalculatorIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas>
      <G transform="rotate(-7 68 68)">
        <Rect
          x={30}
          y={14}
          width={76}
          height={108}
          rx={13}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <Rect x={38} y={23} width={60} height={29} rx={6} fill={colors.accentTint} />
        <SvgText
          x={93}
          y={45}
          textAnchor="end"
          fontFamily={TEXT_VARIANTS.number.fontFamily}
          fontSize={21}
          fill={colors.text}
        >
          12×8
        </SvgText>
        {CALCULATOR_KEYS.map((position, index) => (
          <Rect
            key={index}
            {...position}
            width={18}
            height={16}
            rx={6}
            fill={index === CALCULATOR_KEYS.length - 1 ? colors.accent : colors.accentTint}
          />
        ))}
        <G strokeWidth={1.5} strokeLinecap="round">
          <Path d="M85.5 67h7M85.5 86h7M89 82.5v7M65.5 64.5l5 5m0-5l-5 5" stroke={colors.accent} />
          <Path d="M85.5 103h7m-7 4h7" stroke={colors.onAccent} />
        </G>
      </G>
    </Canvas>
  );
}

export function MotorcycleIllustration(): ReactNode {
  return (
    <Canvas>
      <G transform="translate(-3.5 27) scale(0.39)">
        <ScooterDrawing strokeWidth={3} />
      </G>
    </Canvas>
  );
}
