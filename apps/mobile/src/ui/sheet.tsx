import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';
import { useTheme } from './theme';
import { GUTTER, HEADER_MAX_FONT_SCALE, RADII } from './tokens';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** A bottom sheet, open for as long as it is mounted and its screen is focused. */
export function Sheet({ title, subtitle, footer, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A Modal has its own window, which would cover a screen that a link or a notification opens.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, by which the sheet is already padded.
        keyboardVerticalOffset={-insets.bottom}
        // A flattened view would not be an ancestor of the element on which VoiceOver's escape gesture starts.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + 24 }}
        />
        <Column
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.divider, paddingBottom: insets.bottom },
          ]}
        >
          <Row gap={8} style={styles.header}>
            <Column flex={1}>
              <Text variant="heading" role="heading" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <SheetScrollView>{children}</SheetScrollView>
          {footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
  },
  header: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 16 },
});
