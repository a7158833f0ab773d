import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../ui/grouped-list';
import { Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { RADII } from '../../ui/tokens';
import { CheckInTile } from './check-in-tile';
import { useSessionCheckIns } from './review-queries';
import { ReviewSheet } from './review-sheet';

const COLUMN_COUNT = 2;

export function CheckInGrid({ sessionId, header }: { sessionId: string; header: ReactNode }): ReactNode {
  const { t } = useTranslation('reviews');
  const checkIns = useSessionCheckIns(sessionId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedCheckIn = checkIns.data?.find(({ id }) => id === selectedId);
  return (
    <>
      <QueryList
        query={checkIns}
        columnCount={COLUMN_COUNT}
        header={header}
        getKey={(checkIn) => checkIn.id}
        renderItem={(checkIn) => <CheckInTile checkIn={checkIn} onPress={() => setSelectedId(checkIn.id)} />}
        skeleton={
          <Row justify="space-between">
            <Skeleton width="48%" height={220} radius={RADII.card} />
            <Skeleton width="48%" height={220} radius={RADII.card} />
          </Row>
        }
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={Images} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {selectedCheckIn && <ReviewSheet checkIn={selectedCheckIn} onClose={() => setSelectedId(null)} />}
    </>
  );
}
