import {parseConfig} from '../../backend/src/config';

const RATES_FEED_URL = 'https://rates.example/usd.json';

test('defaults to loopback and the official portals', () => {
  expect(parseConfig({RATES_FEED_URL})).toEqual({
    HOST: '127.0.0.1',
    PORT: 8080,
    RATES_FEED_URL,
    RATE_LIMIT_PER_MINUTE: 60,
    TRUSTED_PROXIES: [],
    PORTAL_ME_URL: 'https://mapr.tax.gov.me',
    PORTAL_AL_URL: 'https://efiskalizimi-app.tatime.gov.al',
  });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({RATES_FEED_URL, PORT: ''}).PORT).toBe(8080);
});

test.each(['0.0.0.0', '::', 'localhost'])('accepts HOST=%s', HOST => {
  expect(parseConfig({RATES_FEED_URL, HOST}).HOST).toBe(HOST);
});

test.each([
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['RATES_FEED_URL', undefined],
  ['RATES_FEED_URL', 'ftp://rates.example/usd.json'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['PORTAL_AL_URL', 'relay.example'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseConfig({RATES_FEED_URL, [name]: value})).toThrow(name);
});
