import {
  computeCollectionProgress,
  getBundledDhikr,
  type CollectionId,
  type StepProgress,
} from '@campus/domain';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { GUTTER } from '../../ui/tokens';
import { useTasbihState, useTasbihStore } from '../tasbih/tasbih-queries';
import type { TasbihStore } from '../tasbih/tasbih-store';
import { DhikrCard } from './dhikr-card';
import { ReadingSettingsButton } from './reading-settings-button';
import { StepIndicator } from './step-indicator';
import { useCollectionId } from './use-collection-id';

function StepCard({ step, onPress }: { step: StepProgress; onPress: () => void }): ReactNode {
  const { t } = useTranslation('dhikr');
  return (
    <DhikrCard
      dhikr={getBundledDhikr(step.dhikrId, useLanguage())}
      caption={step.restriction && t(`restrictions.${step.restriction}`)}
      requiredCount={step.count}
      currentCount={step.currentCount}
      onPress={onPress}
    />
  );
}

function CollectionSteps({
  collectionId,
  store,
}: {
  collectionId: CollectionId;
  store: TasbihStore;
}): ReactNode {
  const { t } = useTranslation('dhikr');
  const progress = computeCollectionProgress(collectionId, useTasbihState(store).counters);
  const { steps, completedStepCount, status } = progress;
  const tasbihPath = `/worship/collections/${collectionId}/recite`;

  function startReciting(): void {
    if (status === 'complete') store.resetGroup(collectionId);
    router.navigate(tasbihPath);
  }

  return (
    <Screen
      title={t(`collections.${collectionId}.title`)}
      subtitle={t('stepsDone', { value: completedStepCount, total: steps.length })}
      actions={<ReadingSettingsButton />}
      banner={<StepIndicator progress={progress} />}
      isScrollable={false}
      footer={
        <Button
          label={t(`recite.${status}`)}
          icon={status === 'complete' ? RotateCcw : Play}
          onPress={startReciting}
        />
      }
    >
      <FlatList
        data={steps}
        keyExtractor={(step) => step.dhikrId}
        renderItem={({ item: step }) => (
          <StepCard step={step} onPress={() => router.navigate(`${tasbihPath}?dhikrId=${step.dhikrId}`)} />
        )}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 4 }}
      />
    </Screen>
  );
}

export function CollectionScreen(): ReactNode {
  const collectionId = useCollectionId();
  const storeQuery = useTasbihStore();
  if (!collectionId) return <NotFoundScreen />;
  return (
    <QueryScreen query={storeQuery}>
      {(store) => <CollectionSteps collectionId={collectionId} store={store} />}
    </QueryScreen>
  );
}
