import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from './form/search-field';
import { ListGroup } from './list-group';
import { QueryContent, type QueryState } from './query-content';
import { Sheet } from './sheet';
import { Text } from './text';

interface SearchSheetProps<Item> extends PropsWithChildren {
  title: string;
  searchProps: { label: string; value: string; onChange: (value: string) => void };
  results: QueryState<Item[]>;
  /** Returns a row with a key. */
  renderResult: (item: Item) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** Chooses one item from the first page of a server-side search. */
export function SearchSheet<Item>({
  searchProps,
  results,
  renderResult,
  children,
  ...sheetProps
}: SearchSheetProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <SearchField {...searchProps} />
      <QueryContent query={results}>
        {(items) =>
          items.length > 0 ? (
            <ListGroup>{items.map(renderResult)}</ListGroup>
          ) : (
            <Text color="textSecondary" align="center">
              {t('noMatches')}
            </Text>
          )
        }
      </QueryContent>
      {children}
    </Sheet>
  );
}
