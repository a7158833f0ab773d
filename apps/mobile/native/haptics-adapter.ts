import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import type { HapticPattern, HapticsService } from '../src/device/ui-services';

// A heavy impact is too close to a light one to notice with the eyes closed. iOS ignores the duration.
const STRONG_PULSE_MS = 300;

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  strong: async () => Vibration.vibrate(STRONG_PULSE_MS),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHapticsAdapter(): HapticsService {
  return { playHaptic: (pattern) => void PATTERN_PLAYERS[pattern]() };
}
