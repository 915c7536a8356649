import {useState} from 'react';
import {SearchBox} from '@components/molecules/SearchBox';
import {HistoryList} from '@components/organisms/HistoryList';
import {strings} from '@constants/languages';
import type {HistoryFilter} from '@domain/history/historyLine';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {FilterBar} from './partials/FilterBar';

const SEARCH_DELAY_MS = 150;

export const HistoryScreen = () => {
  const [filter, setFilter] = useState<HistoryFilter>({});
  const changeFilter = (changes: HistoryFilter) =>
    setFilter({...filter, ...changes});
  const searchText = useDebouncedValue(filter.searchText, SEARCH_DELAY_MS);

  return (
    <HistoryList
      filter={{...filter, searchText: filter.searchText && searchText}}
      onClearFilter={() => setFilter({})}
      header={
        <>
          <SearchBox
            label={strings.history.filters.search}
            value={filter.searchText ?? ''}
            onChange={text => changeFilter({searchText: text})}
          />
          <FilterBar filter={filter} onChange={changeFilter} />
        </>
      }
    />
  );
};
