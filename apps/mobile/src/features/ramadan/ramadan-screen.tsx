import {
  countFastsToMakeUp,
  EMPTY_RAMADAN_DAY,
  getUpcomingRamadanYear,
  listLogDates,
  resolveHijriDate,
  resolveRamadanPeriod,
  SHABAN_MONTH,
} from '@campus/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { usePrayerFormatters } from '../prayer/use-prayer-formatters';
import { PageButtons } from '../worship/page-buttons';
import { MakeUpRow } from './make-up-row';
import { RamadanCalendar } from './ramadan-calendar';
import { RamadanDatesEditor } from './ramadan-dates-editor';
import { RamadanDaySheet } from './ramadan-day-sheet';
import { useSavePersonalRamadanDates } from './ramadan-queries';
import { RamadanSummaryCard } from './ramadan-summary-card';
import { useRamadanState, type RamadanState } from './use-ramadan-state';

// Longer than any course of study, and lets a student record fasts that are owed from before it.
const PAST_YEAR_COUNT = 10;

function RamadanLogScreen({ state }: { state: RamadanState }): ReactNode {
  const { t } = useTranslation('ramadan');
  const { formatRamadanTitle } = usePrayerFormatters();
  const { log, overrides, today } = state;
  const { year, month } = resolveHijriDate(overrides, today);
  const [hijriYear, setHijriYear] = useState(month >= SHABAN_MONTH ? year : year - 1);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const period = resolveRamadanPeriod(overrides, hijriYear);

  return (
    <Screen
      title={t('title')}
      subtitle={t('privacy')}
      footer={
        listLogDates(period).includes(today) && (
          <Button label={t('logToday')} icon={Pencil} onPress={() => setSelectedDate(today)} />
        )
      }
    >
      <Column gap={12}>
        <RamadanSummaryCard period={period} state={state} />
        <Card gap={0} style={{ padding: 4 }}>
          <PageButtons
            title={formatRamadanTitle(period)}
            index={hijriYear}
            firstIndex={year - PAST_YEAR_COUNT}
            lastIndex={getUpcomingRamadanYear(today)}
            previousLabel={t('previousYear')}
            nextLabel={t('nextYear')}
            onChange={setHijriYear}
          />
          <RamadanCalendar period={period} state={state} onSelect={setSelectedDate} />
        </Card>
        <ListGroup>
          <MakeUpRow remainingCount={countFastsToMakeUp(log, overrides)} />
        </ListGroup>
      </Column>
      <Section title={t('dates.title')}>
        <RamadanDatesEditor
          source="personal"
          hijriYear={hijriYear}
          overrides={overrides}
          mutation={useSavePersonalRamadanDates()}
        />
      </Section>
      {selectedDate !== null && (
        <RamadanDaySheet
          period={period}
          date={selectedDate}
          entry={log[selectedDate] ?? EMPTY_RAMADAN_DAY}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Screen>
  );
}

export function RamadanScreen(): ReactNode {
  const { t } = useTranslation('ramadan');
  return (
    <QueryScreen query={useRamadanState()} title={t('title')}>
      {(state) => <RamadanLogScreen state={state} />}
    </QueryScreen>
  );
}
