import { customDhikrSchema, isCustomDhikr, type Dhikr } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormScreen } from '../../ui/form/form-containers';
import { createIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { MutationButton } from '../../ui/mutation-button';
import { navigateBack } from '../../ui/navigate-back';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryScreen } from '../../ui/query-screen';
import { Section } from '../../ui/section';
import { ARABIC_FONT_FAMILY } from '../../ui/tokens';
import { useDeleteCustomDhikr, useDhikrList, useSaveCustomDhikr } from './dhikr-queries';

const NEW_DHIKR_VALUES = { title: '', arabic: '', transliteration: '', meaning: '', suggestedCount: '33' };

const dhikrFormSchema = v.object({
  ...customDhikrSchema.entries,
  suggestedCount: createIntegerTextSchema(customDhikrSchema.entries.suggestedCount),
});

function DhikrForm({ dhikr, children }: { dhikr?: Dhikr; children?: ReactNode }): ReactNode {
  const { t } = useTranslation('dhikr');
  const form = useSchemaForm({
    schema: dhikrFormSchema,
    defaultValues: dhikr ? { ...dhikr, suggestedCount: String(dhikr.suggestedCount) } : NEW_DHIKR_VALUES,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(dhikr ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      mutation={useSaveCustomDhikr(dhikr?.id)}
      successMessage={t('form.saved')}
    >
      <TextField control={control} name="title" label={t('form.name')} returnKeyType="done" />
      <NumberField
        control={control}
        name="suggestedCount"
        label={t('form.suggestedCount')}
        unit={t('countUnit')}
      />
      <Section title={t('form.optionalText')}>
        <TextField
          control={control}
          name="arabic"
          label={t('form.arabic')}
          multiline
          autoCorrect={false}
          style={{
            fontFamily: ARABIC_FONT_FAMILY,
            fontSize: 26,
            textAlign: 'right',
            writingDirection: 'rtl',
          }}
        />
        <TextField
          control={control}
          name="transliteration"
          label={t('transliteration')}
          multiline
          autoCorrect={false}
        />
        <TextField control={control} name="meaning" label={t('meaning')} multiline />
      </Section>
      {children}
    </FormScreen>
  );
}

function DhikrEditor({ initialDhikr }: { initialDhikr: Dhikr | undefined }): ReactNode {
  // Deletion removes the dhikr from the list before this screen closes.
  const [dhikr] = useState(initialDhikr);
  const [isDeleted, setIsDeleted] = useState(false);

  // Navigates after the form has unmounted, so that its discard confirmation does not appear.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  if (isDeleted) return null;
  if (!dhikr) return <NotFoundScreen />;
  return (
    <DhikrForm dhikr={dhikr}>
      <DeleteDhikrButton dhikr={dhikr} onDeleted={() => setIsDeleted(true)} />
    </DhikrForm>
  );
}

function DeleteDhikrButton({ dhikr, onDeleted }: { dhikr: Dhikr; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation('dhikr');
  return (
    <MutationButton
      label={t('deletion.action')}
      icon={Trash}
      variant="destructive"
      mutation={useDeleteCustomDhikr(dhikr.id)}
      confirmation={{ title: t('deletion.title', { title: dhikr.title }), message: t('deletion.message') }}
      successMessage={t('deletion.done')}
      onSuccess={onDeleted}
    />
  );
}

export function NewDhikrScreen(): ReactNode {
  return <DhikrForm />;
}

export function EditDhikrScreen(): ReactNode {
  const { t } = useTranslation('dhikr');
  const { dhikrId } = useLocalSearchParams<{ dhikrId: string }>();
  return (
    <QueryScreen query={useDhikrList()} title={t('form.editTitle')}>
      {(dhikrList) => (
        <DhikrEditor initialDhikr={dhikrList.filter(isCustomDhikr).find(({ id }) => id === dhikrId)} />
      )}
    </QueryScreen>
  );
}
