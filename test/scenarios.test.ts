import {replayInNode} from '../dev/node/replayInNode';
import {findMismatches} from './support/findMismatches';
import {readScenario, SCENARIO_PATHS} from './support/scenarioCases';

test.each(SCENARIO_PATHS)(
  '%s gives its expected report',
  async scenarioPath => {
    const scenario = readScenario(scenarioPath);

    const {report} = await replayInNode(scenario);

    expect(findMismatches(scenario.expect, report)).toEqual([]);
  },
);
