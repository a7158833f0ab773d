import {
  computeDayDifference,
  computeRamadanTotals,
  countFastsToMakeUp,
  FIRST_OF_LAST_TEN_NIGHTS,
  RAMADAN_MONTH,
  SHABAN_MONTH,
  SHAWWAL_MONTH,
  type RamadanLog,
  type WorshipStatus,
} from '@campus/domain';
import { router } from 'expo-router';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RamadanSupplicationCard } from '../dhikr/ramadan-supplication-card';
import { formatJuzCount } from './format-juz-count';
import { LastTenNights } from './last-ten-nights';
import { MakeUpRow } from './make-up-row';
import { useRamadanState } from './use-ramadan-state';

function useLogRowTexts(
  { today, hijriDate, ramadan, isNight }: WorshipStatus,
  log: RamadanLog,
): { title: string; subtitle: string } {
  const { t } = useTranslation('ramadan');
  const { formatDate } = useFormatters();

  if (hijriDate.month === SHABAN_MONTH) {
    const { date, source } = ramadan.firstDay;
    const dayCount = computeDayDifference(today, date);
    return {
      title: dayCount > 1 ? t('overview.countdown', { dayCount }) : t('overview.startsTonight'),
      subtitle: t(source === 'estimate' ? 'overview.estimatedFirstFast' : 'overview.firstFast', {
        date: formatDate(date, 'short'),
      }),
    };
  }
  if (hijriDate.month === RAMADAN_MONTH) {
    const totals = computeRamadanTotals(log, ramadan);
    const hasEntries = Object.values(totals).some((total) => total > 0);
    return {
      title: t(isNight ? 'overview.night' : 'overview.day', { day: hijriDate.day }),
      subtitle: hasEntries
        ? t('overview.totals', { ...totals, juzCount: formatJuzCount(totals.juzCount) })
        : t('overview.invitation'),
    };
  }
  return { title: t('title'), subtitle: t('overview.invitation') };
}

/** The Worship tab's part about Ramadan, for any time of the year. */
export function RamadanOverview({ status }: { status: WorshipStatus }): ReactNode {
  const { t } = useTranslation('ramadan');
  const { data: state } = useRamadanState();
  const logRowTexts = useLogRowTexts(status, state?.log ?? {});
  const { hijriDate, ramadan, fast, isNight, nightNumber } = status;
  const isRamadan = hijriDate.month === RAMADAN_MONTH;
  const isIftarTime = fast !== null && fast.nextTimeName === null;
  // Without prayer times the night has no known start, so its supplication shows all day.
  const isInLastTenNights = (nightNumber ?? 0) >= FIRST_OF_LAST_TEN_NIGHTS && (isNight || !status.prayerDay);
  const makeUpCount = state ? countFastsToMakeUp(state.log, state.overrides) : 0;

  return (
    <>
      {hijriDate.month === SHAWWAL_MONTH && hijriDate.day === 1 && (
        <Notice
          icon={Sparkles}
          tone="accent"
          title={t('eid.title')}
          message={t(status.isHijriDateEstimated ? 'eid.estimated' : 'eid.message')}
        />
      )}
      {isIftarTime && <RamadanSupplicationCard occasion="iftar" />}
      <ListGroup>
        <ListRow
          {...logRowTexts}
          leading={<IconTile icon={MoonStar} />}
          onPress={() => router.navigate('/worship/ramadan')}
        />
        {nightNumber !== null && isRamadan && <LastTenNights period={ramadan} nightNumber={nightNumber} />}
        {makeUpCount > 0 && !isRamadan && <MakeUpRow remainingCount={makeUpCount} />}
      </ListGroup>
      {isRamadan && !isNight && <RamadanSupplicationCard occasion="iftar" />}
      {isInLastTenNights && <RamadanSupplicationCard occasion="laylatAlQadr" />}
    </>
  );
}
