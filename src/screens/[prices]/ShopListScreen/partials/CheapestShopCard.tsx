import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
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
    <Panel accessible tone="brand" testID="cheapest-shop" style={styles.card}>
      <AppText variant="caption" color="onBrandMuted">
        {text.cheapestForYou}
      </AppText>
      <AppText variant="title" color="accent" numberOfLines={2}>
        {isTie ? text.tie : shop.name}
      </AppText>
      <AppText color="onBrand">
        {isTie
          ? text.tieSummary
          : text.leaderSummary(
              formatDifference(difference),
              shop.comparedCount,
            )}
      </AppText>
    </Panel>
  );
};

const styles = StyleSheet.create({card: {gap: SPACING.xs}});
