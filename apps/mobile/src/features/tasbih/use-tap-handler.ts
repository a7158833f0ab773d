import { DAILY_TARGET_ID, findReachedTargetId, getCurrentCount, type CounterKey } from '@campus/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { sendAnalyticsEvent } from '../../api/analytics';
import { useRuntime } from '../../runtime/runtime-context';
import { showToast } from '../../ui/toast';
import type { TasbihData } from './tasbih-queries';

/** Returns a function that counts one tap and gives its feedback. Each multiple of `roundSize` gets the strong haptic. */
export function useTapHandler({ store, targets }: TasbihData): (key: CounterKey, roundSize: number) => void {
  const { t } = useTranslation('tasbih');
  const { device, publicApi } = useRuntime();
  const reportedTargetKeys = useRef(new Set<string>());

  function reportReachedTarget(date: string, targetId: string): void {
    showToast('success', t(targetId === DAILY_TARGET_ID ? 'dailyTargetReached' : 'dhikrTargetReached'));
    // Undo followed by a tap reaches the same target again.
    const targetKey = `${date}:${targetId}`;
    if (reportedTargetKeys.current.has(targetKey)) return;
    reportedTargetKeys.current.add(targetKey);
    sendAnalyticsEvent(publicApi, { name: 'tasbih_target_reached' });
  }

  return (key, roundSize) => {
    const { date, counts, counters } = store.addTap(key);
    const count = getCurrentCount(counters, key);
    const reachedTargetId = findReachedTargetId(targets, counts, key.dhikrId);

    device.haptics.playHaptic(reachedTargetId || count % roundSize === 0 ? 'strong' : 'tap');
    AccessibilityInfo.announceForAccessibility(String(count));
    if (reachedTargetId) reportReachedTarget(date, reachedTargetId);
  };
}
