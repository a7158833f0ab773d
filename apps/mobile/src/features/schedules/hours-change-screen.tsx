import {
  checkDateRange,
  checkTimeRange,
  hoursChangeSchema,
  MAX_TERM_DAY_COUNT,
  timeSlotSchema,
  type HoursChangeResult,
  type TimeSlot,
} from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldPair } from '../../ui/form/field-pair';
import { FormScreen } from '../../ui/form/form-containers';
import { SelectField } from '../../ui/form/select-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { navigateBack } from '../../ui/navigate-back';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { formatWindow } from '../attendance/session-labels';
import { useChangeHours, useTimeSlots } from './schedule-queries';

type HoursParams = { courseId?: string; courseName?: string };

// A SelectField holds text, so the form holds the slot as JSON.
const hoursFormSchema = v.pipe(
  v.object({ ...hoursChangeSchema.entries, currentSlot: v.pipe(v.string(), v.parseJson(), timeSlotSchema) }),
  checkDateRange(MAX_TERM_DAY_COUNT),
  checkTimeRange(),
);

function HoursForm({ slots, courseId, courseName }: HoursParams & { slots: TimeSlot[] }): ReactNode {
  const { t } = useTranslation(['schedules', 'sessions', 'terms']);
  const form = useSchemaForm({
    schema: hoursFormSchema,
    defaultValues: {
      courseId,
      startDate: '',
      endDate: '',
      currentSlot: slots.length === 1 ? JSON.stringify(slots[0]) : '',
      startTime: '',
      endTime: '',
    },
    ruleMessages: { endDate: t('terms:endDateRule'), endTime: t('sessions:endTimeRule') },
  });
  const { control } = form;

  function reportResult({ sessionCount: count }: HoursChangeResult): void {
    showToast(count > 0 ? 'success' : 'error', t('hours.done', { count }));
    if (count > 0) navigateBack();
  }

  return (
    <FormScreen
      title={t('hours.title')}
      subtitle={courseName ?? t('hours.allCourses')}
      form={form}
      mutation={useChangeHours()}
      onSaved={reportResult}
    >
      <Text color="textSecondary">{t('hours.intro')}</Text>
      <FieldPair>
        <DateTimeField control={control} name="startDate" mode="date" label={t('hours.startDate')} />
        <DateTimeField control={control} name="endDate" mode="date" label={t('hours.endDate')} />
      </FieldPair>
      <SelectField
        control={control}
        name="currentSlot"
        label={t('hours.currentSlot')}
        options={slots.map((slot) => ({ value: JSON.stringify(slot), label: formatWindow(slot) }))}
      />
      <FieldPair>
        <DateTimeField control={control} name="startTime" mode="time" label={t('hours.startTime')} />
        <DateTimeField control={control} name="endTime" mode="time" label={t('hours.endTime')} />
      </FieldPair>
    </FormScreen>
  );
}

export function HoursChangeScreen(): ReactNode {
  const { t } = useTranslation('schedules');
  const params = useLocalSearchParams<HoursParams>();
  return (
    <QueryScreen query={useTimeSlots(params.courseId)} title={t('hours.title')}>
      {(slots) =>
        slots.length > 0 ? (
          <HoursForm {...params} slots={slots} />
        ) : (
          <Screen title={t('hours.title')}>
            <StateMessage
              graphic={<IconEmblem icon={Clock} />}
              title={t('hours.empty.title')}
              message={t('hours.empty.message')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
