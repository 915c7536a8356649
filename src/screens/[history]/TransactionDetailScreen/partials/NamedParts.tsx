import {Button} from '@components/atoms/Button';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {UNEXPLAINED_ICON} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import {
  canName,
  getUnexplainedAmount,
  hasFall,
} from '@domain/history/historyLine';
import {getAccount} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {NamedPartRow} from './NamedPartRow';

/** Splits an update's fall into its named parts and the unexplained rest. */
export const NamedParts = ({line, parts}: TransactionDetail) => {
  const navigation = useAppNavigation();
  const accounts = useAppStore(state => state.accounts);
  if (!hasFall(line, accounts)) {
    return null;
  }
  const account = getAccount(accounts, line.accountId);
  const amount = getUnexplainedAmount(line);
  return (
    <>
      <SectionTitle title={strings.transactionDetail.partsTitle} />
      <RowGroup>
        {parts.map(part => (
          <NamedPartRow key={part.id} part={part} account={account} />
        ))}
        {amount > 0 && (
          <ListRow
            {...UNEXPLAINED_ICON}
            title={strings.naming.stillUnexplained}
            trailing={<Amount money={{amount, currency: line.currency}} />}
          />
        )}
      </RowGroup>
      {canName(line, accounts) && (
        <Button
          label={strings.naming.namePart}
          onPress={() =>
            navigation.navigate('NamedPartEditor', {
              transactionId: line.transactionId,
            })
          }
        />
      )}
    </>
  );
};
