import {createVerifyLinkFormat} from '../verifyLinkFormat';

export const montenegroLinkFormat = createVerifyLinkFormat({
  currency: 'EUR',
  host: 'mapr.tax.gov.me',
  aliasHosts: ['efi.tax.gov.me', '213.149.97.151'],
  pagePath: '/ic/',
  taxIdPattern: /^(\d{8}|\d{13})$/,
});
