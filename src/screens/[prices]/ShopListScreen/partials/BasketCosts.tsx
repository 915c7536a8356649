import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {Footnote} from '@components/atoms/Footnote';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {ComparedShop} from '@db/queries/prices/shopComparison';
import {toMoney} from '@domain/prices/toMoney';
import {ShopRows} from './ShopRows';

const text = strings.shops;

interface BasketCostsProps {
  title: string;
  shops: ComparedShop[];
}

/**
 * Keeps the price index order, because an incomplete basket has a misleadingly
 * low total.
 */
export const BasketCosts = ({title, shops}: BasketCostsProps) => (
  <>
    <SectionTitle title={title} />
    <ShopRows
      shops={shops}
      renderRow={shop => (
        <ListRow
          key={shop.id}
          testID="shop-basket"
          icon={faBasketShopping}
          tint="orange"
          title={shop.name}
          subtitle={text.basketCoverage(shop.pricedCount, shop.productCount)}
          trailing={<Amount money={toMoney(shop.basketCost, shop.currency)} />}
        />
      )}
    />
    <Footnote>{text.basketHint}</Footnote>
  </>
);
