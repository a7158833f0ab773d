import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/form/search-field';
import { useDebouncedSearch } from '../../ui/form/use-debounced-search';
import { GroupedList } from '../../ui/grouped-list';
import { IconButton } from '../../ui/icon-button';
import { LinkRow } from '../../ui/menu-row';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { useCourses } from './course-queries';

export function CourseListScreen(): ReactNode {
  const { t } = useTranslation('courses');
  const { search, searchProps } = useDebouncedSearch();
  const isAdmin = useUser()?.isAdmin;
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        isAdmin && (
          <IconButton
            icon={Plus}
            label={t('newCourse')}
            onPress={() => router.navigate('/admin/courses/new')}
          />
        )
      }
      footer={
        isAdmin && (
          <Button
            label={t('import')}
            icon={FileUp}
            onPress={() => router.navigate('/admin/imports/timetable')}
          />
        )
      }
    >
      <GroupedList
        query={useCourses(search)}
        header={<SearchField label={t('search')} {...searchProps} />}
        getKey={(course) => course.id}
        getGroupTitle={(course) => course.termName}
        renderItem={({ id, name, code, classGroup }) => (
          <LinkRow
            icon={BookOpen}
            title={name}
            subtitle={`${code} · ${classGroup}`}
            href={`/admin/courses/${id}`}
          />
        )}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={BookOpen} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
