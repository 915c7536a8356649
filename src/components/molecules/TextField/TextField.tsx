import {useController, type FieldValues} from 'react-hook-form';
import {TextBox, type TextBoxProps} from '@components/atoms/TextBox';
import type {FieldBinding} from '@interfaces/formField';
import {FieldFrame} from '../FieldFrame';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output, string>, Omit<TextBoxProps, 'ref'> {
  label: string;
  hint?: string;
}

export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...boxProps
}: TextFieldProps<Values, Output>) => {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...boxProps}
      />
    </FieldFrame>
  );
};
