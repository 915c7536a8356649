import {AmountField} from '@components/molecules/AmountField';
import {DateField} from '@components/molecules/DateField';
import {TextField} from '@components/molecules/TextField';
import {AccountField} from '@components/organisms/AccountField';
import {InBalanceField} from '@components/organisms/InBalanceField';
import {MoneyField} from '@components/organisms/MoneyField';
import {ReceiptField} from '@components/organisms/ReceiptField';
import {RunwayPreview} from '@components/organisms/RunwayPreview';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {useSaveEntry} from '@hooks/useSaveEntry';
import {useBalanceHint} from '../../useBalanceHint';
import type {FlowSetup} from '../flowSetup';
import {useFlowForm} from '../useFlowForm';
import {ExpenseOptions} from './ExpenseOptions';
import {SourceField} from './SourceField';
import {SuggestedCategoryField} from './SuggestedCategoryField';

const {common, flows} = strings;

export const FlowForm = (setup: FlowSetup) => {
  const {type, original, recentFlows} = setup;
  const {
    form,
    kind,
    date,
    account,
    accounts,
    isForeign,
    plan,
    runway,
    markCurrencyEdited,
    markAccountAmountEdited,
    fillFromReceipt,
  } = useFlowForm(setup);
  const {control, setValue} = form;
  const text = flows.kinds[kind];
  const saveEntry = useSaveEntry(text.saved, original?.id);
  const balanceHint = useBalanceHint(account, plan);
  return (
    <FormPage
      title={original ? common.correctTitle : text.title}
      subtitle={original ? text.title : text.subtitle}
      form={form}
      submitLabel={original ? common.saveCorrection : text.save}
      onSubmit={saveEntry}>
      <MoneyField
        control={control}
        name="amount"
        currencyName="currency"
        label={common.fields.amount}
        onSelectCurrency={markCurrencyEdited}
        isLarge
        autoFocus
      />
      {isForeign && (
        <AmountField
          control={control}
          name="accountAmount"
          label={text.accountAmount(account.name)}
          hint={flows.accountAmountHint}
          currency={account.currency}
          onChangeText={markAccountAmountEdited}
        />
      )}
      <AccountField
        control={control}
        name="accountId"
        label={text.account}
        hint={balanceHint}
        accounts={accounts}
      />
      <RunwayPreview runway={runway} />
      <DateField control={control} name="date" />
      <InBalanceField
        control={control}
        name="isInBalance"
        accounts={[account]}
        date={date}
        original={original}
      />
      <SourceField
        control={control}
        setValue={setValue}
        label={text.source}
        placeholder={text.sourcePlaceholder}
        recentSources={recentFlows.sources}
      />
      <TextField
        control={control}
        name="note"
        label={common.fields.note}
        placeholder={flows.notePlaceholder}
      />
      {type === 'expense' && (
        <ReceiptField
          control={control}
          name="receiptId"
          onSelect={fillFromReceipt}
        />
      )}
      <SuggestedCategoryField
        form={form}
        type={type}
        isCorrection={original !== undefined}
      />
      {type === 'expense' && <ExpenseOptions control={control} />}
    </FormPage>
  );
};
