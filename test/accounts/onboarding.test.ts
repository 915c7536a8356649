import {parseFormValues} from '@actions/forms/formSchema';
import {createOnboardingSchema} from '@actions/forms/onboardingForm';
import {completeOnboarding} from '@actions/onboarding';
import {createTestRuntime} from '../support/testRuntime';
import {getFormErrors} from './getFormErrors';

const FORM_VALUES = {
  homeCurrency: 'GBP',
  cadence: 'week',
  name: 'Bank',
  kind: 'bank',
  currency: 'GBP',
  balance: '2700',
  hasEarlierBalance: true,
  earlierDate: '2027-03-01',
  earlierBalance: '3000',
  income: '1200',
};

let runtime;

const submitOnboarding = async (changes = {}) => {
  const {data} = parseFormValues(runtime, createOnboardingSchema, {
    ...FORM_VALUES,
    ...changes,
  });
  await completeOnboarding(runtime, data);
  return runtime.store.getState();
};

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test('the home currency and cadence are saved', async () => {
  const {settings} = await submitOnboarding();

  expect(settings).toMatchObject({homeCurrency: 'GBP', cadence: 'week'});
});

test('the income precedes today’s balance', async () => {
  const {runway} = await submitOnboarding();

  expect(runway.estimate).toMatchObject({burnPerDay: 5_000, dayCount: 54});
});

test('the shortcut completes its path steps as assisted', async () => {
  const {pathProgress} = await submitOnboarding();

  expect(pathProgress.steps).toEqual({
    balance: {status: 'done_assisted'},
    income: {status: 'done_assisted'},
  });
});

test.each(['', '0'])('an income of "%s" means none', async income => {
  const {runway} = await submitOnboarding({income});

  expect(runway.estimate.burnPerDay).toBe(1_000);
});

test('the shortcut’s fields are ignored while it is off', async () => {
  const {accounts} = await submitOnboarding({
    hasEarlierBalance: false,
    earlierBalance: 'invalid',
  });

  expect(accounts).toMatchObject([
    {openingDay: '2027-03-31', balance: 270_000},
  ]);
});

test('the earlier date must precede today', () => {
  const values = {...FORM_VALUES, earlierDate: '2027-03-31'};

  expect(getFormErrors(runtime, createOnboardingSchema, values)).toEqual({
    earlierDate: 'Choose a day before today.',
  });
});

test('a refused history creates no account', async () => {
  const largestAmount = '9999999999999';

  await expect(
    submitOnboarding({earlierBalance: largestAmount, income: largestAmount}),
  ).rejects.toMatchObject({violation: {code: 'balanceOutOfRange'}});

  expect(await runtime.database.query('SELECT id FROM accounts')).toEqual([]);
});
