import { MAX_ACCURACY_M, SECOND_MS, type Area, type LocationFix } from '@campus/domain';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../device/use-now';
import { useFormatters } from '../../i18n/use-formatters';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { LOCATION_TIMEOUT_MS } from './acquire-fix';
import type { LocationFailure } from './check-in-flow';
import { computeDisplayedDistanceM, LocatingGraphic, PositionGraphic } from './position-graphic';

/** `startedAtMs` is undefined while the permission prompt is open. */
export function LocatingMessage({
  startedAtMs,
  hasPhoto,
}: {
  startedAtMs?: number;
  hasPhoto?: boolean;
}): ReactNode {
  const { t } = useTranslation('checkIn');
  const nowMs = useNowMs(SECOND_MS);
  const elapsedMs = Math.max(nowMs - (startedAtMs ?? nowMs), 0);
  const seconds = Math.max(Math.ceil((LOCATION_TIMEOUT_MS - elapsedMs) / SECOND_MS), 1);
  return (
    <StateMessage
      graphic={<LocatingGraphic />}
      title={t('locating.title')}
      message={t(hasPhoto ? 'locating.keepingPhoto' : 'locating.message', { seconds })}
    />
  );
}

interface LocationFailureMessageProps {
  area: Area;
  failure: LocationFailure;
  fix: LocationFix | null;
}

export function LocationFailureMessage({ area, failure, fix }: LocationFailureMessageProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDistance } = useFormatters();
  if (failure === 'mock_location') {
    return (
      <StateMessage
        graphic={<IconEmblem icon={ShieldAlert} tone="danger" />}
        title={t('mocked.title')}
        message={t('mocked.message')}
      />
    );
  }
  if (failure === 'outside_area' && fix) {
    const distance = formatDistance(computeDisplayedDistanceM(area, fix));
    return (
      <StateMessage
        graphic={<PositionGraphic area={area} fix={fix} />}
        title={t('outside.title')}
        message={t('outside.message', { distance, area: area.name, radius: formatDistance(area.radiusM) })}
      />
    );
  }
  return (
    <StateMessage
      graphic={<IconEmblem icon={SatelliteDish} tone="warning" />}
      title={t('inaccurate.title')}
      message={t('inaccurate.message', { limit: formatDistance(MAX_ACCURACY_M) })}
    />
  );
}
