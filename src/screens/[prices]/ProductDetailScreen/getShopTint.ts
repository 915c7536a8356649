import type {Tint} from '@constants/colors/colors';
import type {ShopPrice} from '@domain/prices/shopPrices';

/** Green goes to the first shop, which is the cheapest. */
const SHOP_TINTS: Tint[] = [
  'green',
  'violet',
  'orange',
  'blue',
  'pink',
  'teal',
  'gold',
];

/** The rows under the chart share its colours, and so serve as its legend. */
export const getShopTint = (
  shopPrices: readonly ShopPrice[],
  shopId: string | null,
): Tint => {
  const index = shopPrices.findIndex(shop => shop.shopId === shopId);
  return SHOP_TINTS[index] ?? 'grey';
};
