import {assertRandomWalks} from '../support/appCommands';
import {openLegacyDatabase} from '../support/legacySqlite';

test('any sequence of actions keeps every invariant on the oldest SQLite', () =>
  assertRandomWalks(
    {runCount: 2, minStepCount: 20, maxStepCount: 25},
    {openDatabase: openLegacyDatabase},
  ));
