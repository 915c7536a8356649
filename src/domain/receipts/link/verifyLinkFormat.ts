import {z} from 'zod';
import type {CountryLinkFormat} from './types';

interface VerifyLinkOptions extends Omit<CountryLinkFormat, 'parsePath'> {
  /** The path of the authority's verification page, such as `/ic/`. */
  pagePath: string;
  taxIdPattern: RegExp;
}

const FISCAL_ID_PATTERN = /^[0-9A-F]{32}$/;
const TOTAL_PATTERN = /^-?\d{1,12}(\.\d{1,4})?$/;
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.\d+)?(?:Z|([-+ ]?)(\d\d):?(\d\d))$/;
const TILL_PARAMETER_NAMES = ['ord', 'bu', 'cr', 'sw'];
const TILL_PARAMETER_PATTERN = /^[0-9a-z]{1,20}$/i;

const dateTimeSchema = z.iso.datetime({offset: true});

// Valid values are ASCII, and decodeURIComponent throws on a stray `%`.
const decodePercentEscapes = (value: string): string =>
  value.replace(/%(?:25)?([0-7][0-9a-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );

// The parameters follow the `#`, where a URL parser does not look for them.
const getParameter = (path: string, name: string): string => {
  const pattern = new RegExp(`[?&](?:amp;)*${name}=([^&#]*)`, 'i');
  return decodePercentEscapes(pattern.exec(path)?.[1] ?? '');
};

// Form decoding turns the offset's `+` into a space, and line wrapping drops it.
const parseDateTime = (value: string): string | null => {
  const match = DATE_TIME_PATTERN.exec(value.toUpperCase());
  if (!match) {
    return null;
  }
  const [, localTime, sign, hours, minutes] = match;
  const offset = hours ? `${sign === '-' ? '-' : '+'}${hours}:${minutes}` : 'Z';
  return dateTimeSchema.safeParse(`${localTime}${offset}`).data ?? null;
};

const listTillParameters = (path: string): string[] =>
  TILL_PARAMETER_NAMES.flatMap(name => {
    const value = getParameter(path, name);
    return TILL_PARAMETER_PATTERN.test(value) ? [`${name}=${value}`] : [];
  });

/** Creates the `#/verify?iic=…` format that Montenegro and Albania share. */
export const createVerifyLinkFormat = ({
  pagePath,
  taxIdPattern,
  ...country
}: VerifyLinkOptions): CountryLinkFormat => ({
  ...country,
  parsePath: path => {
    const fiscalId = getParameter(path, 'iic').toUpperCase();
    const taxId = getParameter(path, 'tin').toUpperCase();
    const dateTime = parseDateTime(getParameter(path, 'crtd'));
    const totalText = getParameter(path, 'prc');
    if (
      !FISCAL_ID_PATTERN.test(fiscalId) ||
      !taxIdPattern.test(taxId) ||
      !TOTAL_PATTERN.test(totalText) ||
      !dateTime
    ) {
      return null;
    }
    const query = [
      `iic=${fiscalId}`,
      `tin=${taxId}`,
      `crtd=${dateTime.replace('+', '%2B')}`,
      ...listTillParameters(path),
      `prc=${totalText}`,
    ].join('&');
    return {
      fiscalId,
      taxId,
      dateTime,
      // `|| 0` removes the sign of `-0.00`.
      total: Number(totalText) || 0,
      officialUrl: `https://${country.host}${pagePath}#/verify?${query}`,
    };
  },
});
