import { useRef, type ComponentRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FocusEvent, type LayoutChangeEvent } from 'react-native';
import { FOCUSED_FIELD_MARGIN, GUTTER } from './tokens';

type ViewInstance = ComponentRef<typeof View>;

/** Keeps the focused field visible while the keyboard shrinks the sheet, which ScrollView does not do on iOS. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const focusedFieldRef = useRef<ViewInstance>(null);

  function handleFocus(event: FocusEvent): void {
    // The event would otherwise bubble from a nested sheet to the sheet beneath it.
    event.stopPropagation();
    focusedFieldRef.current = event.target as ViewInstance;
  }

  function handleBlur(): void {
    focusedFieldRef.current = null;
  }

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!focusedFieldRef.current || !contentRef.current) return;
    const fieldBottom =
      focusedFieldRef.current.getBoundingClientRect().bottom - contentRef.current.getBoundingClientRect().top;
    const y = fieldBottom + FOCUSED_FIELD_MARGIN - layout.height;
    if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedField}>
      <View ref={contentRef} onFocus={handleFocus} onBlur={handleBlur} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 16 } });
