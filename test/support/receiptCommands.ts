import {editProduct} from '@actions/prices/editProduct';
import {addManualPrice, deleteManualPrice} from '@actions/prices/manualPrices';
import {
  mergeProducts,
  separateProduct,
  setMatchDismissed,
} from '@actions/prices/merges';
import {
  createTrackedProduct,
  trackProduct,
  untrackProduct,
} from '@actions/prices/tracking';
import {setAutoDeleteMonths} from '@actions/receipts/cleanup';
import {createDraft, discardDraft} from '@actions/receipts/drafts';
import {
  attachPhoto,
  deleteReceipt,
  renameShop,
  setWarranty,
} from '@actions/receipts/editReceipt';
import {logReceiptTotal} from '@actions/receipts/logReceiptTotal';
import {readPhotoCode} from '@actions/receipts/readPhotoCode';
import {createRowCommand, selectItem} from './commandTargets';
import {
  createQrInput,
  PDF,
  PHOTO,
  savePhotoReceipt,
  scanAndSave,
} from './receiptFixtures';

const KEPT_RECEIPTS = "receipts WHERE status <> 'draft'";
const PRODUCT_NAMES = [
  'Sir Gauda 200g',
  'Gauda sir 200g',
  'Edamer 1kg',
  'Jaja',
];
const SHOP_NAMES = ['Market Lipa', 'Kiosk', 'Pijaca'];
const MEASURES = [
  {unit: 'kg', packSize: 0.4},
  {unit: 'kg', packSize: 2},
  {unit: 'pcs', packSize: null},
];

// Includes repeated products, weighed lines, free items and discounts.
const createItems = ({targetIndex, optionIndex, amount}) =>
  [targetIndex, optionIndex, amount].map(number => ({
    name: selectItem(PRODUCT_NAMES, number),
    quantity: 1 + (number % 3),
    unit: number % 5 === 0 ? 'kg' : 'pcs',
    unitPrice: 1,
    lineTotal: (number % 11) - 1,
  }));

const createCodeInput = ({targetIndex, optionIndex, date}) =>
  createQrInput({
    serialNumber: targetIndex % 16,
    taxId: `0900000${optionIndex % 3}`,
    dateTime: `${date}T09:15:00+02:00`,
    total: selectItem(['4.35', '120.00', '37.10', '-8.00'], optionIndex),
  });

/** Each takes the runtime and a generated command. */
export const RECEIPT_COMMANDS = {
  scanReceipt: (runtime, command) => {
    const codeInput = createCodeInput(command);
    Object.assign(runtime.services.resolver, {
      failure: selectItem(
        [null, null, null, null, 'timeout', 'http404', 'http422'],
        command.amount,
      ),
      replyOverrides: {items: createItems(command)},
      pdfResult: {status: 'found', url: codeInput.text},
    });
    return scanAndSave(
      runtime,
      selectItem([codeInput, codeInput, PDF], command.amount),
    );
  },
  photographReceipt: (runtime, {optionIndex, amount, date}) =>
    savePhotoReceipt(runtime, {
      shopName: selectItem(SHOP_NAMES, optionIndex),
      total: amount,
      date,
    }),
  leaveDraft: (runtime, command) =>
    createDraft(
      runtime,
      selectItem([createCodeInput(command), PHOTO, PDF], command.amount),
    ),
  discardDraft: createRowCommand('receipts', (runtime, {id}) =>
    discardDraft(runtime, id),
  ),
  attachPhoto: createRowCommand(KEPT_RECEIPTS, (runtime, {id}) =>
    attachPhoto(runtime, id, PHOTO.uri),
  ),
  readPhotoCode: createRowCommand(
    'receipts WHERE imagePath IS NOT NULL AND total IS NULL',
    (runtime, {id, imagePath}) => readPhotoCode(runtime, id, imagePath),
  ),
  toggleWarranty: createRowCommand(KEPT_RECEIPTS, (runtime, receipt) =>
    setWarranty(
      runtime,
      receipt.id,
      receipt.warrantyUntil ? null : '2028-01-31',
    ),
  ),
  logTotal: createRowCommand(KEPT_RECEIPTS, (runtime, {id}, command) =>
    logReceiptTotal(runtime, id, {
      accountId: runtime.store.getState().accounts[command.accountIndex].id,
      accountAmount: command.amount,
      categoryId: 'groceries',
      isTakenNow: !command.isInBalance,
    }),
  ),
  deleteReceipt: createRowCommand(KEPT_RECEIPTS, (runtime, {id}, command) =>
    deleteReceipt(runtime, id, {
      reversesExpense: command.optionIndex % 2 === 0,
    }),
  ),
  setAutoDelete: (runtime, {optionIndex}) =>
    setAutoDeleteMonths(runtime, selectItem([null, 3, 12], optionIndex)),
  renameShop: createRowCommand('shops', (runtime, {id}, {optionIndex}) =>
    renameShop(runtime, id, selectItem(SHOP_NAMES, optionIndex)),
  ),

  mergeProducts: createRowCommand('products', (runtime, {id}, {optionIndex}) =>
    mergeProducts(runtime, id, 1 + (optionIndex % PRODUCT_NAMES.length)),
  ),
  separateProduct: createRowCommand(
    'products WHERE id <> rootId',
    (runtime, {id}) => separateProduct(runtime, id),
  ),
  dismissMatch: createRowCommand('product_matches', (runtime, {id}) =>
    setMatchDismissed(runtime, id, true),
  ),
  setPackSize: createRowCommand('products', (runtime, product, command) =>
    editProduct(runtime, product.id, {
      ...product,
      measure: selectItem(MEASURES, command.optionIndex),
    }),
  ),
  toggleTracking: createRowCommand('products', (runtime, {id, isTracked}) =>
    isTracked ? untrackProduct(runtime, id) : trackProduct(runtime, id),
  ),
  createProduct: (runtime, {optionIndex}) =>
    createTrackedProduct(runtime, {
      name: selectItem(PRODUCT_NAMES, optionIndex),
      unit: 'pcs',
      currency: 'EUR',
    }),
  addPrice: createRowCommand('products', (runtime, {id}, command) =>
    addManualPrice(runtime, id, {
      shopName: selectItem(['', ...SHOP_NAMES], command.optionIndex),
      date: command.date,
      pricePerUnit: command.amount / 100,
    }),
  ),
  deletePrice: createRowCommand('manual_prices', (runtime, {id}) =>
    deleteManualPrice(runtime, id),
  ),
};
