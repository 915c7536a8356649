import {useWatch} from 'react-hook-form';
import {createFlowSchema, type FlowFormValues} from '@actions/forms/flowForm';
import {getFormContext} from '@actions/forms/formSchema';
import {getAccount} from '@domain/ledger/account';
import type {FlowEntry} from '@domain/ledger/entry';
import {listFlowAccounts} from '@domain/ledger/flowAccounts';
import type {ListedReceipt} from '@domain/receipts/receiptList';
import {useAppStore} from '@hooks/useAppStore';
import {useChangePreview} from '@hooks/useChangePreview';
import {useConvertedAmountText} from '@hooks/useConvertedAmountText';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {
  useFormOutput,
  useSchemaForm,
  type SchemaForm,
} from '@hooks/useSchemaForm';
import {getInitialValues, getReceiptValues, type FlowSetup} from './flowSetup';

export type FlowSchemaForm = SchemaForm<FlowFormValues, FlowEntry>;

export const useFlowForm = (setup: FlowSetup) => {
  const {original} = setup;
  const runtime = useRuntime();
  const accounts = useAppStore(state => state.accounts);
  const currentRunway = useAppStore(state => state.runway);
  const form = useSchemaForm(
    createFlowSchema,
    getInitialValues(setup, getFormContext(runtime)),
  );
  const [kind, accountId, amountText, currency, date] = useWatch({
    control: form.control,
    name: ['kind', 'accountId', 'amount', 'currency', 'date'],
  });
  const account = getAccount(accounts, accountId);

  const markCurrencyEdited = usePrefill(form, 'currency', account.currency, {
    scope: setup.type,
    keepsInitialValue: original !== undefined,
  });
  const markAccountAmountEdited = usePrefill(
    form,
    'accountAmount',
    useConvertedAmountText(amountText, currency, account.currency, date),
    {
      // A corrected amount makes the stored conversion out of date.
      scope: currency + account.currency + (original ? amountText : ''),
      keepsInitialValue: original !== undefined,
    },
  );
  const preview = useChangePreview(
    [useFormOutput(form, createFlowSchema)],
    original?.id,
  );

  /** Once an amount is typed, the receipt fills in only a missing shop. */
  const fillFromReceipt = (selectedReceipt: ListedReceipt | null) => {
    if (!selectedReceipt) {
      return;
    }
    const values = form.getValues();
    const source = values.source || (selectedReceipt.shopName ?? '');
    if (values.amount.trim() === '') {
      const context = getFormContext(runtime);
      markCurrencyEdited();
      form.reset(
        {...values, ...getReceiptValues(selectedReceipt, account, context)},
        {keepDefaultValues: true},
      );
    }
    form.setValue('source', source, {shouldDirty: true});
  };

  return {
    form,
    kind,
    date,
    account,
    accounts: listFlowAccounts(accounts, accountId),
    isForeign: currency !== account.currency,
    plan: preview.data?.plan,
    // Shown before an amount is typed too, so that the fields do not shift.
    runway: preview.error ? undefined : (preview.data?.runway ?? currentRunway),
    markCurrencyEdited,
    markAccountAmountEdited,
    fillFromReceipt,
  };
};
