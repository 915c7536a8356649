import {
  fillField,
  goBack,
  openMenuItem,
  openQuickAction,
  openTab,
  setConditions,
  tapButton,
  tapRole,
  tapTestId,
  waitForText,
} from '../actions';

/** Starts from a fresh install, and continues with one account and no history. */
export const EMPTY_TOURS = [
  {
    welcome: [],
    'choose-currency': [tapButton('Get started')],
    'first-account': [
      tapButton('Continue with EUR'),
      fillField('What does the account hold?', '3000'),
    ],
    'choose-cadence': [tapButton('Continue')],
    home: [tapButton('Finish'), waitForText('Your money lasts')],
    'runway-detail': [tapTestId('runway-headline')],
    'update-balance': [goBack, openQuickAction('Update balance')],
    transfer: [goBack, openQuickAction('Transfer')],
    'field-error': [
      goBack,
      openQuickAction('Add income'),
      tapButton('Save income'),
    ],
  },
  {
    accounts: [openTab('Accounts')],
    debts: [tapRole('tab', 'Debts')],
    'add-loan': [tapButton('Add a loan')],
    history: [goBack, tapRole('tab', 'History')],
    receipts: [openTab('Receipts')],
    products: [tapRole('tab', 'Products')],
    shops: [tapRole('tab', 'Shops')],
    inflation: [tapRole('tab', 'Inflation')],
    trend: [openTab('Insights')],
    spending: [tapRole('tab', 'Spending')],
    income: [tapRole('tab', 'Income')],
    'price-in-days': [openMenuItem('Price in days')],
  },
];

export const FAILURE_TOUR = {
  'open-failure': [
    setConditions({isDatabaseCorrupt: true}),
    ({page}) => page.reload(),
    waitForText('Try again'),
  ],
};
