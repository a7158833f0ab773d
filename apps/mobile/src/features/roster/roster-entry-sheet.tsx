import { emailSchema, rosterEntryInputSchema, type RosterEntry } from '@campus/domain';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FieldPair } from '../../ui/form/field-pair';
import { FormSheet } from '../../ui/form/form-containers';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { MutationButton } from '../../ui/mutation-button';
import { Notice } from '../../ui/notice';
import { EmailField, FullNameField, StudentNumberField } from '../auth/account-fields';
import { useDeleteRosterEntry, useSaveRosterEntry, useUnlinkRosterEntry } from './roster-queries';

const entryFormSchema = v.object({
  ...rosterEntryInputSchema.entries,
  email: v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(emailSchema),
  ),
});

function EntryActions({ entry, onDone }: { entry: RosterEntry; onDone: () => void }): ReactNode {
  const { t } = useTranslation('roster');
  const unlinking = useUnlinkRosterEntry(entry.id);
  const deletion = useDeleteRosterEntry(entry.id);
  return (
    <>
      {entry.accountEmail !== null && (
        <>
          <Notice icon={Link} tone="success" message={t('linkedTo', { email: entry.accountEmail })} />
          <MutationButton
            label={t('unlink.action')}
            variant="secondary"
            mutation={unlinking}
            confirmation={{ title: t('unlink.title'), message: t('unlink.message') }}
            successMessage={t('unlink.done')}
            onSuccess={onDone}
          />
        </>
      )}
      <MutationButton
        label={t('deletion.action')}
        variant="destructive"
        mutation={deletion}
        confirmation={{
          title: t('deletion.title', { name: entry.fullName }),
          message: t('deletion.message'),
        }}
        successMessage={t('deletion.done')}
        onSuccess={onDone}
      />
    </>
  );
}

export function RosterEntrySheet({
  entry,
  onClose,
}: {
  entry?: RosterEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['roster', 'auth']);
  const form = useSchemaForm({
    schema: entryFormSchema,
    defaultValues: { fullName: '', studentNumber: '', classGroup: '', ...entry, email: entry?.email ?? '' },
    ruleMessages: { email: t('auth:emailRule'), studentNumber: t('auth:studentNumberRule') },
  });
  const { control, setFocus } = form;
  return (
    <FormSheet
      title={t(entry ? 'editEntry' : 'newEntry')}
      form={form}
      mutation={useSaveRosterEntry(entry?.id)}
      successMessage={t('saved')}
      onClose={onClose}
    >
      <FullNameField
        control={control}
        name="fullName"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('studentNumber')}
      />
      <FieldPair>
        <StudentNumberField
          control={control}
          name="studentNumber"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('classGroup')}
        />
        <TextField
          control={control}
          name="classGroup"
          label={t('classGroup')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('email')}
        />
      </FieldPair>
      <EmailField
        control={control}
        name="email"
        hint={t('emailHint')}
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
      />
      {entry && <EntryActions entry={entry} onDone={onClose} />}
    </FormSheet>
  );
}
