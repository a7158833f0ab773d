import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './text';
import { ThemeProvider, useTheme } from './theme';
import { GUTTER, RADII } from './tokens';

const APPEARANCES = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

type ToastType = keyof typeof APPEARANCES;

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A toast covers the header's buttons, so a tap dismisses it. */
function ToastContent({ type, message }: { type: ToastType; message?: string }): ReactNode {
  const { colors } = useTheme();
  const { icon: Icon, color } = APPEARANCES[type];
  if (!message) return null;
  return (
    <Pressable
      role="alert"
      onPress={() => Toast.hide()}
      style={[styles.toast, { backgroundColor: colors.surface }]}
    >
      <Icon size={20} color={colors[color]} />
      <Text variant="secondaryStrong">{message}</Text>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastContent type="success" message={text1} />,
  info: ({ text1 }) => <ToastContent type="info" message={text1} />,
  error: ({ text1 }) => <ToastContent type="error" message={text1} />,
};

/** Toasts use the opposite theme, so that they stand out from the screen. */
export function ToastHost(): ReactNode {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeProvider accent="attendance" isDark={!isDark}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + 8}
        animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 12,
    marginHorizontal: GUTTER,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: RADII.sheet,
    boxShadow: '0 6px 20px #00000033',
  },
});
