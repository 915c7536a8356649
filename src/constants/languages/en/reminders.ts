import type {Cadence} from '@domain/settings/settings';

const PERIOD_ENDINGS: Record<Cadence, string> = {
  day: 'Today isn’t in your streak yet',
  week: 'The week ends today',
  month: 'The month ends today',
};

export const reminders = {
  streakTitle: (cadence: Cadence) => PERIOD_ENDINGS[cadence],
  streakBody: 'One balance update or income adds it to your streak.',
  warrantyTitle: 'A warranty ends soon',
  warrantyBody: (shopName: string | null, date: string) =>
    `Your purchase ${shopName ? `from ${shopName} ` : ''}is covered until ${date}.`,
  staleTitle: (names: string[]) =>
    names.length === 1
      ? `${names[0]} needs a look`
      : `${names.length} accounts need a look`,
  staleBody: 'When you have a minute, a fresh balance keeps your runway true.',
  dismiss: (title: string) => `Dismiss: ${title}`,
};
