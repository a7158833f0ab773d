import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { RADII } from '../../ui/tokens';
import { STATUS_APPEARANCES } from './attendance-status-badge';
import { CheckInFacts } from './check-in-facts';
import { CheckInPhoto } from './check-in-photo';
import { useCheckIn } from './check-in-queries';
import { useStatusExplanation } from './use-status-explanation';

export function CheckInDetailScreen(): ReactNode {
  const { t } = useTranslation('attendance');
  const { checkInId } = useLocalSearchParams<{ checkInId: string }>();
  const query = useCheckIn(checkInId);
  const explainStatus = useStatusExplanation();
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen title={t('detail.title')}>
      <QueryContent query={query}>
        {(checkIn) =>
          checkIn && (
            <>
              <Notice
                {...STATUS_APPEARANCES[checkIn.status]}
                title={t(`status.${checkIn.status}`)}
                message={explainStatus(checkIn)}
              />
              <CheckInPhoto
                checkIn={checkIn}
                size="photo"
                style={{ aspectRatio: 3 / 4, borderRadius: RADII.card }}
              />
              <CheckInFacts checkIn={checkIn} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
