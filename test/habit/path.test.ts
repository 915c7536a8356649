import fc from 'fast-check';
import {openRuntime} from '@actions/openRuntime';
import {
  endAssistance,
  PATH_KEY,
  postponeStep,
  resumeStep,
  startAssistance,
} from '@actions/path';
import {recordActivity} from '@actions/recordActivity';
import {findNextStep, listStepStatuses} from '@domain/habit/path';
import {pathProgressSchema, setStepPostponed} from '@domain/habit/pathProgress';
import {PATH_STEPS, STEP_LOCKS} from '@domain/habit/pathSteps';
import {createTestRuntime} from '../support/testRuntime';

const listStatuses = (runtime, activeLocks = []) =>
  listStepStatuses(runtime.store.getState().pathProgress, activeLocks);

const getStatus = (runtime, key, activeLocks) =>
  listStatuses(runtime, activeLocks).find(status => status.key === key);

const recordAssistedUpdate = async runtime => {
  startAssistance(runtime, 'balance');
  await recordActivity(runtime, 'balanceUpdated');
};

describe('completing a step', () => {
  test('without the card, it is mastered', async () => {
    const runtime = await createTestRuntime();

    await recordActivity(runtime, 'balanceUpdated');

    expect(getStatus(runtime, 'balance')).toMatchObject({
      state: 'mastered',
      doneUnaidedAt: runtime.services.getNow(),
    });
  });

  test('by way of the card, it is assisted however often it is repeated', async () => {
    const runtime = await createTestRuntime();

    await recordAssistedUpdate(runtime);
    await recordActivity(runtime, 'balanceUpdated');

    expect(getStatus(runtime, 'balance').state).toBe('done_assisted');
  });

  test('an assisted step is mastered when it is later done alone', async () => {
    const runtime = await createTestRuntime();
    await recordAssistedUpdate(runtime);
    endAssistance(runtime, 'balance');

    await recordActivity(runtime, 'balanceUpdated');

    expect(getStatus(runtime, 'balance').state).toBe('mastered');
  });

  test('a mastered step stays mastered after later assistance', async () => {
    const runtime = await createTestRuntime();
    await recordActivity(runtime, 'balanceUpdated');

    await recordAssistedUpdate(runtime);

    expect(getStatus(runtime, 'balance').state).toBe('mastered');
  });

  test('assistance with one step does not extend to another', async () => {
    const runtime = await createTestRuntime();
    startAssistance(runtime, 'balance');

    await recordActivity(runtime, 'lensChanged');

    expect(getStatus(runtime, 'lens').state).toBe('mastered');
  });

  test('a failure to store it does not fail the caller', async () => {
    const runtime = await createTestRuntime();
    jest
      .spyOn(runtime.services.preferences, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(
      recordActivity(runtime, 'incomeAdded'),
    ).resolves.toBeUndefined();
  });
});

describe('the next step', () => {
  test('a locked step is skipped for a later unlocked one', async () => {
    const runtime = await createTestRuntime();
    for (const activity of ['balanceUpdated', 'incomeAdded', 'lensChanged']) {
      await recordActivity(runtime, activity);
    }

    expect(findNextStep(listStatuses(runtime, ['naming'])).key).toBe(
      'spending',
    );
  });

  test('a resumed step is next again', async () => {
    const runtime = await createTestRuntime();
    await postponeStep(runtime, 'balance');

    await resumeStep(runtime, 'balance');

    expect(findNextStep(listStatuses(runtime)).key).toBe('balance');
  });

  test('postponing a step postpones the steps that wait for it', async () => {
    const runtime = await createTestRuntime();

    await postponeStep(runtime, 'receipt');

    expect(getStatus(runtime, 'shops', ['shops'])).toMatchObject({
      state: 'locked',
      isPostponed: true,
    });
  });

  test('whatever is locked, postponing reaches the end of the path', () => {
    fc.assert(
      fc.property(fc.subarray(STEP_LOCKS), activeLocks => {
        const finalProgress = PATH_STEPS.reduce(progress => {
          const step = findNextStep(listStepStatuses(progress, activeLocks));
          return step ? setStepPostponed(progress, step.key, true) : progress;
        }, pathProgressSchema.parse(undefined));

        expect(
          findNextStep(listStepStatuses(finalProgress, activeLocks)),
        ).toBeNull();
      }),
    );
  });
});

describe('stored progress', () => {
  const reopenWithStoredText = async text => {
    const {services} = await createTestRuntime();
    await services.preferences.setItem(PATH_KEY, text);
    return openRuntime(services);
  };

  test('concurrent activities all survive a restart', async () => {
    const runtime = await createTestRuntime();

    await Promise.all(
      PATH_STEPS.map(({activity}) => recordActivity(runtime, activity)),
    );

    expect(
      findNextStep(listStatuses(await openRuntime(runtime.services))),
    ).toBeNull();
  });

  test('a damaged step is dropped, and the others are kept', async () => {
    const runtime = await reopenWithStoredText(
      '{"steps": {"balance": 7, "income": {"status": "done_assisted"}}}',
    );

    expect(listStatuses(runtime).slice(0, 2)).toMatchObject([
      {state: 'suggested'},
      {state: 'done_assisted'},
    ]);
  });

  test.each(['{"steps": {"bal', 'null', '[]', '{"steps": 3}'])(
    'the value %s starts the path again',
    async text => {
      const runtime = await reopenWithStoredText(text);

      expect(findNextStep(listStatuses(runtime)).key).toBe('balance');
    },
  );
});
