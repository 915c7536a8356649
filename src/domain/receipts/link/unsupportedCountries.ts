interface UnsupportedFormat {
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** Each domain also matches its subdomains. */
  domains?: readonly string[];
  textPattern?: RegExp;
}

const UNSUPPORTED_FORMATS: readonly UnsupportedFormat[] = [
  {country: 'RS', domains: ['suf.purs.gov.rs']},
  {country: 'BA', domains: ['suf.poreskaupravars.org']},
  {country: 'HR', domains: ['porezna.gov.hr']},
  {country: 'GR', domains: ['aade.gr', 'gsis.gr', 'e-invoicing.gr']},
  {country: 'KG', domains: ['tax.salyk.kg']},
  {country: 'MD', domains: ['mev.sfs.md', 'sift-mev.sfs.md']},
  {
    country: 'KZ',
    domains: ['oofd.kz', 'kofd.kz', 'wofd.kz', 'ofd1.kz', 'ofd.beeline.kz'],
    textPattern: /\?i=\d+&f=\d+&s=[\d.]+&t=\d{8}T\d{6}$/,
  },
  {country: 'SK', textPattern: /\b[OV]-[0-9A-Fa-f]{32}\b/},
  {country: 'PT', textPattern: /^A:\d{9}\*B:.*\*F:\d{8}\*/},
  {country: 'AT', textPattern: /^_R1-AT\d+_/},
  {
    country: 'BG',
    textPattern: /^\w+\*\d+\*\d{4}-\d\d-\d\d\*\d\d:\d\d:\d\d\*[\d.]+$/,
  },
  {country: 'ES', textPattern: /\/wlpl\/TIKE-CONT\/ValidarQR/},
  {country: 'RU', textPattern: /^t=\d{8}T\d{4,6}&s=[\d.]+&fn=\d+&/},
  {country: 'SI', textPattern: /^\d{60}$/},
  {
    country: 'XK',
    textPattern: /^[A-Za-z0-9+/]{20,}={0,2}\|[A-Za-z0-9+/]{40,}={0,2}$/,
  },
];

export const findUnsupportedCountry = (
  text: string,
  host: string,
): string | undefined =>
  UNSUPPORTED_FORMATS.find(
    ({domains, textPattern}) =>
      domains?.some(domain => `.${host}`.endsWith(`.${domain}`)) ||
      textPattern?.test(text),
  )?.country;
