import {Badge} from '@components/atoms/Badge';
import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import {
  findArchivedAccount,
  hasFall,
  isReversed,
  isUpdate,
  type HistoryLine,
} from '@domain/history/historyLine';
import {getAccount, type Account} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLineContext} from '@hooks/useLineContext';
import {describeLine} from '@utils/describeLine';
import {TotalCard} from '../../partials/TotalCard';

const text = strings.transactionDetail;

const getExplanation = (line: HistoryLine, accounts: readonly Account[]) => {
  const {kind, status} = line;
  const {explanations} = text;
  if (status === 'reversed' || status === 'corrected') {
    return explanations[status];
  }
  if (kind === 'reversal' || kind === 'adjustment') {
    return explanations[kind];
  }
  if (kind !== 'balance') {
    return null;
  }
  if (!isUpdate(line, accounts)) {
    return explanations.opening;
  }
  if (line.wasOpening) {
    return explanations.formerOpening;
  }
  if (getAccount(accounts, line.accountId).loan) {
    return explanations.loanUpdate;
  }
  return line.difference > 0 ? explanations.rise : null;
};

/** The amount, and what it means where that is not obvious. */
export const Summary = ({line, links}: TransactionDetail) => {
  const navigation = useAppNavigation();
  const context = useLineContext();
  const {accounts} = context;
  // An active update is shown as it stands after its adjustments.
  const currentLine =
    isUpdate(line, accounts) && !isReversed(line)
      ? {...line, amount: line.difference, wasOpening: false}
      : line;
  const explanation = getExplanation(line, accounts);
  const correction = links.find(({relation}) => relation === 'correction');
  const archivedAccount = findArchivedAccount(line, accounts);
  return (
    <>
      <TotalCard
        label={
          hasFall(line, accounts)
            ? text.fall
            : describeLine(currentLine, context).title
        }
        money={currentLine}
        isSigned
        isMuted={isReversed(line)}
        badge={
          line.status !== 'active' && (
            <Badge tone="brand" label={strings.history.statuses[line.status]} />
          )
        }
      />
      {explanation && (
        <Notice
          message={explanation}
          action={
            correction && {
              label: text.openCorrection,
              onPress: () =>
                navigation.replace('TransactionDetail', {
                  transactionId: correction.line.transactionId,
                }),
            }
          }
        />
      )}
      {archivedAccount && (
        <Notice
          tone="warning"
          message={strings.errors.archivedAccount(archivedAccount.name)}
          action={{
            label: text.openAccount,
            onPress: () =>
              navigation.navigate('AccountDetail', {
                accountId: archivedAccount.id,
              }),
          }}
        />
      )}
    </>
  );
};
