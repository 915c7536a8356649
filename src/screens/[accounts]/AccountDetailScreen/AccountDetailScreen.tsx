import {HistoryList} from '@components/organisms/HistoryList';
import {Page} from '@components/templates/Page';
import {strings} from '@constants/languages';
import {getAccount} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import type {RootScreenProps} from '@interfaces/routes';
import {AccountActions} from './partials/AccountActions';
import {AccountSummaryPanel} from './partials/AccountSummaryPanel';
import {RestoreAccount} from './partials/RestoreAccount';

export const AccountDetailScreen = ({
  route,
}: RootScreenProps<'AccountDetail'>) => {
  const {accountId} = route.params;
  const account = useAppStore(({accounts}) => getAccount(accounts, accountId));
  const kindName =
    strings.common.accountKinds[account.loan ? 'loan' : account.kind];
  return (
    <Page title={account.name} subtitle={`${kindName} · ${account.currency}`}>
      <HistoryList
        filter={{accountId}}
        header={
          <>
            <AccountSummaryPanel account={account} />
            {account.archivedDay === null ? (
              <AccountActions account={account} />
            ) : (
              <RestoreAccount
                account={account}
                archivedDay={account.archivedDay}
              />
            )}
          </>
        }
      />
    </Page>
  );
};
