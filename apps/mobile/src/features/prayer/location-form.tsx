import {
  formatCoordinates,
  getDateAtLocation,
  parseCoordinates,
  PRAYER_METHODS,
  prayerLocationSchema,
  ZERO_ADJUSTMENTS,
  type PrayerLocation,
  type UtcOffsetPeriod,
} from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { CoordinatesField, coordinatesTextSchema } from '../../ui/form/coordinates-field';
import { FormScreen } from '../../ui/form/form-containers';
import { SelectField } from '../../ui/form/select-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { showToast } from '../../ui/toast';
import { useCurrentMinuteMs } from '../worship/use-current-minute';
import { AdjustmentsField } from './adjustments-field';
import { KemenagTableField } from './kemenag-table-field';

const { lat, lng, ...calculationFields } = prayerLocationSchema.entries;
const locationFormSchema = v.pipe(
  v.object({ ...calculationFields, position: coordinatesTextSchema }),
  v.transform(({ position, ...calculation }) => ({ ...position, ...calculation })),
  prayerLocationSchema,
);

interface LocationFormProps extends PropsWithChildren {
  title: string;
  savedLocation: PrayerLocation | null;
  /** The time zone of the previewed times. */
  utcOffsets: UtcOffsetPeriod[];
  mutation: UseMutationResult<void, Error, PrayerLocation>;
}

/** Edits the campus's location or a student's own. `children` appear above the fields. */
export function LocationForm({
  title,
  savedLocation,
  utcOffsets,
  mutation,
  children,
}: LocationFormProps): ReactNode {
  const { t } = useTranslation(['prayer', 'common']);
  const [initialPosition] = useState(savedLocation ? formatCoordinates(savedLocation) : '');
  const form = useSchemaForm({
    schema: locationFormSchema,
    defaultValues: {
      position: initialPosition,
      method: savedLocation?.method ?? 'kemenag',
      isHighland: savedLocation?.isHighland ?? null,
      adjustments: savedLocation?.adjustments ?? ZERO_ADJUSTMENTS,
    },
    ruleMessages: { position: t('common:coordinates.rule'), isHighland: t('form.tableRule') },
  });
  const { control, setValue } = form;
  const [position, method] = useWatch({ control, name: ['position', 'method'] });
  const table = useController({ control, name: 'isHighland' });
  const adjustments = useController({ control, name: 'adjustments' });
  const coordinates = parseCoordinates(position);
  const location = coordinates && {
    ...coordinates,
    method,
    isHighland: table.field.value,
    adjustments: adjustments.field.value,
    utcOffsets,
  };
  const today = getDateAtLocation(location, useCurrentMinuteMs());
  const tableError = table.fieldState.error?.message;
  const { submitCount } = table.formState;

  // The table of the previous position must not become a default for the new one.
  useEffect(() => {
    if (position !== initialPosition) setValue('isHighland', null);
  }, [position, initialPosition, setValue]);

  // On a small phone, the table's field and its error are below the visible area.
  useEffect(() => {
    if (tableError) showToast('error', tableError);
  }, [tableError, submitCount]);

  return (
    <FormScreen title={title} form={form} mutation={mutation} successMessage={t('form.saved')}>
      {children}
      <CoordinatesField control={control} name="position" label={t('form.position')} />
      <SelectField
        control={control}
        name="method"
        label={t('form.method')}
        options={PRAYER_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
      />
      {location?.method === 'kemenag' && (
        <KemenagTableField
          location={location}
          today={today}
          error={tableError}
          onChange={table.field.onChange}
        />
      )}
      {location && (
        <AdjustmentsField location={location} today={today} onChange={adjustments.field.onChange} />
      )}
    </FormScreen>
  );
}
