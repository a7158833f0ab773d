import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../ui/query-screen';
import { LocationForm } from './location-form';
import { useAdminPrayerSettings, useSaveCampusLocation } from './prayer-queries';

export function CampusLocationScreen(): ReactNode {
  const { t } = useTranslation('prayer');
  const mutation = useSaveCampusLocation();
  return (
    <QueryScreen query={useAdminPrayerSettings()} title={t('admin.location')}>
      {({ location, utcOffsets }) => (
        <LocationForm
          title={t('admin.location')}
          savedLocation={location}
          utcOffsets={utcOffsets}
          mutation={mutation}
        />
      )}
    </QueryScreen>
  );
}
