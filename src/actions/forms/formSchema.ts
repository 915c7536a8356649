import type {z} from 'zod';
import {toDay, type Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import type {DecimalMark} from '@domain/money/parseAmount';
import type {Runtime} from '../runtime';

export interface FormContext {
  accounts: readonly Account[];
  decimalMark: DecimalMark;
  today: Day;
}

/**
 * Builds the schema that turns a form's typed `values` into an action's input.
 * It receives the values because an amount's rules depend on the chosen currency.
 */
export type FormSchemaFactory<Values, Output> = (
  values: Values,
  context: FormContext,
) => z.ZodType<Output, Values>;

export const getFormContext = ({services, store}: Runtime): FormContext => ({
  accounts: store.getState().accounts,
  decimalMark: services.decimalMark,
  today: toDay(services.getNow()),
});

export const parseFormValues = <Values, Output>(
  runtime: Runtime,
  createSchema: FormSchemaFactory<Values, Output>,
  values: Values,
): z.ZodSafeParseResult<Output> =>
  // Each schema parses once, so compiling it would cost more than it saves.
  createSchema(values, getFormContext(runtime)).safeParse(values, {
    jitless: true,
  });
