import { getMovingSeconds, SECOND_MS, type ActiveRun } from '@campus/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../device/use-now';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { GUTTER, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useRunFormatters } from '../runs/use-run-formatters';
import { useActiveRun } from './active-run-queries';
import { RUN_STATUS_APPEARANCES } from './run-status-appearances';

function ActiveRunBanner({ run }: { run: ActiveRun }): ReactNode {
  const { t } = useTranslation('runRecording');
  const { colors } = useTheme();
  const { formatTotals } = useRunFormatters();
  const movingSeconds = getMovingSeconds(run, useNowMs(SECOND_MS));
  const { icon: Icon } = RUN_STATUS_APPEARANCES[run.status];
  return (
    <Touchable
      onPress={() => router.navigate('/run/record')}
      style={[styles.banner, { backgroundColor: colors.run }]}
    >
      <Icon size={18} color={colors.onAccent} />
      <Row flex={1} justify="space-between" isWrapping>
        <Text variant="secondaryStrong" color="onAccent">
          {t(`status.${run.status}`)}
        </Text>
        <Text variant="secondaryStrong" color="onAccent" style={styles.totals}>
          {formatTotals({ distanceM: run.distanceM, movingSeconds })}
        </Text>
      </Row>
      <ChevronRight size={18} color={colors.onAccent} />
    </Touchable>
  );
}

/** Renders nothing unless a run is active. */
export function RecordingBanner(): ReactNode {
  const { data: run } = useActiveRun();
  return run ? <ActiveRunBanner run={run} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
  },
  totals: { fontVariant: ['tabular-nums'] },
});
