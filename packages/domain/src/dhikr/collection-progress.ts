import { COLLECTION_STEPS, type CollectionId, type CollectionStep } from './collections.ts';
import { findLatestCounter, getCurrentCount, type TasbihCounter } from './tasbih-state.ts';

export interface StepProgress extends CollectionStep {
  index: number;
  currentCount: number;
  isComplete: boolean;
}

export interface CollectionProgress {
  steps: StepProgress[];
  completedStepCount: number;
  /** A step with a `restriction` is not required for `complete`. */
  status: 'unstarted' | 'started' | 'complete';
  /** The step to recite now, or undefined when none remains. */
  nextStep: StepProgress | undefined;
}

export function computeCollectionProgress(
  collectionId: CollectionId,
  counters: TasbihCounter[],
): CollectionProgress {
  const steps = COLLECTION_STEPS[collectionId].map((step, index) => {
    const currentCount = getCurrentCount(counters, { groupId: collectionId, dhikrId: step.dhikrId });
    return { ...step, index, currentCount, isComplete: currentCount >= step.count };
  });
  const remainingSteps = steps.filter((step) => !step.isComplete);
  const firstRequiredStep = remainingSteps.find((step) => !step.restriction);
  const latestDhikrId = findLatestCounter(counters, collectionId)?.dhikrId;
  const latestIndex = steps.findIndex((step) => step.dhikrId === latestDhikrId);
  const incompleteStatus = steps.some((step) => step.currentCount > 0) ? 'started' : 'unstarted';

  return {
    steps,
    completedStepCount: steps.length - remainingSteps.length,
    status: firstRequiredStep ? incompleteStatus : 'complete',
    nextStep: remainingSteps.find((step) => step.index >= latestIndex) ?? firstRequiredStep,
  };
}
