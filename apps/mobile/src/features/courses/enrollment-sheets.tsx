import { enrollmentChangeSchema, type RosterEntry } from '@campus/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormSheet } from '../../ui/form/form-containers';
import { useDebouncedSearch } from '../../ui/form/use-debounced-search';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { SearchSheet } from '../../ui/search-sheet';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import { RosterEntryRow } from '../roster/roster-entry-row';
import { useRoster } from '../roster/roster-queries';
import { useChangeEnrollment } from './course-queries';

interface EnrollmentSheetProps {
  courseId: string;
  rosterEntryId: string;
  fullName: string;
  isEnrolled: boolean;
  onSaved: () => void;
  onClose: () => void;
}

export function EnrollmentSheet({
  courseId,
  rosterEntryId,
  fullName,
  isEnrolled,
  ...handlers
}: EnrollmentSheetProps): ReactNode {
  const { t } = useTranslation('courses');
  const { today } = useCampusTime();
  const form = useSchemaForm({
    schema: enrollmentChangeSchema,
    defaultValues: { rosterEntryId, isEnrolled, fromDate: today },
  });
  return (
    <FormSheet
      {...handlers}
      title={t(isEnrolled ? 'enrollment.add' : 'enrollment.remove')}
      subtitle={fullName}
      form={form}
      mutation={useChangeEnrollment(courseId)}
      successMessage={t('enrollment.saved')}
    >
      <DateTimeField
        control={form.control}
        name="fromDate"
        mode="date"
        label={t('enrollment.fromDate')}
        hint={t('enrollment.hint')}
      />
    </FormSheet>
  );
}

export function AddStudentSheet({
  courseId,
  onClose,
}: Pick<EnrollmentSheetProps, 'courseId' | 'onClose'>): ReactNode {
  const { t } = useTranslation(['courses', 'roster']);
  const { search, searchProps } = useDebouncedSearch();
  const [selectedEntry, setSelectedEntry] = useState<RosterEntry | null>(null);
  return (
    <SearchSheet
      title={t('enrollment.add')}
      searchProps={{ ...searchProps, label: t('roster:search') }}
      results={useRoster(search)}
      renderResult={(entry) => (
        <RosterEntryRow key={entry.id} entry={entry} onPress={() => setSelectedEntry(entry)} />
      )}
      onClose={onClose}
    >
      {selectedEntry && (
        <EnrollmentSheet
          courseId={courseId}
          rosterEntryId={selectedEntry.id}
          fullName={selectedEntry.fullName}
          isEnrolled
          onSaved={onClose}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </SearchSheet>
  );
}
