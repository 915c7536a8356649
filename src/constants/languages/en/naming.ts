export const naming = {
  unexplained: 'Unexplained',
  recent: 'Recent updates',
  stillUnexplained: 'Still unexplained',
  namePart: 'Name a part',
  namedPart: 'Named part',
  updateOn: (accountName: string, day: string) => `${accountName} · ${day}`,
  summary:
    'Your balances fell by more than you logged. Name what you remember; no balance changes.',
  summaryWithRises:
    'What your balances fell by, less what they rose by and what you named.',
  summaryAllNamed: 'You have named all of it.',
  emptyTitle: 'Nothing to name',
  empty:
    'When a balance is lower than your entries explain, the difference shows up here, and you can say where it went.',
  amount: 'How much of it?',
  useAll: 'All of it',
  alreadyNamed: (amount: string) => `${amount} named`,
  category: 'What was it for?',
  afterSaving: 'Unexplained after saving',
  save: 'Save part',
  remove: 'Remove this part',
  saved: (amount: string, category: string) => `${amount} named as ${category}`,
  removed: 'Part removed',
};
