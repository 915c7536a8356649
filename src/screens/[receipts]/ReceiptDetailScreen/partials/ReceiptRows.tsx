import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {setWarranty} from '@actions/receipts/editReceipt';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {strings} from '@constants/languages';
import type {ReceiptDetail} from '@db/queries/receiptDetail';
import {getOldestKeptDay} from '@domain/receipts/cleanup';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {describeWarranty} from '../../partials/describeWarranty';
import {useShareFile} from '../../partials/useShareFile';
import {LinkedExpenseRow} from './LinkedExpenseRow';

const {detail: text, warranty: warrantyText} = strings.receipts;

/** The receipt's expense, official copy, files and warranty. */
export const ReceiptRows = ({
  receipt,
  expense,
}: Pick<ReceiptDetail, 'receipt' | 'expense'>) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const shareFile = useShareFile();
  const {runAction} = useAction();
  const {id: receiptId, officialUrl, pdfPath, warrantyUntil} = receipt;
  const warranty = useAppStore(state =>
    warrantyUntil === null ? null : describeWarranty(warrantyUntil, state),
  );
  // The next clean-up would delete a photo added to an expired receipt.
  const isExpired = useAppStore(
    ({today, settings: {receiptAutoDeleteMonths: monthCount}}) =>
      monthCount !== null &&
      warrantyUntil === null &&
      receipt.date < getOldestKeptDay(today, monthCount),
  );
  const editWarranty = () => navigation.navigate('WarrantyEditor', {receiptId});
  const removeWarranty = () =>
    runAction(async () => {
      await setWarranty(runtime, receiptId, null);
      return {
        message: warrantyText.removed,
        undo: () => setWarranty(runtime, receiptId, warrantyUntil),
      };
    });
  return (
    <RowGroup>
      {expense && <LinkedExpenseRow expense={expense} />}
      {officialUrl !== null && (
        <ListRow
          icon={faFileInvoice}
          tint="blue"
          title={text.officialCopy}
          subtitle={text.officialCopyHint}
          onPress={() =>
            navigation.navigate('OfficialCopy', {url: officialUrl})
          }
        />
      )}
      {pdfPath !== null && (
        <ListRow
          icon={faFilePdf}
          tint="orange"
          title={text.pdf}
          subtitle={text.pdfHint}
          onPress={() => shareFile(pdfPath, 'application/pdf')}
        />
      )}
      {receipt.total !== null && (
        <SwitchRow
          icon={faShieldHalved}
          title={warrantyText.title}
          subtitle={warranty?.statusText ?? warrantyText.hint}
          value={warranty !== null}
          onChange={warranty ? removeWarranty : editWarranty}
        />
      )}
      {warranty && (
        <ListRow
          icon={faCalendar}
          title={warranty.end}
          onPress={editWarranty}
        />
      )}
      {receipt.total !== null && receipt.imagePath === null && !isExpired && (
        <ListRow
          icon={faCamera}
          tint="green"
          title={text.addPhoto}
          subtitle={text.addPhotoHint}
          onPress={() =>
            navigation.push('Scanner', {isPhotoOnly: true, receiptId})
          }
        />
      )}
    </RowGroup>
  );
};
