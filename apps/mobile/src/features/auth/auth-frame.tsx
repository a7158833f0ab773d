import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../ui/app-mark';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DeepThemeProvider, useTheme } from '../../ui/theme';
import { DEEP_COLORS, GUTTER, RADII } from '../../ui/tokens';

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_MARGIN = 120;

export function AuthFrame({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: DEEP_COLORS.attendance }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <DeepThemeProvider hue="attendance">
          <Column gap={12} justify="flex-end" style={styles.header}>
            <Row gap={16}>
              <AppMark size={64} />
              <Text variant="title">{t('common:appName')}</Text>
            </Row>
            <Text color="textSecondary">{t('tagline')}</Text>
          </Column>
        </DeepThemeProvider>
        <Column gap={16} style={{ padding: GUTTER, paddingTop: 24, paddingBottom: insets.bottom + GUTTER }}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: 24,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: DEEP_COLORS.attendance,
  },
});
