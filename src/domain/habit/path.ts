import type {PathProgress} from './pathProgress';
import {
  PATH_STEPS,
  STEP_LOCKS,
  UNLOCKING_STEPS,
  type StepKey,
  type StepLock,
} from './pathSteps';

export type StepState = 'locked' | 'suggested' | 'done_assisted' | 'mastered';

export interface StepStatus {
  key: StepKey;
  /** Counts from 1. */
  number: number;
  state: StepState;
  /** Set only in the `locked` state. */
  lock: StepLock | null;
  /** Also true for a locked step whose unlocking step is postponed. */
  isPostponed: boolean;
  doneUnaidedAt: number | null;
}

export const isStepDone = ({state}: StepStatus): boolean =>
  state === 'done_assisted' || state === 'mastered';

/** Returns the step to lead the user to: for a locked step, the one that unlocks it. */
export const getActionableStep = ({key, lock}: StepStatus): StepKey =>
  lock ? UNLOCKING_STEPS[lock] : key;

export const listStepStatuses = (
  {steps}: PathProgress,
  activeLocks: readonly StepLock[],
): StepStatus[] =>
  PATH_STEPS.map(({key, lock}, index) => {
    const record = steps[key];
    const status = {
      key,
      number: index + 1,
      lock: null,
      isPostponed: record?.status === 'postponed',
      doneUnaidedAt:
        record?.status === 'mastered' ? record.doneUnaidedAt : null,
    };
    if (record && record.status !== 'postponed') {
      return {...status, state: record.status};
    }
    if (lock && activeLocks.includes(lock)) {
      const isPostponed =
        status.isPostponed ||
        steps[UNLOCKING_STEPS[lock]]?.status === 'postponed';
      return {...status, state: 'locked', lock, isPostponed};
    }
    return {...status, state: 'suggested'};
  });

/** Returns the locks of the steps that are not done, the only ones worth checking. */
export const listPendingLocks = (progress: PathProgress): StepLock[] =>
  listStepStatuses(progress, STEP_LOCKS).flatMap(({lock}) => lock ?? []);

/** Prefers a step that can be done now. Returns null at the end of the path. */
export const findNextStep = (
  statuses: readonly StepStatus[],
): StepStatus | null => {
  const remainingSteps = statuses.filter(
    status => !isStepDone(status) && !status.isPostponed,
  );
  return (
    remainingSteps.find(({state}) => state === 'suggested') ??
    remainingSteps[0] ??
    null
  );
};
