import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { StackHeader, TabHeader, type ScreenHeaderProps } from './screen-header';
import { useTheme } from './theme';
import { FOCUSED_FIELD_MARGIN, GUTTER } from './tokens';
import { useRefreshControl } from './use-refresh-control';

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** A tab has a large title and no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** Pass false when the content is a list or fills the screen. It then gets no padding. */
  isScrollable?: boolean;
  /** A slim strip below the header. */
  banner?: ReactNode;
  /** Actions pinned within thumb reach, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of a screen: safe area, header, scrolling and keyboard avoidance. */
export function Screen({
  isTab,
  isScrollable = true,
  banner,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <Column
      flex={1}
      style={{ backgroundColor: colors.background, paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      {isTab ? <TabHeader {...headerProps} /> : <StackHeader {...headerProps} />}
      {banner}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column flex={1}>{children}</Column>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Column
            gap={8}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 20, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 16 },
});
