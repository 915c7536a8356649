import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {queryStreak} from '@db/queries/streaks';
import {addDays, toDayIndex} from '@domain/calendar/day';
import {calculateScanStreak, calculateStreak} from '@domain/habit/streak';
import {getCalendarPage} from '@domain/habit/streakCalendar';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const FIRST_DAY = '2027-03-01';

/** `pattern` has a character a day up to today: `x` for kept, `.` for not. */
const calculateDailyStreak = pattern =>
  calculateStreak(
    [...pattern].flatMap((mark, offset) =>
      mark === 'x' ? [toDayIndex(FIRST_DAY) + offset] : [],
    ),
    'day',
    addDays(FIRST_DAY, pattern.length - 1),
  );

describe('calculateStreak', () => {
  test.each([
    ['no history is no streak', '.', {current: 0, best: 0}],
    [
      'the running period is not missed yet',
      'xx.',
      {current: 2, freezeProgress: 2},
    ],
    ['the fourth kept period earns a freeze at once', 'xxxx', {freezeCount: 1}],
    ['a frozen period adds nothing', 'xxxx.x', {current: 5, freezeCount: 0}],
    [
      'a frozen period restarts the count of four',
      'xxxxxxx.x',
      {freezeCount: 0, freezeProgress: 1},
    ],
    [
      'a gap longer than the freezes ends the streak',
      'xxxx..x',
      {current: 1, best: 4},
    ],
    ['freezes stop at three', 'x'.repeat(16), {freezeCount: 3}],
  ])('%s', (_, pattern, expected) => {
    expect(calculateDailyStreak(pattern)).toMatchObject(expected);
  });

  test('days after today, left by a wrong clock, are ignored', () => {
    const dayIndexes = ['2027-03-01', '2027-03-02', '2031-01-01'].map(
      toDayIndex,
    );

    expect(calculateStreak(dayIndexes, 'day', '2027-03-01')).toMatchObject({
      current: 1,
      best: 1,
    });
  });

  test('the scan streak has no freezes', () => {
    const mondays = [0, 7, 14, 21].map(
      offset => toDayIndex(FIRST_DAY) + offset,
    );

    expect(calculateScanStreak(mondays, '2027-04-05')).toMatchObject({
      current: 0,
      best: 4,
    });
  });
});

describe('queryStreak', () => {
  const setUpIncome = async () => {
    const runtime = await createTestRuntime({now: '2027-03-30T10:00'});
    const accountId = await addTestAccount(runtime);
    runtime.setNow('2027-03-31T23:59');
    const income = {
      kind: 'income',
      accountId,
      amount: 100,
      categoryId: 'salary',
      date: '2027-03-15',
    };
    const [incomeId] = await addEntries(runtime, [income]);
    runtime.setNow('2027-04-01T00:01');
    const queryLength = async () =>
      (await queryStreak(runtime.database, 'day', '2027-04-01')).current;
    return {runtime, income, incomeId, queryLength};
  };

  test('a correction keeps the day on which it was made', async () => {
    const {runtime, income, incomeId, queryLength} = await setUpIncome();

    await correctEntry(runtime, incomeId, {...income, amount: 200});

    expect(await queryLength()).toBe(3);
  });

  test('a reversal leaves the kept days unchanged', async () => {
    const {runtime, incomeId, queryLength} = await setUpIncome();

    await reverseEntries(runtime, [incomeId]);

    expect(await queryLength()).toBe(2);
  });
});

describe('getCalendarPage', () => {
  const getPage = (cadence, firstDay, today, pageIndex = 0) =>
    getCalendarPage(
      calculateStreak([toDayIndex(firstDay)], cadence, today),
      pageIndex,
    );

  test('it gives each period its status', () => {
    const {rows} = getCalendarPage(calculateDailyStreak('xxxx...'), 0);

    expect(
      rows
        .flat()
        .slice(3, 8)
        .map(({status}) => status),
    ).toEqual(['kept', 'frozen', 'missed', 'running', 'outside']);
  });

  test('a day is in the column of its weekday', () => {
    const {rows} = getPage('day', '2027-04-01', '2027-04-10');

    expect(rows[0].findIndex(period => period?.firstDay === '2027-04-01')).toBe(
      3,
    );
  });

  test('a week belongs to the month of its Monday', () => {
    const page = getPage('week', '2027-01-02', '2027-01-02');

    expect(page.rows.at(-1)).toContainEqual({
      firstDay: '2026-12-28',
      lastDay: '2027-01-03',
      status: 'kept',
    });
  });

  test('paging back stops at the first kept period', () => {
    const pages = [0, 1].map(pageIndex =>
      getPage('month', '2026-03-31', '2027-03-01', pageIndex),
    );

    expect(pages.map(page => page.hasEarlierPage)).toEqual([true, false]);
  });
});
