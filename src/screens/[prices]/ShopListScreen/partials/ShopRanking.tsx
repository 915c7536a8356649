import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Footnote} from '@components/atoms/Footnote';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {ComparedShop} from '@db/queries/prices/shopComparison';
import {formatNumber} from '@domain/money/formatMoney';
import {getPriceLevel} from '@domain/prices/priceMark';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';
import {getChangeColor} from '@utils/formatPrices';
import {ShopRows} from './ShopRows';

const text = strings.shops;

interface ShopRankingProps {
  title: string;
  shops: ComparedShop[];
}

const ShopRow = ({shop}: {shop: ComparedShop}) => {
  const {id, name, index} = shop;
  const navigation = useAppNavigation();
  const {decimalMark} = useRuntime().services;
  if (index === null) {
    return (
      <ListRow
        icon={faStore}
        tint="grey"
        title={name}
        subtitle={text.noSharedProduct}
      />
    );
  }
  const difference = index / 100 - 1;
  return (
    <ListRow
      testID="shop-index"
      icon={faStore}
      tint={getPriceLevel(difference) === 'cheaper' ? 'green' : 'violet'}
      title={name}
      subtitle={text.itemCounts(shop.cheaperCount, shop.dearerCount)}
      trailing={
        <View style={styles.trailing}>
          <AppText
            variant="figure"
            color={getChangeColor(difference)}
            isTabular>
            {formatNumber(index, 0, decimalMark)}
          </AppText>
          <Icon icon={faChevronRight} color="textMuted" size={14} />
        </View>
      }
      onPress={() =>
        navigation.navigate('ShopDetail', {shopId: id, shopName: name})
      }
    />
  );
};

export const ShopRanking = ({title, shops}: ShopRankingProps) => (
  <>
    <SectionTitle title={title} />
    <ShopRows
      shops={shops}
      renderRow={shop => <ShopRow key={shop.id} shop={shop} />}
    />
    <Footnote>{text.indexHint}</Footnote>
  </>
);

const styles = StyleSheet.create({
  trailing: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
