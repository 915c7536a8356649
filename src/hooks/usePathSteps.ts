import {createLockContext, queryActiveLocks} from '@db/queries/pathLocks';
import {
  listPendingLocks,
  listStepStatuses,
  type StepStatus,
} from '@domain/habit/path';
import {useAppStore} from './useAppStore';
import {useLiveQuery, type LiveQuery} from './useLiveQuery';

export const usePathSteps = (): LiveQuery<StepStatus[]> => {
  const progress = useAppStore(state => state.pathProgress);
  const {data: activeLocks, error} = useLiveQuery(
    queryActiveLocks,
    listPendingLocks(progress),
    useAppStore(createLockContext),
  );
  return {data: activeLocks && listStepStatuses(progress, activeLocks), error};
};
