import { EXCUSE_KINDS, excuseRequestSchema, type ExcuseRequest } from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import type { DeviceFile } from '../../device/storage-services';
import { useFormatters } from '../../i18n/use-formatters';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldPair } from '../../ui/form/field-pair';
import { FormScreen } from '../../ui/form/form-containers';
import { SegmentedField } from '../../ui/form/segmented-field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import { AttachmentField } from './attachment-field';
import type { ExcuseParams } from './excuse-navigation';
import { useRecordExcuse, useRequestExcuse } from './excuse-queries';

interface ExcuseFormProps extends PropsWithChildren {
  title: string;
  submitLabel?: string;
  successMessage: string;
  mutation: UseMutationResult<void, Error, ExcuseRequest>;
  onSaved?: () => void;
}

function ExcuseForm({ children, ...screenProps }: ExcuseFormProps): ReactNode {
  const { t } = useTranslation('excuses');
  const { formatDate } = useFormatters();
  const { system } = useDevice();
  const { today } = useCampusTime();
  const {
    sessionId,
    date = today,
    subject,
    kind: initialKind = 'sick',
  } = useLocalSearchParams<ExcuseParams>();
  const [requestId] = useState(() => system.createUuid());
  const form = useSchemaForm({
    schema: excuseRequestSchema,
    defaultValues: { requestId, sessionId, kind: initialKind, note: '', startDate: date, endDate: date },
    ruleMessages: { endDate: t('endDateRule') },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <FormScreen
      {...screenProps}
      subtitle={sessionId ? `${subject} · ${formatDate(date, 'weekday')}` : subject}
      form={form}
    >
      <SegmentedField
        control={control}
        name="kind"
        label={t('kindLabel')}
        hint={t(`kindHint.${kind}`)}
        options={EXCUSE_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
      {!sessionId && (
        <FieldPair>
          <DateTimeField control={control} name="startDate" mode="date" label={t('startDate')} />
          <DateTimeField control={control} name="endDate" mode="date" label={t('endDate')} />
        </FieldPair>
      )}
      <TextField control={control} name="note" label={t('note')} multiline />
      {children}
    </FormScreen>
  );
}

export function RequestExcuseScreen(): ReactNode {
  const { t } = useTranslation('excuses');
  const [image, setImage] = useState<DeviceFile | null>(null);
  return (
    <ExcuseForm
      title={t('request')}
      submitLabel={t('send')}
      successMessage={t('sent')}
      mutation={useRequestExcuse(image)}
      onSaved={() => router.dismissTo('/excuses')}
    >
      <AttachmentField image={image} onChange={setImage} />
    </ExcuseForm>
  );
}

export function RecordExcuseScreen(): ReactNode {
  const { t } = useTranslation('excuses');
  const { rosterEntryId } = useLocalSearchParams<{ rosterEntryId: string }>();
  return (
    <ExcuseForm
      title={t('record')}
      successMessage={t('recorded')}
      mutation={useRecordExcuse(rosterEntryId)}
    />
  );
}
