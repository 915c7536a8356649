import {formatCount} from './plural';

export const balance = {
  title: 'Update',
  subtitle: (name: string) => `${name} balance`,
  holds: 'What does the account hold?',
  held: 'What did the account hold?',
  owes: 'What do you owe?',
  owed: 'What did you owe?',
  books: 'The books say',
  booksOwed: 'The books say you owe',
  since: (date: string) => `Since ${date}`,
  difference: 'Difference',
  outcomes: {
    unchanged: 'Nothing unexplained',
    fall: 'Counted as unexplained spending',
    rise: 'Taken off your spending',
    loan: 'Changes what you owe, never your spending',
  },
  becomesOpening: (date: string) =>
    `This is before the account’s first day, ${date}, so it becomes its starting balance.`,
  correctsOpening:
    'This is the starting balance, so it counts as neither income nor spending.',
  isOpeningCorrection: 'Correct the starting balance',
  isOpeningCorrectionHint: 'The first figure was a mistake; no money moved.',
  earlierHint:
    'Know what this account held a month ago? Enter that too, and you’ll see your runway today.',
  earlierAction: 'Add an earlier balance',
  riseQuestion: 'Where did the extra come from?',
  incomeQuestion: 'Is something missing?',
  addIncome: 'Add income I haven’t logged',
  incomeKinds: {
    none: {
      title: 'Nothing is missing',
      subtitle: 'A refund, or money from another account',
    },
    income: {
      title: 'Income I haven’t logged',
      subtitle: 'Enter all of it, even if some is spent',
    },
    gain: {
      title: 'A gain in value',
      subtitle: 'Interest, or investments that rose',
    },
  },
  missingIncome: 'What came in?',
  missingGain: 'What did it gain?',
  gainSource: 'Gain in value',
  incomeUntil: (date: string) => `Income from then until ${date}`,
  incomeHint: 'Leave it empty if nothing came in.',
  otherIncomeUntil: (date: string) => `Other income from then until ${date}`,
  otherIncomeHint: 'Leave out the one you’re adding. You’ll save it next.',
  save: 'Save balance',
  saved: 'Balance saved',
  savedWithIncome: 'Balance and income saved',
  savedOpening: 'Starting balance saved',
  checkIn: {
    title: 'Check-in',
    subtitle: 'Today’s balances',
    holds: 'Holds now',
    owes: 'Owed now',
    fieldLabel: (label: string, name: string) => `${label}: ${name}`,
    skip: 'Blank to skip',
    unchanged: 'Unchanged',
    addIncome: 'Add income',
    income: 'Income not logged yet',
    rise: 'Better than the books say. Is income or a gain missing?',
    nothingEntered:
      'Enter a balance, or tap Unchanged, for at least one account.',
    otherDate: 'Enter a balance for another day',
    save: 'Save check-in',
    saved: (count: number) => `${formatCount(count, 'account')} updated`,
  },
};
