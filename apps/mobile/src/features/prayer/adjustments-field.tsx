import {
  ADJUSTABLE_TIME_NAMES,
  computePrayerDay,
  formatPrayerTime,
  MAX_ADJUSTMENT_MINUTES,
  type PrayerAdjustments,
  type ZonedPrayerLocation,
} from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../ui/form/field-frame';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Stepper } from '../../ui/stepper';

function formatAdjustment(minutes: number): string {
  if (minutes === 0) return '0';
  return `${minutes > 0 ? '+' : '−'}${Math.abs(minutes)}`;
}

interface AdjustmentsFieldProps {
  location: ZonedPrayerLocation;
  today: string;
  onChange: (adjustments: PrayerAdjustments) => void;
}

export function AdjustmentsField({ location, today, onChange }: AdjustmentsFieldProps): ReactNode {
  const { t } = useTranslation('prayer');
  const { adjustments } = location;
  const day = computePrayerDay(location, today);
  return (
    <FieldFrame label={t('form.adjustments')} hint={t('form.adjustmentsHint')}>
      <ListGroup>
        {ADJUSTABLE_TIME_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`times.${name}`)}
            subtitle={formatPrayerTime(day, name)}
            trailing={
              <Stepper
                value={adjustments[name]}
                valueText={formatAdjustment(adjustments[name])}
                minimum={-MAX_ADJUSTMENT_MINUTES}
                maximum={MAX_ADJUSTMENT_MINUTES}
                decrementLabel={t('form.earlier', { name: t(`times.${name}`) })}
                incrementLabel={t('form.later', { name: t(`times.${name}`) })}
                onStep={(direction) => onChange({ ...adjustments, [name]: adjustments[name] + direction })}
              />
            }
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
