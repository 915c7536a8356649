import {
  addAccount,
  archiveEmptyAccount,
  editAccount,
  restoreAccount,
} from '@actions/accounts';
import {saveCategory} from '@actions/categories';
import {claimCopiedLink} from '@actions/copiedLink';
import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {removeNamedPart, saveNamedPart} from '@actions/namedParts';
import {dismissPathEnd, postponeStep, resumeStep} from '@actions/path';
import {editProduct} from '@actions/prices/editProduct';
import {
  addManualPrice,
  deleteManualPrice,
  restoreManualPrice,
} from '@actions/prices/manualPrices';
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
import {setManualRate, storeRates} from '@actions/rates';
import {cleanUpReceipts} from '@actions/receipts/cleanup';
import {createDraft, discardDraft, saveDraft} from '@actions/receipts/drafts';
import {
  attachPhoto,
  deleteReceipt,
  renameShop,
  saveReceiptDetails,
  setWarranty,
} from '@actions/receipts/editReceipt';
import {logReceiptTotal} from '@actions/receipts/logReceiptTotal';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {dismissReminder} from '@actions/reminders';
import {setLens, setUsageSharing, updateSettings} from '@actions/settings';
import {queryFirstRow} from '@db/sql';
import {getAccountByName} from '../../dev/replay/replayContext';
import {createFixedReceipt, createQrText} from '../support/fakeResolver';
import {PRODUCT_IDS} from '../support/populatedApp';
import {createQrInput, PDF, PHOTO} from '../support/receiptFixtures';

const {milk, grapes, cheese, similarMilk, mergedCheese} = PRODUCT_IDS;
// Before the bank's update, so that each entry also writes an adjustment.
const date = '2027-03-20';

/** Returns the rows of the populated app that the cases act on. */
export const queryTargets = async runtime => {
  const queryRow = source =>
    queryFirstRow(runtime.database, `SELECT * FROM ${source}`);
  return {
    bank: getAccountByName(runtime, 'Bank'),
    card: getAccountByName(runtime, 'Card'),
    loan: getAccountByName(runtime, 'Loan'),
    archived: getAccountByName(runtime, 'Old'),
    income: await queryRow("active_transactions WHERE kind = 'income'"),
    part: await queryRow('named_parts'),
    price: await queryRow('manual_prices'),
    match: await queryRow('product_matches'),
    loggedReceipt: await queryRow(
      'receipts WHERE id IN (SELECT receiptId FROM transactions)',
    ),
    warrantyReceipt: await queryRow('receipts WHERE warrantyUntil IS NOT NULL'),
  };
};

