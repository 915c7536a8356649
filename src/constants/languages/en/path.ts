import type {LockKey, StepKey} from '@domain/habit/pathSteps';
import {formatCount} from './plural';

interface StepText {
  title: string;
  reason: string;
  /** Shown on arrival, where the screen does not make the action obvious. */
  hint?: string;
}

interface LockText {
  title: string;
  /** What unlocks it. */
  condition: string;
  reason: string;
  button: string;
}

const steps: Record<StepKey, StepText> = {
  balance: {
    title: 'Update a balance',
    reason: 'Say what an account holds, and your spending works itself out.',
  },
  income: {
    title: 'Add an income',
    reason: 'Money that came in would otherwise hide what you spent.',
  },
  lens: {
    title: 'Try another lens',
    reason: 'One tap shows every figure in days, dollars, euros or bitcoin.',
    hint: 'Tap the hourglass at the top. Keep tapping to get back to days.',
  },
  naming: {
    title: 'Name part of what you spent',
    reason: 'Remember the rent? Naming it shows where your days go.',
  },
  spending: {
    title: 'See where it goes',
    reason:
      'Each month by category, with the unexplained part on its own line.',
  },
  priceInDays: {
    title: 'Price something in days',
    reason: 'Before you buy, see how many days of freedom it costs.',
  },
  trend: {
    title: 'Look at your trend',
    reason: 'The direction of your runway says more than any single day.',
  },
  correction: {
    title: 'Correct a slip',
    reason: 'Typed something wrong? Fix it in History, and nothing is lost.',
    hint: 'Tap the line that is wrong, then Correct.',
  },
  debt: {
    title: 'Add a loan or a card',
    reason: 'If you owe anything, see how many days it takes each month.',
  },
  receipt: {
    title: 'Scan a receipt',
    reason: 'Its QR code saves every price. No code? A photo keeps it safe.',
  },
  warranty: {
    title: 'Keep a warranty',
    reason: 'Mark a receipt, and get a reminder a month before cover ends.',
    hint: 'Open a receipt and switch on Warranty.',
  },
  shops: {
    title: 'Compare your shops',
    reason: 'Find out where the things you really buy cost less.',
  },
  inflation: {
    title: 'Track your own inflation',
    reason: 'Pick a product you buy often, then scan or type its prices.',
  },
};

const UPDATE_BALANCE = 'Update a balance';
const SCAN_RECEIPT = 'Scan a receipt';

const locks: Record<LockKey, LockText> = {
  naming: {
    title: 'Nothing to name yet',
    condition: 'Unlocks when a balance update finds less money than expected.',
    reason: 'That gap is what you spent, and you can name parts of it.',
    button: UPDATE_BALANCE,
  },
  spending: {
    title: 'No spending to show yet',
    condition: 'Unlocks when a balance changes, or you add an expense.',
    reason: 'Spending is worked out from how your balances change.',
    button: UPDATE_BALANCE,
  },
  priceInDays: {
    title: 'First, what does a day cost you?',
    condition: 'Unlocks once balances at least 14 days apart show spending.',
    reason: 'A price in days comes from what you really spend per day.',
    button: UPDATE_BALANCE,
  },
  trend: {
    title: 'Your trend needs two balances',
    condition:
      'Unlocks with a second balance. The line starts at 14 days of history.',
    reason: 'A single balance can’t show which way you’re heading.',
    button: UPDATE_BALANCE,
  },
  warranty: {
    title: 'No receipts yet',
    condition: 'Unlocks with your first receipt.',
    reason: 'A warranty is kept with its proof of purchase.',
    button: SCAN_RECEIPT,
  },
  products: {
    title: 'No products yet',
    condition: 'Unlocks when you scan a receipt’s QR code.',
    reason:
      'Receipts from Montenegro and Albania bring every product and its price.',
    button: SCAN_RECEIPT,
  },
  shops: {
    title: 'Nothing to compare yet',
    condition: 'Unlocks when you scan the same product from two shops.',
    reason: 'Shops are compared only on what you bought in both.',
    button: SCAN_RECEIPT,
  },
  inflation: {
    title: 'Your inflation starts with a price',
    condition: 'Unlocks when you scan a receipt’s QR code.',
    reason: 'It comes from how the prices you pay change over time.',
    button: SCAN_RECEIPT,
  },
};

export const path = {
  steps,
  locks,
  addEarlierBalance: 'Add an earlier balance',
  nextStep: (number: number, stepCount: number) =>
    `Next step · ${number} of ${stepCount}`,
  postpone: 'Not now',
  postponed: 'Step put off',
  postponedDetail: 'It waits in Your path.',
  noRunway:
    'The “—” stays until you have 14 days of history. An earlier balance gives you a runway today.',
  runwayIsReady:
    'Your first 14 days have passed. One balance update turns the “—” into your runway.',
  showRunway: 'Get my runway',
  endEyebrow: (doneCount: number, stepCount: number) =>
    `Your path · ${doneCount} of ${stepCount}`,
  completeTitle: 'You’ve walked the whole path',
  caughtUpTitle: 'That’s the path, for now',
  completeMessage: 'From here, a few minutes a month keeps your runway true.',
  caughtUpMessage: (postponedCount: number) =>
    `You put off ${formatCount(postponedCount, 'step')}. Pick up again whenever you like.`,
  hideEnd: 'Hide',
  subtitle: 'One step at a time',
  doneCaption: 'Steps done',
  doneCount: (doneCount: number, stepCount: number) =>
    `${doneCount} of ${stepCount}`,
  masteredCount: (count: number) => `${count} mastered`,
  masteryRule:
    'A step is mastered once you do it on your own, without the card.',
  nextBadge: 'Next',
  postponedState: 'Put off for now',
  resume: 'Resume',
  resumed: 'Back on your path',
  assistedDetail: 'Done with help. Do it once on your own to master it.',
  masteredDetail: (date: string) => `Mastered on ${date}`,
};
