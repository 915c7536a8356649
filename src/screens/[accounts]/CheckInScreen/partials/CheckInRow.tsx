import {faEquals} from '@fortawesome/free-solid-svg-icons/faEquals';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {memo, useState} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  getCheckInDay,
  type CheckInFormValues,
} from '@actions/forms/checkInForm';
import {Chip} from '@components/atoms/Chip';
import {Panel} from '@components/atoms/Panel';
import {Amount} from '@components/molecules/Amount';
import {AmountField} from '@components/molecules/AmountField';
import {ListRow} from '@components/molecules/ListRow';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {queryBookBalance} from '@db/queries/bookBalance';
import type {Account} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {getTypedDifference, toStatedMoney} from '@domain/ledger/statedBalance';
import {formatAmountInput} from '@domain/money/formatMoney';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';

interface CheckInRowProps {
  control: Control<CheckInFormValues, unknown, Entry[]>;
  index: number;
  account: Account;
}

const text = strings.balance.checkIn;

export const CheckInRow = memo(({control, index, account}: CheckInRowProps) => {
  const {name, currency, kind, loan} = account;
  const {decimalMark} = useRuntime().services;
  const date = useAppStore(({today}) => getCheckInDay(account, today));
  const {data: book} = useLiveQuery(queryBookBalance, account, date, null);
  const {field: balanceField} = useController({
    control,
    name: `rows.${index}.balance`,
  });
  const income = useWatch({control, name: `rows.${index}.income`});
  const [hasIncomeField, setHasIncomeField] = useState(false);

  const bookBalance = book?.balance ?? account.balance;
  const bookMoney = toStatedMoney(account, bookBalance);
  const unchangedText = formatAmountInput(bookMoney, decimalMark);
  const isUnchanged = balanceField.value === unchangedText;
  const difference =
    getTypedDifference(
      account,
      bookBalance,
      {balance: balanceField.value, income},
      decimalMark,
    ) ?? 0;
  const balanceLabel = kind === 'debt' ? text.owes : text.holds;

  return (
    <Panel style={styles.panel}>
      <ListRow
        {...getAccountIcon(account)}
        title={name}
        subtitle={
          kind === 'debt' ? strings.balance.booksOwed : strings.balance.books
        }
        trailing={<Amount money={bookMoney} />}
      />
      <AmountField
        control={control}
        name={`rows.${index}.balance`}
        label={balanceLabel}
        aria-label={text.fieldLabel(balanceLabel, name)}
        placeholder={text.skip}
        currency={currency}
        allowsNegative={!loan}
        autoFocus={index === 0}
      />
      <View style={styles.chips}>
        <Chip
          role="checkbox"
          icon={faEquals}
          label={text.unchanged}
          aria-label={text.fieldLabel(text.unchanged, name)}
          aria-checked={isUnchanged}
          isSelected={isUnchanged}
          onPress={() =>
            balanceField.onChange(isUnchanged ? '' : unchangedText)
          }
        />
        {!loan && !hasIncomeField && (
          <Chip
            icon={faPlus}
            label={text.addIncome}
            aria-label={text.fieldLabel(text.addIncome, name)}
            onPress={() => setHasIncomeField(true)}
          />
        )}
      </View>
      {hasIncomeField && (
        <AmountField
          control={control}
          name={`rows.${index}.income`}
          label={text.income}
          aria-label={text.fieldLabel(text.income, name)}
          currency={currency}
          autoFocus
        />
      )}
      {difference !== 0 && (
        <ListRow
          title={strings.balance.difference}
          subtitle={difference > 0 && !loan && text.rise}
          trailing={<Amount money={{amount: difference, currency}} isSigned />}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: {paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: SPACING.xs,
  },
});
