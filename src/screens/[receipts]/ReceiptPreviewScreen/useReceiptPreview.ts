import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {createDraft, discardDraft, saveDraft} from '@actions/receipts/drafts';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {
  ScanRefusedError,
  type DuplicateOptions,
} from '@actions/receipts/refusals';
import {strings} from '@constants/languages';
import {combineRepeatedItems} from '@domain/receipts/combineRepeatedItems';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';
import type {RootStackParams} from '@interfaces/routes';

export interface Draft {
  receiptId: string;
  /** Null until the lookup succeeds. */
  resolved: ResolvedReceipt | null;
}

type PreviewState =
  | {step: 'unconfirmed' | 'starting'}
  | {step: 'draft' | 'kept'; draft: Draft}
  | {step: 'failed'; error: unknown};

const text = strings.scan.preview;
const PENDING_FEEDBACK = {
  message: text.keptPending,
  detail: text.keptPendingDetail,
};

/** Runs a scan. Only Cancel discards its draft; leaving any other way keeps it. */
export const useReceiptPreview = ({
  isExternal,
  ...input
}: RootStackParams['ReceiptPreview']) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const lookup = useAction();
  const {runAction, isRunning} = useAction();
  const [state, setState] = useState<PreviewState>({
    step: isExternal ? 'unconfirmed' : 'starting',
  });
  // The lookup outlives the screen, so it shares these through refs.
  const unsavedDraftRef = useRef<Draft | null>(null);
  const shouldKeepRef = useRef(false);

  const keepDraft = async (draft: Draft) => {
    await saveDraft(runtime, draft.receiptId, draft.resolved);
    unsavedDraftRef.current = null;
    setState({step: 'kept', draft});
  };
  const showDraft = async (draft: Draft) => {
    if (shouldKeepRef.current) {
      return keepDraft(draft);
    }
    unsavedDraftRef.current = draft;
    setState({step: 'draft', draft});
  };

  const startScan = (options?: DuplicateOptions) =>
    lookup.runAction(
      async () => {
        setState({step: 'starting'});
        const receiptId =
          unsavedDraftRef.current?.receiptId ??
          (await createDraft(runtime, input, options));
        await showDraft({receiptId, resolved: null});
        const resolved = await lookUpReceipt(runtime, receiptId, options);
        if (resolved) {
          await showDraft({receiptId, resolved});
        } else if (unsavedDraftRef.current) {
          await keepDraft(unsavedDraftRef.current);
          return PENDING_FEEDBACK;
        }
      },
      error => {
        if (error instanceof ScanRefusedError) {
          unsavedDraftRef.current = null;
        }
        setState({step: 'failed', error});
      },
    );

  const saveScan = () =>
    runAction(async () => {
      shouldKeepRef.current = true;
      const draft = unsavedDraftRef.current;
      if (draft) {
        await keepDraft(draft);
        return draft.resolved
          ? {
              message: text.saved,
              detail: text.itemCount(
                combineRepeatedItems(draft.resolved.items).length,
              ),
            }
          : PENDING_FEEDBACK;
      }
    });

  const cancelScan = () =>
    runAction(async () => {
      if (unsavedDraftRef.current) {
        await discardDraft(runtime, unsavedDraftRef.current.receiptId);
        unsavedDraftRef.current = null;
      }
      navigation.goBack();
    });

  const handleMount = useEffectEvent(() => !isExternal && startScan());
  const handleUnmount = useEffectEvent(saveScan);
  useEffect(() => {
    handleMount();
    return () => {
      handleUnmount();
    };
  }, []);

  const keptId = state.step === 'kept' ? state.draft.receiptId : null;
  useFocusEffect(
    useCallback(() => {
      if (keptId) {
        navigation.replace('ReceiptDetail', {receiptId: keptId});
      }
    }, [keptId, navigation]),
  );

  return {state, isSaving: isRunning, startScan, saveScan, cancelScan};
};
