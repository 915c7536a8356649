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

export const LineRow = ({line, showsAccount, onPress}: LineRowProps) => {
  const context = useLineContext();
  const {icon, tint, title, caption} = describeLine(line, context);
  // These lines stand for no real movement of money.
  const isMuted =
    isReversed(line) || line.kind === 'reversal' || line.kind === 'adjustment';
  const statusText = line.status !== 'active' && text.statuses[line.status];
  const balanceText = context.formatAmount({
    amount: line.balance,
    currency: line.currency,
  });
  const subtitle = joinCaptions([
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
      icon={icon}
      tint={isMuted ? 'grey' : tint}
      title={title}
      badge={statusText && <Badge label={statusText} />}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <>
          <Amount
            money={line}
            color={isMuted ? 'textMuted' : undefined}
            isSigned
          />
          <AppText
            aria-label={text.balanceAfter(balanceText)}
            variant="caption"
            isTabular>
            {balanceText}
          </AppText>
        </>
      }
    />
  );
};
