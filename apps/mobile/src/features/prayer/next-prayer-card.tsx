import { getNextPrayerName, PRAYER_NAMES } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';
import { Countdown } from './countdown';
import { DayArc } from './day-arc';
import { PrayerCard, type PrayerCardProps } from './prayer-card';
import { usePrayerFormatters } from './use-prayer-formatters';

export function NextPrayerCard(props: PrayerCardProps): ReactNode {
  const { t } = useTranslation('prayer');
  const { formatNamedTime } = usePrayerFormatters();
  const { day, nowMs } = props;
  const nextName = getNextPrayerName(day, nowMs);
  return (
    <PrayerCard {...props}>
      <DayArc times={PRAYER_NAMES.map((name) => day.times[name])} nowMs={nowMs}>
        <Countdown name={t(`times.${nextName}`)} time={day.times[nextName]} />
      </DayArc>
      <Text variant="secondary" align="center" style={{ marginTop: -8, marginBottom: 4 }}>
        {`${formatNamedTime(day, 'imsak')} · ${formatNamedTime(day, 'sunrise')}`}
      </Text>
    </PrayerCard>
  );
}
