import type { CalculatorKey } from '@campus/domain';
import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Diff from 'lucide-react-native/icons/diff';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/device-context';
import { useLanguage } from '../../i18n/use-language';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme, type ColorName } from '../../ui/theme';
import { RADII, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { localizeExpression } from './localize-expression';
import type { en } from './translations';

const KEY_COLORS = {
  number: { background: 'surfaceMuted', foreground: 'text' },
  operation: { background: 'accentTint', foreground: 'accent' },
  primary: { background: 'accent', foreground: 'onAccent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface KeyDefinition {
  key: CalculatorKey;
  tone: keyof typeof KEY_COLORS;
  /** The translation that screen readers read. A digit needs none. */
  name?: keyof typeof en.keys;
  /** A key with neither `icon` nor `text` shows its own character. */
  icon?: LucideIcon;
  text?: string;
}

function defineDigitKeys(...keys: CalculatorKey[]): KeyDefinition[] {
  return keys.map((key) => ({ key, tone: 'number' }));
}

const KEY_ROWS: KeyDefinition[][] = [
  [
    { key: 'clear', tone: 'operation', name: 'clear', text: 'AC' },
    { key: 'backspace', tone: 'operation', name: 'backspace', icon: Delete },
  ],
  [
    { key: '(', tone: 'operation', name: 'openParenthesis' },
    { key: ')', tone: 'operation', name: 'closeParenthesis' },
    { key: '%', tone: 'operation', name: 'percent', icon: Percent },
    { key: '/', tone: 'operation', name: 'divide', icon: Divide },
  ],
  [...defineDigitKeys('7', '8', '9'), { key: '*', tone: 'operation', name: 'multiply', icon: X }],
  [...defineDigitKeys('4', '5', '6'), { key: '-', tone: 'operation', name: 'subtract', icon: Minus }],
  [...defineDigitKeys('1', '2', '3'), { key: '+', tone: 'operation', name: 'add', icon: Plus }],
  [
    { key: 'negate', tone: 'number', name: 'negate', icon: Diff },
    ...defineDigitKeys('0'),
    { key: '.', tone: 'number', name: 'decimalSeparator' },
    { key: '=', tone: 'primary', name: 'equals', icon: Equal },
  ],
];

interface KeypadProps {
  onPressKey: (key: CalculatorKey) => void;
}

/** Memoized, so that a key press renders only the display. */
export const Keypad = memo(function Keypad({ onPressKey }: KeypadProps): ReactNode {
  const { t } = useTranslation('calculator');
  const language = useLanguage();
  const { colors } = useTheme();
  const { haptics } = useDevice();

  function renderKey({ key, tone, name, icon: Icon, text }: KeyDefinition): ReactNode {
    const { background, foreground } = KEY_COLORS[tone];
    return (
      <Touchable
        key={key}
        aria-label={name ? t(`keys.${name}`) : key}
        onPress={() => {
          haptics.playHaptic('tap');
          onPressKey(key);
        }}
        style={[styles.key, { backgroundColor: colors[background] }]}
      >
        {Icon ? (
          <Icon size={26} color={colors[foreground]} />
        ) : (
          <Text color={foreground} maxFontSizeMultiplier={1.3} style={text ? styles.word : styles.character}>
            {text ?? localizeExpression(key, language)}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column gap={8} style={styles.keypad}>
      {KEY_ROWS.map((row, rowIndex) => (
        <Row key={rowIndex} gap={8} align="stretch" style={styles.row}>
          {row.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  keypad: { flexGrow: 2 },
  row: { flexGrow: 1, minHeight: TOUCH_TARGET },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sheet },
  character: { fontSize: 28, lineHeight: 34 },
  word: { fontSize: 22, lineHeight: 28 },
});
