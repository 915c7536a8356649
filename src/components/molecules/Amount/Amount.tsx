import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FittedText} from '@components/atoms/FittedText';
import type {ColorName} from '@constants/colors/colors';
import type {TextVariant} from '@constants/theme/typography';
import type {Money} from '@domain/money/money';
import {useLens} from '@hooks/useLens';

interface AmountProps {
  money: Money;
  /** `trailing` ends a row, `block` fills a column, `inline` is one line of text. */
  layout?: 'trailing' | 'block' | 'inline';
  variant?: TextVariant;
  color?: ColorName;
  worthColor?: ColorName;
  /** Shows the sign, in green or red. */
  isSigned?: boolean;
  isCentered?: boolean;
  /** For an amount per day or per unit, which has no worth in days. */
  isRate?: boolean;
}

const getSignColor = ({amount}: Money): ColorName => {
  if (amount === 0) {
    return 'text';
  }
  return amount > 0 ? 'positive' : 'negative';
};

/** Shows money through the active lens: converted, or with its worth in days. */
export const Amount = ({
  money,
  layout = 'trailing',
  variant = 'strong',
  isSigned = false,
  color = isSigned ? getSignColor(money) : 'text',
  worthColor = 'textMuted',
  isCentered,
  isRate,
}: AmountProps) => {
  const {formatAmount, formatWorth} = useLens();
  const amountText = formatAmount(money, isSigned);
  const worthText = isRate ? null : formatWorth(money);
  const testID = isRate ? 'rate' : undefined;

  if (layout === 'inline') {
    return (
      <AppText
        testID={testID}
        variant={variant}
        color={color}
        isCentered={isCentered}
        isTabular>
        {worthText ? `${amountText} · ${worthText}` : amountText}
      </AppText>
    );
  }
  const FigureText = layout === 'block' ? FittedText : AppText;
  return (
    <View style={styles[layout]}>
      <FigureText
        testID={testID}
        variant={variant}
        color={color}
        isCentered={isCentered}
        isTabular>
        {amountText}
      </FigureText>
      {worthText && (
        <AppText variant="caption" color={worthColor} isCentered={isCentered}>
          {worthText}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end'},
  block: {alignSelf: 'stretch'},
});
