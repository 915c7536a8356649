import {common} from './common';

export const accounts = {
  updated: 'Updated',
  updateAge: (dayCount: number) =>
    dayCount > 0 ? common.daysAgo(dayCount) : 'today',
  archivedBadge: 'Archived',
  add: 'Add account',
  details: 'Details',
  archivedCount: (count: number) => `Archived (${count})`,
  archivedTitle: 'Archived accounts',
  updateNamed: (name: string) => `Update ${name} balance`,
  detail: {
    balance: 'Balance',
    owed: 'You owe',
    homeWorth: (amount: string) => `About ${amount}`,
    notInRunway: 'Not in runway',
    update: 'Update',
    transfer: 'Transfer',
    repay: 'Repay',
    payment: 'Payment',
    edit: 'Edit',
    archive: 'Archive',
    archived: (date: string) =>
      `Archived on ${date}. Its history stays, and it takes no changes until you restore it.`,
    restore: 'Restore account',
    restored: (name: string) => `${name} is back`,
  },
  editor: {
    addTitle: 'Add',
    addSubtitle: 'A new account',
    addLoan: 'Add a loan instead',
    editTitle: 'Edit',
    kind: 'Kind of account',
    date: 'Balance on',
    isInRunway: 'Counts toward runway',
    isInRunwayHint: 'Switch off for money you don’t plan to live on.',
    fixedCurrency: (code: string) =>
      `This account stays in ${code}. For another currency, add an account and transfer the money.`,
    save: 'Save account',
    added: (name: string) => `${name} added`,
    saved: (name: string) => `${name} saved`,
  },
  archive: {
    title: 'Archive',
    explanation:
      'An archived account keeps its history and gets no reminders. You can restore it at any time.',
    funds: {
      remainder: 'Still in this account',
      question: 'Where did the rest go?',
      moved: 'Moved to another account',
      gone: 'Spent or gone',
      goneHint: 'Counted as spending',
      otherAccount: 'Moved to',
      otherAmount: (name: string) => `What arrived in ${name}`,
    },
    debt: {
      remainder: 'Still owed',
      question: 'How was it settled?',
      moved: 'Paid from another account',
      gone: 'No longer owed',
      goneHint: 'Sets the balance to zero',
      otherAccount: 'Paid from',
      otherAmount: (name: string) => `What left ${name}`,
    },
    transferHint: 'A transfer, so it isn’t spending',
    paymentHint: 'A one-off debt payment',
    submit: 'Archive account',
    stillNeeded: 'This account is still needed',
    archived: (name: string) => `${name} archived`,
    lastAccount: (name: string) =>
      `${name} is your only account for income and spending. Add another before archiving it.`,
    paysLoan: (name: string, loanName: string) =>
      `${loanName} is paid from ${name}. Choose another account for that loan first.`,
    editLoan: (name: string) => `Edit ${name}`,
  },
  archivedPayingAccount: (loanName: string, name: string) =>
    `${loanName} is paid from ${name}. Restore that account first.`,
  fixedKind:
    'An account can’t become a debt, or stop being one. Add a new account instead.',
};
