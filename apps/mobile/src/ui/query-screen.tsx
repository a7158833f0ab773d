import type { ReactNode } from 'react';
import { QueryContent, type QueryState } from './query-content';
import { Screen } from './screen';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** Shown while loading and after an error. */
  title?: string;
  children: (data: Data) => ReactNode;
}

/** Waits for the data that a whole screen needs, such as the initial values of a form. */
export function QueryScreen<Data>({ query, title = '', children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
