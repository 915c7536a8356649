import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useMemo, useRef, type ReactNode} from 'react';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {strings} from '@constants/languages';
import type {HistoryFilter, HistoryLine} from '@domain/history/historyLine';
import {useAppStore} from '@hooks/useAppStore';
import {useDaySections} from '@hooks/useDaySections';
import {GroupedList} from '../GroupedList';
import {ReversalSheet, useReversal} from '../ReversalSheet';
import {SwipeableLineRow} from './SwipeableLineRow';
import {useHistoryPages} from './useHistoryPages';

interface HistoryListProps {
  filter: HistoryFilter;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Offered when no line matches. */
  onClearFilter?(): void;
}

const text = strings.history;
const getLineKey = ({id}: HistoryLine) => String(id);

/** A virtualised page body: the lines that match `filter`, grouped by day. */
export const HistoryList = ({
  filter,
  header,
  onClearFilter,
}: HistoryListProps) => {
  const accountIds = useAppStore(({accounts}) => accounts.map(({id}) => id));
  const {query, loadNextPage} = useHistoryPages(filter);
  const reversal = useReversal();
  const openRowRef = useRef<SwipeableMethods>(null);

  const {data} = query;
  const showsAccount = accountIds.length > 1 && !data?.filter.accountId;
  // After a restore, an unfocused list still holds lines of accounts that are gone.
  const lines = useMemo(
    () =>
      data?.pages
        .flatMap(page => page.lines)
        .filter(
          ({accountId, otherAccountId}) =>
            accountIds.includes(accountId) &&
            accountIds.includes(otherAccountId ?? accountId),
        ),
    [accountIds, data],
  );
  const sections = useDaySections(lines);

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={getLineKey}
        header={header}
        onEndReached={loadNextPage}
        renderRow={line => (
          <SwipeableLineRow
            line={line}
            showsAccount={showsAccount}
            openRowRef={openRowRef}
            onReverse={reversal.requestReversal}
          />
        )}
        footer={
          sections.length === 0 && (
            <QueryBoundary query={query}>
              {() => (
                <EmptyState
                  icon={faMagnifyingGlass}
                  tint="grey"
                  title={text.noMatchTitle}
                  message={text.noMatch}
                  action={
                    onClearFilter && {
                      label: text.clearFilters,
                      onPress: onClearFilter,
                    }
                  }
                />
              )}
            </QueryBoundary>
          )
        }
      />
      <ReversalSheet reversal={reversal} />
    </>
  );
};
