import type {Sample} from '../sample';
import {createLifeLedgerSteps} from './ledgerSteps';
import {createLifeReceiptSteps} from './receiptSteps';

export const LIFE_SAMPLE: Sample = {
  id: 'life',
  label: 'A freelancer’s year',
  createScenario: now => ({
    steps: [...createLifeLedgerSteps(now), ...createLifeReceiptSteps(now)].sort(
      (left, right) => left.at.localeCompare(right.at),
    ),
  }),
};
