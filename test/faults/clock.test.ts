import {runForegroundWork} from '@actions/foregroundWork';
import {setManualRate} from '@actions/rates';
import {createReport} from '../../dev/replay/createReport';
import {countRows} from '../support/receiptFixtures';
import {expectUsableApp, openPopulatedApp, readUserData} from './support';

const CORRECT_TIME = '2027-03-31T10:00';

const createRatesSource = fetchedAt => ({
  fetchRates: async () => ({base: 'USD', rates: {EUR: 0.8}, fetchedAt}),
});

const moveClock = (runtime, localTime) => {
  runtime.setNow(localTime);
  return runForegroundWork(runtime);
};

const countPhotos = runtime =>
  countRows(runtime, 'receipts WHERE imagePath IS NOT NULL');

describe.each([
  ['back a week', '2027-03-24T10:00'],
  ['back to before the first account', '2025-06-01T10:00'],
  ['back to the epoch', '1970-01-01T01:00'],
  ['forward ten years', '2037-03-31T10:00'],
])('with the clock set %s', (_, wrongTime) => {
  test('the app is usable', async () => {
    await expectUsableApp(await openPopulatedApp({now: wrongTime}));
  });

  test('every figure and file is as before once the clock is corrected', async () => {
    const runtime = await openPopulatedApp({
      ratesSource: createRatesSource('2027-03-31T08:00:00Z'),
    });
    const expectedReport = await createReport(runtime);
    const {files} = await readUserData(runtime);

    await moveClock(runtime, wrongTime);
    await moveClock(runtime, CORRECT_TIME);

    expect(await createReport(runtime)).toEqual(expectedReport);
    expect(await readUserData(runtime)).toMatchObject({files});
  });
});

test('auto-delete resumes after years unopened once the backend confirms the date', async () => {
  const runtime = await openPopulatedApp({
    ratesSource: createRatesSource('2030-03-31T06:00:00Z'),
  });
  await moveClock(runtime, '2030-03-31T10:00');
  expect(await countPhotos(runtime)).toBe(2);

  await runForegroundWork(runtime);

  expect(await countPhotos(runtime)).toBe(0);
});

test('a rate typed with the clock set forward is superseded by the next fetched one', async () => {
  const runtime = await openPopulatedApp({
    now: '2037-03-31T10:00',
    ratesSource: createRatesSource('2027-03-31T08:00:00Z'),
  });
  await setManualRate(runtime, {currency: 'EUR', base: 'USD', rate: 2});

  await moveClock(runtime, CORRECT_TIME);

  expect(runtime.store.getState().converter.resolveRate('EUR').rate).toBe(0.8);
});

test('a typed rate survives a clock that is set back', async () => {
  const runtime = await openPopulatedApp({
    ratesSource: createRatesSource('2027-03-31T08:00:00Z'),
  });
  await setManualRate(runtime, {currency: 'EUR', base: 'USD', rate: 2});

  await moveClock(runtime, '2025-06-01T10:00');

  expect(runtime.store.getState().converter.resolveRate('EUR').rate).toBe(2);
});

describe('after a year unopened', () => {
  const now = '2028-03-31T10:00';

  test('the app is usable', async () => {
    await expectUsableApp(await openPopulatedApp({now}));
  });

  test('balances, months and prices are as before', async () => {
    const {balances, months, products} = await createReport(
      await openPopulatedApp(),
    );

    expect(await createReport(await openPopulatedApp({now}))).toMatchObject({
      balances,
      months,
      products,
    });
  });

  test.each([
    ['the runway stops at zero', {runwayDays: 0}],
    ['the streak is zero', {streak: {current: 0}}],
    [
      'a streak reminder is scheduled',
      {reminders: {streak: '2028-04-02T08:00'}},
    ],
  ])('%s', async (_, expectedReport) => {
    expect(await createReport(await openPopulatedApp({now}))).toMatchObject(
      expectedReport,
    );
  });
});
