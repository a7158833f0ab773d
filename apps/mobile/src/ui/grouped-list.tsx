import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Divider } from './list-group';
import { QueryContent, type QueryState } from './query-content';
import { Text } from './text';
import { useTheme } from './theme';
import { GUTTER, RADII } from './tokens';
import { useRefreshControl } from './use-refresh-control';

// The default of 21 viewports would download a whole class's photos at once.
const RENDERED_VIEWPORT_COUNT = 7;

export interface ListQuery<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  emptyState: ReactNode;
  columnCount?: number;
}

/**
 * A virtualized list with a query's loading, empty and error states, pull to refresh and paging.
 * It uses FlatList because FlashList 2.3 can throw when `data` shrinks (Shopify/flash-list#2291).
 */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  header,
  footer,
  skeleton,
  emptyState,
  columnCount,
}: QueryListProps<Item>): ReactNode {
  const { colors } = useTheme();
  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      numColumns={columnCount}
      columnWrapperStyle={columnCount ? styles.gridRow : undefined}
      windowSize={RENDERED_VIEWPORT_COUNT}
      ListHeaderComponent={
        <Column gap={16} style={Boolean(header ?? query.error) && styles.header}>
          {header}
          <QueryContent query={query} skeleton={skeleton}>
            {(items) => items.length === 0 && emptyState}
          </QueryContent>
        </Column>
      }
      ListFooterComponent={
        <Column gap={16} style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.accent} />}
          {footer}
        </Column>
      }
      onEndReached={
        query.hasNextPage && !query.isFetchingNextPage ? () => query.fetchNextPage?.() : undefined
      }
      refreshControl={useRefreshControl(query.refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

interface GroupedListProps<Item> extends Omit<QueryListProps<Item>, 'columnCount'> {
  /** Consecutive items with the same title share a card. */
  getGroupTitle?: (item: Item) => string;
}

/** A QueryList whose rows look like those of a ListGroup. */
export function GroupedList<Item>({
  getGroupTitle = () => '',
  renderItem,
  ...props
}: GroupedListProps<Item>): ReactNode {
  const { colors } = useTheme();

  function renderRow(item: Item, index: number): ReactElement {
    const title = getGroupTitle(item);
    const isInGroup = (neighbor: Item | undefined): boolean =>
      neighbor !== undefined && getGroupTitle(neighbor) === title;
    const isFirst = !isInGroup(props.query.data?.[index - 1]);
    const isLast = !isInGroup(props.query.data?.[index + 1]);
    return (
      <View>
        {isFirst && title !== '' && (
          <Text
            variant="secondaryStrong"
            color="textSecondary"
            role="heading"
            style={[styles.groupTitle, index > 0 && styles.laterGroupTitle]}
          >
            {title}
          </Text>
        )}
        <View
          style={[{ backgroundColor: colors.surface }, isFirst && styles.firstRow, isLast && styles.lastRow]}
        >
          {!isFirst && <Divider />}
          {renderItem(item, index)}
        </View>
      </View>
    );
  }

  return <QueryList {...props} renderItem={renderRow} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  gridRow: { justifyContent: 'space-between' },
  header: { paddingBottom: 12 },
  footer: { paddingVertical: 12 },
  groupTitle: { paddingBottom: 8 },
  laterGroupTitle: { paddingTop: 16 },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
