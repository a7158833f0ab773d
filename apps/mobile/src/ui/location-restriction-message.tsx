import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-context';
import type { LocationRestriction } from '../device/location-service';
import { IconEmblem, StateMessage } from './state-message';

const ICONS = { denied: MapPinOff, approximate: Radar, disabled: LocateOff };

interface LocationRestrictionMessageProps {
  restriction: LocationRestriction;
  /** One sentence that says why the feature needs the location. */
  purpose: string;
}

export function LocationRestrictionMessage({
  restriction,
  purpose,
}: LocationRestrictionMessageProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  return (
    <StateMessage
      graphic={<IconEmblem icon={ICONS[restriction]} />}
      title={t(`locationRestriction.${restriction}.title`)}
      message={`${purpose} ${t(`locationRestriction.${restriction}.remedy`)}`}
      action={{
        label: t('openSettings'),
        variant: 'primary',
        onPress: () => void location.openSettings(restriction),
      }}
    />
  );
}
