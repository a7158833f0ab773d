import { countFastsToMakeUp, listMissedFastDates, resolveHijriDate } from '@campus/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ErrorNotice } from '../../ui/notice';
import { ProgressRing } from '../../ui/progress';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { OptionRow } from '../../ui/selection-rows';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { DEEP_COLORS } from '../../ui/tokens';
import { usePrayerFormatters } from '../prayer/use-prayer-formatters';
import { useRemainingFastsText } from './make-up-row';
import { useUpdateRamadanDay } from './ramadan-queries';
import { useRamadanState, type RamadanState } from './use-ramadan-state';

function MissedFastRow({
  date,
  state: { log, overrides, today },
}: {
  date: string;
  state: RamadanState;
}): ReactNode {
  const { t } = useTranslation('ramadan');
  const { formatDate } = useFormatters();
  const { formatHijriDate } = usePrayerFormatters();
  const mutation = useUpdateRamadanDay(date);
  const madeUpOn = log[date]?.madeUpOn;
  return (
    <OptionRow
      role="checkbox"
      title={formatHijriDate(resolveHijriDate(overrides, date), false)}
      subtitle={t(madeUpOn ? 'makeUp.madeUpOn' : 'makeUp.missedOn', {
        date: formatDate(madeUpOn ?? date, 'medium'),
      })}
      isSelected={Boolean(madeUpOn)}
      onPress={() => mutation.mutate((storedDay) => ({ madeUpOn: storedDay.madeUpOn ? null : today }))}
    >
      <ErrorNotice error={mutation.error} />
    </OptionRow>
  );
}

function MissedFasts({ state }: { state: RamadanState }): ReactNode {
  const { t } = useTranslation('ramadan');
  const dates = listMissedFastDates(state.log, state.overrides);
  const remainingCount = countFastsToMakeUp(state.log, state.overrides);
  const remainingText = useRemainingFastsText(remainingCount);
  const madeUpCount = dates.length - remainingCount;
  if (dates.length === 0) {
    return (
      <StateMessage
        graphic={<IconEmblem icon={CalendarCheck} />}
        title={remainingText}
        message={t('makeUp.empty')}
      />
    );
  }

  return (
    <>
      <DeepCard hue="worship">
        <Row gap={16}>
          <Column flex={1} gap={4}>
            <Text variant="heading">{remainingText}</Text>
            <Text variant="secondary">
              {t(remainingCount > 0 ? 'makeUp.instruction' : 'makeUp.complete')}
            </Text>
          </Column>
          <ProgressRing
            size={96}
            color={DEEP_COLORS.gold}
            fraction={madeUpCount / dates.length}
            label={t('makeUp.progress', { madeUpCount, missedCount: dates.length })}
          >
            <Text variant="heading" allowFontScaling={false}>{`${madeUpCount}/${dates.length}`}</Text>
          </ProgressRing>
        </Row>
      </DeepCard>
      <ListGroup>
        {dates.map((date) => (
          <MissedFastRow key={date} date={date} state={state} />
        ))}
      </ListGroup>
    </>
  );
}

export function MakeUpScreen(): ReactNode {
  const { t } = useTranslation('ramadan');
  return (
    <Screen title={t('makeUp.title')}>
      <QueryContent query={useRamadanState()}>{(state) => <MissedFasts state={state} />}</QueryContent>
    </Screen>
  );
}
