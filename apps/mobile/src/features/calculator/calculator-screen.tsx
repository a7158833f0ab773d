import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { GUTTER } from '../../ui/tokens';
import { CalculatorDisplay } from './calculator-display';
import { HistorySheet } from './history-sheet';
import { Keypad } from './keypad';
import { useCalculator } from './use-calculator';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const { state, history, pressKey, insertResult, clearHistory } = useCalculator();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <IconButton icon={RotateCcwClock} label={t('history.title')} onPress={() => setIsHistoryOpen(true)} />
      }
    >
      <Column flex={1} gap={12} style={{ paddingHorizontal: GUTTER, paddingBottom: 16 }}>
        <CalculatorDisplay state={state} />
        <Keypad onPressKey={pressKey} />
      </Column>
      {isHistoryOpen && (
        <HistorySheet
          history={history}
          onSelect={(calculation) => {
            insertResult(calculation);
            setIsHistoryOpen(false);
          }}
          onClear={clearHistory}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </Screen>
  );
}
