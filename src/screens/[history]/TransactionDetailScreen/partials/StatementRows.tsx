import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import {isReversed} from '@domain/history/historyLine';
import {getAccount, negateIfDebt} from '@domain/ledger/account';
import {useLineContext} from '@hooks/useLineContext';

const text = strings.transactionDetail;

/** Compares an update's stated balance with the ledger's. */
export const StatementRows = ({line, transaction}: TransactionDetail) => {
  const {accounts, formatAmount} = useLineContext();
  const {name, kind, currency} = getAccount(accounts, line.accountId);
  const toMoney = (amount: number) => ({
    amount: negateIfDebt(kind, amount),
    currency,
  });
  const statedBalance = transaction.lines[0].statedBalance!;
  const laterChange = line.amount - line.difference;
  return (
    <>
      <SectionTitle title={name} />
      <RowGroup>
        {!isReversed(line) && (
          <ListRow
            title={kind === 'debt' ? text.expectedOwed : text.expected}
            subtitle={
              laterChange !== 0 &&
              !line.wasOpening &&
              text.adjustedBy(formatAmount(toMoney(laterChange), true))
            }
            trailing={
              <Amount money={toMoney(statedBalance - line.difference)} />
            }
          />
        )}
        <ListRow
          title={kind === 'debt' ? text.statedOwed : text.stated}
          trailing={<Amount money={toMoney(statedBalance)} />}
        />
      </RowGroup>
    </>
  );
};
