import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { QueryResult } from '../../hooks/useDatabaseQuery';
import { EmptyState, ErrorState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';
import { PushedScreen } from './PushedScreen';

interface RecordPlaceholderProps {
  title: string;
  query: QueryResult<unknown>;
  /** Omitted for a query that always has a result. */
  missingMessage?: string;
}

/** The screen for a record that is loading, failed to load, or no longer exists. */
export function RecordPlaceholder({
  title,
  query,
  missingMessage,
}: RecordPlaceholderProps): ReactNode {
  const navigation = useAppNavigation();

  function renderContent(): ReactNode {
    if (query.hasFailed) {
      return <ErrorState onRetry={query.retry} />;
    }
    if (query.data === undefined || !missingMessage) {
      return <ListSkeleton />;
    }
    return (
      <EmptyState
        icon="trash-outline"
        message={missingMessage}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }

  return <PushedScreen title={title}>{renderContent()}</PushedScreen>;
}
