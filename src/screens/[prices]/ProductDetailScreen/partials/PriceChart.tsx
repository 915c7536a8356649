import {useMemo} from 'react';
import {TimeChart, type TimeSeries} from '@components/organisms/TimeChart';
import {strings} from '@constants/languages';
import type {ProductDetail} from '@db/queries/prices/productDetail';
import {groupBy} from '@domain/collections';
import {formatMoney} from '@domain/money/formatMoney';
import {toMoney} from '@domain/prices/toMoney';
import {sampleFittedPrices} from '@domain/prices/trend';
import {convertToLens} from '@domain/runway/lens';
import {useLens} from '@hooks/useLens';
import {getShopTint} from '../getShopTint';

/** `scale` turns a price in major units into minor units of the lens currency. */
const createSeries = (
  {records, fits, shopPrices}: ProductDetail,
  scale: number,
): TimeSeries[] =>
  [...groupBy(records, record => record.shopId)].map(
    ([shopId, shopRecords]) => ({
      key: shopId ?? '',
      label: shopRecords[0]!.shopName ?? strings.productDetail.noShop,
      tint: getShopTint(shopPrices, shopId),
      dots: shopRecords
        .map(({date, pricePerUnit}) => ({date, value: pricePerUnit * scale}))
        .reverse(),
      segments: fits
        .filter(fit => fit.shopId === shopId)
        .map(fit =>
          sampleFittedPrices(fit).map(({date, value}) => ({
            date,
            value: value * scale,
          })),
        ),
    }),
  );

export const PriceChart = ({detail}: {detail: ProductDetail}) => {
  const {product, records} = detail;
  const {lens, context, decimalMark} = useLens();
  const {amount: scale, currency} = convertToLens(
    toMoney(1, product.currency),
    lens,
    context.converter,
  );
  const series = useMemo(() => createSeries(detail, scale), [detail, scale]);
  const formatValue = (amount: number) =>
    formatMoney({amount, currency}, decimalMark);
  const prices = records.map(record => record.pricePerUnit * scale);
  return (
    <TimeChart
      series={series}
      currency={currency}
      formatValue={formatValue}
      summary={strings.productDetail.chartSummary(
        strings.prices.pricePerUnit[product.unit],
        prices.length,
        formatValue(Math.min(...prices)),
        formatValue(Math.max(...prices)),
      )}
    />
  );
};
