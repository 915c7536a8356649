import type {PeriodStatus} from '@domain/habit/streak';
import type {Cadence} from '@domain/settings/settings';
import {formatCount} from './plural';

const RUNNING_PERIODS: Record<Cadence, string> = {
  day: 'Today',
  week: 'This week',
  month: 'This month',
};

const statuses: Record<Exclude<PeriodStatus, 'outside'>, string> = {
  kept: 'Kept',
  frozen: 'Frozen',
  missed: 'Missed',
  running: 'Still open',
};

export const streak = {
  title: 'Streak',
  subtitle: '& freezes',
  length: (count: number, cadence: Cadence) => formatCount(count, cadence),
  pill: (length: string) => `Streak: ${length}`,
  current: 'Current streak',
  best: 'Best streak',
  bestLength: (length: string) => `Best: ${length}`,
  kept: (cadence: Cadence) =>
    `${RUNNING_PERIODS[cadence]} is kept. Nothing more to do.`,
  open: (cadence: Cadence, lastDate: string | null) =>
    `${RUNNING_PERIODS[cadence]} is still open. Update a balance or add an income ${lastDate ? `by ${lastDate}` : 'before midnight'}.`,
  freezes: 'Freezes',
  freezeCount: (count: number, maxCount: number) => `${count} of ${maxCount}`,
  nextFreeze: (remainingCount: number, cadence: Cadence) =>
    `Next freeze in ${formatCount(remainingCount, `kept ${cadence}`)}`,
  freezesFull: 'You hold all the freezes you can',
  freezeRule: (periodCount: number, cadence: Cadence) =>
    `Keep ${formatCount(periodCount, cadence)} in a row to earn one. It covers a missed ${cadence} by itself.`,
  earlier: 'Earlier',
  later: 'Later',
  statuses,
  weekOf: (date: string) => `Week of ${date}`,
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  cadenceHint: 'Changing it recounts your history. Nothing is lost.',
  cadenceChanged: 'Rhythm changed',
  reminder: 'Reminder',
  reminderOff: 'Switched off',
  reminderTime: (time: string, cadence: Cadence) =>
    `At ${time}${cadence === 'day' ? '' : ` on the ${cadence}’s last day`}, if nothing is logged yet`,
};
