import {useRoute, type RouteProp} from '@react-navigation/native';
import {useState} from 'react';
import {SearchBox} from '@components/molecules/SearchBox';
import {HistoryList} from '@components/organisms/HistoryList';
import {strings} from '@constants/languages';
import type {HistoryFilter} from '@domain/history/historyLine';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import type {AccountsTabParams} from '@interfaces/routes';
import {FilterBar} from './partials/FilterBar';

const SEARCH_DELAY_MS = 150;

export const HistoryScreen = () => {
  const {params} = useRoute<RouteProp<AccountsTabParams, 'History'>>();
  const [filter, setFilter] = useState<HistoryFilter>({...params});
  // The tab stays mounted, so a later link to an account replaces the filter.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) {
      setFilter(params);
    }
  }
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
