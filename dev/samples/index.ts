import {ACCOUNT_SAMPLES} from './accountSamples';
import {DEBT_SAMPLES} from './debtSamples';
import {ENTRY_SAMPLES} from './entrySamples';
import {HISTORY_SAMPLES} from './historySamples';
import {HABIT_SAMPLES} from './habitSamples';
import {INSIGHTS_SAMPLES} from './insightsSamples';
import {LIFE_SAMPLE} from './life/lifeSample';
import {LONG_TEXT_SAMPLE} from './longTextSample';
import {RECEIPT_SAMPLES} from './receiptSamples';
import {PRICE_SAMPLES} from './priceSamples';
import {RUNWAY_SAMPLES} from './runwaySamples';
import type {Sample} from './sample';

export const SAMPLES: Sample[] = [
  // In the order that the panel lists them.
  LIFE_SAMPLE,
  ...RUNWAY_SAMPLES,
  ...ACCOUNT_SAMPLES,
  ...ENTRY_SAMPLES,
  ...HISTORY_SAMPLES,
  ...RECEIPT_SAMPLES,
  ...DEBT_SAMPLES,
  ...HABIT_SAMPLES,
  ...INSIGHTS_SAMPLES,
  ...PRICE_SAMPLES,
  LONG_TEXT_SAMPLE,
];
