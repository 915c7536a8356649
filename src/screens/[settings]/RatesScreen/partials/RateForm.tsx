import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {createRateSchema} from '@actions/forms/rateForm';
import {setManualRate} from '@actions/rates';
import {AppText} from '@components/atoms/AppText';
import {FittedText} from '@components/atoms/FittedText';
import {Panel} from '@components/atoms/Panel';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {Notice} from '@components/molecules/Notice';
import {TextField} from '@components/molecules/TextField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {FONTS} from '@constants/theme/typography';
import {getCurrency} from '@data/currencies';
import {
  formatQuote,
  getNaturalBase,
  getQuote,
  toNaturalQuote,
  type RateQuote,
} from '@domain/money/rateQuote';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

interface RateFormProps {
  currency: string;
  homeCurrency: string;
}

const text = strings.rates;
/** A larger ratio to the stored rate suggests a typo or the wrong direction. */
const MAX_PLAUSIBLE_RATIO = 2;

export const RateForm = ({currency, homeCurrency}: RateFormProps) => {
  const runtime = useRuntime();
  const converter = useAppStore(state => state.converter);
  const naturalBase = getNaturalBase(converter, currency, homeCurrency);
  const form = useSchemaForm(createRateSchema, {
    currency,
    homeCurrency,
    base: naturalBase,
    rate: '',
  });
  const base = useWatch({control: form.control, name: 'base'});
  const typedQuote = useFormOutput(form, createRateSchema);
  const storedQuote = getQuote(converter, homeCurrency, currency);
  const ratio =
    typedQuote && storedQuote ? typedQuote.rate / storedQuote.rate : 1;

  const getOtherCurrency = (code: string) =>
    code === currency ? homeCurrency : currency;
  const formatNaturalQuote = (quote: RateQuote) =>
    formatQuote(toNaturalQuote(quote), runtime.services.decimalMark);
  const saveRate = async (quote: RateQuote) => {
    await setManualRate(runtime, quote);
    return {message: text.saved, detail: formatNaturalQuote(quote)};
  };

  return (
    <FormPage
      title={text.editorTitle(currency)}
      subtitle={getCurrency(currency).name}
      form={form}
      submitLabel={text.save}
      onSubmit={saveRate}>
      <ChipGroup
        label={text.direction}
        options={[naturalBase, getOtherCurrency(naturalBase)].map(value => ({
          value,
          label: text.directionOption(value, getOtherCurrency(value)),
        }))}
        value={base}
        onChange={value => form.setValue('base', value)}
      />
      <TextField
        control={form.control}
        name="rate"
        label={text.rateLabel(base, getOtherCurrency(base))}
        hint={
          storedQuote
            ? text.currentRate(formatNaturalQuote(storedQuote))
            : undefined
        }
        inputMode="decimal"
        autoComplete="off"
        placeholder="0"
        autoFocus
        style={styles.input}
      />
      {storedQuote && Math.max(ratio, 1 / ratio) > MAX_PLAUSIBLE_RATIO && (
        <Notice tone="warning" message={text.farFromCurrent} />
      )}
      {typedQuote && (
        <Panel tone="brand" accessible>
          <FittedText variant="title" color="accent">
            {formatNaturalQuote(typedQuote)}
          </FittedText>
          <AppText variant="caption" color="onBrandMuted">
            {text.lifetime}
          </AppText>
        </Panel>
      )}
    </FormPage>
  );
};

const styles = StyleSheet.create({
  input: {minHeight: 64, fontFamily: FONTS.bold, fontSize: 28},
});
