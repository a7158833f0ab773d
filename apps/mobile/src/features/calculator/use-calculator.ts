import {
  applyCalculatorKey,
  INITIAL_CALCULATOR_STATE,
  insertCalculationResult,
  type Calculation,
  type CalculatorKey,
  type CalculatorState,
} from '@campus/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { LocalSetting } from '../../database/local-settings';
import { useLocalSetting } from '../../runtime/use-local-setting';

const MAX_HISTORY_LENGTH = 20;
const CALCULATOR_HISTORY: LocalSetting<Calculation[]> = { key: 'calculatorHistory', defaultValue: [] };

interface Calculator {
  state: CalculatorState;
  /** Newest first. */
  history: Calculation[];
  pressKey: (key: CalculatorKey) => void;
  insertResult: (calculation: Calculation) => void;
  clearHistory: () => void;
}

export function useCalculator(): Calculator {
  const [state, setState] = useState(INITIAL_CALCULATOR_STATE);
  const [history, setHistory] = useLocalSetting(CALCULATOR_HISTORY);
  const pressKey = useCallback(
    (key: CalculatorKey) => setState((current) => applyCalculatorKey(current, key)),
    [],
  );

  const addToHistory = useEffectEvent((calculation: Calculation) =>
    setHistory([calculation, ...history].slice(0, MAX_HISTORY_LENGTH)),
  );
  useEffect(() => {
    if (state.calculation) addToHistory(state.calculation);
  }, [state.calculation]);

  return {
    state,
    history,
    pressKey,
    insertResult: (calculation) => setState((current) => insertCalculationResult(current, calculation)),
    clearHistory: () => setHistory([]),
  };
}