/** By title: a function of the runtime and the targets that runs one action. */
export const ACTION_CASES = {
  addAccount: (runtime, {loan}) => {
    const {kind, currency, isInRunway, balance} = loan;
    return addAccount(runtime, {
      name: 'Second loan',
      kind,
      currency,
      isInRunway,
      balance,
      date,
      loan: loan.loan,
    });
  },
  editAccount: (runtime, {loan}) =>
    editAccount(runtime, loan.id, {
      ...loan,
      name: 'Car loan',
      loan: {...loan.loan, apr: 4},
    }),
  archiveEmptyAccount: (runtime, {card}) =>
    archiveEmptyAccount(runtime, card.id, {
      kind: 'balance',
      accountId: card.id,
      balance: 0,
      date,
    }),
  restoreAccount: (runtime, {archived}) => restoreAccount(runtime, archived.id),
  saveCategory: runtime =>
    saveCategory(runtime, {name: 'Garden', type: 'expense', icon: 'tag'}),
  addEntries: (runtime, {bank}) =>
    addEntries(runtime, [
      {kind: 'income', accountId: bank.id, amount: 5000, date},
      {kind: 'balance', accountId: bank.id, balance: 500_000, date},
    ]),
  correctEntry: (runtime, {bank, part}) =>
    correctEntry(runtime, part.transactionId, {
      kind: 'balance',
      accountId: bank.id,
      balance: 400_000,
      date,
    }),
  reverseEntries: (runtime, {income}) => reverseEntries(runtime, [income.id]),
  saveNamedPart: (runtime, {part}) =>
    saveNamedPart(runtime, {...part, amount: 100}, part.id),
  removeNamedPart: (runtime, {part}) => removeNamedPart(runtime, part),
  storeRates: runtime =>
    storeRates(runtime, {
      base: 'USD',
      rates: {EUR: 0.8},
      fetchedAt: '2027-03-31T07:00:00Z',
    }),
  setManualRate: runtime =>
    setManualRate(runtime, {currency: 'ALL', base: 'EUR', rate: 97}),

  updateSettings: runtime => updateSettings(runtime, {homeCurrency: 'ALL'}),
  setLens: runtime => setLens(runtime, 'USD'),
  setUsageSharing: runtime => setUsageSharing(runtime, false),
  claimCopiedLink: runtime => claimCopiedLink(runtime, createQrText()),
  postponeStep: runtime => postponeStep(runtime, 'shops'),
  resumeStep: runtime => resumeStep(runtime, 'trend'),
  dismissPathEnd,
  dismissReminder: (runtime, {warrantyReceipt: {id, warrantyUntil}}) =>
    dismissReminder(runtime, `warranty:${id}:${warrantyUntil}`),

  'createDraft from a code': runtime => createDraft(runtime, createQrInput()),
  'createDraft from a file': runtime => createDraft(runtime, PDF),
  lookUpReceipt: (runtime, {draftId}) => lookUpReceipt(runtime, draftId),
  saveDraft: (runtime, {draftId}) =>
    saveDraft(runtime, draftId, createFixedReceipt(createQrText())),
  discardDraft: (runtime, {draftId}) => discardDraft(runtime, draftId),
  saveReceiptDetails: (runtime, {draftId}) =>
    saveReceiptDetails(runtime, draftId, {
      shopName: 'Kiosk',
      date,
      total: 435,
      currency: 'EUR',
    }),
  attachPhoto: (runtime, {loggedReceipt}) =>
    attachPhoto(runtime, loggedReceipt.id, PHOTO.uri),
  setWarranty: (runtime, {loggedReceipt}) =>
    setWarranty(runtime, loggedReceipt.id, '2029-03-10'),
  renameShop: (runtime, {loggedReceipt}) =>
    renameShop(runtime, loggedReceipt.shopId, 'Corner shop'),
  logReceiptTotal: (runtime, {bank, warrantyReceipt}) =>
    logReceiptTotal(runtime, warrantyReceipt.id, {
      accountId: bank.id,
      categoryId: null,
    }),
  deleteReceipt: (runtime, {loggedReceipt}) =>
    deleteReceipt(runtime, loggedReceipt.id, {reversesExpense: true}),
  cleanUpReceipts,

  editProduct: runtime =>
    editProduct(runtime, cheese, {
      name: 'Gouda',
      categoryId: null,
      measure: {unit: 'kg', packSize: 0.5},
    }),
  mergeProducts: runtime => mergeProducts(runtime, similarMilk, milk),
  separateProduct: runtime => separateProduct(runtime, mergedCheese),
  setMatchDismissed: (runtime, {match}) =>
    setMatchDismissed(runtime, match.id, true),
  trackProduct: runtime => trackProduct(runtime, milk),
  untrackProduct: runtime => untrackProduct(runtime, grapes),
  createTrackedProduct: runtime =>
    createTrackedProduct(runtime, {name: 'Diesel', unit: 'l', currency: 'EUR'}),
  addManualPrice: runtime =>
    addManualPrice(runtime, milk, {shopName: 'Kiosk', date, pricePerUnit: 1}),
  deleteManualPrice: (runtime, {price}) => deleteManualPrice(runtime, price.id),
  restoreManualPrice: (runtime, {price}) => restoreManualPrice(runtime, price),
};

const createDraftSetup = input => async runtime => ({
  draftId: await createDraft(runtime, input),
});

/** By title: runs without faults before the case, and returns further targets. */
export const CASE_SETUPS = {
  lookUpReceipt: createDraftSetup(createQrInput()),
  saveDraft: createDraftSetup(createQrInput()),
  discardDraft: createDraftSetup(PHOTO),
  saveReceiptDetails: createDraftSetup(PHOTO),
  cleanUpReceipts: runtime =>
    updateSettings(runtime, {receiptAutoDeleteMonths: 6}),
};
