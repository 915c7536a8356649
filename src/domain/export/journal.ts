import {getCurrency} from '@data/currencies';
import {groupBy} from '../collections';
import {sumAmounts, type NamedPart} from '../ledger/transaction';
import {formatAmountInput} from '../money/formatMoney';
import type {ExportedEntry, LedgerRow} from './exportedEntry';
import {COUNTERPART_ACCOUNTS, toDescriptionText} from './journalNames';

type JournalNames = ReadonlyMap<string, string>;

const ACCOUNT_COLUMN_WIDTH = 30;
const AMOUNT_COLUMN_WIDTH = 16;

const formatQuantity = (amount: number, currency: string) =>
  `${formatAmountInput({amount, currency}, '.')} ${currency}`;

const formatPosting = (
  accountName: string,
  amount: number,
  currency: string,
) => {
  const quantity = formatQuantity(amount, currency).padStart(
    AMOUNT_COLUMN_WIDTH,
  );
  return `    ${accountName.padEnd(ACCOUNT_COLUMN_WIDTH)}  ${quantity}`;
};

// The code comes first, so that a leading `*`, `!` or `(` stays in the payee.
// A note is not a comment, where hledger would read `date:` as a tag.
const formatTransaction = (
  {date, transactionId}: LedgerRow,
  descriptionParts: string[],
  tags: (string | false)[],
  postings: string[],
) => {
  const description = descriptionParts
    .map(toDescriptionText)
    .filter(Boolean)
    .join(' | ');
  const tagText = tags.filter(Boolean).join(', ');
  const comment = tagText && `  ; ${tagText}`;
  return `\n${date} (${transactionId}) ${description}${comment}\n${postings.join('\n')}\n`;
};

const listTags = (row: LedgerRow) => [
  row.isOneOff === 1 && 'one-off:',
  row.reversesId !== null && `reverses:${row.reversesId}`,
  row.correctsId !== null && `corrects:${row.correctsId}`,
  row.foreignAmount !== null &&
    `original:${formatQuantity(row.foreignAmount, row.foreignCurrency!)}`,
];

/** Declares every account and currency, which `hledger check --strict` requires. */
export const formatJournalDirectives = (
  names: JournalNames,
  currencies: readonly string[],
): string =>
  [
    'decimal-mark .',
    '',
    ...[...new Set(currencies)].map(
      code =>
        `commodity 1000.${'0'.repeat(getCurrency(code).decimals)} ${code}`,
    ),
    '',
    ...[...names.values(), ...Object.values(COUNTERPART_ACCOUNTS)].map(
      name => `account ${name}`,
    ),
    '',
  ].join('\n');

/** `title` is the payee of an entry that has no source. */
export const formatJournalEntry = (
  {rows, counterpart, statedBalance}: ExportedEntry,
  title: string,
  names: JournalNames,
): string => {
  const [row] = rows;
  const assertion =
    statedBalance === null
      ? ''
      : ` = ${formatQuantity(statedBalance, row.currency)}`;
  const accountPostings = rows.map(
    ({accountId, amount, currency}) =>
      formatPosting(names.get(accountId)!, amount, currency) + assertion,
  );
  const counterpartName =
    names.get(row.categoryId ?? '') ?? COUNTERPART_ACCOUNTS[counterpart];
  const counterpartPostings = [...groupBy(rows, ({currency}) => currency)]
    .filter(([, currencyRows]) => sumAmounts(currencyRows) !== 0)
    .map(([currency, currencyRows]) =>
      formatPosting(counterpartName, -sumAmounts(currencyRows), currency),
    );
  return formatTransaction(
    row,
    [row.source || title, row.note],
    listTags(row),
    [...accountPostings, ...counterpartPostings],
  );
};

/** Moves `part` from unexplained spending to its category. */
export const formatJournalPart = (
  statementRow: LedgerRow,
  part: NamedPart,
  title: string,
  names: JournalNames,
): string =>
  formatTransaction(
    {...statementRow, transactionId: part.transactionId},
    [title, part.note],
    [part.isOneOff && 'one-off:'],
    [
      formatPosting(
        names.get(part.categoryId)!,
        part.amount,
        statementRow.currency,
      ),
      formatPosting(
        COUNTERPART_ACCOUNTS.unexplained,
        -part.amount,
        statementRow.currency,
      ),
    ],
  );
