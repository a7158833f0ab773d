import type { Dhikr } from '@campus/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Row } from '../../ui/layout';
import { DEEP_COLORS, DURATIONS_MS, GUTTER, TOUCH_TARGET } from '../../ui/tokens';
import { DhikrText } from '../dhikr/dhikr-text';
import { CountDial } from './count-dial';

const MIN_DIAL_SIZE = 136;
const MAX_DIAL_SIZE = 320;
const CONTROL_MARGIN = 8;
const FADE_HEIGHT = 20;
const MAX_SHORT_PHRASE_LENGTH = 32;
const SHORT_PHRASE_SCALE = 1.4;

interface TapAreaProps {
  dhikr: Dhikr;
  count: number;
  roundSize: number;
  /** Two buttons, shown on either side of the dial. */
  controls?: ReactNode;
  onTap: () => void;
}

/** The text and the dial, which both count a tap. A long text shrinks the dial to its minimum, then scrolls. */
export function TapArea({ dhikr, count, roundSize, controls, onTap }: TapAreaProps): ReactNode {
  const { t } = useTranslation('tasbih');
  const [dialSize, setDialSize] = useState(MIN_DIAL_SIZE);
  const arabicScale = dhikr.arabic.length <= MAX_SHORT_PHRASE_LENGTH ? SHORT_PHRASE_SCALE : 1;

  function fitDial({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const sideWidth = controls ? TOUCH_TARGET + 2 * CONTROL_MARGIN : GUTTER;
    setDialSize(
      Math.max(Math.min(layout.width - 2 * sideWidth, layout.height, MAX_DIAL_SIZE), MIN_DIAL_SIZE),
    );
  }

  return (
    <>
      <View style={styles.textArea}>
        <ScrollView key={dhikr.id} indicatorStyle="white" persistentScrollbar>
          <Pressable
            accessible={false}
            tabIndex={-1}
            android_disableSound
            onPress={onTap}
            style={styles.text}
          >
            <Animated.View entering={FadeIn.duration(DURATIONS_MS.transition)}>
              <DhikrText dhikr={dhikr} arabicScale={arabicScale} />
            </Animated.View>
          </Pressable>
        </ScrollView>
        <LinearGradient colors={[`${DEEP_COLORS.worship}00`, DEEP_COLORS.worship]} style={styles.fade} />
      </View>
      <Row justify="space-between" onLayout={fitDial} style={styles.dialArea}>
        <Pressable
          role="button"
          aria-label={t('count')}
          aria-valuetext={t('countValue', { value: count, total: roundSize })}
          android_disableSound
          onPress={onTap}
          style={[StyleSheet.absoluteFill, styles.dialButton]}
        >
          {({ pressed }) => (
            <View style={pressed && styles.pressedDial}>
              <CountDial size={dialSize} count={count} roundSize={roundSize} />
            </View>
          )}
        </Pressable>
        {controls}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  textArea: { flexShrink: 1 },
  text: { paddingHorizontal: GUTTER, paddingBottom: FADE_HEIGHT, userSelect: 'none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: FADE_HEIGHT, pointerEvents: 'none' },
  dialArea: { flexGrow: 1, flexBasis: MIN_DIAL_SIZE + CONTROL_MARGIN, paddingHorizontal: CONTROL_MARGIN },
  dialButton: { alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  pressedDial: { transform: [{ scale: 0.98 }] },
});
