import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {strings} from '@constants/languages';
import type {Entry} from '@domain/ledger/entry';
import type {ActionFeedback} from './useAction';
import {useRuntime} from './useRuntime';

/** Returns an entry form's submit handler, which corrects `originalId` if given. */
export const useSaveEntry = (savedMessage: string, originalId?: number) => {
  const runtime = useRuntime();
  return async (entry: Entry): Promise<ActionFeedback> => {
    if (originalId !== undefined) {
      await correctEntry(runtime, originalId, entry);
      return {message: strings.common.corrected};
    }
    const transactionIds = await addEntries(runtime, [entry]);
    return {
      message: savedMessage,
      undo: () => reverseEntries(runtime, transactionIds),
    };
  };
};
