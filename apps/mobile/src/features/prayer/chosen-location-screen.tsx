import type { PrayerLocation } from '@campus/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingQuery } from '../../runtime/use-local-setting';
import { MutationButton } from '../../ui/mutation-button';
import { navigateBack } from '../../ui/navigate-back';
import { QueryScreen } from '../../ui/query-screen';
import { Text } from '../../ui/text';
import { LocationForm } from './location-form';
import {
  CHOSEN_LOCATION,
  useCampusPrayerSettings,
  useClearChosenLocation,
  useSaveChosenLocation,
} from './prayer-queries';

function ChosenLocationForm({ location }: { location: PrayerLocation | null }): ReactNode {
  const { t } = useTranslation('prayer');
  const hasCampusLocation = Boolean(useCampusPrayerSettings().data?.location);
  const clearMutation = useClearChosenLocation();
  // `location` becomes null before the write ends, and an unmounted MutationButton would not report its result.
  const [isClearable] = useState(location !== null);
  return (
    <LocationForm
      title={t('location.title')}
      savedLocation={location}
      utcOffsets={[]}
      mutation={useSaveChosenLocation()}
    >
      <Text variant="secondary">
        {t(hasCampusLocation ? 'location.awayHint' : 'location.hint')} {t('location.privacy')}
      </Text>
      {isClearable && (
        <MutationButton
          label={t(hasCampusLocation ? 'location.useCampus' : 'location.remove')}
          variant="secondary"
          mutation={clearMutation}
          successMessage={t('form.saved')}
          onSuccess={navigateBack}
        />
      )}
    </LocationForm>
  );
}

export function ChosenLocationScreen(): ReactNode {
  const { t } = useTranslation('prayer');
  return (
    <QueryScreen query={useSettingQuery(CHOSEN_LOCATION)} title={t('location.title')}>
      {(location) => <ChosenLocationForm location={location} />}
    </QueryScreen>
  );
}
