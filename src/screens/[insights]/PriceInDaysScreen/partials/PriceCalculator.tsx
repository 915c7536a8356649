import {useWatch} from 'react-hook-form';
import {createPurchaseSchema} from '@actions/forms/purchaseForm';
import {Notice} from '@components/molecules/Notice';
import {MoneyField} from '@components/organisms/MoneyField';
import {strings} from '@constants/languages';
import {canConvert} from '@domain/money/rates';
import type {Countdown} from '@domain/runway/countdown';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRecordActivity} from '@hooks/useRecordActivity';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';
import {CostCard} from './CostCard';
import {RunOutRows} from './RunOutRows';

const text = strings.insights.priceInDays;

export const PriceCalculator = ({countdown}: {countdown: Countdown}) => {
  const navigation = useAppNavigation();
  const converter = useAppStore(state => state.converter);
  const homeCurrency = useAppStore(({settings}) => settings.homeCurrency);
  const form = useSchemaForm(createPurchaseSchema, {
    amount: '',
    currency: homeCurrency,
  });
  const currency = useWatch({control: form.control, name: 'currency'});
  const price = useFormOutput(form, createPurchaseSchema);
  const homeAmount =
    (price && converter.convertMoney(price, homeCurrency)) ?? 0;
  useRecordActivity('priceChecked', homeAmount > 0);

  // There is no submit button. Empty text, or a leading mark, is not an error yet.
  const validateAmount = () =>
    /^[.,]?$/.test(form.getValues('amount'))
      ? form.clearErrors()
      : form.trigger('amount');

  return (
    <>
      <MoneyField
        control={form.control}
        name="amount"
        currencyName="currency"
        label={text.amount}
        hint={text.prompt}
        isLarge
        // The form also mounts in the background, when a save unlocks it.
        autoFocus={navigation.isFocused()}
        onChangeText={validateAmount}
        onSelectCurrency={validateAmount}
      />
      {canConvert(converter, currency, homeCurrency) ? (
        <>
          <CostCard homeAmount={homeAmount} burnPerDay={countdown.burnPerDay} />
          {homeAmount > 0 && (
            <RunOutRows countdown={countdown} homeAmount={homeAmount} />
          )}
        </>
      ) : (
        <Notice
          tone="warning"
          message={text.noRate(currency)}
          action={{
            label: strings.rates.typeRate(currency),
            onPress: () => navigation.navigate('Rates', {currency}),
          }}
        />
      )}
    </>
  );
};
