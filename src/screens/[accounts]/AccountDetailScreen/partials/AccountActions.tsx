import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faMoneyBillWave} from '@fortawesome/free-solid-svg-icons/faMoneyBillWave';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {IconGrid, IconGridCell} from '@components/molecules/IconGrid';
import {strings} from '@constants/languages';
import type {Account} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';

const text = strings.accounts.detail;

export const AccountActions = ({account}: {account: Account}) => {
  const {navigate} = useAppNavigation();
  const {id: accountId, kind, loan} = account;
  return (
    <IconGrid>
      <IconGridCell
        icon={faScaleBalanced}
        tint="violet"
        label={text.update}
        onPress={() => navigate('UpdateBalance', {accountId})}
      />
      {loan && (
        <IconGridCell
          icon={faMoneyBillWave}
          tint="green"
          label={text.payment}
          onPress={() => navigate('PaymentEditor', {loanId: accountId})}
        />
      )}
      {!loan && kind === 'debt' && (
        <IconGridCell
          icon={faRightLeft}
          tint="teal"
          label={text.repay}
          onPress={() =>
            navigate('TransferEditor', {targetAccountId: accountId})
          }
        />
      )}
      {kind !== 'debt' && (
        <IconGridCell
          icon={faRightLeft}
          tint="teal"
          label={text.transfer}
          onPress={() => navigate('TransferEditor', {accountId})}
        />
      )}
      <IconGridCell
        icon={faPen}
        tint="blue"
        label={text.edit}
        onPress={() =>
          navigate(loan ? 'LoanEditor' : 'AccountEditor', {accountId})
        }
      />
      <IconGridCell
        icon={faBoxArchive}
        tint="grey"
        label={text.archive}
        onPress={() => navigate('ArchiveAccount', {accountId})}
      />
    </IconGrid>
  );
};
