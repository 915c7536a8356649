import type {ChangePreview} from '@actions/ledger';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {RunwayPreview} from '@components/organisms/RunwayPreview';
import {strings} from '@constants/languages';
import type {Account} from '@domain/ledger/account';
import {getAmountOwed} from '@domain/ledger/loan';
import {getPlannedBalance} from '@domain/ledger/planning/getPlannedBalance';

interface PaymentResultProps {
  loanAccount: Account;
  principal: number;
  preview: ChangePreview;
}

const text = strings.debts.payment;

export const PaymentResult = ({
  loanAccount,
  principal,
  preview,
}: PaymentResultProps) => {
  const {currency} = loanAccount;
  const amountOwed = getAmountOwed(
    getPlannedBalance(loanAccount, preview.plan),
  );
  return (
    <>
      <RowGroup>
        <ListRow
          title={text.principal}
          trailing={<Amount money={{amount: principal, currency}} />}
        />
        <ListRow
          title={text.owedAfter}
          trailing={<Amount money={{amount: amountOwed, currency}} />}
        />
      </RowGroup>
      <RunwayPreview runway={preview.runway} />
    </>
  );
};
