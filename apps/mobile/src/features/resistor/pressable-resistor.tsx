import { getBandRoles, type BandRole, type Resistor } from '@campus/domain';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { getBandCenterX, RESISTOR_SIZE, ResistorDrawing } from './resistor-drawing';

const { width: WIDTH, height: BODY_HEIGHT } = RESISTOR_SIZE;
const HEIGHT = BODY_HEIGHT + 16;
const BAND_HIT_WIDTH = 36;
const SELECTION_FRAME_WIDTH = 25;

export interface BandSelectionProps {
  resistor: Resistor;
  selectedRole: BandRole;
  onSelectRole: (role: BandRole) => void;
}

function toWidthPercent(length: number): DimensionValue {
  return `${(length / WIDTH) * 100}%`;
}

/** A line from a band to its tab. The selected band also has a frame. */
function BandConnector({
  bandX,
  tabX,
  isSelected,
}: {
  bandX: number;
  tabX: number;
  isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const frame = {
    x: bandX - SELECTION_FRAME_WIDTH / 2,
    y: 1,
    width: SELECTION_FRAME_WIDTH,
    height: BODY_HEIGHT - 2,
    rx: 6,
  };
  return (
    <G
      fill="none"
      stroke={colors.accent}
      strokeOpacity={isSelected ? 1 : 0.4}
      strokeWidth={isSelected ? 2 : 1}
    >
      {isSelected && (
        <>
          <Rect {...frame} stroke={colors.accentTint} strokeWidth={4.5} />
          <Rect {...frame} />
        </>
      )}
      <Path d={`M${bandX} ${BODY_HEIGHT - 1}C${bandX} ${HEIGHT} ${tabX} ${BODY_HEIGHT} ${tabX} ${HEIGHT}`} />
    </G>
  );
}

/** Screen readers skip the drawing, because the tabs below it select the same bands. */
export function PressableResistor({ resistor, selectedRole, onSelectRole }: BandSelectionProps): ReactNode {
  const bands = getBandRoles(resistor.bandCount).map((role, index) => ({
    role,
    bandX: getBandCenterX(resistor.bandCount, index),
    tabX: ((index + 0.5) * WIDTH) / resistor.bandCount,
  }));
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <ResistorDrawing resistor={resistor} />
        {bands.map(({ role, ...positions }) => (
          <BandConnector key={role} {...positions} isSelected={role === selectedRole} />
        ))}
      </Svg>
      {bands.map(({ role, bandX }) => (
        <Pressable
          key={role}
          testID={`band-${role}`}
          tabIndex={-1}
          onPress={() => onSelectRole(role)}
          style={[styles.bandHitArea, { left: toWidthPercent(bandX - BAND_HIT_WIDTH / 2) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bandHitArea: { position: 'absolute', top: 0, bottom: 0, width: toWidthPercent(BAND_HIT_WIDTH) },
});
