import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FittedText} from '@components/atoms/FittedText';
import {Panel} from '@components/atoms/Panel';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {getReceiptMoney, type Receipt} from '@domain/receipts/receipt';
import {useLens} from '@hooks/useLens';
import {joinCaptions} from '@utils/describeLine';

const text = strings.receipts;

export const TotalPanel = ({
  receipt,
}: {
  receipt: Pick<Receipt, 'country' | 'total' | 'currency'>;
}) => {
  const {formatAmount, formatWorth} = useLens();
  const money = getReceiptMoney(receipt);
  if (!money) {
    return null;
  }
  const worthText = formatWorth(money);
  return (
    <Panel tone="brand" accessible testID="receipt-total" style={styles.panel}>
      <View style={styles.total}>
        <AppText variant="caption" color="onBrandMuted">
          {joinCaptions([
            money.amount < 0 ? text.returnTotal : text.total,
            text.countries[receipt.country],
          ])}
        </AppText>
        <FittedText variant="title" color="accent">
          {formatAmount(money)}
        </FittedText>
      </View>
      {worthText !== null && (
        <View style={styles.worth}>
          <AppText variant="heading" color="onBrand">
            {worthText}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {text.ofRunway}
          </AppText>
        </View>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  total: {flex: 1},
  worth: {alignItems: 'flex-end'},
});
