import {useState} from 'react';
import {
  queryProductList,
  type ProductSort,
} from '@db/queries/prices/productList';
import {getPeriodStartDay, type Period} from '@domain/prices/period';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';

const PAGE_SIZE = 40;

interface ListFilter {
  period: Period;
  searchText: string;
  sort: ProductSort;
}

export const useProductList = () => {
  const {today, converter} = useAppStore(state => ({
    today: state.today,
    converter: state.converter,
  }));
  const [filter, setFilter] = useState<ListFilter>({
    period: 'year',
    searchText: '',
    sort: 'spent',
  });
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const {period, searchText, sort} = filter;
  const query = useLiveQuery(
    queryProductList,
    {startDay: getPeriodStartDay(period, today), searchText, sort, rowLimit},
    converter,
  );
  const changeFilter = (changes: Partial<ListFilter>) => {
    setFilter({...filter, ...changes});
    setRowLimit(PAGE_SIZE);
  };
  const loadNextPage = () => {
    if (query.data?.products.length === rowLimit) {
      setRowLimit(rowLimit * 2);
    }
  };
  return {query, filter, changeFilter, loadNextPage};
};
