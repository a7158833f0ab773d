import { computeCollectionProgress, type CollectionId } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryScreen } from '../../ui/query-screen';
import { useCollectionId } from '../dhikr/use-collection-id';
import { CollectionCompletion } from './collection-completion';
import { StepTasbih } from './step-tasbih';
import { useTasbihData, useTasbihState, type TasbihData } from './tasbih-queries';
import { useTapHandler } from './use-tap-handler';

function CollectionTasbih({
  collectionId,
  data,
}: {
  collectionId: CollectionId;
  data: TasbihData;
}): ReactNode {
  const { dhikrId: initialDhikrId } = useLocalSearchParams<{ dhikrId?: string }>();
  // A step that the user chose is shown until the next tap or undo. From then on, the counters select the step.
  const [chosenDhikrId, setChosenDhikrId] = useState(initialDhikrId);
  const progress = computeCollectionProgress(collectionId, useTasbihState(data.store).counters);
  const step = progress.steps.find(({ dhikrId }) => dhikrId === chosenDhikrId) ?? progress.nextStep;
  const handleTap = useTapHandler(data);

  function undoTap(): void {
    setChosenDhikrId(undefined);
    data.store.undoTap(collectionId);
  }

  if (!step) return <CollectionCompletion collectionId={collectionId} store={data.store} onUndo={undoTap} />;
  return (
    <StepTasbih
      collectionId={collectionId}
      data={data}
      progress={progress}
      step={step}
      onChooseStep={setChosenDhikrId}
      onUndo={undoTap}
      onTap={() => {
        setChosenDhikrId(undefined);
        handleTap({ groupId: collectionId, dhikrId: step.dhikrId }, step.count);
      }}
    />
  );
}

export function CollectionTasbihScreen(): ReactNode {
  const collectionId = useCollectionId();
  const dataQuery = useTasbihData();
  if (!collectionId) return <NotFoundScreen />;
  return (
    <QueryScreen query={dataQuery}>
      {(data) => <CollectionTasbih collectionId={collectionId} data={data} />}
    </QueryScreen>
  );
}
