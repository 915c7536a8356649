export const transactionDetail = {
  title: 'Entry',
  shortTitles: {balance: 'Balance', payment: 'Payment'},
  fall: 'Spent without an entry',
  explanations: {
    reversed:
      'This entry was reversed, so it no longer counts in your figures.',
    corrected:
      'A correction replaced this entry, so it no longer counts in your figures.',
    reversal:
      'This line cancels the original entry. Neither counts in your figures.',
    adjustment:
      'Something changed before a balance that you had already entered. This line keeps that balance true, and changes what the update found instead.',
    opening:
      'This is where the account begins. It counts as neither income nor spending.',
    formerOpening:
      'This was the starting balance until an earlier one was added. It now counts as a balance update.',
    loanUpdate:
      'This sets what you owe on the loan. It never counts as spending.',
    rise: 'This is taken off your unexplained spending. If it was income or a transfer, add that with its real date.',
  },
  openCorrection: 'See it as corrected',
  openAccount: 'Open the account',
  expected: 'The books expected',
  expectedOwed: 'The books said you owed',
  adjustedBy: (amount: string) => `${amount} of this was entered later`,
  stated: 'You entered',
  statedOwed: 'You said you owed',
  partsTitle: 'Where it went',
  sidesTitle: 'How the money moved',
  balanceAfter: (amount: string) => `${amount} after this`,
  owedAfter: (amount: string) => `${amount} owed after this`,
  worldNames: {
    transfer: 'fees and differences',
    interest: 'Interest',
    unnamed: 'someone else',
    opening: 'before you started',
    loanUpdate: 'the lender’s changes',
  },
  foreignAmount: 'Original amount',
  oneOff: 'Left out of what you spend per day',
  createdAt: (day: string, time: string) => `Entered on ${day} at ${time}`,
  linksTitle: 'Linked',
  relations: {
    original: 'The original entry',
    reversal: 'Its reversal',
    correction: 'The corrected entry',
    cause: 'What caused it',
    adjustedUpdate: 'The balance it adjusted',
    adjustment: 'The adjustment it caused',
    receivedAdjustment: 'A later adjustment',
  },
  receipt: 'Receipt',
  receiptHint: 'See what you bought',
};
