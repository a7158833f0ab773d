import { formatPrayerTime, type FastStatus } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { ArcStatistic, Countdown } from '../prayer/countdown';
import { DayArc } from '../prayer/day-arc';
import { PrayerCard, type PrayerCardProps } from '../prayer/prayer-card';

const FAST_TIME_NAMES = ['imsak', 'maghrib'] as const;

export function FastCard({
  fast: { day, nextTimeName },
  ...cardProps
}: PrayerCardProps & { fast: FastStatus }): ReactNode {
  const { t } = useTranslation('ramadan');
  return (
    <PrayerCard {...cardProps}>
      <DayArc times={FAST_TIME_NAMES.map((name) => day.times[name])} nowMs={cardProps.nowMs}>
        {nextTimeName ? (
          <Countdown name={t(`fastTimes.${nextTimeName}`)} time={day.times[nextTimeName]} />
        ) : (
          <ArcStatistic label={t('iftarNow')} value={formatPrayerTime(day, 'maghrib')} />
        )}
      </DayArc>
      <Row justify="space-between" isWrapping style={{ marginTop: -8 }}>
        {FAST_TIME_NAMES.map((name) => (
          <Row key={name} accessible gap={8} align="baseline">
            <Text variant="secondary">{t(`fastTimes.${name}`)}</Text>
            <Text variant="heading">{formatPrayerTime(day, name)}</Text>
          </Row>
        ))}
      </Row>
      <Divider />
    </PrayerCard>
  );
}
