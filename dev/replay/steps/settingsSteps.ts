import {storeRates} from '@actions/rates';
import {updateSettings} from '@actions/settings';
import type {StepHandlers} from '../replayContext';

export const SETTINGS_STEP_HANDLERS: StepHandlers<'rates' | 'settings'> = {
  rates: ({runtime}, {rates, at}) =>
    storeRates(runtime, {
      base: 'USD',
      rates,
      fetchedAt: new Date(at).toISOString(),
    }),

  settings: ({runtime}, step) => {
    const {settings} = runtime.store.getState();
    const {
      home = settings.homeCurrency,
      cadence = settings.cadence,
      reminderHour = settings.reminderHour,
      autoDeleteMonths = settings.receiptAutoDeleteMonths,
    } = step;
    return updateSettings(runtime, {
      homeCurrency: home,
      cadence,
      reminderHour,
      receiptAutoDeleteMonths: autoDeleteMonths,
    });
  },
};
