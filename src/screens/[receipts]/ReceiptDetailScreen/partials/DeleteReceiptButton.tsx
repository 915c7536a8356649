import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useState} from 'react';
import {Button} from '@components/atoms/Button';
import {ConfirmSheet} from '@components/organisms/ConfirmSheet';
import {strings} from '@constants/languages';

interface DeleteReceiptButtonProps {
  hasExpense: boolean;
  onDelete(reversesExpense: boolean): void;
}

const text = strings.receipts.removal;

export const DeleteReceiptButton = ({
  hasExpense,
  onDelete,
}: DeleteReceiptButtonProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const [answer, setAnswer] = useState<{reversesExpense: boolean} | null>(null);
  const closeSheet = (nextAnswer: typeof answer) => {
    setAnswer(nextAnswer);
    setIsOpen(false);
  };
  return (
    <>
      <Button
        variant="danger"
        icon={faTrashCan}
        label={text.button}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        title={text.title}
        message={
          hasExpense ? `${text.message} ${text.expenseQuestion}` : text.message
        }
        confirmLabel={hasExpense ? text.reverseExpense : text.confirm}
        isDestructive
        isOpen={isOpen}
        onClose={() => closeSheet(null)}
        onConfirm={() => closeSheet({reversesExpense: hasExpense})}
        // Deleting unmounts this sheet, so it waits until the sheet is gone.
        onHidden={() => answer && onDelete(answer.reversesExpense)}>
        {hasExpense && (
          <Button
            variant="danger"
            label={text.keepExpense}
            onPress={() => closeSheet({reversesExpense: false})}
          />
        )}
      </ConfirmSheet>
    </>
  );
};
