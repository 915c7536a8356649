import {strings} from '@constants/languages';
import type {Account} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {DebtPanel} from './DebtPanel';

const text = strings.debts;

export const CardPanel = ({account}: {account: Account}) => {
  const navigation = useAppNavigation();
  if (account.balance >= 0) {
    return (
      <DebtPanel
        account={account}
        subtitle={account.balance > 0 ? text.cardInCredit : text.cardClear}
      />
    );
  }
  return (
    <DebtPanel
      account={account}
      subtitle={text.cardOwed}
      mainAction={{
        label: text.repay,
        onPress: () =>
          navigation.navigate('TransferEditor', {targetAccountId: account.id}),
      }}
    />
  );
};
