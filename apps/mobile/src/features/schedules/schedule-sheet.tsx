import { checkTimeRange, scheduleInputSchema, WEEKDAYS, type WeeklySchedule } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormatters } from '../../i18n/use-formatters';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldPair } from '../../ui/form/field-pair';
import { FormSheet } from '../../ui/form/form-containers';
import { createIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { SelectField } from '../../ui/form/select-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { MutationButton } from '../../ui/mutation-button';
import { AreaField } from '../sessions/area-field';
import { useDeleteSchedule, useSaveSchedule } from './schedule-queries';

const scheduleFormSchema = v.pipe(
  v.object({
    ...scheduleInputSchema.entries,
    weekday: createIntegerTextSchema(scheduleInputSchema.entries.weekday),
  }),
  checkTimeRange(),
);

function DeleteScheduleButton({
  scheduleId,
  onDeleted,
}: {
  scheduleId: string;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation('schedules');
  return (
    <MutationButton
      label={t('deletion.action')}
      variant="destructive"
      mutation={useDeleteSchedule(scheduleId)}
      confirmation={{ title: t('deletion.title'), message: t('deletion.message') }}
      successMessage={t('deletion.done')}
      onSuccess={onDeleted}
    />
  );
}

interface ScheduleSheetProps {
  courseId: string;
  schedule?: WeeklySchedule;
  onClose: () => void;
}

export function ScheduleSheet({ courseId, schedule, onClose }: ScheduleSheetProps): ReactNode {
  const { t } = useTranslation(['schedules', 'sessions']);
  const { formatWeekday } = useFormatters();
  const form = useSchemaForm({
    schema: scheduleFormSchema,
    defaultValues: {
      areaId: '',
      startTime: '',
      endTime: '',
      ...schedule,
      weekday: String(schedule?.weekday ?? ''),
    },
    ruleMessages: { endTime: t('sessions:endTimeRule') },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(schedule ? 'editSchedule' : 'newSchedule')}
      form={form}
      mutation={useSaveSchedule(courseId, schedule?.id)}
      successMessage={t('saved')}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="weekday"
        label={t('weekday')}
        options={WEEKDAYS.map((weekday) => ({ value: String(weekday), label: formatWeekday(weekday) }))}
      />
      <FieldPair>
        <DateTimeField control={control} name="startTime" mode="time" label={t('sessions:startTime')} />
        <DateTimeField control={control} name="endTime" mode="time" label={t('sessions:endTime')} />
      </FieldPair>
      <AreaField control={control} name="areaId" />
      {schedule && <DeleteScheduleButton scheduleId={schedule.id} onDeleted={onClose} />}
    </FormSheet>
  );
}
