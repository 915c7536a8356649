import {useState} from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {AmountField} from '@components/molecules/AmountField';
import type {TextFieldProps} from '@components/molecules/TextField';
import {CurrencySheet} from '../CurrencySheet';

interface MoneyFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps<Values, Output> {
  /** The form value that holds the currency code. */
  currencyName: FieldPathByValue<Values, string>;
  isLarge?: boolean;
  allowsNegative?: boolean;
  onSelectCurrency?(): void;
}

/** An amount input whose currency chip opens the currency picker. */
export const MoneyField = <Values extends FieldValues, Output>({
  currencyName,
  onSelectCurrency,
  ...amountProps
}: MoneyFieldProps<Values, Output>) => {
  const {control} = amountProps;
  const {field} = useController({control, name: currencyName});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AmountField
        {...amountProps}
        currency={field.value}
        onCurrencyPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <CurrencySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={field.value}
        onSelect={code => {
          field.onChange(code);
          onSelectCurrency?.();
        }}
      />
    </>
  );
};
