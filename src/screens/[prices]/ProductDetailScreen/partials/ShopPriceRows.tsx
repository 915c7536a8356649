import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {Badge} from '@components/atoms/Badge';
import {Footnote} from '@components/atoms/Footnote';
import {ListRow} from '@components/molecules/ListRow';
import {PriceDifference} from '@components/molecules/PriceDifference';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {ProductDetail} from '@db/queries/prices/productDetail';
import {isCheapest} from '@domain/prices/shopPrices';
import {useAppStore} from '@hooks/useAppStore';
import {formatShortDay} from '@utils/formatDate';
import {UnitPrice} from '../../partials/UnitPrice';
import {getShopTint} from '../getShopTint';

const text = strings.productDetail;

export const ShopPriceRows = ({detail}: {detail: ProductDetail}) => {
  const {product, shopPrices} = detail;
  const today = useAppStore(state => state.today);
  if (shopPrices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={text.byShop} />
      <RowGroup>
        {shopPrices.map(shop => (
          <ListRow
            key={shop.shopId}
            testID="shop-price"
            icon={faStore}
            tint={getShopTint(shopPrices, shop.shopId)}
            title={shop.shopName}
            badge={
              isCheapest(shop) && <Badge label={text.cheapest} tone="accent" />
            }
            subtitle={text.shopHistory(
              shop.purchaseCount,
              formatShortDay(shop.latestDay, today),
            )}
            trailing={
              <UnitPrice
                pricePerUnit={shop.latestPrice}
                product={product}
                caption={
                  shop.difference !== null &&
                  !isCheapest(shop) && (
                    <PriceDifference change={shop.difference} />
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
      {shopPrices.length === 1 && <Footnote>{text.needsSecondShop}</Footnote>}
    </>
  );
};
