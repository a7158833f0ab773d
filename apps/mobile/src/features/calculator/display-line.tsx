import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { useTheme, type ColorName } from '../../ui/theme';

const INDICATOR_SIZE = 18;
const MIN_FONT_SCALE = 0.5;
const LINE_HEIGHT_EM = 1.2;
// About the advance width of a tabular digit in Barlow Condensed. Separators are narrower.
const CHARACTER_WIDTH_EM = 0.49;

interface DisplayLineProps {
  text: string;
  /** Read by screen readers. */
  label?: string;
  maxFontSize: number;
  color: ColorName;
}

/** A right-aligned line of constant height. Long text shrinks, then scrolls with its end in view. */
export function DisplayLine({ text, label, maxFontSize, color }: DisplayLineProps): ReactNode {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const fittingFontSize = width / (Math.max(text.length, 1) * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(Math.max(fittingFontSize, maxFontSize * MIN_FONT_SCALE), maxFontSize);

  function handleContentResize(newWidth: number): void {
    setContentWidth(newWidth);
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={{ height: maxFontSize * LINE_HEIGHT_EM }}>
      {Math.floor(contentWidth) > Math.ceil(width) && (
        <View style={styles.overflowIndicator}>
          <ChevronLeft size={INDICATOR_SIZE} color={colors.accent} />
        </View>
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={handleContentResize}
        contentContainerStyle={styles.content}
      >
        <Text
          variant="number"
          color={color}
          aria-label={label}
          allowFontScaling={false}
          style={{ flexShrink: 0, fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
        >
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overflowIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -INDICATOR_SIZE,
    justifyContent: 'center',
  },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
