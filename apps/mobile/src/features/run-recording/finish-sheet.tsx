import { getMovingSeconds, isShortRun, type ActiveRun } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { MutationButton } from '../../ui/mutation-button';
import { navigateBack } from '../../ui/navigate-back';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { RunStatistics } from '../runs/run-statistics';
import { useRunRecorder } from './active-run-queries';

export function FinishSheet({ run, onClose }: { run: ActiveRun; onClose: () => void }): ReactNode {
  const { t } = useTranslation('runRecording');
  const { haptics } = useDevice();
  const recorder = useRunRecorder();
  const isShort = isShortRun(run);

  const save = useMutation({
    mutationFn: () => recorder.finishRun(),
    onSuccess(runId) {
      haptics.playHaptic('success');
      showToast('success', t('finishSheet.saved'));
      router.replace(`/run/${runId}`);
    },
  });
  const discard = useMutation({ mutationFn: () => recorder.discardRun(), onSuccess: navigateBack });

  return (
    <Sheet
      title={t(isShort ? 'finishSheet.shortTitle' : 'finishSheet.title')}
      onClose={onClose}
      footer={
        <>
          <MutationButton mutation={save} label={t('finishSheet.save')} />
          <MutationButton
            mutation={discard}
            label={t('discard.action')}
            variant="destructive"
            confirmation={isShort ? undefined : { title: t('discard.title'), message: t('discard.message') }}
          />
          {/* This button is last so that it, and not Save or Discard, receives a double tap on Finish. */}
          <Button label={t('finishSheet.cancel')} variant="plain" onPress={onClose} />
        </>
      }
    >
      {isShort && <Text color="textSecondary">{t('finishSheet.shortMessage')}</Text>}
      <Card>
        <RunStatistics
          totals={{ distanceM: run.distanceM, movingSeconds: getMovingSeconds(run) }}
          distanceVariant="numberLarge"
        />
      </Card>
    </Sheet>
  );
}
