import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {SplitRow} from '@components/atoms/SplitRow';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {ProductDetail} from '@db/queries/prices/productDetail';
import {getLeadingChange} from '@domain/prices/trend';
import {useRuntime} from '@hooks/useRuntime';
import {getChangeColor} from '@utils/formatPrices';
import {formatEarlyEstimate, formatTrend} from '@utils/formatTrend';
import {PriceChart} from './PriceChart';

const text = strings.productDetail;

export const PriceCard = ({detail}: {detail: ProductDetail}) => {
  const {product, trend, records} = detail;
  const {decimalMark} = useRuntime().services;
  const hasPrices = records.length > 0;
  return (
    <Panel style={styles.card}>
      <SplitRow>
        <AppText role="heading" variant="button">
          {strings.prices.pricePerUnit[product.unit]}
        </AppText>
        {trend && (
          <AppText
            testID="product-trend"
            variant="strong"
            color={getChangeColor(getLeadingChange(trend))}>
            {formatTrend(trend, decimalMark)}
          </AppText>
        )}
      </SplitRow>
      {hasPrices && <PriceChart detail={detail} />}
      {trend?.isEarly && (
        <AppText variant="caption" color="textMuted">
          {formatEarlyEstimate(trend, decimalMark)}
        </AppText>
      )}
      {!trend && (
        <AppText variant="caption" color="textMuted">
          {hasPrices ? text.needsSecondPrice : text.needsFirstPrice}
        </AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
