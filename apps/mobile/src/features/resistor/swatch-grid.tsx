import { listBandColors, type BandColor, type BandRole, type Resistor } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BAND_FILLS, formatBandValue, TEMPERATURE_COEFFICIENT_UNIT } from './band-appearance';

const MAX_THREE_COLUMN_FONT_SCALE = 1.1;
const MIN_TWO_COLUMN_WINDOW_HEIGHT = 820;
const CELL_PADDING = 4;

interface SwatchGridProps {
  resistor: Resistor;
  role: BandRole;
  onSelectColor: (color: BandColor) => void;
}

/** The colours of one band, each with its name and value. */
export function SwatchGrid({ resistor, role, onSelectColor }: SwatchGridProps): ReactNode {
  const { t } = useTranslation('resistor');
  const language = useLanguage();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  // Three columns keep all twelve multipliers in view on a short screen.
  const isCompact = height < MIN_TWO_COLUMN_WINDOW_HEIGHT && fontScale <= MAX_THREE_COLUMN_FONT_SCALE;
  const title =
    t(`roles.${role}`) + (role === 'temperatureCoefficient' ? ` (${TEMPERATURE_COEFFICIENT_UNIT})` : '');

  function renderSwatch(color: BandColor): ReactNode {
    const isSelected = color === resistor[role];
    const name = t(`colors.${color}`);
    const valueText = formatBandValue(role, color, language);
    return (
      <View key={color} style={{ width: isCompact ? '33.33%' : '50%', padding: CELL_PADDING }}>
        <Touchable
          role="radio"
          aria-label={`${name}, ${valueText}`}
          aria-checked={isSelected}
          onPress={() => onSelectColor(color)}
          style={[
            styles.swatch,
            { backgroundColor: colors.surface, borderColor: isSelected ? colors.accent : colors.surface },
          ]}
        >
          <View
            style={[
              styles.sample,
              { backgroundColor: BAND_FILLS[color], borderColor: colors.controlBorder },
              color === 'none' && { borderStyle: 'dashed' },
            ]}
          />
          <Column flex={1} style={!isCompact && styles.inlineTexts}>
            <Text variant="secondaryStrong">{name}</Text>
            <Text variant={isCompact ? 'caption' : 'secondary'}>{valueText}</Text>
          </Column>
        </Touchable>
      </View>
    );
  }

  return (
    <Column gap={8}>
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
      <Row role="radiogroup" aria-label={title} isWrapping style={{ margin: -CELL_PADDING }}>
        {listBandColors(role, resistor.bandCount).map(renderSwatch)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 6,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  inlineTexts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingRight: 8 },
  sample: { width: 18, height: 32, borderWidth: 1, borderRadius: 6 },
});
