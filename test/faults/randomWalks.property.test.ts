import {assertRandomWalks} from '../support/appCommands';

test('any sequence of actions keeps every invariant', () =>
  assertRandomWalks({runCount: 15, maxStepCount: 120}));
