const expense = {
  title: 'Expense',
  subtitle: 'Money going out',
  account: 'Paid from',
  accountAmount: (name: string) => `What left ${name}`,
  source: 'Shop',
  sourcePlaceholder: 'Where? (optional)',
  save: 'Save expense',
  saved: 'Expense saved',
};

const income = {
  title: 'Income',
  subtitle: 'Money coming in',
  account: 'Paid into',
  accountAmount: (name: string) => `What arrived in ${name}`,
  source: 'Source',
  sourcePlaceholder: 'Who paid you? (optional)',
  save: 'Save income',
  saved: 'Income saved',
};

const refund = {
  ...expense,
  title: 'Refund',
  subtitle: 'Money coming back',
  account: 'Paid back into',
  accountAmount: income.accountAmount,
  save: 'Save refund',
  saved: 'Refund saved',
};

export const flows = {
  kinds: {expense, income, refund},
  notePlaceholder: 'What for? (optional)',
  accountAmountHint: 'Type the amount that your account shows.',
  isRefund: 'Refund',
  isRefundHint: 'This money came back to you.',
};
