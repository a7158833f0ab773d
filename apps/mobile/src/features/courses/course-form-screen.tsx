import { courseInputSchema, lateAfterMinutesSchema, type Course } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FieldPair } from '../../ui/form/field-pair';
import { FormExitButton, FormScreen } from '../../ui/form/form-containers';
import { createOptionalIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { navigateBack } from '../../ui/navigate-back';
import type { Option } from '../../ui/option-sheet';
import { QueryScreen } from '../../ui/query-screen';
import { MissingTermScreen } from '../terms/missing-term-screen';
import { useTerms } from '../terms/term-queries';
import { useCourse, useDeleteCourse, useSaveCourse } from './course-queries';

const courseFormSchema = v.object({
  ...courseInputSchema.entries,
  lateAfterMinutes: createOptionalIntegerTextSchema(lateAfterMinutesSchema),
});

function DeleteCourseButton({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <FormExitButton
      label={t('deletion.action')}
      variant="destructive"
      mutation={useDeleteCourse(course.id)}
      confirmation={{ title: t('deletion.title', { name: course.name }), message: t('deletion.message') }}
      successMessage={t('deletion.done')}
      onSuccess={() => router.dismissTo('/admin/courses')}
    />
  );
}

function CourseForm({ course, termOptions }: { course?: Course; termOptions: Option<string>[] }): ReactNode {
  const { t } = useTranslation('courses');
  const form = useSchemaForm({
    schema: courseFormSchema,
    defaultValues: {
      termId: termOptions[0]?.value ?? '',
      name: '',
      code: '',
      classGroup: '',
      ...course,
      lateAfterMinutes: String(course?.lateAfterMinutes ?? ''),
    },
  });
  const { control, setFocus } = form;
  return (
    <FormScreen
      title={t(course ? 'editCourse' : 'newCourse')}
      form={form}
      mutation={useSaveCourse(course?.id)}
      successMessage={t('saved')}
      onSaved={({ id }) => (course ? navigateBack() : router.replace(`/admin/courses/${id}?view=setup`))}
    >
      <SelectField
        control={control}
        name="termId"
        label={t('term')}
        options={termOptions}
        isDisabled={course !== undefined}
      />
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('code')}
      />
      <FieldPair>
        <TextField
          control={control}
          name="code"
          label={t('code')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('classGroup')}
        />
        <TextField
          control={control}
          name="classGroup"
          label={t('classGroup')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FieldPair>
      <NumberField
        control={control}
        name="lateAfterMinutes"
        label={t('lateAfter')}
        hint={t('lateAfterHint')}
        unit={t('minutesUnit')}
      />
      {course && <DeleteCourseButton course={course} />}
    </FormScreen>
  );
}

export function NewCourseScreen(): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <QueryScreen query={useTerms()} title={t('newCourse')}>
      {(terms) =>
        terms.length > 0 ? (
          <CourseForm termOptions={terms.map((term) => ({ value: term.id, label: term.name }))} />
        ) : (
          <MissingTermScreen title={t('newCourse')} />
        )
      }
    </QueryScreen>
  );
}

export function EditCourseScreen(): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return (
    <QueryScreen query={useCourse(courseId)}>
      {(course) => (
        <CourseForm course={course} termOptions={[{ value: course.termId, label: course.termName }]} />
      )}
    </QueryScreen>
  );
}
