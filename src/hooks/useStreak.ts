import {queryStreak} from '@db/queries/streaks';
import type {Streak} from '@domain/habit/streak';
import {useAppStore} from './useAppStore';
import {useLiveQuery, type LiveQuery} from './useLiveQuery';

export const useStreak = (): LiveQuery<Streak> =>
  useLiveQuery(
    queryStreak,
    useAppStore(({settings}) => settings.cadence),
    useAppStore(({today}) => today),
  );
