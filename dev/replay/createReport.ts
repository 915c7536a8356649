import {runForegroundWork} from '@actions/foregroundWork';
import type {Runtime} from '@actions/runtime';
import {reportHabit} from './reports/habitReport';
import {reportLedger} from './reports/ledgerReport';
import {reportPrices} from './reports/priceReport';
import {reportReceipts} from './reports/receiptReport';

/** Runs the app's start-up work, then reads what the screens would show. */
export const createReport = async (runtime: Runtime) => {
  await runForegroundWork(runtime);
  return {
    ...(await reportLedger(runtime)),
    ...(await reportReceipts(runtime)),
    ...(await reportPrices(runtime)),
    ...(await reportHabit(runtime)),
  };
};
