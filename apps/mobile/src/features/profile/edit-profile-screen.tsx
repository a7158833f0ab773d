import { fullNameSchema, programmeSchema, studentNumberSchema, type User } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useUser } from '../../runtime/runtime-context';
import { FormScreen } from '../../ui/form/form-containers';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { FullNameField, StudentNumberField } from '../auth/account-fields';
import { useUserMutation } from '../auth/current-user-queries';
import { ProfilePhotoEditor } from './profile-photo-editor';

const profileFormSchema = v.object({
  fullName: fullNameSchema,
  studentNumber: studentNumberSchema,
  programme: programmeSchema,
});

function ProfileForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['profile', 'auth', 'errors']);
  const isLinked = user.rosterLink === 'linked';
  const mutation = useUserMutation((body: v.InferOutput<typeof profileFormSchema>) => ({
    method: 'PATCH',
    path: '/me',
    body,
  }));
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: {
      fullName: user.fullName,
      studentNumber: user.studentNumber,
      programme: user.programme ?? '',
    },
    ruleMessages: { studentNumber: t('auth:studentNumberRule') },
  });
  const { control, setFocus } = form;
  return (
    <FormScreen title={t('edit')} form={form} mutation={mutation} successMessage={t('saved')}>
      <ProfilePhotoEditor user={user} />
      <FullNameField
        control={control}
        name="fullName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus(isLinked ? 'programme' : 'studentNumber')}
      />
      <StudentNumberField
        control={control}
        name="studentNumber"
        readOnly={isLinked}
        hint={isLinked ? t('errors:student_number_locked') : undefined}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('programme')}
      />
      <TextField
        control={control}
        name="programme"
        label={t('programme')}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  const user = useUser();
  return user ? <ProfileForm user={user} /> : <NotFoundScreen />;
}
