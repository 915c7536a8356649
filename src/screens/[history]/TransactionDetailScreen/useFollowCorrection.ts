import {useEffect, useRef} from 'react';
import type {StoredTransaction} from '@db/queries/transactions';
import {useAppNavigation} from '@hooks/useAppNavigation';

/** Switches the screen to the replacement when `transaction` is corrected while shown. */
export const useFollowCorrection = (
  transaction: StoredTransaction | undefined,
): void => {
  const navigation = useAppNavigation();
  const uncorrectedIdRef = useRef<number | undefined>(undefined);
  useEffect(() => {
    if (!transaction?.correctedById) {
      uncorrectedIdRef.current = transaction?.id;
    } else if (transaction.id === uncorrectedIdRef.current) {
      navigation.setParams({transactionId: transaction.correctedById});
    }
  }, [navigation, transaction]);
};
