import {useEffect} from 'react';
import {discardDraft} from '@actions/receipts/drafts';
import {queryReceipt} from '@db/queries/receipts';
import {useAction} from '@hooks/useAction';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import type {RootScreenProps} from '@interfaces/routes';
import {ReceiptLoader} from '../shared/ReceiptLoader';
import {ReceiptForm} from './partials/ReceiptForm';

export const ReceiptEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'ReceiptEditor'>) => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {receiptId} = route.params;
  // Leaving the form without saving discards a new photo or PDF.
  useEffect(
    () => () => {
      runAction(() => discardDraft(runtime, receiptId));
    },
    [receiptId, runAction, runtime],
  );
  return (
    <ReceiptLoader query={useLiveQuery(queryReceipt, receiptId)}>
      {receipt => (
        <ReceiptForm
          receipt={receipt}
          onDraftSaved={() => navigation.replace('ReceiptDetail', {receiptId})}
        />
      )}
    </ReceiptLoader>
  );
};
