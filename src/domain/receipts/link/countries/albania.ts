import {createVerifyLinkFormat} from '../verifyLinkFormat';

export const albaniaLinkFormat = createVerifyLinkFormat({
  currency: 'ALL',
  host: 'efiskalizimi-app.tatime.gov.al',
  aliasHosts: [],
  pagePath: '/invoice-check/',
  taxIdPattern: /^[A-Z]\d{8}[A-Z]$/,
});
