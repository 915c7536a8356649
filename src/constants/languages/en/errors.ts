export const errors = {
  archivedAccount: (name: string) =>
    `${name} is archived. Restore it before changing it.`,
  nonZeroBalance: (name: string) =>
    `${name} isn’t at zero yet. Say where the rest went first.`,
  balanceOutOfRange: (name: string) =>
    `This would make the balance of ${name} too large to keep exactly.`,
  loanOverpaid: (name: string) =>
    `This would pay off more than you owe on ${name}.`,
  flowOnLoan: (name: string) => `${name} is a loan. Choose another account.`,
  beforeOpening: (name: string, date: string) =>
    `${name} starts on ${date}. To log something before that, add an earlier balance first.`,
  addEarlierBalance: 'Add an earlier balance',
  openingAfterEntries: (date: string) =>
    `The starting balance has to stay before the account’s first entry, on ${date}.`,
  partsExceedFall: (date: string) =>
    `You named more of the spending found on ${date} than this would leave. Lower or remove a named part first.`,
  showNamedParts: 'See the named parts',
  notNameable: 'Only a fall in an account’s balance can be named.',
  alreadyReversed: 'This entry has already been reversed.',
  notReversible:
    'This line follows from another entry. Change that one instead.',
  openingNotReversible:
    'A starting balance can be corrected, but not reversed.',
  storageFull:
    'Your phone is out of space, so nothing was saved. Free some and try again.',
  writeFailed: (cause: string) =>
    `That didn’t work, and nothing was changed. Please try again. (${cause})`,
  readFailedTitle: 'This didn’t load',
  readFailed: 'Your data is safe. Try again in a moment.',
  openFailedTitle: 'Your data won’t open',
  openFailed:
    'Nothing has been deleted or replaced. Free some space, update Daysworth or restart your phone, then try again.',
  renderFailedTitle: 'Something went wrong',
  renderFailed: 'Everything you saved is safe.',
};
