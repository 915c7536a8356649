export const transfer = {
  title: 'Transfer',
  subtitle: 'Between accounts',
  from: 'From',
  to: 'To',
  loanHint: 'Paying a loan isn’t a transfer. Record a payment under Debts.',
  received: (name: string) => `What arrived in ${name}`,
  save: 'Save transfer',
  saved: 'Transfer saved',
  needsAccountTitle: 'It takes two accounts',
  needsAccount:
    'A transfer moves money between your own accounts, so it never counts as spending.',
  addAccount: 'Add an account',
};
