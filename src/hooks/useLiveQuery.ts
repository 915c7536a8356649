import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {shallow} from 'zustand/shallow';
import type {Database} from '@interfaces/database';
import {useRuntime} from './useRuntime';

export interface LiveQuery<Data> {
  /** Undefined until the first result. The previous result stays during a rerun. */
  data: Data | undefined;
  error: unknown;
}

const useStableArguments = <Args extends unknown[]>(args: Args): Args => {
  const argsRef = useRef(args);
  if (args.some((value, index) => !shallow(value, argsRef.current[index]))) {
    argsRef.current = args;
  }
  return argsRef.current;
};

/**
 * Runs `runQuery(database, ...args)` while the screen is focused, and again
 * after each write. `runQuery` must be a stable function; each of `args` is
 * compared one level deep.
 */
export const useLiveQuery = <Args extends unknown[], Data>(
  runQuery: (database: Database, ...args: Args) => Promise<Data>,
  ...args: Args
): LiveQuery<Data> => {
  const {database, store} = useRuntime();
  const stableArgs = useStableArguments(args);
  const [result, setResult] = useState<LiveQuery<Data>>({
    data: undefined,
    error: null,
  });
  // Remembers the revision on screen, so that refocusing does not rerun the query.
  const request = useMemo(
    () => ({run: () => runQuery(database, ...stableArgs), loadedRevision: -1}),
    [database, runQuery, stableArgs],
  );

  useFocusEffect(
    useCallback(() => {
      let latestRevision: number | null = request.loadedRevision;
      const loadRevision = async ({revision}: {revision: number}) => {
        if (revision === latestRevision) {
          return;
        }
        latestRevision = revision;
        const nextResult = await request.run().then(
          data => ({data, error: null}),
          (error: unknown) => ({data: undefined, error}),
        );
        if (revision === latestRevision) {
          request.loadedRevision = revision;
          setResult(nextResult);
        }
      };
      loadRevision(store.getState());
      const unsubscribe = store.subscribe(loadRevision);
      return () => {
        latestRevision = null;
        unsubscribe();
      };
    }, [request, store]),
  );
  return result;
};
