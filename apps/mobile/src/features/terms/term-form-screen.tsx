import {
  addDays,
  checkDateRange,
  DEFAULT_MINIMUM_PERCENT,
  MAX_TERM_DAY_COUNT,
  minimumPercentSchema,
  termInputSchema,
  type Term,
} from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldPair } from '../../ui/form/field-pair';
import { FormExitButton, FormScreen } from '../../ui/form/form-containers';
import { createIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { navigateBack } from '../../ui/navigate-back';
import { QueryItemScreen } from '../../ui/query-screen';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import { HolidayList } from './holiday-list';
import { useDeleteTerm, useSaveTerm, useTerms } from './term-queries';

const DEFAULT_TERM_DAY_COUNT = 16 * 7;

const termFormSchema = v.pipe(
  v.object({ ...termInputSchema.entries, minimumPercent: createIntegerTextSchema(minimumPercentSchema) }),
  checkDateRange(MAX_TERM_DAY_COUNT),
);

function DeleteTermButton({ term }: { term: Term }): ReactNode {
  const { t } = useTranslation('terms');
  return (
    <FormExitButton
      label={t('deletion.action')}
      variant="destructive"
      mutation={useDeleteTerm(term.id)}
      confirmation={{ title: t('deletion.title', { name: term.name }), message: t('deletion.message') }}
      successMessage={t('deletion.done')}
      onSuccess={navigateBack}
    />
  );
}

function TermForm({ term }: { term?: Term }): ReactNode {
  const { t } = useTranslation('terms');
  const { today } = useCampusTime();
  const form = useSchemaForm({
    schema: termFormSchema,
    defaultValues: {
      name: '',
      startDate: today,
      endDate: addDays(today, DEFAULT_TERM_DAY_COUNT - 1),
      holidays: [],
      ...term,
      minimumPercent: String(term?.minimumPercent ?? DEFAULT_MINIMUM_PERCENT),
    },
    ruleMessages: { endDate: t('endDateRule') },
  });
  const { control } = form;
  const { field: holidaysField } = useController({ control, name: 'holidays' });
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <FormScreen
      title={t(term ? 'editTerm' : 'newTerm')}
      form={form}
      mutation={useSaveTerm(term?.id)}
      successMessage={t('saved')}
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldPair>
        <DateTimeField control={control} name="startDate" mode="date" label={t('startDate')} />
        <DateTimeField control={control} name="endDate" mode="date" label={t('endDate')} />
      </FieldPair>
      <NumberField control={control} name="minimumPercent" label={t('minimum')} unit="%" />
      <HolidayList
        holidays={holidaysField.value ?? []}
        initialDate={startDate}
        onChange={holidaysField.onChange}
      />
      {term && <DeleteTermButton term={term} />}
    </FormScreen>
  );
}

export function NewTermScreen(): ReactNode {
  return <TermForm />;
}

export function EditTermScreen(): ReactNode {
  const { termId } = useLocalSearchParams<{ termId: string }>();
  return (
    <QueryItemScreen query={useTerms()} id={termId}>
      {(term) => <TermForm term={term} />}
    </QueryItemScreen>
  );
}
