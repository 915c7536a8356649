import type {Sample} from '../sample';
import {createLifeLedgerSteps} from './ledgerSteps';

export const LIFE_SAMPLE: Sample = {
  id: 'life',
  label: 'A freelancer’s year',
  createScenario: now => ({
    steps: [...createLifeLedgerSteps(now)].sort((left, right) =>
      left.at.localeCompare(right.at),
    ),
  }),
};
