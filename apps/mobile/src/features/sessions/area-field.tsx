import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../ui/form/select-field';
import type { FormBinding } from '../../ui/form/text-field';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Skeleton } from '../../ui/skeleton';
import { useAreas } from '../areas/area-queries';

export function AreaField<Values extends FieldValues>(
  props: Omit<FormBinding<Values>, 'label'> & { isDisabled?: boolean },
): ReactNode {
  const { t } = useTranslation('sessions');
  const selectedId: string = useWatch({ control: props.control, name: props.name });
  return (
    <QueryContent query={useAreas()} skeleton={<Skeleton height={80} />}>
      {(areas) => {
        const options = areas
          .filter((area) => area.active || area.id === selectedId)
          .map((area) => ({ value: area.id, label: area.name }));
        if (options.length > 0) return <SelectField {...props} label={t('area')} options={options} />;
        return (
          <Notice
            icon={MapPin}
            tone="warning"
            title={t('noAreas.title')}
            message={t('noAreas.message')}
            action={{ label: t('noAreas.action'), onPress: () => router.navigate('/admin/areas/new') }}
          />
        );
      }}
    </QueryContent>
  );
}
