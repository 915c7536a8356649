import {createNamedPartSchema} from '@actions/forms/namedPartForm';
import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {saveNamedPart} from '@actions/namedParts';
import {queryTransaction} from '@db/queries/transactions';
import {ValidationError} from '@domain/ValidationError';
import {
  getOrCreateCategoryId,
  getStepDay,
  submitForm,
  type ReplayContext,
  type StepHandlers,
} from '../replayContext';
import type {Step} from '../scenario';
import {buildEntry} from './entryBuilders';

const getLabelledEntry = ({entries}: ReplayContext, label: string) => {
  const entry = entries.get(label);
  if (!entry) {
    // The labelled step was refused, so this step is refused too.
    throw new ValidationError(`No saved entry has the label "${label}"`);
  }
  return entry;
};

const playEntryStep = async ({runtime, entries}: ReplayContext, step: Step) => {
  const entry = await buildEntry(runtime, step);
  const [transactionId] = await addEntries(runtime, [entry]);
  if (step.id) {
    entries.set(step.id, {transactionId: transactionId!, step});
  }
};

export const LEDGER_STEP_HANDLERS: StepHandlers<
  | 'balance'
  | 'income'
  | 'expense'
  | 'transfer'
  | 'payment'
  | 'correct'
  | 'reverse'
  | 'name'
> = {
  balance: playEntryStep,
  income: playEntryStep,
  expense: playEntryStep,
  transfer: playEntryStep,
  payment: playEntryStep,

  correct: async (context, step) => {
    const {runtime, entries} = context;
    const labelledEntry = getLabelledEntry(context, step.of);
    const correctedStep = {
      ...labelledEntry.step,
      amount: step.amount,
      date: step.date ?? getStepDay(labelledEntry.step),
      inBalance: false,
    };
    labelledEntry.transactionId = await correctEntry(
      runtime,
      labelledEntry.transactionId,
      await buildEntry(runtime, correctedStep),
    );
    labelledEntry.step = correctedStep;
    if (step.id) {
      entries.set(step.id, labelledEntry);
    }
  },

  reverse: async (context, step) =>
    reverseEntries(context.runtime, [
      getLabelledEntry(context, step.of).transactionId,
    ]),

  name: async (context, step) => {
    const {runtime} = context;
    const {transactionId} = getLabelledEntry(context, step.of);
    const {lines} = await queryTransaction(runtime.database, transactionId);
    const part = submitForm(runtime, createNamedPartSchema, {
      transactionId,
      currency: lines[0].currency,
      amount: step.amount,
      categoryId: await getOrCreateCategoryId(
        runtime,
        step.category,
        'expense',
      ),
      note: '',
      isOneOff: step.oneOff ?? false,
    });
    await saveNamedPart(runtime, part);
  },
};
