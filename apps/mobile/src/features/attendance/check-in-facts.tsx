import type { CheckIn } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ListGroup } from '../../ui/list-group';
import { DetailRow } from '../../ui/list-row';

export function CheckInFacts({
  checkIn,
}: {
  checkIn: Pick<CheckIn, 'areaName' | 'takenAt' | 'distanceM' | 'radiusM' | 'accuracyM'>;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDateTime, formatDistance } = useFormatters();
  return (
    <ListGroup>
      <DetailRow label={t('detail.area')} value={checkIn.areaName} />
      <DetailRow label={t('detail.time')} value={formatDateTime(checkIn.takenAt)} />
      <DetailRow
        label={t('detail.distance')}
        value={t('detail.distanceValue', {
          distance: formatDistance(checkIn.distanceM),
          radius: formatDistance(checkIn.radiusM),
        })}
      />
      <DetailRow label={t('detail.accuracy')} value={`±${formatDistance(checkIn.accuracyM)}`} />
    </ListGroup>
  );
}
