import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {strings} from '@constants/languages';
import {isReversed, type HistoryLine} from '@domain/history/historyLine';
import {getAccount} from '@domain/ledger/account';
import {useLineContext} from '@hooks/useLineContext';
import {describeLine, joinCaptions} from '@utils/describeLine';

export interface LineRowProps {
  line: HistoryLine;
  showsAccount: boolean;
  onPress(): void;
}

const text = strings.history;

/** The worth in days leads the caption, as the running balance is under the amount. */
export const LineRow = ({line, showsAccount, onPress}: LineRowProps) => {
  const context = useLineContext();
  const {icon, tint, title, caption} = describeLine(line, context);
  const isCancelled = isReversed(line) || line.kind === 'reversal';
  const statusText = line.status !== 'active' && text.statuses[line.status];
  const worthText = isCancelled ? null : context.formatWorth(line);
  const balanceText = context.formatAmount({
    amount: line.balance,
    currency: line.currency,
  });
  const subtitle = joinCaptions([
    worthText,
    showsAccount && getAccount(context.accounts, line.accountId).name,
    caption,
    line.isOneOff && strings.common.fields.isOneOff,
    line.foreignMoney && context.formatForeignAmount(line.foreignMoney),
    line.source,
    line.note,
  ]);
  return (
    <ListRow
      testID="history-line"
      aria-label={joinCaptions([
        title,
        statusText,
        context.formatAmount(line, true),
        subtitle,
        text.balanceAfter(balanceText),
      ])}
      icon={icon}
      tint={isCancelled ? 'grey' : tint}
      title={title}
      badge={statusText && <Badge label={statusText} />}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <>
          <Amount
            money={line}
            layout="inline"
            color={isCancelled ? 'textMuted' : undefined}
            isSigned
            isRate
          />
          <AppText variant="caption" color="textMuted" isTabular>
            {balanceText}
          </AppText>
        </>
      }
    />
  );
};
