import {useState} from 'react';
import {
  queryReceiptPage,
  RECEIPT_PAGE_SIZE,
  type ReceiptFilter,
} from '@db/queries/receiptList';
import {useLiveQuery} from './useLiveQuery';

/** A searchable list of receipts that grows by a page on each `loadNextPage`. */
export const useReceiptPages = (scope: ReceiptFilter['scope']) => {
  const [{searchText, rowCount}, setRequest] = useState({
    searchText: '',
    rowCount: RECEIPT_PAGE_SIZE,
  });
  const query = useLiveQuery(queryReceiptPage, {searchText, scope}, rowCount);
  return {
    query,
    searchText,
    setSearchText: (nextText: string) =>
      setRequest({searchText: nextText, rowCount: RECEIPT_PAGE_SIZE}),
    loadNextPage: () => {
      if (query.data?.hasMore) {
        const loadedCount = query.data.receipts.length;
        setRequest({searchText, rowCount: loadedCount + RECEIPT_PAGE_SIZE});
      }
    },
  };
};
