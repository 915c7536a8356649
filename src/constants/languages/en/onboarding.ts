export const onboarding = {
  headline: 'How long does your money last?',
  promises: {
    runway: {
      title: 'One number, in days',
      subtitle: 'Worked out from your own balances.',
    },
    effort: {
      title: 'A few minutes a month',
      subtitle: 'No need to log every coffee.',
    },
    privacy: {
      title: 'Yours alone',
      subtitle: 'No sign-up. Your books stay on this phone.',
    },
  },
  start: 'Get started',
  progress: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  next: 'Continue',
  nextWithCurrency: (code: string) => `Continue with ${code}`,
  finish: 'Finish',
  steps: {
    currency: {title: 'Home currency', subtitle: 'The one you think in'},
    account: {title: 'First account', subtitle: 'You can add more later'},
    cadence: {title: 'Your rhythm', subtitle: 'How often will you check in?'},
  },
  shortcut: 'See my runway today',
  shortcutHint: 'If you know an earlier balance. Otherwise it takes two weeks.',
  earlierDate: 'Earlier date',
  earlierDateHint: 'At least 14 days ago for a runway today.',
  earlierDateTooLate: 'Choose a day before today.',
  incomeSince: 'What came in since then?',
  cadences: {
    day: {title: 'Daily', subtitle: 'A few seconds each evening'},
    week: {title: 'Weekly', subtitle: 'A minute at the weekend'},
    month: {title: 'Monthly', subtitle: 'All that your runway needs'},
  },
  cadenceHint:
    'One balance or income in each period keeps your streak going. You can change this in Settings.',
};
