import {useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@components/atoms/AppText';
import {OptionRow} from '@components/molecules/OptionRow';
import {SearchBox} from '@components/molecules/SearchBox';
import {strings} from '@constants/languages';
import {searchCurrencies} from '@domain/money/searchCurrencies';
import {useAppStore} from '@hooks/useAppStore';

export interface CurrencyListProps {
  value: string;
  onSelect(code: string): void;
}

const RowDivider = () => <Divider bold />;

/** Every currency, searchable, with the user's own first. Fills its parent. */
export const CurrencyList = ({value, onSelect}: CurrencyListProps) => {
  const [query, setQuery] = useState('');
  // The order is fixed at mount, so that rows do not move under a tap.
  const [initialValue] = useState(value);
  const accountCodes = useAppStore(({accounts}) =>
    accounts.map(({currency}) => currency),
  );
  const currencies = useMemo(
    () => searchCurrencies(query, [initialValue, ...accountCodes]),
    [accountCodes, initialValue, query],
  );
  return (
    <>
      <SearchBox
        label={strings.common.fields.searchCurrencies}
        value={query}
        onChange={setQuery}
      />
      <FlatList
        data={currencies}
        extraData={value}
        keyExtractor={({code}) => code}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <AppText color="textMuted">
            {strings.common.fields.noCurrencyFound}
          </AppText>
        }
        renderItem={({item: {code, name, symbol}}) => (
          <OptionRow
            title={name}
            subtitle={symbol === code ? code : `${code} · ${symbol}`}
            isSelected={code === value}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
};
