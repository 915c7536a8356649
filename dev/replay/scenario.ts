import type {LedgerAccountKind} from '@domain/ledger/account';
import type {DecimalMark} from '@domain/money/parseAmount';
import type {ResolvedItem} from '@domain/receipts/resolvedReceipt';
import type {Cadence} from '@domain/settings/settings';

interface FlowFields {
  account: string;
  amount: string;
  category?: string;
  source?: string;
  note?: string;
  inBalance?: boolean;
}

/** The fields of each step type. Amounts in strings are text as typed. */
interface StepFields {
  account: {
    name: string;
    balance: string;
    kind?: LedgerAccountKind;
    currency?: string;
    inRunway?: boolean;
  };
  loan: {
    name: string;
    owed: string;
    apr: number;
    monthlyPayment: string;
    paidFrom: string;
    currency?: string;
  };
  balance: {account: string; amount: string};
  income: FlowFields;
  expense: FlowFields & {refund?: boolean; oneOff?: boolean};
  transfer: {
    from: string;
    to: string;
    amount: string;
    received?: string;
    inBalance?: boolean;
  };
  payment: {loan: string; amount: string; interest?: string};
  correct: {of: string; amount: string};
  reverse: {of: string};
  name: {of: string; amount: string; category: string; oneOff?: boolean};
  archive: {account: string};
  rates: {rates: Record<string, number>};
  settings: {
    home?: string;
    cadence?: Cadence;
    reminderHour?: number;
    autoDeleteMonths?: number | null;
  };
  receipt: {
    iic: string;
    shop: string;
    time?: string;
    items: Omit<ResolvedItem, 'unitPrice'>[];
    payFrom?: string;
  };
  warranty: {of: string; until: string};
  track: {product: string};
  price: {product: string; price: string | number; shop?: string};
}

export type StepType = keyof StepFields;

export type Step<Type extends StepType = StepType> = {
  [Name in Type]: StepFields[Name] & {
    do: Name;
    /** Local time, `YYYY-MM-DDTHH:mm`. */
    at: string;
    /** A label for later steps' `of`. */
    id?: string;
    date?: string;
  };
}[Type];

export interface Scenario {
  title: string;
  home?: string;
  cadence?: Cadence;
  decimalMark?: DecimalMark;
  now: string;
  steps: Step[];
}
