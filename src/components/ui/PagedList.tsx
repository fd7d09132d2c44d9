import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { SPACING } from '../../theme/tokens';
import { EmptyState, ErrorState, type EmptyStateProps } from './EmptyState';
import { FLOATING_BUTTON_INSET } from './FloatingButton';
import { ListSkeleton } from './ListSkeleton';
import { useSyncRefreshControl } from './useSyncRefreshControl';

/** Where a row is among the adjacent rows that have the same group key. */
export interface GroupPosition {
  groupKey: string;
  isFirst: boolean;
  isLast: boolean;
}

interface PagedListProps<Row> {
  query: PagedQueryResult<Row>;
  getRowKey: (row: Row) => string;
  getGroupKey?: (row: Row) => string;
  renderRow: (row: Row, position: GroupPosition) => ReactElement;
  header?: ReactElement;
  emptyState: EmptyStateProps;
}

/** A virtualized list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Row>({
  query,
  getRowKey,
  getGroupKey = () => '',
  renderRow,
  header,
  emptyState,
}: PagedListProps<Row>): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const isFocused = useIsFocused();
  const rows = query.hasFailed ? [] : (query.data ?? []);
  const groupKeys = rows.map(getGroupKey);

  function renderPlaceholder(): ReactElement {
    if (query.hasFailed) {
      return <ErrorState onRetry={query.retry} />;
    }
    return query.data ? <EmptyState {...emptyState} /> : <ListSkeleton />;
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => {
        const groupKey = groupKeys[index] ?? '';
        return renderRow(item, {
          groupKey,
          isFirst: groupKeys[index - 1] !== groupKey,
          isLast: groupKeys[index + 1] !== groupKey,
        });
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderPlaceholder()}
      // A covered list has no height, so it always appears to be at its end.
      onEndReached={isFocused ? query.loadMore : undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: FLOATING_BUTTON_INSET,
  },
  header: { marginBottom: SPACING.md },
});
