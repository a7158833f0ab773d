import {
  formatPrayerTime,
  getNextPrayerName,
  getUtcOffsetMinutes,
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerName,
} from '@campus/domain';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalSetting } from '../../runtime/use-local-setting';
import { Button } from '../../ui/button';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DEEP_COLORS, RADII } from '../../ui/tokens';
import { CHOSEN_LOCATION } from './prayer-queries';
import { formatUtcOffset, usePrayerFormatters } from './use-prayer-formatters';

const MAX_FONT_SCALE = 1.2;

/** The five prayers of `day`, for the deep green surface. */
export function PrayerTimeStrip({ day, nextName }: { day: PrayerDay; nextName?: PrayerName }): ReactNode {
  const { t } = useTranslation('prayer');
  const { formatNamedTime } = usePrayerFormatters();
  return (
    <Row style={styles.strip}>
      {PRAYER_NAMES.map((name) => (
        <Column
          key={name}
          accessible
          aria-label={formatNamedTime(day, name)}
          flex={1}
          align="center"
          style={[styles.time, name === nextName && styles.nextTime]}
        >
          <Text
            variant={name === nextName ? 'captionStrong' : 'caption'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`times.${name}`)}
          </Text>
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={name === nextName && { color: DEEP_COLORS.gold }}
          >
            {formatPrayerTime(day, name)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export interface PrayerCardProps {
  /** The day of the next prayer. */
  day: PrayerDay;
  today: string;
  nowMs: number;
}

/** The Worship tab's main card: links to the location and timetable, `children`, and the day's prayers. */
export function PrayerCard({ day, today, nowMs, children }: PropsWithChildren<PrayerCardProps>): ReactNode {
  const { t } = useTranslation('prayer');
  const [chosenLocation] = useLocalSetting(CHOSEN_LOCATION);
  const locationName = t(chosenLocation ? 'chosenLocation' : 'campus');
  const isInPhoneZone = day.utcOffsetMinutes === getUtcOffsetMinutes([], day.date);

  return (
    <DeepCard hue="worship" gap={8}>
      <Row justify="space-between" gap={8} style={styles.links}>
        <Button
          label={isInPhoneZone ? locationName : `${locationName} · ${formatUtcOffset(day.utcOffsetMinutes)}`}
          aria-label={t('changeLocation', { location: locationName })}
          icon={MapPin}
          variant="plain"
          isCompact
          style={styles.link}
          onPress={() => router.navigate('/worship/location')}
        />
        <Button
          label={t('timetable.title')}
          icon={CalendarDays}
          variant="plain"
          isCompact
          style={styles.link}
          onPress={() => router.navigate('/worship/timetable')}
        />
      </Row>
      {children}
      {day.date > today && (
        <Text variant="caption" align="center">
          {t('tomorrowTimes')}
        </Text>
      )}
      <PrayerTimeStrip day={day} nextName={getNextPrayerName(day, nowMs)} />
    </DeepCard>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -16, marginBottom: -12 },
  link: { flexShrink: 1, paddingHorizontal: 0 },
  strip: { marginHorizontal: -12, marginBottom: -12 },
  time: { paddingVertical: 8, borderRadius: RADII.card },
  nextTime: { backgroundColor: DEEP_COLORS.overlay },
});
