import {saveCategory} from '@actions/categories';
import {
  parseFormValues,
  type FormSchemaFactory,
} from '@actions/forms/formSchema';
import type {Runtime} from '@actions/runtime';
import type {Account} from '@domain/ledger/account';
import type {CategoryType} from '@domain/ledger/category';
import type {Step, StepType} from './scenario';

export interface ReplayContext {
  runtime: Runtime;
  /** By step label: the entry's latest transaction, and the step that describes it. */
  entries: Map<string, {transactionId: number; step: Step}>;
  /** Receipt ids by step label. */
  receiptIds: Map<string, string>;
}

export type StepHandlers<Type extends StepType> = {
  [Name in Type]: (
    context: ReplayContext,
    step: Step<Name>,
  ) => Promise<unknown>;
};

/** Validates `values` as the form would, and throws its `ZodError`. */
export const submitForm = <Values, Output>(
  runtime: Runtime,
  createSchema: FormSchemaFactory<Values, Output>,
  values: NoInfer<Values>,
): Output => {
  const parseResult = parseFormValues(runtime, createSchema, values);
  if (!parseResult.success) {
    throw parseResult.error;
  }
  return parseResult.data;
};

export const getStepDay = (step: Pick<Step, 'at' | 'date'>): string =>
  step.date ?? step.at.slice(0, 10);

export const getAccountByName = (runtime: Runtime, name: string): Account => {
  const account = runtime.store
    .getState()
    .accounts.find(candidate => candidate.name === name);
  if (!account) {
    throw new RangeError(`No account named "${name}"`);
  }
  return account;
};

export const getOrCreateCategoryId = async (
  runtime: Runtime,
  name: string,
  type: CategoryType,
): Promise<string> =>
  runtime.store
    .getState()
    .categories.find(
      category => category.name === name && category.type === type,
    )?.id ?? saveCategory(runtime, {name, type, icon: 'tag'});
