import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import type {ConvertedFlow} from '@db/queries/convertedFlows';
import type {UnexplainedUpdate} from '@db/queries/unexplainedUpdates';
import {getAccount, isActive} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLineContext} from '@hooks/useLineContext';
import {ConvertedFlowRow} from '../../partials/ConvertedFlowRow';

const {history, naming} = strings;

/** Opens the naming form, or the update if it has parts to review or nothing to name. */
export const UpdateRow = ({
  update,
}: {
  update: ConvertedFlow<UnexplainedUpdate>;
}) => {
  const navigation = useAppNavigation();
  const {accounts, formatAmount} = useLineContext();
  const {transactionId, amount, namedAmount, currency} = update;
  const account = getAccount(accounts, update.accountId);
  const isNameable = amount > 0 && isActive(account);
  return (
    <ConvertedFlowRow
      {...getAccountIcon(account)}
      flow={update}
      title={account.name}
      captions={[
        amount < 0 &&
          (account.kind === 'debt' ? history.debtRise : history.rise),
        namedAmount > 0 &&
          naming.alreadyNamed(formatAmount({amount: namedAmount, currency})),
        isNameable && history.tapToName,
        !isActive(account) && history.filters.archived,
      ]}
      onPress={() =>
        navigation.navigate(
          isNameable && namedAmount === 0
            ? 'NamedPartEditor'
            : 'TransactionDetail',
          {transactionId},
        )
      }
    />
  );
};
