import {StyleSheet, View} from 'react-native';
import {Notice} from '@components/molecules/Notice';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {StatTile} from '@components/molecules/StatTile';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {ProductDetail} from '@db/queries/prices/productDetail';
import {MIN_PURCHASE_DAY_COUNT} from '@domain/prices/nextPurchase';
import {useAppStore} from '@hooks/useAppStore';
import {formatShortDay} from '@utils/formatDate';

const text = strings.productDetail;

export const PurchaseHabit = ({detail}: {detail: ProductDetail}) => {
  const {intervalDays, nextPurchaseDay} = detail.product;
  const today = useAppStore(state => state.today);
  if (detail.purchaseDayCount === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={text.habit} />
      {intervalDays !== null && nextPurchaseDay !== null ? (
        <View style={styles.tiles}>
          <StatTile label={text.interval}>
            {text.dayCount(intervalDays)}
          </StatTile>
          <StatTile
            label={
              nextPurchaseDay < today ? text.wasExpected : text.nextExpected
            }>
            {formatShortDay(nextPurchaseDay, today)}
          </StatTile>
        </View>
      ) : (
        <Notice
          message={text.needsPurchases(
            MIN_PURCHASE_DAY_COUNT - detail.purchaseDayCount,
          )}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING.md},
});
