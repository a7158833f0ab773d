import { addDays, FIRST_OF_LAST_TEN_NIGHTS, getFirstLogDate, type RamadanPeriod } from '@campus/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

function NightMarker({ nightNumber, isTonight }: { nightNumber: number; isTonight: boolean }): ReactNode {
  const { colors } = useTheme();
  const starColor = isTonight ? colors.onAccent : colors.accent;
  return (
    <Column
      flex={1}
      align="center"
      justify="flex-end"
      style={[styles.night, { backgroundColor: isTonight ? colors.accent : colors.background }]}
    >
      {nightNumber % 2 === 1 && <Star size={10} color={starColor} fill={starColor} />}
      <Text variant="captionStrong" color={isTonight ? 'onAccent' : 'textSecondary'} allowFontScaling={false}>
        {nightNumber}
      </Text>
    </Column>
  );
}

/** A row that says when the last ten nights begin, and during them which one is tonight. */
export function LastTenNights({
  period,
  nightNumber,
}: {
  period: RamadanPeriod;
  nightNumber: number;
}): ReactNode {
  const { t } = useTranslation('ramadan');
  const { formatDate } = useFormatters();
  const rowProps = { leading: <IconTile icon={Sparkles} />, title: t('lastTen.title') };
  if (nightNumber < FIRST_OF_LAST_TEN_NIGHTS) {
    const firstEvening = addDays(getFirstLogDate(period), FIRST_OF_LAST_TEN_NIGHTS - 1);
    return (
      <ListRow
        {...rowProps}
        subtitle={t('lastTen.upcoming', { date: formatDate(firstEvening, 'weekday') })}
      />
    );
  }

  const nightNumbers = Array.from(
    { length: period.dayCount - FIRST_OF_LAST_TEN_NIGHTS + 1 },
    (_, index) => FIRST_OF_LAST_TEN_NIGHTS + index,
  );
  return (
    <Column>
      <ListRow
        {...rowProps}
        subtitle={t(nightNumber % 2 === 1 ? 'lastTen.oddNight' : 'lastTen.evenNight', { night: nightNumber })}
      />
      <Row aria-hidden gap={4} align="stretch" style={styles.nights}>
        {nightNumbers.map((number) => (
          <NightMarker key={number} nightNumber={number} isTonight={number === nightNumber} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  nights: { paddingHorizontal: 16, paddingBottom: 16 },
  night: { gap: 2, paddingVertical: 6, borderRadius: RADII.thumbnail },
});
