import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {discardDraft} from '@actions/receipts/drafts';
import {queryReceipt} from '@db/queries/receipts';
import type {Receipt} from '@domain/receipts/receipt';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import type {RootScreenProps} from '@interfaces/routes';
import {ReceiptLoader} from '../partials/ReceiptLoader';
import {ReceiptForm} from './partials/ReceiptForm';

const ReceiptEditor = ({receipt}: {receipt: Receipt}) => {
  const navigation = useAppNavigation();
  const [isNew] = useState(receipt.status === 'draft');
  const receiptId = receipt.id;
  const showReceipt = useCallback(
    () =>
      isNew
        ? navigation.replace('ReceiptDetail', {receiptId})
        : navigation.goBack(),
    [isNew, navigation, receiptId],
  );
  // A code found in the photo or PDF supplies everything that the form asks for.
  const hasCode = receipt.fiscalId !== null;
  useFocusEffect(
    useCallback(() => {
      if (hasCode) {
        showReceipt();
      }
    }, [hasCode, showReceipt]),
  );
  return hasCode ? null : (
    <ReceiptForm receipt={receipt} isNew={isNew} onSaved={showReceipt} />
  );
};

export const ReceiptEditorScreen = ({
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
      {receipt => <ReceiptEditor receipt={receipt} />}
    </ReceiptLoader>
  );
};
