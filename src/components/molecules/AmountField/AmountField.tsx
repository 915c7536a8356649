import {faPlusMinus} from '@fortawesome/free-solid-svg-icons/faPlusMinus';
import {useEffect, useEffectEvent} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {TextBox} from '@components/atoms/TextBox';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {FONTS} from '@constants/theme/typography';
import {formatMoney} from '@domain/money/formatMoney';
import {parseMoney} from '@domain/money/parseAmount';
import {useRuntime} from '@hooks/useRuntime';
import {FieldFrame} from '../FieldFrame';
import type {TextFieldProps} from '../TextField';

interface AmountFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps<Values, Output> {
  currency: string;
  /** For the form's main amount. */
  isLarge?: boolean;
  /** Adds a sign button, because the iOS decimal keypad has no minus key. */
  allowsNegative?: boolean;
  onCurrencyPress?(): void;
}

const MAX_LARGE_TEXT_LENGTH = 8;
const text = strings.common.fields;

const toggleSign = (amountText: string) =>
  amountText.startsWith('-') ? amountText.slice(1) : `-${amountText}`;

/** An amount input that shows how it read the typed text. */
export const AmountField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  currency,
  isLarge,
  allowsNegative,
  onCurrencyPress,
  onChangeText,
  ...boxProps
}: AmountFieldProps<Values, Output>) => {
  const {decimalMark} = useRuntime().services;
  const {field, fieldState} = useController({control, name});
  const amountText: string = field.value;
  const parsedAmount = parseMoney(amountText, currency, decimalMark);
  // An error such as too many decimals depends on the currency.
  const revalidateField = useEffectEvent(() => {
    if (fieldState.invalid) {
      field.onChange(amountText);
    }
  });
  useEffect(() => revalidateField(), [currency]);

  const changeText = (nextText: string) => {
    field.onChange(nextText);
    onChangeText?.(nextText);
  };
  return (
    <FieldFrame
      label={label}
      errorMessage={fieldState.error?.message}
      hint={
        parsedAmount.isValid
          ? text.readAs(
              formatMoney({amount: parsedAmount.amount, currency}, decimalMark),
            )
          : hint
      }>
      <TextBox
        ref={field.ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={amountText}
        onChangeText={changeText}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        inputMode="decimal"
        autoComplete="off"
        placeholder="0"
        style={[
          isLarge && styles.largeInput,
          isLarge &&
            amountText.length > MAX_LARGE_TEXT_LENGTH &&
            styles.longInput,
        ]}
        trailing={
          <View style={styles.trailing}>
            {allowsNegative && (
              <IconButton
                icon={faPlusMinus}
                color="textMuted"
                size={15}
                label={text.changeSign}
                onPress={() => changeText(toggleSign(amountText))}
              />
            )}
            {onCurrencyPress ? (
              <Chip
                label={currency}
                hasOptions
                aria-label={text.changeCurrency(currency)}
                onPress={onCurrencyPress}
              />
            ) : (
              <AppText
                variant="label"
                color="textMuted"
                style={styles.currency}>
                {currency}
              </AppText>
            )}
          </View>
        }
        {...boxProps}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  largeInput: {
    minHeight: 74,
    fontFamily: FONTS.bold,
    fontSize: 36,
    letterSpacing: -1,
  },
  longInput: {fontSize: 22, letterSpacing: -0.5},
  trailing: {flexDirection: 'row', alignItems: 'center'},
  currency: {paddingRight: SPACING.xs},
});
