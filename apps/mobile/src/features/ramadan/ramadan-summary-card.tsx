import {
  computeDayDifference,
  computeRamadanTotals,
  getFirstLogDate,
  QURAN_JUZ_COUNT,
  type RamadanPeriod,
} from '@campus/domain';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DeepCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { DEEP_COLORS } from '../../ui/tokens';
import { formatJuzCount } from './format-juz-count';
import type { RamadanState } from './use-ramadan-state';

interface TotalProps {
  label: string;
  value: number;
  valueText?: string;
  target: number;
}

function Total({ label, value, valueText = String(value), target }: TotalProps): ReactNode {
  return (
    <Column gap={4} style={{ flexGrow: 1, minWidth: 72 }}>
      <Statistic label={label} value={valueText} unit={`/${target}`} />
      <ProgressBar label={label} fraction={value / target} color={DEEP_COLORS.gold} />
    </Column>
  );
}

/** A countdown until the log of `period` opens, and its totals from then on. */
export function RamadanSummaryCard({
  period,
  state: { log, today },
}: {
  period: RamadanPeriod;
  state: RamadanState;
}): ReactNode {
  const { t } = useTranslation('ramadan');
  const { formatDate } = useFormatters();
  const firstLogDate = getFirstLogDate(period);
  if (today < firstLogDate) {
    return (
      <DeepCard hue="worship" gap={4}>
        <Row>
          <Statistic
            label={t('countdown.label')}
            value={String(computeDayDifference(today, period.firstDay.date))}
            unit={t('countdown.unit')}
            variant="numberLarge"
          />
          <MoonStar size={56} strokeWidth={1.25} color={DEEP_COLORS.gold} />
        </Row>
        <Text variant="secondary">{t('countdown.logOpens', { date: formatDate(firstLogDate, 'long') })}</Text>
      </DeepCard>
    );
  }

  const { fastedCount, tarawihCount, juzCount } = computeRamadanTotals(log, period);
  return (
    <DeepCard hue="worship">
      <Row gap={16} isWrapping>
        <Total label={t('fast.fasted')} value={fastedCount} target={period.dayCount} />
        <Total label={t('tarawih')} value={tarawihCount} target={period.dayCount} />
        <Total
          label={t('juz')}
          value={juzCount}
          valueText={formatJuzCount(juzCount)}
          target={QURAN_JUZ_COUNT}
        />
      </Row>
    </DeepCard>
  );
}
