import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@components/atoms/IconButton';
import {ListRow} from '@components/molecules/ListRow';
import {strings} from '@constants/languages';
import type {Product} from '@domain/prices/product';
import type {PriceRecord} from '@domain/prices/shopPrices';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {formatShortDay} from '@utils/formatDate';
import {formatQuantity} from '@utils/formatPrices';
import {UnitPrice} from '../../partials/UnitPrice';
import {useProductActions} from '../../useProductActions';

const text = strings.productDetail;

interface PriceRecordRowProps {
  record: PriceRecord;
  product: Product;
}

/** A purchase opens its receipt; a manual price can be deleted. */
export const PriceRecordRow = ({record, product}: PriceRecordRowProps) => {
  const {receiptId, shopName, date} = record;
  const navigation = useAppNavigation();
  const dayText = useAppStore(({today}) => formatShortDay(date, today));
  const {decimalMark} = useRuntime().services;
  const {deletePrice} = useProductActions();
  const price = (
    <UnitPrice pricePerUnit={record.pricePerUnit} product={product} />
  );

  if (receiptId !== null) {
    return (
      <ListRow
        title={shopName ?? text.noShop}
        subtitle={`${dayText} · ${formatQuantity(record.quantity, product.unit, decimalMark)}`}
        trailing={price}
        onPress={() => navigation.push('ReceiptDetail', {receiptId})}
      />
    );
  }
  return (
    <ListRow
      title={shopName ?? text.noShop}
      subtitle={`${dayText} · ${text.manualPrice}`}
      trailing={
        <View style={styles.manualPrice}>
          <IconButton
            icon={faTrashCan}
            color="negative"
            size={16}
            label={text.deletePrice(dayText)}
            onPress={() => deletePrice(record.sourceId)}
          />
          <View style={styles.price}>{price}</View>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  manualPrice: {flexDirection: 'row', alignItems: 'center'},
  price: {alignItems: 'flex-end'},
});
