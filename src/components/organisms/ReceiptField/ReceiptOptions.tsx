import {FlatList} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {OptionRow} from '@components/molecules/OptionRow';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {SearchBox} from '@components/molecules/SearchBox';
import {strings} from '@constants/languages';
import {getReceiptMoney} from '@domain/receipts/receipt';
import type {ListedReceipt} from '@domain/receipts/receiptList';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {useReceiptPages} from '@hooks/useReceiptPages';
import {joinCaptions} from '@utils/describeLine';
import {formatReceiptTime, getReceiptTitle} from '@utils/describeReceipt';

interface ReceiptOptionsProps {
  selectedId: string | undefined;
  onSelect(receipt: ListedReceipt | null): void;
}

const text = strings.receipts;

export const ReceiptOptions = ({selectedId, onSelect}: ReceiptOptionsProps) => {
  const today = useAppStore(state => state.today);
  const {formatAmount, formatWorth} = useLens();
  const {query, searchText, setSearchText, loadNextPage} =
    useReceiptPages('unlogged');
  return (
    <>
      <SearchBox
        label={text.list.search}
        value={searchText}
        onChange={setSearchText}
      />
      <FlatList
        data={query.data?.receipts}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <OptionRow
            title={text.field.none}
            isSelected={selectedId === undefined}
            onPress={() => onSelect(null)}
          />
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => <AppText color="textMuted">{text.field.empty}</AppText>}
          </QueryBoundary>
        }
        renderItem={({item: receipt}) => {
          const money = getReceiptMoney(receipt);
          return (
            <OptionRow
              title={getReceiptTitle(receipt)}
              subtitle={joinCaptions([
                formatReceiptTime(receipt, today),
                money && formatAmount(money),
                money && formatWorth(money),
              ])}
              isSelected={receipt.id === selectedId}
              onPress={() => onSelect(receipt)}
            />
          );
        }}
      />
    </>
  );
};
