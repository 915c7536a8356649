import {getStatusAndCode, setUpBackend} from './support/setUpBackend';

const postUsage = ({server}, options) =>
  server.inject({
    method: 'POST',
    url: '/usage',
    body: {counts: {}},
    ...options,
  });

describe('every route', () => {
  const backend = setUpBackend();

  test('sets security headers', async () => {
    const {headers} = await backend.server.inject('/health');
    expect(headers['x-content-type-options']).toBe('nosniff');
  });

  test('answers a CORS preflight request', async () => {
    const {headers} = await backend.server.inject({
      method: 'OPTIONS',
      url: '/receipts/link',
      headers: {
        origin: 'http://127.0.0.1:5173',
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'content-type',
    });
  });

  test.each([
    ['an unknown path', {url: '/dev/clock'}, [404, 'routeNotFound']],
    ['an invalid path', {url: '/%zz'}, [400, 'invalidRequest']],
    [
      'invalid JSON',
      {body: '{', headers: {'content-type': 'application/json'}},
      [400, 'invalidRequest'],
    ],
    [
      'an XML body',
      {body: '<a/>', headers: {'content-type': 'text/xml'}},
      [415, 'unsupportedMediaType'],
    ],
    [
      'an oversized body',
      {body: {text: 'x'.repeat(20_000)}},
      [413, 'bodyTooLarge'],
    ],
  ])('answers %s with an error code', async (_, options, expected) => {
    expect(getStatusAndCode(await postUsage(backend, options))).toEqual(
      expected,
    );
  });
});

describe('the rate limit', () => {
  const PROXY_ADDRESS = '192.0.2.1';
  const backend = setUpBackend({
    environment: {RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: PROXY_ADDRESS},
  });
  const postForwarded = (remoteAddress, clientAddress) =>
    postUsage(backend, {
      remoteAddress,
      headers: {'x-forwarded-for': clientAddress},
    });

  test('rejects a request over the limit with a retry time', async () => {
    await postUsage(backend);
    const response = await postUsage(backend);
    expect(getStatusAndCode(response)).toEqual([429, 'rateLimited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('exempts the health check', async () => {
    await backend.server.inject('/health');
    expect((await backend.server.inject('/health')).json()).toEqual({
      status: 'ok',
    });
  });

  test('counts each client of a trusted proxy separately', async () => {
    await postForwarded(PROXY_ADDRESS, '198.51.100.1');
    expect(
      (await postForwarded(PROXY_ADDRESS, '198.51.100.2')).statusCode,
    ).toBe(204);
  });

  test('ignores X-Forwarded-For from any other address', async () => {
    await postForwarded('192.0.2.2', '198.51.100.1');
    expect((await postForwarded('192.0.2.2', '198.51.100.2')).statusCode).toBe(
      429,
    );
  });
});

describe('POST /usage', () => {
  const backend = setUpBackend();

  test('logs the counts and nothing about the caller', async () => {
    await postUsage(backend, {body: {counts: {receiptSaved: 3}}});
    expect(backend.logEntries).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        msg: 'usage',
        counts: {receiptSaved: 3},
      },
    ]);
  });

  test.each([
    ['an unknown event', {counts: {salary: 1}}],
    ['text as a count', {counts: {incomeAdded: 'rent'}}],
    ['a fractional count', {counts: {incomeAdded: 12.5}}],
    ['a negative count', {counts: {incomeAdded: -1}}],
    ['an additional field', {counts: {}, deviceId: 'a1'}],
  ])('rejects %s without logging it', async (_, body) => {
    expect(getStatusAndCode(await postUsage(backend, {body}))).toEqual([
      400,
      'invalidRequest',
    ]);
    expect(backend.logEntries).toEqual([]);
  });
});
