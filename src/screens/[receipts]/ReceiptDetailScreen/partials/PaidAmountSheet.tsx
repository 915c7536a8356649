import {useState} from 'react';
import {createPaidAmountSchema} from '@actions/forms/receiptForms';
import {Button} from '@components/atoms/Button';
import {AmountField} from '@components/molecules/AmountField';
import {Sheet, type SheetProps} from '@components/organisms/Sheet';
import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import {formatAmountInput, formatMoney} from '@domain/money/formatMoney';
import type {Money} from '@domain/money/money';
import {useConvertedAmountText} from '@hooks/useConvertedAmountText';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';

interface PaidAmountSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  account: Account;
  money: Money;
  date: Day;
  submitLabel: string;
  /** Fires once the sheet is gone, because logging the total unmounts it. */
  onSubmit(accountAmount: number): void;
}

const text = strings.receipts.expense;

/** Asks what a total came to in the account's currency, prefilled from the rate. */
export const PaidAmountSheet = ({
  account,
  money,
  date,
  submitLabel,
  isOpen,
  onClose,
  onSubmit,
}: PaidAmountSheetProps) => {
  const {decimalMark} = useRuntime().services;
  const {currency} = account;
  const paidMoney = {...money, amount: Math.abs(money.amount)};
  const form = useSchemaForm(createPaidAmountSchema, {amount: '', currency});
  const [submittedAmount, setSubmittedAmount] = useState<number | null>(null);
  const convertedText = useConvertedAmountText(
    formatAmountInput(paidMoney, decimalMark),
    money.currency,
    currency,
    date,
  );
  const markEdited = usePrefill(form, 'amount', convertedText, {
    scope: currency,
    keepsInitialValue: false,
  });
  return (
    <Sheet
      title={text.amountTitle(formatMoney(paidMoney, decimalMark), currency)}
      isOpen={isOpen && submittedAmount === null}
      onClose={onClose}
      onHidden={() => {
        if (submittedAmount !== null) {
          setSubmittedAmount(null);
          onSubmit(submittedAmount);
        }
      }}>
      <AmountField
        control={form.control}
        name="amount"
        label={text.amountLabel(account.name)}
        hint={convertedText === '' ? text.amountHint : undefined}
        currency={currency}
        isLarge
        onChangeText={markEdited}
      />
      <Button
        label={submitLabel}
        onPress={form.handleSubmit(({amount}) => setSubmittedAmount(amount))}
      />
    </Sheet>
  );
};
