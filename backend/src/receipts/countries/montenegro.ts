import {createVerifyInvoicePortal} from '../verifyInvoicePortal';

export const montenegroPortal = createVerifyInvoicePortal(
  '/ic/api/verifyInvoice',
);
