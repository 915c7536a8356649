import type {Transaction} from '../transaction';

type RequiredFields = Pick<Transaction, 'id' | 'kind' | 'createdAt' | 'lines'>;

export const createTransaction = (
  fields: RequiredFields & Partial<Transaction>,
): Transaction => ({
  date: fields.lines[0].date,
  categoryId: null,
  source: '',
  note: '',
  isOneOff: false,
  receiptId: null,
  foreignMoney: null,
  reversesId: null,
  correctsId: null,
  adjustsId: null,
  causeId: null,
  effectiveAt: fields.createdAt,
  ...fields,
});
