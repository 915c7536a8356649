import {
  deleteManualPrice,
  restoreManualPrice,
} from '@actions/prices/manualPrices';
import {
  mergeProducts,
  separateProduct,
  setMatchDismissed,
} from '@actions/prices/merges';
import {trackProduct, untrackProduct} from '@actions/prices/tracking';
import {strings} from '@constants/languages';
import {queryPriceRecords} from '@db/queries/prices/productDetail';
import {queryTrackedInflation} from '@db/queries/prices/trackedProducts';
import {sumBy} from '@domain/collections';
import type {Product} from '@domain/prices/product';
import {listShopPrices} from '@domain/prices/shopPrices';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';
import {formatTrend} from '@utils/formatTrend';

const {inflation, productDetail, products} = strings;

// A read that fails after the write must not report the write as failed.
const omitDetail = () => undefined;

/** The one-tap changes to a product, each with its feedback and undo. */
export const useProductActions = () => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {database, services} = runtime;

  const describePurchases = async (rootId: number) => {
    const shops = listShopPrices(await queryPriceRecords(database, rootId));
    return products.merge.mergedDetail(
      sumBy(shops, shop => shop.purchaseCount),
      shops.length,
    );
  };

  const describeTrackedInflation = async () => {
    const {trend} = await queryTrackedInflation(database);
    return trend
      ? inflation.trackedChange(formatTrend(trend, services.decimalMark))
      : undefined;
  };

  const mergeIntoTarget = (source: Product, target: Product) =>
    runAction(async () => {
      await mergeProducts(runtime, source.id, target.id);
      return {
        message: products.merge.merged(target.name),
        detail: await describePurchases(target.id).catch(omitDetail),
        undo: () => separateProduct(runtime, source.id),
      };
    });

  const separateMergedProduct = ({id, name, rootId}: Product) =>
    runAction(async () => {
      await separateProduct(runtime, id);
      return {
        message: productDetail.separated(name),
        detail: await describePurchases(rootId).catch(omitDetail),
        undo: () => mergeProducts(runtime, id, rootId),
      };
    });

  const dismissMatch = (matchId: number) =>
    runAction(async () => {
      await setMatchDismissed(runtime, matchId, true);
      return {
        message: products.match.dismissed,
        detail: products.match.dismissedDetail,
        undo: () => setMatchDismissed(runtime, matchId, false),
      };
    });

  const setTracked = ({id, name}: Product, isTracked: boolean) =>
    runAction(async () => {
      await (isTracked
        ? trackProduct(runtime, id)
        : untrackProduct(runtime, id));
      return {
        message: isTracked
          ? inflation.nowTracking(name)
          : inflation.stoppedTracking(name),
        detail: await describeTrackedInflation().catch(omitDetail),
        undo: isTracked ? undefined : () => trackProduct(runtime, id),
      };
    });

  const deletePrice = (priceId: number) =>
    runAction(async () => {
      const price = await deleteManualPrice(runtime, priceId);
      return {
        message: productDetail.priceDeleted,
        undo: price ? () => restoreManualPrice(runtime, price) : undefined,
      };
    });

  return {
    mergeIntoTarget,
    separateMergedProduct,
    dismissMatch,
    setTracked,
    deletePrice,
  };
};
