import { useState } from 'react';
import type { SqlReader } from '../database/Database';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

const PAGE_SIZE = 50;

export interface PagedQueryResult<Row> extends QueryResult<Row[]> {
  loadMore: () => void;
}

/** Like `useDatabaseQuery`, with a row limit that grows by `loadMore` and resets when `filters` change. */
export function usePagedQuery<Filters extends unknown[], Row>(
  query: (
    database: SqlReader,
    ...queryArguments: [...Filters, limit: number]
  ) => Promise<Row[]>,
  ...filters: Filters
): PagedQueryResult<Row> {
  const filterKey = JSON.stringify(filters);
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;
  const result = useDatabaseQuery(query, ...filters, limit);

  function loadMore(): void {
    if (result.data?.length === limit) {
      setPaging({ filterKey, limit: limit + PAGE_SIZE });
    }
  }

  return { ...result, loadMore };
}
