import {useController, type FieldValues} from 'react-hook-form';
import type {FieldBinding} from '@interfaces/formField';
import {SwitchRow, type SwitchRowProps} from '../SwitchRow';

type SwitchFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output,
  boolean
> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export const SwitchField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values, Output>) => {
  const {field} = useController({control, name});
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
};
