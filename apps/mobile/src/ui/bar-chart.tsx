import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII } from './tokens';

const BAR_WIDTH_FRACTION = 0.62;
// Leaves room for the value above the tallest bar.
const HEADROOM_FACTOR = 1.2;
const MUTED_BAR_ALPHA = '59';

interface Bar {
  value: number;
  valueText: string;
  label: string;
}

interface BarChartProps {
  /** The last bar is the current period, and is emphasised. */
  bars: Bar[];
  height: number;
  /** Draws a dashed line at this value. */
  targetValue?: number;
}

/** Place it on a Card: each value has the card's colour behind it, so that the dashed line does not cross it. */
export function BarChart({ bars, height, targetValue = 0 }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const spacing = slotWidth * (1 - BAR_WIDTH_FRACTION);
  const isCurrent = (index: number): boolean => index === bars.length - 1;

  function renderLabel(text: string, index: number): ReactNode {
    return (
      <Text
        key={index}
        variant={isCurrent(index) ? 'captionStrong' : 'caption'}
        align="center"
        allowFontScaling={false}
        style={{ width: slotWidth, flexShrink: 0, paddingVertical: 2, backgroundColor: colors.surface }}
      >
        {text}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ label, valueText }) => `${label}: ${valueText}`).join(', ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight: height }}
    >
      {width > 0 && (
        <>
          {/* GiftedBarChart can apply initialSpacing twice, so a margin centres the bars over their labels. */}
          <View style={{ marginHorizontal: spacing / 2 }}>
            <GiftedBarChart
              data={bars.map(({ value, valueText }, index) => ({
                value,
                frontColor: isCurrent(index) ? colors.accent : colors.accent + MUTED_BAR_ALPHA,
                topLabelComponent: () => renderLabel(valueText, index),
              }))}
              width={width - spacing}
              height={height}
              maxValue={Math.max(1, targetValue, ...bars.map((bar) => bar.value)) * HEADROOM_FACTOR}
              barWidth={slotWidth - spacing}
              spacing={spacing}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={RADII.thumbnail}
              minHeight={4}
              showReferenceLine1={targetValue > 0}
              referenceLine1Position={targetValue}
              referenceLine1Config={{
                color: colors.controlBorder,
                dashWidth: 4,
                dashGap: 4,
                width: width - spacing,
              }}
              referenceLinesOverChartContent={false}
              xAxisThickness={0}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              hideYAxisText
              hideRules
              disableScroll
              disablePress
            />
          </View>
          <Row>{bars.map(({ label }, index) => renderLabel(label, index))}</Row>
        </>
      )}
    </View>
  );
}
