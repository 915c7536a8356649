import {formatCount} from './plural';

export const debts = {
  emptyTitle: 'No debts here',
  emptyMessage:
    'Have a loan or a credit card? Add it to see what it costs each month, in money and in days.',
  addLoan: 'Add a loan',
  addCard: 'Add a card',
  notInRunway: 'Not in runway',
  summary: {
    owed: 'You owe in all',
    service: 'Payments a month',
    due: (amount: string) =>
      `${amount} is due within 30 days, and is set aside from your runway.`,
    dueInDays: (amount: string, duration: string) =>
      `${amount} is due within 30 days, which takes ${duration} off your runway.`,
    nothingDue: 'Nothing is set aside from your runway.',
    unrated: (names: string) =>
      `Left out of the totals until there’s a rate: ${names}.`,
    addRate: 'Add a rate',
  },
  figures: {
    interest: 'Interest a month',
    service: 'Payment a month',
    drag: 'Drag on runway',
    payoff: 'Pay-off date',
    dragPending: 'Not known yet',
    paymentsLeft: (count: number) => `${formatCount(count, 'payment')} left`,
    never: 'Never',
    beyondHorizon: '100+ years',
    atThisPayment: 'at this payment',
    belowInterest:
      'The payment is no more than the interest, so it never clears this loan.',
    totalInterest: (amount: string) => `${amount} of interest still to come.`,
  },
  loanCaption: (apr: string, accountName: string) =>
    `${apr}% APR · from ${accountName}`,
  paidOff: 'Paid off',
  cardOwed: 'All due within 30 days',
  cardClear: 'Nothing owed',
  cardInCredit: 'In credit',
  recordPayment: 'Record a payment',
  repay: 'Repay card',
  archive: 'Archive loan',
  update: 'Update owed',
  history: 'History',
  edit: 'Edit',
  editor: {
    addTitle: 'Add',
    addSubtitle: 'A new loan',
    editTitle: 'Edit',
    owed: 'What do you owe?',
    namePlaceholder: 'Car loan, mortgage…',
    apr: 'Yearly interest (APR)',
    aprHint: 'Enter 0 if there’s no interest.',
    monthlyPayment: 'Monthly payment',
    monthlyPaymentHint: 'Enter 0 if there’s no fixed payment.',
    payingAccount: 'Paid from',
    date: 'Owed on',
    isInRunway: 'Counts toward runway',
    isInRunwayHint: 'Sets the next payment aside.',
    save: 'Save loan',
    added: (name: string) => `${name} added`,
    saved: (name: string) => `${name} saved`,
  },
  payment: {
    title: 'Payment',
    interest: 'Of that, interest',
    principal: 'Comes off the loan',
    owedAfter: 'Owed after saving',
    save: 'Save payment',
    saved: 'Payment saved',
  },
};
