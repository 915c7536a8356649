import {AmountField} from '@components/molecules/AmountField';
import {DateField} from '@components/molecules/DateField';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {AccountField} from '@components/organisms/AccountField';
import {InBalanceField} from '@components/organisms/InBalanceField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {useSaveEntry} from '@hooks/useSaveEntry';
import {usePaymentForm, type PaymentFormOptions} from '../usePaymentForm';
import {PaymentResult} from './PaymentResult';

const {common, debts, flows} = strings;
const text = debts.payment;

export const PaymentForm = (options: PaymentFormOptions) => {
  const {original} = options;
  const {
    form,
    loanAccount,
    payingAccount,
    payingAccounts,
    date,
    entry,
    preview,
    markInterestEdited,
    markAccountAmountEdited,
  } = usePaymentForm(options);
  const saveEntry = useSaveEntry(text.saved, original?.id);
  const {control} = form;
  const {currency} = loanAccount;
  return (
    <FormPage
      title={original ? common.correctTitle : text.title}
      subtitle={loanAccount.name}
      form={form}
      submitLabel={original ? common.saveCorrection : text.save}
      onSubmit={saveEntry}>
      <AmountField
        control={control}
        name="amount"
        label={common.fields.amount}
        currency={currency}
        isLarge
      />
      <AmountField
        control={control}
        name="interest"
        label={text.interest}
        currency={currency}
        onChangeText={markInterestEdited}
      />
      <AccountField
        control={control}
        name="accountId"
        label={debts.editor.payingAccount}
        accounts={payingAccounts}
      />
      {currency !== payingAccount.currency && (
        <AmountField
          control={control}
          name="accountAmount"
          label={flows.kinds.expense.accountAmount(payingAccount.name)}
          hint={flows.accountAmountHint}
          currency={payingAccount.currency}
          onChangeText={markAccountAmountEdited}
        />
      )}
      {entry && preview && (
        <PaymentResult
          loanAccount={loanAccount}
          principal={entry.targetAmount}
          preview={preview}
        />
      )}
      <DateField control={control} name="date" />
      <InBalanceField
        control={control}
        name="isInBalance"
        accounts={[payingAccount, loanAccount]}
        date={date}
        original={original}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="isOneOff"
          title={common.fields.isOneOff}
          subtitle={common.fields.isOneOffHint}
        />
      </RowGroup>
    </FormPage>
  );
};
