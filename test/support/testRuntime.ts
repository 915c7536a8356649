import {addAccount} from '@actions/accounts';
import {openRuntime} from '@actions/openRuntime';
import {createNodeServices} from '../../dev/node/nodeServices';

/** Opens the app on an empty database. `setNow` takes a local time. */
export const createTestRuntime = async ({
  now = '2027-03-31T10:00',
  ...overrides
} = {}) => {
  let time = new Date(now).getTime();
  const runtime = await openRuntime(
    createNodeServices({getNow: () => time, ...overrides}),
  );
  const setNow = localTime => {
    time = new Date(localTime).getTime();
  };
  return {...runtime, setNow};
};

export const addTestAccount = (runtime, overrides = {}) =>
  addAccount(runtime, {
    name: 'Bank',
    kind: 'bank',
    currency: 'EUR',
    isInRunway: true,
    loan: null,
    balance: 300_000,
    date: '2027-03-01',
    ...overrides,
  });

export const getStoredAccount = (runtime, accountId) =>
  runtime.store.getState().accounts.find(({id}) => id === accountId);
