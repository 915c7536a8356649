import {LoanEditorScreen} from '@screens/[debts]/LoanEditorScreen';
import {PaymentEditorScreen} from '@screens/[debts]/PaymentEditorScreen';

export const DEBTS_ROUTES = {
  LoanEditor: LoanEditorScreen,
  PaymentEditor: PaymentEditorScreen,
};
