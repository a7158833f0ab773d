import { getCurrentCount, type Dhikr } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryScreen } from '../../ui/query-screen';
import { TapArea } from './tap-area';
import { TasbihFooter } from './tasbih-footer';
import { TasbihFrame } from './tasbih-frame';
import { useTasbihData, useTasbihState, type TasbihData } from './tasbih-queries';
import { useTapHandler } from './use-tap-handler';

function DhikrTasbih({ dhikr, data }: { dhikr: Dhikr; data: TasbihData }): ReactNode {
  const { counters } = useTasbihState(data.store);
  const handleTap = useTapHandler(data);
  const counterKey = { groupId: dhikr.id, dhikrId: dhikr.id };
  return (
    <TasbihFrame
      title={dhikr.title}
      footer={
        <TasbihFooter data={data} counterKey={counterKey} onUndo={() => data.store.undoTap(dhikr.id)} />
      }
    >
      <TapArea
        dhikr={dhikr}
        count={getCurrentCount(counters, counterKey)}
        roundSize={dhikr.suggestedCount}
        onTap={() => handleTap(counterKey, dhikr.suggestedCount)}
      />
    </TasbihFrame>
  );
}

export function TasbihScreen(): ReactNode {
  const { dhikrId } = useLocalSearchParams<{ dhikrId: string }>();
  return (
    <QueryScreen query={useTasbihData()}>
      {(data) => {
        const dhikr = data.dhikrList.find(({ id }) => id === dhikrId);
        return dhikr ? <DhikrTasbih dhikr={dhikr} data={data} /> : <NotFoundScreen />;
      }}
    </QueryScreen>
  );
}
