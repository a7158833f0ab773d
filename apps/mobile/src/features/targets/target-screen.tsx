import { DAILY_TARGET_ID } from '@campus/domain';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTasbihData, useTasbihState, type TasbihData } from '../tasbih/tasbih-queries';
import { DhikrTargetSection } from './dhikr-target-section';
import { TargetSheet, type EditedTarget } from './target-sheet';
import { TodayCard } from './today-card';
import { WeekChart } from './week-chart';

function TargetOverview({ store, targets: { dailyTotal, perDhikr }, dhikrList }: TasbihData): ReactNode {
  const { t } = useTranslation('targets');
  const { sync } = useUserScope();
  const today = useTasbihState(store);
  const [editedTarget, setEditedTarget] = useState<EditedTarget | null>(null);
  const hasTarget = dailyTotal > 0;

  function editDailyTarget(): void {
    setEditedTarget({ title: t('daily.title'), targetId: DAILY_TARGET_ID, savedCount: dailyTotal });
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={sync.synchronize}
      footer={
        <Button label={t(hasTarget ? 'daily.change' : 'daily.set')} icon={Target} onPress={editDailyTarget} />
      }
    >
      <Column gap={12}>
        <TodayCard today={today} dailyTarget={dailyTotal} />
        <WeekChart today={today.date} dailyTarget={dailyTotal} />
        <Text variant="caption">{t(hasTarget ? 'streakRule.withTarget' : 'streakRule.withoutTarget')}</Text>
      </Column>
      <DhikrTargetSection
        dhikrList={dhikrList}
        counts={today.counts}
        targetCounts={perDhikr}
        onEdit={setEditedTarget}
      />
      {editedTarget && <TargetSheet {...editedTarget} onClose={() => setEditedTarget(null)} />}
    </Screen>
  );
}

export function TargetScreen(): ReactNode {
  const { t } = useTranslation('targets');
  return (
    <QueryScreen query={useTasbihData()} title={t('title')}>
      {(data) => <TargetOverview {...data} />}
    </QueryScreen>
  );
}
