import type { ActiveRun } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { MutationButton } from '../../ui/mutation-button';
import { useRunRecorder } from './active-run-queries';
import { FinishSheet } from './finish-sheet';

interface RecordingControlsProps {
  run: ActiveRun | null;
  isStarting: boolean;
  /** Handles both Start and Resume. */
  onStart: () => void;
}

/** Finish appears only while the run is paused and then asks, so that a stray touch cannot end the run. */
export function RecordingControls({ run, isStarting, onStart }: RecordingControlsProps): ReactNode {
  const { t } = useTranslation('runRecording');
  const { haptics } = useDevice();
  const recorder = useRunRecorder();
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const pause = useMutation({
    mutationFn: () => recorder.pauseRun(),
    onSuccess: () => haptics.playHaptic('strong'),
  });

  if (run?.status === 'recording') {
    return <MutationButton mutation={pause} label={t('pause')} icon={Pause} style={styles.button} />;
  }
  return (
    <>
      <Row gap={12} isWrapping>
        <Button
          label={t(run ? 'resume' : 'start')}
          icon={Play}
          isBusy={isStarting}
          onPress={onStart}
          style={styles.button}
        />
        {run && (
          <Button
            label={t('finish')}
            icon={Flag}
            variant="secondary"
            isDisabled={isStarting}
            onPress={() => setIsFinishSheetOpen(true)}
            style={styles.button}
          />
        )}
      </Row>
      {run && isFinishSheetOpen && <FinishSheet run={run} onClose={() => setIsFinishSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 60 },
});
