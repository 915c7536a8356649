import {restoreAccount} from '@actions/accounts';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import {useAction} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {formatDay} from '@utils/formatDate';

interface RestoreAccountProps {
  account: Account;
  archivedDay: Day;
}

const text = strings.accounts.detail;

export const RestoreAccount = ({account, archivedDay}: RestoreAccountProps) => {
  const runtime = useRuntime();
  const today = useAppStore(state => state.today);
  const {runAction, isRunning} = useAction();
  return (
    <>
      <Notice message={text.archived(formatDay(archivedDay, today))} />
      <Button
        label={text.restore}
        isBusy={isRunning}
        onPress={() =>
          runAction(async () => {
            await restoreAccount(runtime, account.id);
            return {message: text.restored(account.name)};
          })
        }
      />
    </>
  );
};
