import {
  closeSheet,
  fillField,
  goBack,
  openQuickAction,
  openTab,
  setConditions,
  tapButton,
  tapRole,
  tapTestId,
  waitForRates,
  waitForText,
} from '../actions';

export const RECEIPT_TOURS = [
  {
    receipts: [waitForRates, openTab('Receipts', 'Receipts')],
    'receipt-detail': [tapButton(/^(Super Bor|Hipermarket)/)],
    'paid-from-sheet': [tapButton(/^Paid from: /)],
    'delete-receipt-sheet': [closeSheet, tapButton('Delete receipt')],
    'official-copy': [closeSheet, tapButton(/^Official copy/)],
    'rename-shop': [goBack, tapButton(/^Rename shop/)],
    warranty: [goBack, tapRole('switch', /^Warranty/)],
  },
  {
    products: [openTab('Receipts', 'Products')],
    'sort-sheet': [tapButton(/^Sort/)],
    'product-detail': [closeSheet, tapTestId('product-row')],
    'edit-product': [tapButton(/^Name, size and category/)],
    'merge-product': [goBack, tapButton(/^Same product as/)],
    'manual-price': [goBack, tapButton('Add a price')],
  },
  {
    shops: [openTab('Receipts', 'Shops')],
    'shop-detail': [tapTestId('shop-index')],
  },
  {
    inflation: [openTab('Receipts', 'Inflation')],
    'track-product': [tapButton('Track a product')],
    'new-product': [tapButton(/^Something never scanned/)],
  },
];

const openScanner = openQuickAction('Scan receipt');

export const SCAN_TOURS = [
  {
    scanner: [waitForRates, openScanner],
    'paste-link': [tapButton('Paste a link')],
  },
  {
    'receipt-preview': [
      openScanner,
      tapButton('An Albanian receipt'),
      waitForText('first time'),
    ],
    'paid-amount-sheet': [
      tapButton('Save receipt'),
      tapButton(/^Log total as expense/),
    ],
  },
  {
    'scan-refused': [openScanner, tapButton('An unsupported country')],
    'photo-scanner': [tapButton('Save as photo receipt')],
    'edit-receipt': [
      tapButton('Take a photo'),
      fillField('Total', '12.50'),
      fillField('Shop', 'Pijaca'),
    ],
    'photo-receipt': [
      tapButton('Save receipt'),
      waitForText('Change the details'),
    ],
    'receipt-photo': [tapButton('View the photo')],
  },
  {
    'pending-receipt': [
      setConditions({isOffline: true}),
      openScanner,
      tapButton('Groceries at Super Bor'),
      waitForText('Try now'),
    ],
    'category-sheet': [tapButton(/^Category: /)],
    'warranty-photo': [
      closeSheet,
      tapRole('switch', /^Warranty/),
      tapButton('Save warranty'),
      waitForText('Add a photo too?'),
    ],
  },
  {
    'camera-denied': [setConditions({isCameraDenied: true}), openScanner],
  },
];
