import fc from 'fast-check';
import {addDays, toDay, toDayIndex} from '@domain/calendar/day';
import {listReminders} from '@domain/habit/reminders';
import {calculateStreak} from '@domain/habit/streak';

const START_TIME = Date.UTC(2027, 0, 1);
const MS_PER_HALF_HOUR = 1_800_000;

const remindersArbitrary = fc
  .record({
    now: fc.nat(40_000).map(count => START_TIME + count * MS_PER_HALF_HOUR),
    cadence: fc.constantFrom('day', 'week', 'month'),
    reminderHour: fc.nat(23),
    staleDays: fc.integer({min: 1, max: 365}),
    updateAges: fc.uniqueArray(fc.nat(60), {minLength: 1, maxLength: 30}),
    warrantyOffsets: fc.array(fc.integer({min: -5, max: 90})),
  })
  .map(({now, cadence, updateAges, warrantyOffsets, ...settings}) => {
    const today = toDay(now);
    const updateDays = updateAges.map(age => addDays(today, -age)).sort();
    const sources = {
      settings: {...settings, areRemindersEnabled: true},
      accounts: updateDays.map(day => ({
        id: day,
        archivedDay: null,
        lastStatementDay: day,
      })),
      streak: calculateStreak(updateDays.map(toDayIndex), cadence, today),
      warranties: warrantyOffsets.map((offset, index) => ({
        receiptId: String(index),
        warrantyUntil: addDays(today, offset),
      })),
    };
    return listReminders(sources, now);
  });

test('there is always an upcoming streak reminder', () => {
  fc.assert(
    fc.property(remindersArbitrary, ({upcoming}) => {
      expect(upcoming.map(({kind}) => kind)).toContain('streak');
    }),
  );
});

test('no two reminders share an id', () => {
  fc.assert(
    fc.property(remindersArbitrary, ({due, upcoming}) => {
      const ids = [...due, ...upcoming].map(({id}) => id);

      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('no day has two reminders that ask for a balance', () => {
  fc.assert(
    fc.property(remindersArbitrary, ({upcoming}) => {
      const days = upcoming
        .filter(({kind}) => kind !== 'warranty')
        .map(({day}) => day);

      expect(new Set(days).size).toBe(days.length);
    }),
  );
});
