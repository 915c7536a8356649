import type {RootScreenProps} from '@interfaces/routes';
import {AddAccountForm} from './partials/AddAccountForm';
import {EditAccountForm} from './partials/EditAccountForm';

export const AccountEditorScreen = ({
  route,
}: RootScreenProps<'AccountEditor'>) => {
  const {accountId, kind = 'bank'} = route.params ?? {};
  return accountId === undefined ? (
    <AddAccountForm kind={kind} />
  ) : (
    <EditAccountForm accountId={accountId} />
  );
};
