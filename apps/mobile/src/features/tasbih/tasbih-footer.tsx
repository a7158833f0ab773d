import {
  computeTargetPercent,
  findUndoableCounter,
  getCurrentCount,
  sumCounts,
  type CounterKey,
} from '@campus/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { DEEP_COLORS } from '../../ui/tokens';
import { SaveFailureNotice } from './save-failure-notice';
import { useTasbihState, type TasbihData } from './tasbih-queries';

interface TargetProgressProps {
  label: string;
  count: number;
  /** 0 means no target, which hides the progress bar. */
  targetCount: number;
}

function TargetProgress({ label, count, targetCount }: TargetProgressProps): ReactNode {
  const { t } = useTranslation('dhikr');
  const { formatNumber } = useFormatters();
  const hasTarget = targetCount > 0;
  return (
    <Column gap={4}>
      <Row accessible gap={8}>
        <Text variant="secondary" style={{ flex: 1 }}>
          {label}
        </Text>
        <Text variant="secondaryStrong">
          {hasTarget ? t('fraction', { value: count, total: targetCount }) : formatNumber(count)}
        </Text>
        {hasTarget && (
          <Text variant="secondaryStrong" style={{ color: DEEP_COLORS.gold }}>
            {computeTargetPercent(count, targetCount)}%
          </Text>
        )}
      </Row>
      {hasTarget && <ProgressBar fraction={count / targetCount} label={label} color={DEEP_COLORS.gold} />}
    </Column>
  );
}

interface TasbihFooterProps {
  data: TasbihData;
  counterKey: CounterKey;
  onUndo: () => void;
}

export function TasbihFooter({ data: { store, targets }, counterKey, onUndo }: TasbihFooterProps): ReactNode {
  const { t } = useTranslation('tasbih');
  const { counts, counters } = useTasbihState(store);
  const { groupId, dhikrId } = counterKey;
  const dhikrTarget = targets.perDhikr[dhikrId];
  return (
    <Column gap={12}>
      <SaveFailureNotice store={store} />
      {dhikrTarget !== undefined && (
        <TargetProgress label={t('dhikrTotal')} count={counts[dhikrId] ?? 0} targetCount={dhikrTarget} />
      )}
      <TargetProgress label={t('dailyTotal')} count={sumCounts(counts)} targetCount={targets.dailyTotal} />
      <Row gap={12} style={{ paddingTop: 4 }}>
        <Button
          label={t('undo')}
          icon={Undo2}
          variant="secondary"
          isDisabled={!findUndoableCounter(counters, groupId)}
          onPress={onUndo}
          style={{ flex: 1 }}
        />
        <Button
          label={t('reset')}
          icon={RotateCcw}
          variant="secondary"
          isDisabled={getCurrentCount(counters, counterKey) === 0}
          onPress={() => store.resetCounter(counterKey)}
          style={{ flex: 1 }}
        />
      </Row>
    </Column>
  );
}
