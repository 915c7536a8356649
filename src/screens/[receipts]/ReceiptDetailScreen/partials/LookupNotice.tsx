import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';
import {queryReceipt} from '@db/queries/receipts';
import {
  canLookUp,
  isTemporaryFailure,
  MAX_PENDING_DAYS,
} from '@domain/receipts/lookup';
import type {LookupFailure, Receipt} from '@domain/receipts/receipt';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';

const text = strings.receipts.lookup;

const describeFailure = ({status, qrText}: Receipt, failure: LookupFailure) => {
  if (!isTemporaryFailure(failure)) {
    return `${strings.scan.refusals[failure].title}.`;
  }
  if (status === 'unresolved') {
    return text.expired(MAX_PENDING_DAYS);
  }
  return qrText === null ? text.pdfUnavailable : text[failure];
};

/** Says why a receipt has no items, and offers a retry or the short form. */
export const LookupNotice = ({receipt}: {receipt: Receipt}) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction, isRunning} = useAction();
  const {id: receiptId, lookupFailure} = receipt;
  const retryLookup = () =>
    runAction(async () => {
      await lookUpReceipt(runtime, receiptId);
      const updatedReceipt = await queryReceipt(runtime.database, receiptId);
      return {
        message:
          updatedReceipt?.status === 'saved' ? text.succeeded : text.failed,
      };
    });
  const retryAction = {
    label: isRunning ? text.retrying : text.retry,
    onPress: retryLookup,
  };
  return (
    <>
      {lookupFailure === null ? (
        canLookUp(receipt) && <Notice message={text.running} />
      ) : (
        <Notice
          tone="warning"
          message={describeFailure(receipt, lookupFailure)}
          action={canLookUp(receipt) ? retryAction : undefined}
        />
      )}
      {receipt.total === null && (
        <RowGroup>
          <ListRow
            icon={faPen}
            tint="gold"
            title={text.addDetails}
            subtitle={strings.receipts.editor.subtitle}
            onPress={() => navigation.push('ReceiptEditor', {receiptId})}
          />
        </RowGroup>
      )}
    </>
  );
};
