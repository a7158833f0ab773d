import {
  getLocalDate,
  MAX_SERVICE_NOTE_LENGTH,
  odometerKmSchema,
  serviceNoteSchema,
  type ServiceNote,
} from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useDevice } from '../../device/device-context';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormScreen } from '../../ui/form/form-containers';
import { createOptionalIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { SwitchField } from '../../ui/form/switch-field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryScreen } from '../../ui/query-screen';
import { useSaveServiceNote, useServiceLog } from './service-log-queries';
import { useRouteTopicId } from './topic-navigation';

/** Creates a note when `note` has no id. */
function ServiceNoteForm({ note: { id, ...note } }: { note: ServiceNote & { id?: string } }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { clock } = useDevice();
  const form = useSchemaForm({
    schema: v.object({
      ...serviceNoteSchema.entries,
      odometerKm: createOptionalIntegerTextSchema(odometerKmSchema),
      date: v.pipe(
        serviceNoteSchema.entries.date,
        v.check((date) => date <= getLocalDate(clock.getNowMs())),
      ),
    }),
    defaultValues: { ...note, odometerKm: String(note.odometerKm ?? '') },
    ruleMessages: { date: t('notes.dateRule') },
  });
  const { control } = form;
  const text = useWatch({ control, name: 'text' });

  return (
    <FormScreen
      title={t(id ? 'notes.edit' : 'notes.new')}
      subtitle={t(`topics.${note.topicId}.title`)}
      form={form}
      mutation={useSaveServiceNote(id)}
      successMessage={t('notes.saved')}
    >
      <TextField
        control={control}
        name="text"
        label={t('notes.note')}
        placeholder={t('notes.placeholder')}
        hint={t('notes.length', { length: text.length, limit: MAX_SERVICE_NOTE_LENGTH })}
        multiline
      />
      <NumberField
        control={control}
        name="odometerKm"
        label={t('notes.odometer')}
        hint={t('notes.odometerHint')}
        unit="km"
      />
      <DateTimeField control={control} name="date" mode="date" label={t('notes.date')} />
      <SwitchField
        control={control}
        name="isCompletedService"
        label={t('notes.completedService')}
        hint={t('notes.completedServiceHint')}
      />
    </FormScreen>
  );
}

export function NewServiceNoteScreen(): ReactNode {
  const { clock } = useDevice();
  const topicId = useRouteTopicId();
  const isCompletedService = useLocalSearchParams().isCompletedService === 'true';
  if (!topicId) return <NotFoundScreen />;
  return (
    <ServiceNoteForm
      note={{ topicId, text: '', odometerKm: null, date: getLocalDate(clock.getNowMs()), isCompletedService }}
    />
  );
}

export function EditServiceNoteScreen(): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  return (
    <QueryScreen query={useServiceLog()} title={t('notes.edit')}>
      {({ notes }) => {
        const note = notes.find(({ id }) => id === noteId);
        return note ? <ServiceNoteForm note={note} /> : <NotFoundScreen />;
      }}
    </QueryScreen>
  );
}
