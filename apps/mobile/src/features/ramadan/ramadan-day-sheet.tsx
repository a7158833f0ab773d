import {
  getRamadanDayNumber,
  isDateInPeriod,
  isTarawihDate,
  JUZ_STEP,
  QURAN_JUZ_COUNT,
  type RamadanDay,
  type RamadanPeriod,
} from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { OptionRow, SwitchRow } from '../../ui/selection-rows';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { formatJuzCount } from './format-juz-count';
import { useUpdateRamadanDay } from './ramadan-queries';

const FAST_OPTIONS = ['fasted', 'missed'] as const;

interface RamadanDaySheetProps {
  period: RamadanPeriod;
  date: string;
  entry: RamadanDay;
  onClose: () => void;
}

/** Saves each change at once. */
export function RamadanDaySheet({ period, date, entry, onClose }: RamadanDaySheetProps): ReactNode {
  const { t } = useTranslation(['ramadan', 'common']);
  const { formatDate } = useFormatters();
  const { mutate: updateDay, error } = useUpdateRamadanDay(date);
  const day = getRamadanDayNumber(period, date);
  const isFastingDay = isDateInPeriod(period, date);

  function toggleFast(fast: RamadanDay['fast']): void {
    updateDay((storedDay) => ({ fast: storedDay.fast === fast ? null : fast, madeUpOn: null }));
  }

  function addJuz(increment: number): void {
    updateDay(({ juzCount }) => ({ juzCount: Math.min(Math.max(juzCount + increment, 0), QURAN_JUZ_COUNT) }));
  }

  return (
    <Sheet
      title={isFastingDay ? t('dayTitle', { day }) : t('firstNight')}
      subtitle={formatDate(date, 'long')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ErrorNotice error={error} />
      {isFastingDay && (
        <ListGroup>
          {FAST_OPTIONS.map((fast) => (
            <OptionRow
              key={fast}
              title={t(`fast.${fast}`)}
              subtitle={fast === 'missed' ? t('entry.missedHint') : undefined}
              isSelected={entry.fast === fast}
              onPress={() => toggleFast(fast)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        {isTarawihDate(period, date) && (
          <SwitchRow
            title={t('tarawih')}
            subtitle={t('entry.tarawihHint', { date: formatDate(date, 'short'), night: day + 1 })}
            isOn={entry.hasPrayedTarawih}
            onChange={(hasPrayedTarawih) => updateDay(() => ({ hasPrayedTarawih }))}
          />
        )}
        <ListRow
          title={t('quran')}
          subtitle={t('entry.quranHint')}
          trailing={
            <Stepper
              value={entry.juzCount}
              valueText={formatJuzCount(entry.juzCount)}
              minimum={0}
              maximum={QURAN_JUZ_COUNT}
              decrementLabel={t('entry.removeQuarterJuz')}
              incrementLabel={t('entry.addQuarterJuz')}
              onStep={(direction) => addJuz(direction * JUZ_STEP)}
            />
          }
        />
        <Button
          label={t('entry.addJuz')}
          variant="plain"
          isCompact
          isDisabled={entry.juzCount >= QURAN_JUZ_COUNT}
          onPress={() => addJuz(1)}
        />
      </ListGroup>
    </Sheet>
  );
}
