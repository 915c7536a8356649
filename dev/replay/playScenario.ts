import {ZodError} from 'zod';
import {openRuntime} from '@actions/openRuntime';
import type {Runtime} from '@actions/runtime';
import {updateSettings} from '@actions/settings';
import {LedgerError} from '@domain/ledger/LedgerError';
import {ValidationError} from '@domain/ValidationError';
import type {CoreServices} from '@interfaces/services';
import type {ReplayContext, StepHandlers} from './replayContext';
import type {Scenario, Step, StepType} from './scenario';
import {ACCOUNT_STEP_HANDLERS} from './steps/accountSteps';
import {LEDGER_STEP_HANDLERS} from './steps/ledgerSteps';
import {PRICE_STEP_HANDLERS} from './steps/priceSteps';
import {RECEIPT_STEP_HANDLERS} from './steps/receiptSteps';
import {SETTINGS_STEP_HANDLERS} from './steps/settingsSteps';

const STEP_HANDLERS: Partial<StepHandlers<StepType>> = {
  ...ACCOUNT_STEP_HANDLERS,
  ...LEDGER_STEP_HANDLERS,
  ...PRICE_STEP_HANDLERS,
  ...RECEIPT_STEP_HANDLERS,
  ...SETTINGS_STEP_HANDLERS,
};

const playStep = <Type extends StepType>(
  context: ReplayContext,
  step: Step<Type>,
) => {
  const handleStep = STEP_HANDLERS[step.do];
  if (!handleStep) {
    throw new RangeError(`Unknown step type "${step.do}"`);
  }
  return handleStep(context, step);
};

const isRefusal = (error: unknown) =>
  error instanceof ZodError ||
  error instanceof LedgerError ||
  error instanceof ValidationError;

export interface ReplayResult {
  /** Uses the clock of `services`, not the time of the last step. */
  runtime: Runtime;
  refusedIndexes: number[];
}

/** Plays each step through the app's actions, with the clock at the step's time. */
export const playScenario = async (
  scenario: Omit<Scenario, 'title' | 'now'>,
  services: CoreServices,
): Promise<ReplayResult> => {
  let stepTime: number | null = null;
  const runtime = await openRuntime({
    ...services,
    decimalMark: scenario.decimalMark ?? '.',
    getNow: () => stepTime ?? services.getNow(),
  });
  await updateSettings(runtime, {
    homeCurrency: scenario.home ?? 'EUR',
    cadence: scenario.cadence ?? 'month',
  });

  const context: ReplayContext = {
    runtime,
    entries: new Map(),
    receiptIds: new Map(),
  };
  const refusedIndexes: number[] = [];
  for (const [index, step] of scenario.steps.entries()) {
    stepTime = new Date(step.at).getTime();
    try {
      await playStep(context, step);
    } catch (error) {
      if (!isRefusal(error)) {
        throw new Error(`Step ${index} (${step.do}) failed: ${error}`, {
          cause: error,
        });
      }
      refusedIndexes.push(index);
    }
  }
  stepTime = null;
  return {runtime, refusedIndexes};
};
