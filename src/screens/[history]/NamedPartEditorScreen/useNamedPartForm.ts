import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {createAmountField} from '@actions/forms/fields';
import {createNamedPartSchema} from '@actions/forms/namedPartForm';
import {removeNamedPart, saveNamedPart} from '@actions/namedParts';
import {strings} from '@constants/languages';
import {
  getUnexplainedAmount,
  type HistoryLine,
} from '@domain/history/historyLine';
import type {NamedPart} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import {useAction, type ActionFeedback} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLens} from '@hooks/useLens';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {describeChange} from '@utils/describeChange';
import {joinCaptions} from '@utils/describeLine';

export interface NamedPartFormOptions {
  update: HistoryLine;
  /** The part to change. Without it, the form adds one. */
  part?: NamedPart;
}

const {common, naming: text} = strings;

export const useNamedPartForm = (options: NamedPartFormOptions) => {
  // A save changes `options` while the form is still on screen.
  const [{update, part}] = useState(options);
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const {formatAmount, decimalMark} = useLens();
  const {services, store} = runtime;
  const {transactionId, currency} = update;
  const formatPartAmount = (amount: number) => formatAmount({amount, currency});
  const formatInput = (amount: number) =>
    formatAmountInput({amount, currency}, decimalMark);

  const form = useSchemaForm(createNamedPartSchema, {
    transactionId,
    currency,
    amount: part ? formatInput(part.amount) : '',
    categoryId: part?.categoryId ?? null,
    note: part?.note ?? '',
    isOneOff: part?.isOneOff ?? false,
  });
  const unexplainedAmount = getUnexplainedAmount(update);
  const maxAmount = unexplainedAmount + (part?.amount ?? 0);
  const amountText = useWatch({control: form.control, name: 'amount'});
  const typedAmount = createAmountField(currency, {decimalMark}).safeParse(
    amountText,
  ).data;

  /** Calls `runWrite`, and describes what it changed. A one-off also moves the runway. */
  const writeAndDescribe = async (
    partAmount: number,
    runWrite: () => Promise<void>,
  ) => {
    const previousState = store.getState();
    await runWrite();
    return joinCaptions([
      partAmount !== part?.amount &&
        common.valueChange(
          text.unexplained,
          formatPartAmount(unexplainedAmount),
          formatPartAmount(maxAmount - partAmount),
        ),
      describeChange(
        previousState,
        store.getState(),
        services.getNow(),
        decimalMark,
      ),
    ]);
  };

  const savePart = async (
    fields: Omit<NamedPart, 'id'>,
  ): Promise<ActionFeedback> => {
    const partId = part?.id ?? services.createId();
    const category = store
      .getState()
      .categories.find(({id}) => id === fields.categoryId)!;
    return {
      message: text.saved(formatPartAmount(fields.amount), category.name),
      detail: await writeAndDescribe(fields.amount, () =>
        saveNamedPart(runtime, fields, partId),
      ),
      undo: () =>
        part
          ? saveNamedPart(runtime, part, partId)
          : removeNamedPart(runtime, {id: partId, transactionId}),
    };
  };

  // Leaving in an effect lets the reset switch off the discard confirmation first.
  const [isRemoved, setIsRemoved] = useState(false);
  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  const removePart = (removedPart: NamedPart) =>
    runAction(async () => {
      const detail = await writeAndDescribe(0, () =>
        removeNamedPart(runtime, removedPart),
      );
      form.reset();
      setIsRemoved(true);
      return {
        message: text.removed,
        detail,
        undo: () => saveNamedPart(runtime, removedPart, removedPart.id),
      };
    });

  return {
    form,
    part,
    unexplainedAmount,
    remainingAmount:
      typedAmount && typedAmount <= maxAmount
        ? maxAmount - typedAmount
        : unexplainedAmount,
    fillMaxAmount: () =>
      form.setValue('amount', formatInput(maxAmount), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    savePart,
    removePart,
  };
};
