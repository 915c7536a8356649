import {RatesScreen} from '@screens/[settings]/RatesScreen';

export const SETTINGS_ROUTES = {
  Rates: RatesScreen,
};
