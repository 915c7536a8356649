import {runForegroundWork, runNetworkWork} from '@actions/foregroundWork';
import {recordActivity} from '@actions/recordActivity';
import {setUsageSharing} from '@actions/settings';
import {readUsageCounts} from '@actions/usage';
import {createTestRuntime} from '../support/testRuntime';

let runtime;
let sendCounts;

beforeEach(async () => {
  sendCounts = jest.fn(async () => {});
  runtime = await createTestRuntime({usageReporter: {sendCounts}});
});

test('counts and sends nothing by default', async () => {
  await recordActivity(runtime, 'incomeAdded');
  await runForegroundWork(runtime);
  expect(await readUsageCounts(runtime)).toEqual({});
  expect(sendCounts).not.toHaveBeenCalled();
});

describe('with sharing on', () => {
  beforeEach(async () => {
    await setUsageSharing(runtime, true);
    await recordActivity(runtime, 'incomeAdded');
  });

  test('counts concurrent events', async () => {
    await Promise.all([
      recordActivity(runtime, 'incomeAdded'),
      recordActivity(runtime, 'incomeAdded'),
    ]);
    expect(await readUsageCounts(runtime)).toEqual({incomeAdded: 3});
  });

  test('sends at most once a day', async () => {
    await Promise.all([runForegroundWork(runtime), runNetworkWork(runtime)]);
    await recordActivity(runtime, 'lensChanged');
    await runForegroundWork(runtime);
    expect(sendCounts.mock.calls).toEqual([[{incomeAdded: 1}]]);
  });

  test('makes no request when nothing was counted', async () => {
    await runForegroundWork(runtime);
    runtime.setNow('2027-04-01T10:00');
    await runForegroundWork(runtime);
    expect(sendCounts).toHaveBeenCalledTimes(1);
  });

  test('keeps an event that is counted during the request', async () => {
    sendCounts.mockImplementation(() => recordActivity(runtime, 'lensChanged'));
    await runForegroundWork(runtime);
    expect(await readUsageCounts(runtime)).toEqual({lensChanged: 1});
  });

  test('sends the counts on the day after a failure', async () => {
    sendCounts.mockRejectedValueOnce(new Error('Network is offline'));
    await runForegroundWork(runtime);
    runtime.setNow('2027-04-01T10:00');
    await runForegroundWork(runtime);
    expect(sendCounts).toHaveBeenNthCalledWith(2, {incomeAdded: 1});
  });

  test('drops the counts when it is switched off', async () => {
    await setUsageSharing(runtime, false);
    expect(await readUsageCounts(runtime)).toEqual({});
  });
});
