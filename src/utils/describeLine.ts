import {getCategoryIcon} from '@constants/icons/categoryIcons';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {
  getUnexplainedAmount,
  isReversed,
  isUpdate,
  type HistoryLine,
} from '@domain/history/historyLine';
import {getAccount, isActive, type Account} from '@domain/ledger/account';
import type {Category} from '@domain/ledger/category';
import type {Money} from '@domain/money/money';

export interface LineContext {
  accounts: readonly Account[];
  categories: readonly Category[];
  formatAmount(money: Money): string;
}

export interface LineDescription extends TintedIcon {
  title: string;
  /** What the title alone does not say. */
  caption?: string;
}

const text = strings.history;

export const joinCaptions = (
  captions: readonly (string | false | null | undefined)[],
): string => captions.filter(Boolean).join(' · ');

/** Describes an update's reconciliation after its adjustments and named parts. */
const describeUpdateState = (
  line: HistoryLine,
  {formatAmount}: LineContext,
) => {
  const amount = getUnexplainedAmount(line);
  if (amount === 0) {
    return line.namedAmount > 0 ? text.allNamed : text.nothingUnexplained;
  }
  const amountText = formatAmount({...line, amount: Math.abs(amount)});
  return amount > 0 ? text.leftToName(amountText) : text.nowRise(amountText);
};

const formatPartCategories = (line: HistoryLine, {categories}: LineContext) =>
  categories
    .filter(({id}) => line.partCategoryIds.includes(id))
    .map(({name}) => name)
    .join(', ');

const describeStatement = (
  line: HistoryLine,
  context: LineContext,
): Pick<LineDescription, 'title' | 'caption'> => {
  const account = getAccount(context.accounts, line.accountId);
  const isDebt = account.kind === 'debt';
  if (!isUpdate(line, context.accounts)) {
    return {title: isDebt && line.amount < 0 ? text.debtOpening : text.opening};
  }
  const caption = account.loan
    ? text.notSpending
    : joinCaptions([
        describeUpdateState(line, context),
        formatPartCategories(line, context),
      ]);
  if (line.wasOpening) {
    return {title: text.formerOpening, caption};
  }
  if (account.loan) {
    return {title: text.loanUpdate, caption};
  }
  if (isReversed(line)) {
    return {title: text.kinds.balance};
  }
  // The line's own amount is no longer what is unexplained.
  if (line.difference !== line.amount || line.namedAmount > 0) {
    return {title: text.kinds.balance, caption};
  }
  if (line.amount < 0) {
    return {
      title: text.fall,
      caption: isActive(account) ? text.tapToName : undefined,
    };
  }
  const riseTitle = isDebt ? text.debtRise : text.rise;
  return line.amount > 0
    ? {title: riseTitle, caption: text.kinds.balance}
    : {title: text.noChange, caption};
};

const getMovementTitle = (line: HistoryLine, {accounts}: LineContext) => {
  const {name} = getAccount(accounts, line.otherAccountId!);
  if (line.kind === 'payment') {
    return line.amount < 0 ? text.paymentTo(name) : text.paymentFrom(name);
  }
  return line.amount < 0 ? text.to(name) : text.from(name);
};

export const describeLine = (
  line: HistoryLine,
  context: LineContext,
): LineDescription => {
  const {kind, originalKind} = line;
  const defaults = {...TRANSACTION_ICONS[kind], title: text.kinds[kind]};
  switch (kind) {
    case 'balance':
      return {
        ...TRANSACTION_ICONS[line.wasOpening ? 'opening' : 'balance'],
        ...describeStatement(line, context),
      };
    case 'transfer':
    case 'payment':
      return {...defaults, title: getMovementTitle(line, context)};
    case 'adjustment':
      return {
        ...defaults,
        title: text.updateAdjusted,
        caption: text.adjustmentCauses[line.causeKind ?? kind],
      };
    case 'reversal': {
      const original = {...line, kind: originalKind!, amount: -line.amount};
      return {
        ...defaults,
        caption:
          originalKind === 'balance'
            ? text.cancelsStatement
            : text.cancels(describeLine(original, context).title),
      };
    }
    default: {
      const category = context.categories.find(
        ({id}) => id === line.categoryId,
      );
      const caption = kind === 'refund' ? text.kinds.refund : undefined;
      return category
        ? {...getCategoryIcon(category), title: category.name, caption}
        : defaults;
    }
  }
};
