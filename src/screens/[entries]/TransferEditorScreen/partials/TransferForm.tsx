import {AmountField} from '@components/molecules/AmountField';
import {DateField} from '@components/molecules/DateField';
import {Notice} from '@components/molecules/Notice';
import {TextField} from '@components/molecules/TextField';
import {AccountField} from '@components/organisms/AccountField';
import {InBalanceField} from '@components/organisms/InBalanceField';
import {RunwayPreview} from '@components/organisms/RunwayPreview';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {isLoan} from '@domain/ledger/account';
import {useSaveEntry} from '@hooks/useSaveEntry';
import {useBalanceHint} from '../../useBalanceHint';
import {useTransferForm, type TransferFormOptions} from '../useTransferForm';

const {common, flows, transfer: text} = strings;

export const TransferForm = (options: TransferFormOptions) => {
  const {original} = options;
  const {
    form,
    sourceAccounts,
    targetAccounts,
    source,
    target,
    date,
    preview,
    markTargetAmountEdited,
    handleSourceSelect,
    handleTargetSelect,
  } = useTransferForm(options);
  const saveEntry = useSaveEntry(text.saved, original?.id);
  const sourceHint = useBalanceHint(source, preview.data?.plan);
  const targetHint = useBalanceHint(target, preview.data?.plan);
  const {control} = form;
  return (
    <FormPage
      title={original ? common.correctTitle : text.title}
      subtitle={original ? text.title : text.subtitle}
      form={form}
      submitLabel={original ? common.saveCorrection : text.save}
      onSubmit={saveEntry}>
      <AmountField
        control={control}
        name="amount"
        label={common.fields.amount}
        currency={source.currency}
        isLarge
        autoFocus
      />
      <AccountField
        control={control}
        name="accountId"
        label={text.from}
        hint={sourceHint}
        accounts={sourceAccounts}
        onSelect={handleSourceSelect}
      />
      <AccountField
        control={control}
        name="targetAccountId"
        label={text.to}
        hint={targetHint}
        accounts={targetAccounts}
        onSelect={handleTargetSelect}
      />
      {source.currency !== target.currency && (
        <AmountField
          control={control}
          name="targetAmount"
          label={text.received(target.name)}
          currency={target.currency}
          onChangeText={markTargetAmountEdited}
        />
      )}
      <DateField control={control} name="date" />
      <TextField
        control={control}
        name="note"
        label={common.fields.note}
        placeholder={flows.notePlaceholder}
      />
      <InBalanceField
        control={control}
        name="isInBalance"
        accounts={[source, target]}
        date={date}
        original={original}
      />
      <RunwayPreview runway={preview.data?.runway} />
      {sourceAccounts.some(isLoan) && <Notice message={text.loanHint} />}
    </FormPage>
  );
};
