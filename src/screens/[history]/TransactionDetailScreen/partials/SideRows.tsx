import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import {useLineContext} from '@hooks/useLineContext';
import {listSides} from '../listSides';

const {history, transactionDetail: text} = strings;

export const SideRows = (detail: TransactionDetail) => {
  const context = useLineContext();
  return (
    <>
      <SectionTitle title={text.sidesTitle} />
      <RowGroup>
        {listSides(detail, context).map(
          ({icon, tint, title, subtitle, money}, index) => (
            <ListRow
              key={index}
              icon={icon}
              tint={tint}
              title={money.amount < 0 ? history.from(title) : history.to(title)}
              subtitle={subtitle}
              trailing={
                <Amount money={{...money, amount: Math.abs(money.amount)}} />
              }
            />
          ),
        )}
      </RowGroup>
    </>
  );
};
