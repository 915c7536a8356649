import {useAppStore} from '@hooks/useAppStore';
import type {RootScreenProps} from '@interfaces/routes';
import {RateForm} from './partials/RateForm';
import {RateList} from './partials/RateList';

export const RatesScreen = ({route}: RootScreenProps<'Rates'>) => {
  const homeCurrency = useAppStore(({settings}) => settings.homeCurrency);
  const currency = route.params?.currency;
  return currency && currency !== homeCurrency ? (
    <RateForm key={currency} currency={currency} homeCurrency={homeCurrency} />
  ) : (
    <RateList homeCurrency={homeCurrency} />
  );
};
