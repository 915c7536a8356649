import {
  createManualPriceSchema,
  createNewProductSchema,
} from '@actions/forms/productForms';
import {addManualPrice} from '@actions/prices/manualPrices';
import {createTrackedProduct, trackProduct} from '@actions/prices/tracking';
import type {Runtime} from '@actions/runtime';
import {queryFirstRow} from '@db/sql';
import type {Product} from '@domain/prices/product';
import {normalizeText} from '@domain/text/normalizeText';
import {ValidationError} from '@domain/ValidationError';
import {getStepDay, submitForm, type StepHandlers} from '../replayContext';

export const findProductByName = ({database}: Runtime, name: string) =>
  queryFirstRow<Product>(
    database,
    'SELECT * FROM products WHERE identityName = ? ORDER BY id',
    [normalizeText(name)],
  );

export const PRICE_STEP_HANDLERS: StepHandlers<'track' | 'price'> = {
  track: async ({runtime}, step) => {
    const product = await findProductByName(runtime, step.product);
    if (product) {
      return trackProduct(runtime, product.id);
    }
    const newProduct = submitForm(runtime, createNewProductSchema, {
      name: step.product,
      unit: 'pcs',
      currency: runtime.store.getState().settings.homeCurrency,
    });
    return createTrackedProduct(runtime, newProduct);
  },

  price: async ({runtime}, step) => {
    const product = await findProductByName(runtime, step.product);
    if (!product) {
      throw new ValidationError(`No product is named "${step.product}"`);
    }
    const price = submitForm(runtime, createManualPriceSchema, {
      currency: product.currency,
      price: String(step.price),
      quantity: 1,
      date: getStepDay(step),
      shopName: step.shop ?? '',
    });
    return addManualPrice(runtime, product.id, price);
  },
};
