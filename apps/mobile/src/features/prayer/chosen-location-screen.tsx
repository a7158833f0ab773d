import type { ReactNode } from 'react';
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

export function ChosenLocationScreen(): ReactNode {
  const { t } = useTranslation('prayer');
  const hasCampusLocation = Boolean(useCampusPrayerSettings().data?.location);
  const saveMutation = useSaveChosenLocation();
  const clearMutation = useClearChosenLocation();
  return (
    <QueryScreen query={useSettingQuery(CHOSEN_LOCATION)} title={t('location.title')}>
      {(location) => (
        <LocationForm
          title={t('location.title')}
          savedLocation={location}
          utcOffsets={[]}
          mutation={saveMutation}
        >
          <Text variant="secondary">{`${t(hasCampusLocation ? 'location.awayHint' : 'location.hint')} ${t('location.privacy')}`}</Text>
          {location && (
            <MutationButton
              label={t(hasCampusLocation ? 'location.useCampus' : 'location.remove')}
              variant="secondary"
              mutation={clearMutation}
              successMessage={t('form.saved')}
              onSuccess={navigateBack}
            />
          )}
        </LocationForm>
      )}
    </QueryScreen>
  );
}
