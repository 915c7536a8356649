import {
  closeSheet,
  fillField,
  goBack,
  openQuickAction,
  openTab,
  tapButton,
  tapRole,
  tapTestId,
  openMenuItem,
  waitForRates,
  waitForText,
} from '../actions';

export const MONEY_TOURS = [
  {
    home: [waitForRates],
    'runway-detail': [tapTestId('runway-headline')],
    'add-sheet': [goBack, tapButton('Add')],
    menu: [closeSheet, tapButton('Open menu')],
    'price-in-days': [
      tapButton('Price in days'),
      fillField('What does it cost?', '1299'),
    ],
  },
  {
    'check-in': [
      openQuickAction('Update balance'),
      fillField(/^Holds now/, '1800'),
    ],
  },
  {
    'add-income': [openQuickAction('Add income'), fillField('Amount', '1200')],
    'currency-sheet': [tapButton(/^Currency: /)],
    'account-sheet': [closeSheet, tapButton(/^Paid into: /)],
    'discard-sheet': [closeSheet, goBack],
  },
  {
    'add-expense': [openQuickAction('Add expense'), fillField('Amount', '45')],
    'receipt-sheet': [tapButton(/^Receipt: /)],
  },
  {
    transfer: [openQuickAction('Transfer'), fillField('Amount', '200')],
  },
  {
    accounts: [openTab('Accounts', 'Accounts')],
    'add-account': [tapButton('Add account')],
    'account-detail': [goBack, tapButton('Details')],
    'edit-account': [tapButton('Edit')],
    'archive-refused': [goBack, tapButton('Archive')],
    'update-balance': [
      goBack,
      tapButton('Update'),
      fillField('What does the account hold?', '1840'),
    ],
  },
  {
    debts: [openTab('Accounts', 'Debts')],
    'edit-loan': [tapButton('Edit')],
    payment: [goBack, tapButton('Record a payment')],
  },
  {
    history: [openTab('Accounts', 'History')],
    'history-filter-sheet': [tapButton(/^Kind: /)],
    'month-filter-sheet': [closeSheet, tapButton(/^Month: /)],
    'update-detail': [closeSheet, tapButton(/^Unexplained.*Balance after/)],
    'reversal-sheet': [tapButton('Reverse')],
  },
  {
    trend: [openTab('Insights', 'Trend')],
    spending: [tapRole('tab', 'Spending')],
    unexplained: [tapButton(/^Unexplained/)],
    'name-part': [
      tapButton(/^(Card|Joint)/),
      fillField('How much of it?', '20'),
    ],
  },
  {
    income: [openTab('Insights', 'Income')],
    'month-entries': [tapButton(/studio/i)],
    'income-detail': [tapButton(/^Freelance/)],
    'correct-income': [tapButton('Correct')],
  },
  {
    categories: [openMenuItem('Categories')],
    'edit-category': [tapButton('Fun')],
  },
];

export const ARCHIVE_TOUR = {
  'archive-account': [
    openTab('Accounts', 'Accounts'),
    tapRole('radio', /Dollars/),
    tapButton('Details'),
    tapButton('Archive'),
  ],
  toast: [tapButton('Archive account'), waitForText('Dollars archived')],
  'archived-sheet': [tapButton(/^Archived/)],
  'archived-account': [tapButton(/^Dollars/)],
};
