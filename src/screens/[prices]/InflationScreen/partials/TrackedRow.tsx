import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@components/atoms/IconButton';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {TrackedProduct} from '@db/queries/prices/trackedProducts';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useShelfPrice} from '@hooks/useShelfPrice';
import {formatTrend} from '@utils/formatTrend';
import {ProductRow} from '../../partials/ProductRow';
import {useProductActions} from '../../useProductActions';

const text = strings.inflation;

export const TrackedRow = ({product}: {product: TrackedProduct}) => {
  const {id, name, latestPrice, trend} = product;
  const navigation = useAppNavigation();
  const {formatShelfPrice, decimalMark} = useShelfPrice();
  const {setTracked} = useProductActions();
  const trendText = trend ? formatTrend(trend, decimalMark) : text.needsPrice;
  return (
    <View style={styles.row}>
      <ProductRow
        product={product}
        subtitle={
          latestPrice === null
            ? text.noPrice
            : `${formatShelfPrice(latestPrice, product)}\n${trendText}`
        }
        trailing={null}
        style={styles.product}
      />
      <IconButton
        icon={faCirclePlus}
        color="link"
        size={22}
        label={text.addPriceFor(name)}
        onPress={() =>
          navigation.navigate('ManualPriceEditor', {productId: id})
        }
      />
      <IconButton
        icon={faXmark}
        color="textMuted"
        size={16}
        label={text.stopTracking(name)}
        onPress={() => setTracked(product, false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
  product: {flex: 1},
});
