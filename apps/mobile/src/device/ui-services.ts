import type { Coordinates } from '@campus/domain';

/** `tap` is a light tick, `strong` a pulse that marks a milestone. */
export type HapticPattern = 'tap' | 'strong' | 'success' | 'error';

export interface HapticsService {
  playHaptic(pattern: HapticPattern): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, according to `mode`. */
  value: string;
  onSelect: (value: string) => void;
  onDismiss: () => void;
}

export interface PointPickerMapProps {
  point: Coordinates | null;
  /** The centre of the viewport while `point` is null. */
  initialCenter?: Coordinates;
  /** Draws a circle around `point`. */
  radiusM?: number;
  accessibilityLabel: string;
  onPick: (point: Coordinates) => void;
}
