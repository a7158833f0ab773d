import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../theme';
import { TEXT_VARIANTS } from '../tokens';

export type ThemedTextInputProps = ComponentProps<typeof TextInput>;

export function ThemedTextInput({ style, ...props }: ThemedTextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight, because iOS then shifts the text of a single-line input downwards.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 16,
    paddingVertical: 12,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
