import {
  DHIKR_DELAY_MINUTES,
  formatPrayerTime,
  PRAYER_NAMES,
  SESSION_CLOSING_LEAD_MINUTES,
  type PrayerDay,
  type PrayerName,
  type ReminderKind,
} from '@campus/domain';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import DoorOpen from 'lucide-react-native/icons/door-open';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { ErrorNotice } from '../../ui/notice';
import { SwitchRow } from '../../ui/selection-rows';
import { useConfirmation } from '../../ui/use-confirmation';
import { useSetReminderEnabled } from './reminder-queries';
import { useRestrictionRemedy } from './use-restriction-remedy';

const ICONS: Record<ReminderKind, LucideIcon> = {
  fajr: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  maghrib: Sunset,
  isha: Moon,
  sahur: Utensils,
  imsak: Hourglass,
  iftar: GlassWater,
  morningDhikr: BookOpen,
  eveningDhikr: BookOpen,
  sessionOpening: DoorOpen,
  sessionClosing: Timer,
};
const SUBTITLE_VALUES = { dhikrMinutes: DHIKR_DELAY_MINUTES, closingMinutes: SESSION_CLOSING_LEAD_MINUTES };

function isPrayerName(kind: ReminderKind): kind is PrayerName {
  return PRAYER_NAMES.some((name) => name === kind);
}

interface ReminderRowProps {
  kind: ReminderKind;
  isEnabled: boolean;
  /** Supplies the time below a prayer's name. */
  prayerDay: PrayerDay | undefined;
}

export function ReminderRow({ kind, isEnabled, prayerDay }: ReminderRowProps): ReactNode {
  const { t } = useTranslation(['reminders', 'prayer']);
  const requestConfirmation = useConfirmation();
  const getRemedy = useRestrictionRemedy();
  const mutation = useSetReminderEnabled(kind, (restriction) => {
    const { title, message, action } = getRemedy(restriction);
    requestConfirmation({ title, message, confirmLabel: action.label, isDestructive: false }, action.onPress);
  });
  const texts = isPrayerName(kind)
    ? { title: t(`prayer:times.${kind}`), subtitle: prayerDay && formatPrayerTime(prayerDay, kind) }
    : { title: t(`kinds.${kind}.title`), subtitle: t(`kinds.${kind}.subtitle`, SUBTITLE_VALUES) };

  return (
    <SwitchRow
      {...texts}
      leading={<IconTile icon={ICONS[kind]} tone={isEnabled ? 'accent' : 'neutral'} />}
      isOn={isEnabled}
      onChange={mutation.mutate}
    >
      <ErrorNotice error={mutation.error} />
    </SwitchRow>
  );
}
