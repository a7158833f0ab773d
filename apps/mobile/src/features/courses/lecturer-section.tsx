import type { Course } from '@campus/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { useDebouncedSearch } from '../../ui/form/use-debounced-search';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { SearchSheet } from '../../ui/search-sheet';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';
import { useUsers } from '../users/user-queries';
import { UserRow } from '../users/user-row';
import { useSetLecturer } from './course-queries';

function AddLecturerSheet({ courseId, onClose }: { courseId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['courses', 'users']);
  const { search, searchProps } = useDebouncedSearch();
  const { mutate: addLecturer, error } = useSetLecturer(courseId, true);

  function reportSuccess(): void {
    showToast('success', t('lecturers.added'));
    onClose();
  }

  return (
    <SearchSheet
      title={t('lecturers.add')}
      searchProps={{ ...searchProps, label: t('users:search') }}
      results={useUsers(search)}
      renderResult={(user) => (
        <UserRow
          key={user.id}
          user={user}
          onPress={() => addLecturer(user.id, { onSuccess: reportSuccess })}
        />
      )}
      footer={error && <ErrorNotice error={error} />}
      onClose={onClose}
    />
  );
}

export function LecturerSection({ course, isEditable }: { course: Course; isEditable: boolean }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const requestConfirmation = useConfirmation();
  const removal = useSetLecturer(course.id, false);
  const [isAdding, setIsAdding] = useState(false);

  function renderLecturer({ id, fullName }: Course['lecturers'][number]): ReactNode {
    const label = t('lecturers.remove', { name: fullName });
    const confirmRemoval = (): void =>
      requestConfirmation(
        { title: `${label}?`, message: t('lecturers.removalMessage'), confirmLabel: t('common:remove') },
        () => removal.mutate(id),
      );
    return (
      <ListRow
        key={id}
        leading={<Avatar fullName={fullName} />}
        title={fullName}
        trailing={isEditable && <IconButton icon={X} label={label} onPress={confirmRemoval} />}
      />
    );
  }

  return (
    <Section
      title={t('lecturers.title')}
      action={
        isEditable
          ? {
              label: t('common:add'),
              'aria-label': t('lecturers.add'),
              icon: Plus,
              onPress: () => setIsAdding(true),
            }
          : undefined
      }
    >
      <ErrorNotice error={removal.error} />
      {course.lecturers.length > 0 ? (
        <ListGroup>{course.lecturers.map(renderLecturer)}</ListGroup>
      ) : (
        <Text color="textSecondary">{t('lecturers.none')}</Text>
      )}
      {isAdding && <AddLecturerSheet courseId={course.id} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
