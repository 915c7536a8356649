import type {CoreServices} from '@interfaces/services';
import {createReport} from '../replay/createReport';
import {playScenario} from '../replay/playScenario';
import type {Scenario} from '../replay/scenario';
import {createNodeServices} from './nodeServices';

/** Plays `scenario` on a fresh database and reports the state at its `now`. */
export const replayInNode = async (
  scenario: Scenario,
  overrides: Partial<CoreServices> = {},
) => {
  const now = new Date(scenario.now).getTime();
  const services = createNodeServices({getNow: () => now, ...overrides});
  const {runtime, refusedIndexes} = await playScenario(scenario, services);
  const report = {refused: refusedIndexes, ...(await createReport(runtime))};
  return {runtime, report};
};
