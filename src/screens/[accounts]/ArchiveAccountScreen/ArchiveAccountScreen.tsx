import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import type {ButtonAction} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryLastLineDay} from '@db/queries/bookBalance';
import {findLatestDay} from '@domain/calendar/day';
import {findLoanPaidFrom, getAccount} from '@domain/ledger/account';
import {listOtherFlowAccounts} from '@domain/ledger/flowAccounts';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {ArchiveForm} from './partials/ArchiveForm';

const text = strings.accounts.archive;

export const ArchiveAccountScreen = ({
  navigation,
  route,
}: RootScreenProps<'ArchiveAccount'>) => {
  const {accountId} = route.params;
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const lastLineQuery = useLiveQuery(queryLastLineDay, accountId);
  const account = getAccount(accounts, accountId);
  const otherAccounts = listOtherFlowAccounts(accounts, accountId);
  const loan = findLoanPaidFrom(accounts, accountId);

  const renderRefusal = (message: string, action: ButtonAction) => (
    <Page title={text.title} subtitle={account.name}>
      <PageScroll>
        <EmptyState
          icon={faBoxArchive}
          tint="orange"
          title={text.stillNeeded}
          message={message}
          action={action}
        />
      </PageScroll>
    </Page>
  );

  if (otherAccounts.length === 0) {
    return renderRefusal(text.lastAccount(account.name), {
      label: strings.accounts.add,
      onPress: () => navigation.navigate('AccountEditor'),
    });
  }
  if (loan) {
    return renderRefusal(text.paysLoan(account.name, loan.name), {
      label: text.editLoan(loan.name),
      onPress: () => navigation.navigate('LoanEditor', {accountId: loan.id}),
    });
  }
  return (
    <QueryBoundary query={lastLineQuery}>
      {lastLineDay => (
        <ArchiveForm
          account={account}
          otherAccounts={otherAccounts}
          date={findLatestDay([today, lastLineDay])!}
        />
      )}
    </QueryBoundary>
  );
};
