import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SplitRow} from '@components/atoms/SplitRow';
import {Amount} from '@components/molecules/Amount';
import {FigureCard} from '@components/molecules/FigureCard';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {UnitTotals} from '@db/queries/prices/productList';
import {groupBy, sumBy} from '@domain/collections';
import type {Period} from '@domain/prices/period';
import {toMoney} from '@domain/prices/toMoney';
import {useLens} from '@hooks/useLens';
import {formatTotalQuantity} from '@utils/formatPrices';

const text = strings.products;

interface TotalsCardProps {
  totals: UnitTotals[];
  period: Period;
  /** Leaves the quantities out, so that search results fit above the keyboard. */
  isCompact: boolean;
}

const UnitLine = ({quantity, spent, unit, currency}: UnitTotals) => {
  const {formatAmount, decimalMark} = useLens();
  return (
    <SplitRow>
      <AppText variant="strong" color="onBrand">
        {formatTotalQuantity(quantity, unit, decimalMark)}
      </AppText>
      <AppText color="onBrandMuted" isTabular>
        {`${formatAmount(toMoney(spent / quantity, currency))} ${strings.prices.perUnit[unit]}`}
      </AppText>
    </SplitRow>
  );
};

/** One total for each currency, because prices compare only within one. */
export const TotalsCard = ({totals, period, isCompact}: TotalsCardProps) => (
  <FigureCard
    label={text.spentOn(
      sumBy(totals, row => row.productCount),
      text.inPeriod[period],
    )}
    testID="product-totals">
    {[...groupBy(totals, row => row.currency)].map(([currency, rows]) => (
      <View key={currency}>
        <Amount
          money={toMoney(
            sumBy(rows, row => row.spent),
            currency,
          )}
          layout={isCompact ? 'inline' : 'block'}
          variant={isCompact ? 'heading' : 'display'}
          color="accent"
          worthColor="onBrandMuted"
        />
        {!isCompact && (
          <View style={styles.unitLines}>
            {rows.map(row => (
              <UnitLine key={row.unit} {...row} />
            ))}
          </View>
        )}
      </View>
    ))}
  </FigureCard>
);

const styles = StyleSheet.create({
  unitLines: {gap: 2, marginTop: SPACING.sm},
});
