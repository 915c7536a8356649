import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {PageScroll} from '@components/templates/PageScroll';
import {ACCOUNT_ICONS} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {isActive, isLoan} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {CardPanel} from './partials/CardPanel';
import {DebtSummary} from './partials/DebtSummary';
import {LoanPanel} from './partials/LoanPanel';

const text = strings.debts;

export const DebtListScreen = () => {
  const navigation = useAppNavigation();
  const debts = useAppStore(({accounts}) =>
    accounts.filter(account => account.kind === 'debt' && isActive(account)),
  );
  const addLoanAction = {
    label: text.addLoan,
    onPress: () => navigation.navigate('LoanEditor'),
  };
  const addCardAction = {
    label: text.addCard,
    onPress: () => navigation.navigate('AccountEditor', {kind: 'debt'}),
  };

  if (debts.length === 0) {
    return (
      <PageScroll>
        <EmptyState
          {...ACCOUNT_ICONS.loan}
          title={text.emptyTitle}
          message={text.emptyMessage}
          action={addLoanAction}>
          <Button variant="secondary" {...addCardAction} />
        </EmptyState>
      </PageScroll>
    );
  }
  return (
    <PageScroll>
      <DebtSummary debts={debts} />
      {debts.filter(isLoan).map(account => (
        <LoanPanel key={account.id} account={account} />
      ))}
      {debts
        .filter(account => !isLoan(account))
        .map(account => (
          <CardPanel key={account.id} account={account} />
        ))}
      <Button variant="secondary" icon={faPlus} {...addLoanAction} />
      <Button variant="secondary" icon={faPlus} {...addCardAction} />
    </PageScroll>
  );
};
