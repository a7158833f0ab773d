import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

function reportFocus(): void {
  focusManager.setFocused(AppState.currentState !== 'background');
}

/** Stops polling in the background, where timers keep running for as long as a run is recorded. */
export function connectQueryFocus(): void {
  // Android starts the process in the background to run the location task.
  reportFocus();
  AppState.addEventListener('change', reportFocus);
}
