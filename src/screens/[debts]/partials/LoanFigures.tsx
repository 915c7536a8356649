import {AppText} from '@components/atoms/AppText';
import {Amount} from '@components/molecules/Amount';
import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import {queryLastPaymentDay} from '@db/queries/loanPayments';
import {
  calculatePayoff,
  getMonthlyInterest,
  getMonthlyService,
  getPayoffDay,
  type LoanState,
} from '@domain/ledger/loan';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {formatDayPattern} from '@utils/formatDate';
import {useFormatDrag} from '../useFormatDrag';
import {FigureCell, FigureGrid} from './FigureCell';

interface LoanFiguresProps {
  /** Has no `id` before it is saved. */
  account: LoanState & {currency: string; id?: string};
}

const text = strings.debts.figures;

export const LoanFigures = ({account}: LoanFiguresProps) => {
  const today = useAppStore(state => state.today);
  const {formatAmount} = useLens();
  const {data: lastPaymentDay = null} = useLiveQuery(
    queryLastPaymentDay,
    account.id ?? '',
  );
  const {currency} = account;
  const interest = {amount: getMonthlyInterest(account), currency};
  const service = {amount: getMonthlyService(account), currency};
  const dragText = useFormatDrag()(service);
  const payoff = calculatePayoff(account);
  const isScheduled = payoff.status === 'scheduled';
  return (
    <>
      <FigureGrid>
        <FigureCell label={text.service}>
          <Amount money={service} layout="block" variant="heading" isRate />
        </FigureCell>
        <FigureCell label={text.drag}>
          {dragText ? (
            <AppText variant="heading">{dragText}</AppText>
          ) : (
            <AppText color="textMuted">{text.dragPending}</AppText>
          )}
        </FigureCell>
        <FigureCell label={text.interest}>
          <Amount money={interest} layout="block" variant="heading" />
        </FigureCell>
        <FigureCell label={text.payoff}>
          <AppText variant="heading">
            {isScheduled
              ? formatDayPattern(
                  getPayoffDay(payoff.paymentCount, lastPaymentDay, today),
                  'MMM yyyy',
                )
              : text[payoff.status]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {isScheduled
              ? text.paymentsLeft(payoff.paymentCount)
              : text.atThisPayment}
          </AppText>
        </FigureCell>
      </FigureGrid>
      {isScheduled && payoff.totalInterest > 0 && (
        <AppText variant="caption" color="textMuted">
          {text.totalInterest(
            formatAmount({amount: payoff.totalInterest, currency}),
          )}
        </AppText>
      )}
      {payoff.status === 'never' && interest.amount > 0 && (
        <Notice tone="warning" message={text.belowInterest} />
      )}
    </>
  );
};
