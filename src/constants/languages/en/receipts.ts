import {formatCount} from './plural';

const formatMonthCount = (monthCount: number) =>
  monthCount % 12 === 0
    ? formatCount(monthCount / 12, 'year')
    : formatCount(monthCount, 'month');

const formatCleanup = (fileCount: number, linkCount: number) =>
  [
    fileCount > 0 && formatCount(fileCount, 'file'),
    linkCount > 0 && formatCount(linkCount, 'link'),
  ]
    .filter(Boolean)
    .join(' and ');

export const receipts = {
  receipt: 'Receipt',
  countries: {ME: 'Montenegro', AL: 'Albania', other: null},
  sellerTaxId: (taxId: string) => `Shop ${taxId}`,
  unnamedPdf: 'PDF receipt',
  unnamedPhoto: 'Photo receipt',
  total: 'Total',
  returnTotal: 'Returned',
  ofRunway: 'of runway',
  showAllItems: (count: number) => `Show all ${count} items`,
  badges: {
    pending: 'Pending',
    noItems: 'No items',
    needsDetails: 'Needs details',
    warranty: 'Warranty',
    warrantyEnded: 'Warranty ended',
  },
  list: {
    search: 'Search by shop or product',
    filter: 'Show',
    all: 'All',
    warranties: 'Warranties',
    scan: 'Scan a receipt',
    scanShort: 'Scan',
    count: (count: number) => formatCount(count, 'receipt'),
    emptyTitle: 'No receipts yet',
    empty:
      'Scan the QR code on a receipt to keep it, with every product and its price.',
    noMatchTitle: 'Nothing matches that',
    noMatch: 'Try part of a shop’s or a product’s name.',
    noWarrantyTitle: 'No warranties yet',
    noWarranty:
      'Open a receipt and switch on Warranty, to be reminded a month before it ends.',
  },
  missingTitle: 'This receipt is no longer here',
  missing: 'It was deleted, or turned out to be one you already had.',
  lookup: {
    running: 'Fetching the items now. You don’t have to wait here.',
    unavailable:
      'The items couldn’t be fetched yet. Daysworth tries again when you open it and when you’re back online.',
    pdfUnavailable:
      'This PDF couldn’t be read yet. It goes to our server when you open Daysworth or are back online.',
    notReported:
      'The shop hasn’t reported this receipt yet, which can take two days. Daysworth keeps trying.',
    expired: (dayCount: number) =>
      `The items didn’t arrive in ${dayCount} days, so Daysworth stopped asking. The receipt stays.`,
    retry: 'Try now',
    retrying: 'Trying…',
    succeeded: 'The items have arrived',
    failed: 'Still no items',
    addDetails: 'Add the details',
  },
  detail: {
    officialCopy: 'Official copy',
    officialCopyHint: 'From the tax authority',
    officialCopyFailedTitle: 'The official copy didn’t load',
    officialCopyFailed:
      'Check your connection. Tax authorities may remove a receipt after two or three months.',
    photo: 'Photo',
    viewPhoto: 'View the photo',
    addPhoto: 'Add a photo',
    addPhotoHint: 'Paper fades and links expire',
    replacePhoto: 'Replace',
    sharePhoto: 'Share',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    photoSaved: 'Photo saved',
    missingFile: 'The file isn’t on this phone any more.',
    pdf: 'PDF',
    pdfHint: 'Open or share it',
    purged: (date: string) =>
      `Its files and link were cleaned up on ${date}. The prices stay.`,
    renameShop: 'Rename shop',
    renameShopHint: 'On all its receipts and prices',
    shopName: 'Shop name',
    saveShopName: 'Save name',
    shopRenamed: 'Shop renamed',
    editDetails: 'Change the details',
  },
  removal: {
    button: 'Delete receipt',
    title: 'Delete this receipt?',
    message: 'Its items, prices and files go with it. This can’t be undone.',
    expenseQuestion: 'You logged its total. Should that go too?',
    confirm: 'Delete',
    keepExpense: 'Delete, and keep the expense',
    reverseExpense: 'Delete, and reverse the expense',
    done: 'Receipt deleted',
  },
  editor: {
    subtitle: 'Shop, date and total',
    shop: 'Shop',
    recentShops: 'Recent shops',
    discardMessage: 'This receipt won’t be kept.',
  },
  expense: {
    log: (account: string) => `Log total as expense · ${account}`,
    logRefund: (account: string) => `Log total as refund · ${account}`,
    paidFrom: 'Paid from',
    noCategory: 'No category',
    updatedSince: (account: string, date: string) =>
      `Log the total? You updated ${account} on ${date}.`,
    inBalance: 'Already in that balance',
    takeNow: 'Take it from the account now',
    amountTitle: (total: string, currency: string) =>
      `How much was ${total} in ${currency}?`,
    amountLabel: (account: string) => `Amount in ${account}`,
    amountHint: 'There’s no rate for this yet, so type the amount.',
    linkedExpense: 'Logged as an expense',
    linkedRefund: 'Logged as a refund',
    logged: 'Expense logged',
    refundLogged: 'Refund logged',
    explained: (amount: string, date: string) =>
      `It explains ${amount} of the change found on ${date}`,
    noTotal: 'This receipt has no total to log.',
    alreadyLogged: 'This receipt’s total is already logged.',
  },
  warranty: {
    title: 'Warranty',
    hint: 'Reminder a month before it ends',
    length: 'How long it lasts',
    formatLength: formatMonthCount,
    endDate: 'Ends on',
    until: (date: string) => `Ends on ${date}`,
    ended: (date: string) => `Ended on ${date}`,
    reminderOn: (date: string) => `Reminder on ${date}`,
    daysLeft: (dayCount: number) =>
      dayCount === 0
        ? 'Today is its last day'
        : `${formatCount(dayCount, 'day')} left`,
    noReminder: 'No reminder is due',
    keptHint: 'Auto-delete never touches a receipt with a warranty.',
    tooEarly: 'Choose a day after the purchase.',
    save: 'Save warranty',
    saved: 'Warranty saved',
    removed: 'Warranty switched off',
    photoTitle: 'Add a photo too?',
    photoMessage:
      'The official copy may expire in two or three months, long before the warranty does. A photo stays.',
    skipPhoto: 'Skip',
  },
  field: {
    none: 'No receipt',
    empty: 'Receipts whose total isn’t logged yet appear here.',
  },
  cleanup: {
    title: 'Auto-delete',
    subtitle: 'Old receipts',
    age: 'Delete photos, PDFs and links after',
    never: 'Never',
    formatAge: (monthCount: number) => formatCount(monthCount, 'month'),
    offTitle: 'Everything is kept',
    onTitle: (monthCount: number) =>
      `Kept for ${formatCount(monthCount, 'month')}`,
    statusOff: 'Auto-delete is off',
    statusOn: 'Auto-delete is on',
    goesTitle: 'What goes',
    goes: 'The photo, the PDF and the link to the official copy',
    staysTitle: 'What stays',
    stays: 'The shop, date, total, items and every price',
    skippedTitle: 'Never touched',
    skipped: 'Receipts with a warranty, and pending ones',
    confirmTitle: (monthCount: number) =>
      `Delete after ${formatCount(monthCount, 'month')}?`,
    willDelete: (fileCount: number, linkCount: number) =>
      `${formatCleanup(fileCount, linkCount)} will go now. This can’t be undone.`,
    nothingYet: 'No file or link is that old yet, so nothing goes now.',
    confirm: 'Switch on auto-delete',
    runNow: 'Clean up now',
    done: 'Cleaned up',
    deleted: (fileCount: number, linkCount: number) =>
      `${formatCleanup(fileCount, linkCount)} deleted. The prices stay.`,
    deferred: 'Nothing could be deleted just now. Daysworth will try again.',
    nothingDeleted: 'Nothing was old enough to delete.',
  },
};
