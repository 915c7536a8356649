import {strings} from '@constants/languages';
import {describeError} from '@utils/describeError';
import {FAULT_MODES, runWithEachFault} from '../support/faultInjection';
import {ACTION_CASES, CASE_SETUPS, queryTargets} from './actionCases';
import {expectCleanRestart, openPopulatedApp, readUserData} from './support';

describe.each(FAULT_MODES)('when %s', (_, isFaulty) => {
  test.each(Object.keys(ACTION_CASES))(
    '%s either saves everything, or saves nothing and says so',
    async title => {
      const createRuntime = async () => {
        const runtime = await openPopulatedApp();
        const targets = {
          ...(await queryTargets(runtime)),
          ...(await CASE_SETUPS[title]?.(runtime)),
        };
        return {...runtime, targets};
      };
      const runAction = runtime =>
        ACTION_CASES[title](runtime, runtime.targets);
      const referenceRuntime = await createRuntime();
      const previousData = await readUserData(referenceRuntime);
      await runAction(referenceRuntime);
      const completeData = await readUserData(referenceRuntime);
      expect(completeData).not.toEqual(previousData);

      const messages = new Set();
      const runs = runWithEachFault(createRuntime, runAction, isFaulty);
      for await (const {runtime, error} of runs) {
        expect(await readUserData(runtime)).toEqual(
          error ? previousData : completeData,
        );
        await expectCleanRestart(runtime);
        messages.add(error ? describeError(error) : 'success');
      }
      expect(messages).toEqual(
        new Set([strings.errors.storageFull, 'success']),
      );
    },
  );
});
