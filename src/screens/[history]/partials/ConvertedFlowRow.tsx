import {Amount} from '@components/molecules/Amount';
import {ListRow, type ListRowProps} from '@components/molecules/ListRow';
import {strings} from '@constants/languages';
import type {ConvertedFlow} from '@db/queries/convertedFlows';
import type {Money} from '@domain/money/money';
import {useLineContext} from '@hooks/useLineContext';
import {joinCaptions} from '@utils/describeLine';

interface ConvertedFlowRowProps extends ListRowProps {
  flow: ConvertedFlow<Money>;
  captions: Parameters<typeof joinCaptions>[0];
}

/** Shows the amount that `flow` adds to a total, with its own currency in the caption. */
export const ConvertedFlowRow = ({
  flow,
  captions,
  ...rowProps
}: ConvertedFlowRowProps) => {
  const {formatForeignAmount} = useLineContext();
  const {convertedMoney} = flow;
  const currencyCaption = convertedMoney
    ? convertedMoney.currency !== flow.currency && formatForeignAmount(flow)
    : strings.monthEntries.noRate;
  return (
    <ListRow
      {...rowProps}
      subtitle={joinCaptions([currencyCaption, ...captions])}
      trailing={
        <Amount
          money={convertedMoney ?? flow}
          color={flow.amount < 0 ? 'positive' : 'text'}
        />
      }
    />
  );
};
