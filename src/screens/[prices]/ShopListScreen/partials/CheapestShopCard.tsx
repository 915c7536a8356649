import {AppText} from '@components/atoms/AppText';
import {FigureCard} from '@components/molecules/FigureCard';
import {strings} from '@constants/languages';
import type {ComparedShop} from '@db/queries/prices/shopComparison';
import {getPriceLevel} from '@domain/prices/priceMark';
import {formatDifference} from '@utils/formatPrices';

const text = strings.shops;

/** `shops` are ranked. Renders nothing if none has an index. */
export const CheapestShopCard = ({shops}: {shops: ComparedShop[]}) => {
  const [shop] = shops;
  if (!shop || shop.index === null) {
    return null;
  }
  const difference = shop.index / 100 - 1;
  const isTie = getPriceLevel(difference) !== 'cheaper';
  return (
    <FigureCard label={text.cheapestForYou} testID="cheapest-shop">
      <AppText variant="title" color="accent" numberOfLines={2}>
        {isTie ? text.tie : shop.name}
      </AppText>
      <AppText variant="caption" color="onBrandMuted">
        {isTie
          ? text.tieSummary
          : text.leaderSummary(
              formatDifference(difference),
              shop.comparedCount,
            )}
      </AppText>
    </FigureCard>
  );
};
