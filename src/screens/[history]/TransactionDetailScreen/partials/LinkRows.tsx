import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLineContext} from '@hooks/useLineContext';
import {describeLine, joinCaptions} from '@utils/describeLine';
import {formatShortDay} from '@utils/formatDate';

const text = strings.transactionDetail;

export const LinkRows = ({links, receiptId}: TransactionDetail) => {
  const navigation = useAppNavigation();
  const context = useLineContext();
  const today = useAppStore(state => state.today);
  if (links.length === 0 && receiptId === null) {
    return null;
  }
  return (
    <>
      <SectionTitle title={text.linksTitle} />
      <RowGroup>
        {links.map(({relation, line}) => {
          const {icon, tint, title} = describeLine(line, context);
          const {transactionId} = line;
          return (
            <ListRow
              key={transactionId}
              icon={icon}
              tint={tint}
              title={text.relations[relation]}
              subtitle={joinCaptions([
                context.formatAmount(line, true),
                title,
                formatShortDay(line.date, today),
              ])}
              onPress={() =>
                navigation.push('TransactionDetail', {transactionId})
              }
            />
          );
        })}
        {receiptId !== null && (
          <ListRow
            icon={faReceipt}
            tint="blue"
            title={text.receipt}
            subtitle={text.receiptHint}
            onPress={() => navigation.navigate('ReceiptDetail', {receiptId})}
          />
        )}
      </RowGroup>
    </>
  );
};
