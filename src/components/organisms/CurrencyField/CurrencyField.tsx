import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {SelectBox} from '@components/molecules/SelectBox';
import {strings} from '@constants/languages';
import {getCurrency} from '@data/currencies';
import type {FieldBinding} from '@interfaces/formField';
import {CurrencySheet} from '../CurrencySheet';

export const CurrencyField = <Values extends FieldValues, Output>({
  control,
  name,
  label = strings.common.fields.currency,
}: FieldBinding<Values, Output, string> & {label?: string}) => {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        valueText={`${getCurrency(field.value).name} (${field.value})`}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
};
