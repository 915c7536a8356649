export const runwayDetail = {
  title: 'Runway',
  subtitle: 'How it adds up',
  moneyLeft: 'Money left',
  burn: 'Spent per day',
  result: 'Your money lasts',
  fundsTitle: 'What you have',
  liquid: 'In your accounts',
  liquidHint: 'All that count toward the runway',
  debtDue: 'Debt due',
  debtDueHint: 'Cards in full, and a month of each loan',
  unseen: 'Probably spent',
  unseenHint: (names: string[]) => `Since you last updated ${names.join(', ')}`,
  elapsed: (date: string) => `Since ${date}`,
  elapsedHint: (duration: string) => `${duration} at your usual pace`,
  burnTitle: 'What you spend a day',
  burnExplanation: (dayCount: number, date: string) =>
    `The average over the ${dayCount} days up to ${date}: expenses you logged, plus what your balances show you spent. Transfers and one-offs don’t count.`,
  netRise: 'Rose by more than its income',
  provisionalTitle: 'Why it’s provisional',
  provisionalHint: (date: string) =>
    `Its spending shows with a balance dated ${date} or later`,
  excludedTitle: 'Left out',
  switchedOff: 'Set not to count toward the runway',
  noHistory: {
    title: 'Not enough history yet',
    message: (date: string) =>
      `Your spending shows in two balances at least 14 days apart. Enter an earlier one now, or update a balance from ${date}.`,
  },
  needsUpdate: {
    title: 'One balance to go',
    message:
      'Enough time has passed. Enter what you have today, and your runway appears.',
  },
  noAccounts: {
    title: 'No account counts yet',
    message:
      'The runway needs an account that counts toward it and has a rate to your home currency.',
  },
  infinite: {
    title: 'Nothing is running down',
    message:
      'Your balances show no spending lately. If that seems too good, some income is probably missing. Add it with the date it arrived.',
  },
  nothingLeft: {
    title: 'Nothing left to count',
    message:
      'Debts due and recent spending use up what your accounts hold. If you keep money somewhere else, add that account.',
  },
  ranOutTitle: 'Time for a fresh balance',
};
