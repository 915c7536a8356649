import {useLens} from './useLens';

/**
 * Returns the currency in which reports add up their flows. A money lens also
 * supplies the latest rates, so that each flow converts once, as in History.
 */
export const useReportCurrency = () => {
  const {lens, context} = useLens();
  return lens === 'days'
    ? {currency: context.settings.homeCurrency, lensConverter: undefined}
    : {currency: lens, lensConverter: context.converter};
};
