import {
  getBundledDhikr,
  type CollectionId,
  type CollectionProgress,
  type StepProgress,
} from '@campus/domain';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { StatusBadge } from '../../ui/status-badge';
import { DEEP_COLORS, GUTTER } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { StepIndicator } from '../dhikr/step-indicator';
import { TapArea } from './tap-area';
import { TasbihFooter } from './tasbih-footer';
import { TasbihFrame } from './tasbih-frame';
import type { TasbihData } from './tasbih-queries';

interface StepTasbihProps {
  collectionId: CollectionId;
  data: TasbihData;
  progress: CollectionProgress;
  step: StepProgress;
  onChooseStep: (dhikrId: string) => void;
  onUndo: () => void;
  onTap: () => void;
}

/** The tasbih for one step of a collection. */
export function StepTasbih({
  collectionId,
  data,
  progress,
  step,
  onChooseStep,
  onUndo,
  onTap,
}: StepTasbihProps): ReactNode {
  const { t } = useTranslation(['tasbih', 'dhikr']);
  const dhikr = getBundledDhikr(step.dhikrId, useLanguage());
  const position = t('stepPosition', {
    collection: t(`dhikr:collections.${collectionId}.title`),
    value: step.index + 1,
    total: progress.steps.length,
  });
  useAnnouncement(`${dhikr.title}. ${position}`);

  function renderStepButton(icon: LucideIcon, label: string, otherStep: StepProgress | undefined): ReactNode {
    return (
      <IconButton
        icon={icon}
        label={label}
        isTinted
        isDisabled={!otherStep}
        onPress={() => otherStep && onChooseStep(otherStep.dhikrId)}
      />
    );
  }

  return (
    <TasbihFrame
      title={position}
      subtitle={dhikr.title}
      banner={
        <StepIndicator progress={progress} currentIndex={step.index} completedColor={DEEP_COLORS.gold} />
      }
      footer={
        <TasbihFooter data={data} counterKey={{ groupId: collectionId, dhikrId: dhikr.id }} onUndo={onUndo} />
      }
    >
      {step.restriction && (
        <Row justify="center" isWrapping style={{ paddingHorizontal: GUTTER }}>
          <StatusBadge icon={Clock} tone="warning" label={t(`dhikr:restrictions.${step.restriction}`)} />
          {progress.status === 'complete' && (
            <Button label={t('finish')} variant="plain" isCompact onPress={navigateBack} />
          )}
        </Row>
      )}
      <TapArea
        dhikr={dhikr}
        count={step.currentCount}
        roundSize={step.count}
        onTap={onTap}
        controls={
          <>
            {renderStepButton(ChevronLeft, t('previousStep'), progress.steps[step.index - 1])}
            {renderStepButton(ChevronRight, t('nextStep'), progress.steps[step.index + 1])}
          </>
        }
      />
    </TasbihFrame>
  );
}
