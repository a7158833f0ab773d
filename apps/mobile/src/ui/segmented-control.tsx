import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={{ borderRadius: RADII.sheet, backgroundColor: colors.surfaceMuted }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Column justify="center" style={[styles.pill, isSelected && { backgroundColor: colors.accent }]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 4 },
  pill: { flexGrow: 1, paddingHorizontal: 8, borderRadius: 20 },
});
