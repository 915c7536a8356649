import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';
import type {BookBalance} from '@db/queries/bookBalance';
import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import {toStatedMoney} from '@domain/ledger/statedBalance';
import {formatDay} from '@utils/formatDate';

interface ReconciliationRowsProps {
  account: Account;
  book: BookBalance;
  /** Null until a balance is typed. */
  difference: number | null;
  today: Day;
}

const text = strings.balance;

const describeOutcome = ({loan}: Account, difference: number) => {
  if (difference === 0) {
    return text.outcomes.unchanged;
  }
  if (loan) {
    return text.outcomes.loan;
  }
  return difference < 0 ? text.outcomes.fall : text.outcomes.rise;
};

export const ReconciliationRows = ({
  account,
  book,
  difference,
  today,
}: ReconciliationRowsProps) => (
  <RowGroup>
    <ListRow
      testID="book-balance"
      title={account.kind === 'debt' ? text.booksOwed : text.books}
      subtitle={text.since(formatDay(book.previousStatementDay, today))}
      trailing={<Amount money={toStatedMoney(account, book.balance)} />}
    />
    {difference !== null && (
      <ListRow
        testID="difference"
        title={text.difference}
        subtitle={describeOutcome(account, difference)}
        trailing={
          <Amount
            money={{amount: difference, currency: account.currency}}
            isSigned
          />
        }
      />
    )}
  </RowGroup>
);
