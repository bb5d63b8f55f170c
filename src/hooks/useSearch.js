import {useMemo} from 'react';
import {createSearchIndex, searchItems} from '~domain/search';

/** Returns the `items` that match `query`. `getText` must be a stable function; the index is built on first use. */
export function useSearch(items, getText, query) {
  const hasQuery = Boolean(query?.trim());
  const searchIndex = useMemo(
    () => (hasQuery ? createSearchIndex(items, getText) : null),
    [hasQuery, items, getText],
  );
  return useMemo(
    () => (searchIndex ? searchItems(searchIndex, query) : items),
    [searchIndex, items, query],
  );
}
