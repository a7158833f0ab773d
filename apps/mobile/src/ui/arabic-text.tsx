import type { ReactNode } from 'react';
import { Text } from './text';
import { ARABIC_FONT_FAMILY } from './tokens';

const LINE_HEIGHT_RATIO = 2.1;

/** Centred in a full-width box, because Android clips vowel marks at the start of right-aligned lines. */
export function ArabicText({ fontSize = 28, children }: { fontSize?: number; children: string }): ReactNode {
  return (
    <Text
      accessibilityLanguage="ar"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={{
        alignSelf: 'stretch',
        flexShrink: 0,
        fontFamily: ARABIC_FONT_FAMILY,
        fontSize,
        lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
        paddingVertical: 8,
        writingDirection: 'rtl',
      }}
    >
      {children}
    </Text>
  );
}
