import {useCallback} from 'react';
import {previewChanges, type ChangePreview} from '@actions/ledger';
import type {Entry} from '@domain/ledger/entry';
import {useLiveQuery, type LiveQuery} from './useLiveQuery';
import {useRuntime} from './useRuntime';

/**
 * Previews saving the non-null `entries`, each of which must be memoised. With
 * `originalId`, the last one corrects that transaction. `data` is null with no
 * entries, and `error` is what the save would throw.
 */
export const useChangePreview = (
  entries: (Entry | null)[],
  originalId?: number,
): LiveQuery<ChangePreview | null> => {
  const runtime = useRuntime();
  const queryPreview = useCallback(
    async (_database: unknown, validEntries: Entry[]) => {
      const requests = validEntries.map(entry =>
        entry === validEntries.at(-1) ? {entry, originalId} : {entry},
      );
      return requests.length > 0 ? previewChanges(runtime, requests) : null;
    },
    [originalId, runtime],
  );
  return useLiveQuery(
    queryPreview,
    entries.filter(entry => entry !== null),
  );
};
