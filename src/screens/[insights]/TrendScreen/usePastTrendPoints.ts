import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {queryTrendPoints} from '@db/queries/trend';
import {addDays, type Day} from '@domain/calendar/day';
import {
  listTrendChunks,
  mergeTrendPoints,
  type TrendPoint,
} from '@domain/runway/trend';
import {useAppStore} from '@hooks/useAppStore';
import type {LiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';

const CHUNKS_PER_RENDER = 6;

const yieldToEventLoop = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

/**
 * Loads the points from `startDay` to yesterday, the latest chunk first. After
 * a write, each old point stays until its chunk has been recalculated.
 */
export const usePastTrendPoints = (startDay: Day): LiveQuery<TrendPoint[]> => {
  const {database} = useRuntime();
  const input = useAppStore(({accounts, converter, settings, today}) => ({
    accounts,
    converter,
    homeCurrency: settings.homeCurrency,
    today,
  }));
  // A longer range or a refocus continues from the earliest day loaded for `input`.
  const progress = useMemo(() => ({loadedFromDay: input.today}), [input]);
  const [result, setResult] = useState<LiveQuery<TrendPoint[]>>({
    data: undefined,
    error: null,
  });

  useFocusEffect(
    useCallback(() => {
      let isCancelled = false;
      const loadChunks = async () => {
        const lastDay = addDays(progress.loadedFromDay, -1);
        const chunks = listTrendChunks(startDay, lastDay);
        const pendingPoints: TrendPoint[] = [];
        for (const [index, chunk] of chunks.entries()) {
          pendingPoints.unshift(
            ...(await queryTrendPoints(database, input, chunk)),
          );
          if (isCancelled) {
            return;
          }
          if (index % CHUNKS_PER_RENDER === 0 || index === chunks.length - 1) {
            const points = pendingPoints.splice(0);
            progress.loadedFromDay = chunk.firstDay;
            setResult(({data = []}) => ({
              data: mergeTrendPoints(data, points),
              error: null,
            }));
          }
          await yieldToEventLoop();
        }
      };
      loadChunks().catch((error: unknown) =>
        setResult(({data}) => ({data, error})),
      );
      return () => {
        isCancelled = true;
      };
    }, [database, input, progress, startDay]),
  );
  return startDay < input.today ? result : {data: [], error: null};
};
