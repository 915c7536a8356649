import {useCallback, useRef, useState} from 'react';
import {shallow} from 'zustand/shallow';
import {queryHistoryPage} from '@db/queries/history';
import type {HistoryFilter, HistoryPage} from '@domain/history/historyLine';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import type {Database} from '@interfaces/database';

interface PageCache {
  filter: HistoryFilter;
  revision: number;
  pages: HistoryPage[];
}

/**
 * Loads the pages of `filter` one at a time. A write rereads all the loaded
 * ones together, so that the list keeps its length and scroll position.
 */
export const useHistoryPages = (filter: HistoryFilter) => {
  const {store} = useRuntime();
  const cacheRef = useRef<PageCache | null>(null);
  const [request, setRequest] = useState({filter, pageCount: 1});
  if (!shallow(request.filter, filter)) {
    setRequest({filter, pageCount: 1});
  }

  const queryPages = useCallback(
    async (database: Database) => {
      const {revision} = store.getState();
      const cache = cacheRef.current;
      const pages =
        cache?.filter === request.filter && cache.revision === revision
          ? [...cache.pages]
          : [];
      while (
        pages.length < request.pageCount &&
        pages.at(-1)?.nextCursor !== null
      ) {
        const cursor = pages.at(-1)?.nextCursor;
        pages.push(await queryHistoryPage(database, request.filter, cursor));
      }
      cacheRef.current = {filter: request.filter, revision, pages};
      return cacheRef.current;
    },
    [request, store],
  );
  const query = useLiveQuery(queryPages);

  const loadNextPage = () => {
    const {data} = query;
    const isCurrent =
      data?.filter === request.filter &&
      data.pages.length === request.pageCount;
    if (isCurrent && data.pages.at(-1)?.nextCursor) {
      setRequest({...request, pageCount: request.pageCount + 1});
    }
  };
  return {query, loadNextPage};
};
