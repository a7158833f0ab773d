import { SECOND_MS } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../device/use-now';
import { useFormatters } from '../../i18n/use-formatters';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

// The DayArc around the text has a fixed size.
const MAX_FONT_SCALE = 1.15;

interface ArcStatisticProps {
  label: string;
  value: string;
  spokenValue?: string;
}

export function ArcStatistic({ label, value, spokenValue = value }: ArcStatisticProps): ReactNode {
  return (
    <Column accessible role="timer" aria-label={`${label} ${spokenValue}`} align="center">
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="numberLarge" allowFontScaling={false} style={{ marginTop: -4 }}>
        {value}
      </Text>
    </Column>
  );
}

/** Returns H:mm:ss. */
function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const formatPart = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${formatPart(totalSeconds / 60)}:${formatPart(totalSeconds)}`;
}

export function Countdown({ name, time }: { name: string; time: Date }): ReactNode {
  const { t } = useTranslation('prayer');
  const { formatDuration } = useFormatters();
  const remainingMs = Math.max(0, time.getTime() - useNowMs(SECOND_MS));
  return (
    <ArcStatistic
      label={t('countdown', { name })}
      value={formatCountdown(remainingMs)}
      spokenValue={formatDuration(remainingMs)}
    />
  );
}
