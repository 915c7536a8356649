import {strings} from '@constants/languages';
import {isActive, type Account} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {DebtPanel} from './DebtPanel';

const text = strings.debts;

export const CardPanel = ({account}: {account: Account}) => {
  const navigation = useAppNavigation();
  const payingAccount = useAppStore(({accounts}) =>
    accounts.filter(isActive).find(({kind}) => kind !== 'debt'),
  );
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
          navigation.navigate('TransferEditor', {
            accountId: payingAccount?.id,
            targetAccountId: account.id,
          }),
      }}
    />
  );
};
