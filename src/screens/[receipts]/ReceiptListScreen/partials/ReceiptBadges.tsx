import {Badge} from '@components/atoms/Badge';
import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import type {ListedReceipt} from '@domain/receipts/receiptList';

const text = strings.receipts.badges;

export const ReceiptBadges = ({
  receipt: {status, total, warrantyUntil},
  today,
}: {
  receipt: ListedReceipt;
  today: Day;
}) => (
  <>
    {status === 'pending' && <Badge tone="warning" label={text.pending} />}
    {status === 'unresolved' &&
      (total === null ? (
        <Badge tone="warning" label={text.needsDetails} />
      ) : (
        <Badge label={text.noItems} />
      ))}
    {warrantyUntil !== null &&
      (warrantyUntil < today ? (
        <Badge label={text.warrantyEnded} />
      ) : (
        <Badge tone="accent" label={text.warranty} />
      ))}
  </>
);
