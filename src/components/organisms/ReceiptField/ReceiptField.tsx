import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {SelectBox} from '@components/molecules/SelectBox';
import {strings} from '@constants/languages';
import {queryReceipt} from '@db/queries/receipts';
import type {ListedReceipt} from '@domain/receipts/receiptList';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {FieldBinding} from '@interfaces/formField';
import {joinCaptions} from '@utils/describeLine';
import {formatReceiptTime, getReceiptTitle} from '@utils/describeReceipt';
import {Sheet} from '../Sheet';
import {ReceiptOptions} from './ReceiptOptions';

interface ReceiptFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, string | null> {
  /** Fires when the user, rather than the form, changes the value. */
  onSelect?(receipt: ListedReceipt | null): void;
}

const text = strings.receipts;

/** Links an entry to a receipt whose total is not logged yet. */
export const ReceiptField = <Values extends FieldValues, Output>({
  control,
  name,
  onSelect,
}: ReceiptFieldProps<Values, Output>) => {
  const {field, fieldState} = useController({control, name});
  const today = useAppStore(state => state.today);
  const [isOpen, setIsOpen] = useState(false);
  const {data: receipt} = useLiveQuery(queryReceipt, field.value ?? '');
  return (
    <>
      <SelectBox
        label={text.receipt}
        icon={faReceipt}
        valueText={
          receipt
            ? joinCaptions([
                getReceiptTitle(receipt),
                formatReceiptTime(receipt, today),
              ])
            : text.field.none
        }
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={text.receipt}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        hasList>
        <ReceiptOptions
          selectedId={receipt?.id}
          onSelect={selection => {
            setIsOpen(false);
            field.onChange(selection?.id ?? null);
            onSelect?.(selection);
          }}
        />
      </Sheet>
    </>
  );
};
