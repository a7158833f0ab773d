import type { ReactNode } from 'react';
import { NotFoundScreen } from './not-found-screen';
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

interface QueryItemScreenProps<Item> {
  query: QueryState<Item[]>;
  id: string;
  children: (item: Item) => ReactNode;
}

/** Like QueryScreen, for the item of a list that a route's id names. */
export function QueryItemScreen<Item extends { id: string }>({
  query,
  id,
  children,
}: QueryItemScreenProps<Item>): ReactNode {
  return (
    <QueryScreen query={query}>
      {(items) => {
        const item = items.find((candidate) => candidate.id === id);
        return item ? children(item) : <NotFoundScreen />;
      }}
    </QueryScreen>
  );
}
