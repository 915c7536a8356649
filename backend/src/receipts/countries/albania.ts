import {createVerifyInvoicePortal} from '../verifyInvoicePortal';

export const albaniaPortal = createVerifyInvoicePortal(
  '/invoice-check/api/verifyInvoice',
);
