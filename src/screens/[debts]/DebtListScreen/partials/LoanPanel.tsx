import {formatApr} from '@actions/forms/loanForm';
import {strings} from '@constants/languages';
import {getAccount, type LoanAccount} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {LoanFigures} from '../../partials/LoanFigures';
import {DebtPanel} from './DebtPanel';

const text = strings.debts;

export const LoanPanel = ({account}: {account: LoanAccount}) => {
  const navigation = useAppNavigation();
  const {decimalMark} = useRuntime().services;
  const {id, balance, loan} = account;
  const payingAccount = useAppStore(({accounts}) =>
    getAccount(accounts, loan.payingAccountId),
  );

  if (balance === 0) {
    return (
      <DebtPanel
        account={account}
        subtitle={text.paidOff}
        mainAction={{
          label: text.archive,
          onPress: () => navigation.navigate('ArchiveAccount', {accountId: id}),
        }}
      />
    );
  }
  return (
    <DebtPanel
      account={account}
      subtitle={text.loanCaption(
        formatApr(loan.apr, decimalMark),
        payingAccount.name,
      )}
      mainAction={{
        label: text.recordPayment,
        onPress: () => navigation.navigate('PaymentEditor', {loanId: id}),
      }}>
      <LoanFigures account={account} />
    </DebtPanel>
  );
};
