import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createQueryClient } from '../src/api/create-query-client';
import { connectQueryFocus } from './query-focus';

beforeEach(() => jest.useFakeTimers());

/** Returns the query function of a query that polls every second, with no request on mount. */
function startPolling(initialAppState) {
  AppState.currentState = initialAppState;
  connectQueryFocus();
  const queryFn = jest.fn(async () => 'response');
  const options = {
    queryKey: ['poll'],
    queryFn,
    initialData: '',
    refetchOnMount: false,
    refetchInterval: 1000,
  };
  new QueryObserver(createQueryClient(), options).subscribe(jest.fn());
  return queryFn;
}

function changeAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

test('does not poll in a process that starts in the background', async () => {
  const queryFn = startPolling('background');

  await jest.advanceTimersByTimeAsync(3000);

  expect(queryFn).not.toHaveBeenCalled();
});

test.each([
  ['active', 'background', 0],
  ['background', 'active', 3],
])('after a change from %s to %s, polls %i times in 3 s', async (initialState, nextState, expectedCount) => {
  const queryFn = startPolling(initialState);

  changeAppState(nextState);
  await jest.advanceTimersByTimeAsync(3000);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
