import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useColors} from '@hooks/useColors';
import {useTextBoxStyles} from './styles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const TextBox = ({
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) => {
  const styles = useTextBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
      ]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.selection}
        maxFontSizeMultiplier={1.5}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, !inputProps.value && styles.emptyInput, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};
