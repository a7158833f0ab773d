import { computeCollectionProgress, type CollectionId, type TasbihCounter } from '@campus/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Check from 'lucide-react-native/icons/check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mosque from 'lucide-react-native/icons/mosque';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const COLLECTION_ICONS: Record<CollectionId, LucideIcon> = {
  morning: Sunrise,
  evening: Sunset,
  'after-prayer': Mosque,
  'before-sleep': Bed,
  general: CircleDotDashed,
  ramadan: MoonStar,
};

interface CollectionTileProps {
  collectionId: CollectionId;
  counters: TasbihCounter[];
}

/** Takes half the width of a wrapping row. */
export function CollectionTile({ collectionId, counters }: CollectionTileProps): ReactNode {
  const { t } = useTranslation(['dhikr', 'common']);
  const { steps, completedStepCount, status } = computeCollectionProgress(collectionId, counters);
  const stepCounts = { value: completedStepCount, total: steps.length };
  const isComplete = status === 'complete';
  return (
    <Touchable
      onPress={() => router.navigate(`/worship/collections/${collectionId}`)}
      style={{ flexGrow: 1, flexBasis: '40%' }}
    >
      <Card style={{ flexGrow: 1 }}>
        <Row justify="space-between" isWrapping>
          <IconTile icon={COLLECTION_ICONS[collectionId]} />
          {isComplete ? (
            <StatusBadge icon={Check} tone="success" label={t('common:done')} />
          ) : (
            <Text variant="caption">{t('fraction', stepCounts)}</Text>
          )}
        </Row>
        <Column style={{ flexGrow: 1 }}>
          <Text variant="bodyStrong">{t(`collections.${collectionId}.title`)}</Text>
          <Text variant="caption">{t(`collections.${collectionId}.occasion`)}</Text>
        </Column>
        <ProgressBar
          fraction={isComplete ? 1 : completedStepCount / steps.length}
          label={t('stepsDone', stepCounts)}
        />
      </Card>
    </Touchable>
  );
}
