import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {getAccount} from '@domain/ledger/account';
import {roundAmount} from '@domain/money/money';
import {
  getRemainingDays,
  getRunwayAmount,
  type CurrentRunway,
} from '@domain/runway/countdown';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {formatDay} from '@utils/formatDate';
import {formatDuration} from '@utils/formatDays';

interface FundsRowsProps {
  runway: CurrentRunway;
  now: number;
}

const text = strings.runwayDetail;

/** The steps from the account balances to the money left at `now`. */
export const FundsRows = ({runway, now}: FundsRowsProps) => {
  const {estimate, liquidAmount, debtDueAmount} = runway;
  const {decimalMark, toHomeMoney} = useLens();
  const unseenAccountNames = useAppStore(({accounts}) =>
    (estimate?.accountBurns ?? [])
      .filter(({unseenSpending}) => unseenSpending > 0)
      .map(({accountId}) => getAccount(accounts, accountId).name),
  );
  const availableAmount =
    estimate?.availableAmount ?? liquidAmount - debtDueAmount;
  // Unlike the headline, this keeps a shortfall negative, so that the rows add up.
  const remainingAmount = Math.min(
    availableAmount,
    getRunwayAmount(runway, now),
  );
  const renderRow = (title: string, amount: number, subtitle?: string) => (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Amount money={toHomeMoney(roundAmount(amount))} />}
    />
  );
  return (
    <>
      <SectionTitle title={text.fundsTitle} />
      <RowGroup>
        {renderRow(text.liquid, liquidAmount, text.liquidHint)}
        {debtDueAmount > 0 &&
          renderRow(text.debtDue, -debtDueAmount, text.debtDueHint)}
        {estimate &&
          unseenAccountNames.length > 0 &&
          renderRow(
            text.unseen,
            -estimate.unseenSpending,
            text.unseenHint(unseenAccountNames),
          )}
        {estimate &&
          roundAmount(availableAmount - remainingAmount) > 0 &&
          renderRow(
            text.elapsed(formatDay(estimate.activityDay, toDay(now))),
            remainingAmount - availableAmount,
            text.elapsedHint(
              formatDuration(
                estimate.dayCount - getRemainingDays(estimate, now),
                decimalMark,
              ),
            ),
          )}
        {renderRow(text.moneyLeft, remainingAmount)}
      </RowGroup>
    </>
  );
};
