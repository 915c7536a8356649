import {useCallback, useEffect, useState} from 'react';
import {previewChanges, reverseEntries} from '@actions/ledger';
import {strings} from '@constants/languages';
import type {HistoryLine} from '@domain/history/historyLine';
import type {Line} from '@domain/ledger/transaction';
import type {CurrentRunway} from '@domain/runway/countdown';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';

interface ReversalPreview {
  line: HistoryLine;
  runway?: CurrentRunway;
  /** The account lines that would keep later stated balances true. */
  adjustments?: Line[];
  /** Why the reversal was, or would be, refused. */
  error?: unknown;
}

export type Reversal = ReturnType<typeof useReversal>;

/** The state of a `ReversalSheet`, which `requestReversal` opens. */
export const useReversal = () => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction, isRunning} = useAction();
  const [preview, setPreview] = useState<ReversalPreview | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCallback(() => setIsOpen(false), []);

  // A refusal links to another screen, which the sheet would cover.
  useEffect(
    () => navigation.addListener('blur', closeSheet),
    [closeSheet, navigation],
  );

  const requestReversal = useCallback(
    async (line: HistoryLine) => {
      try {
        const {plan, runway} = await previewChanges(runtime, [
          {originalId: line.transactionId},
        ]);
        const adjustments = plan.transactions
          .filter(({kind}) => kind === 'adjustment')
          .map(({lines}) => lines[0]);
        setPreview({line, runway, adjustments});
      } catch (error) {
        setPreview({line, error});
      }
      setIsOpen(true);
    },
    [runtime],
  );

  const confirmReversal = (line: HistoryLine) =>
    runAction(
      async () => {
        await reverseEntries(runtime, [line.transactionId]);
        closeSheet();
        return {message: strings.history.reversal.done};
      },
      error => setPreview({line, error}),
    );

  return {
    preview,
    isOpen,
    isRunning,
    requestReversal,
    confirmReversal,
    closeSheet,
  };
};
