import {useState, type ReactNode} from 'react';
import {Button} from '@components/atoms/Button';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';

const INITIAL_ROW_COUNT = 8;

interface ShopRowsProps<Shop> {
  shops: readonly Shop[];
  renderRow(shop: Shop): ReactNode;
}

/** A card of the first shops, since a year of receipts can name hundreds. */
export const ShopRows = <Shop,>({shops, renderRow}: ShopRowsProps<Shop>) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {shops.slice(0, rowCount).map(renderRow)}
      {shops.length > rowCount && (
        <Button
          variant="text"
          label={strings.prices.showMore}
          onPress={() => setRowCount(rowCount * 2)}
        />
      )}
    </RowGroup>
  );
};
