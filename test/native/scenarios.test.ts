import {replayInNode} from '../../dev/node/replayInNode';
import {openLegacyDatabase} from '../support/legacySqlite';
import {findMismatches} from '../support/findMismatches';
import {readScenario, SCENARIO_PATHS} from '../support/scenarioCases';

test.each(SCENARIO_PATHS)(
  '%s gives its expected report through the driver on the oldest SQLite',
  async scenarioPath => {
    const scenario = readScenario(scenarioPath);

    const {report} = await replayInNode(scenario, {
      openDatabase: openLegacyDatabase,
    });

    expect(findMismatches(scenario.expect, report)).toEqual([]);
  },
);
