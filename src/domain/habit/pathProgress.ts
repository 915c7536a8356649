import {z} from 'zod';
import {MAX_TIMESTAMP} from '../limits';
import type {StepKey} from './pathSteps';

const stepRecordSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('postponed')}),
  z.object({status: z.literal('done_assisted')}),
  z.object({
    status: z.literal('mastered'),
    doneUnaidedAt: z.number().min(0).max(MAX_TIMESTAMP),
  }),
]);

/** Never fails: a damaged step is dropped, and the other steps are kept. */
export const pathProgressSchema = z
  .object({
    steps: z
      .record(z.string(), stepRecordSchema.optional().catch(undefined))
      .catch({}),
    isEndDismissed: z.boolean().catch(false),
  })
  .catch({steps: {}, isEndDismissed: false});

export type PathProgress = z.infer<typeof pathProgressSchema>;
type StepRecord = z.infer<typeof stepRecordSchema>;

const setStepRecord = (
  progress: PathProgress,
  key: StepKey,
  record: StepRecord,
): PathProgress => ({...progress, steps: {...progress.steps, [key]: record}});

/** Returns `progress` itself if the step's status does not change. */
export const completeStep = (
  progress: PathProgress,
  key: StepKey,
  {isAssisted, now}: {isAssisted: boolean; now: number},
): PathProgress => {
  const status = progress.steps[key]?.status;
  const record: StepRecord = isAssisted
    ? {status: 'done_assisted'}
    : {status: 'mastered', doneUnaidedAt: now};
  return status === 'mastered' || status === record.status
    ? progress
    : setStepRecord(progress, key, record);
};

/** Has no effect on a completed step. */
export const setStepPostponed = (
  progress: PathProgress,
  key: StepKey,
  isPostponed: boolean,
): PathProgress => {
  const {[key]: record, ...otherSteps} = progress.steps;
  if (record && record.status !== 'postponed') {
    return progress;
  }
  return isPostponed
    ? setStepRecord(progress, key, {status: 'postponed'})
    : {...progress, steps: otherSteps};
};
