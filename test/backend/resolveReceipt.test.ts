import {
  ALBANIA_LINK,
  FISCAL_ID,
  MONTENEGRO_LINK,
  SERBIA_LINK,
} from '../receiptLink/links';
import {getStatusAndCode, setUpBackend} from './support/setUpBackend';

const LINE = {name: 'JABUKE', unit: 'KG', quantity: 0.5, priceAfterVat: 0.6};
const INVOICE = {
  iic: FISCAL_ID.toLowerCase(),
  totalPrice: 23.45,
  dateTimeCreated: '2027-01-05T11:10:30.000+0000',
  seller: {idNum: '09000001', name: 'Market Lipa', town: 'Nikšić'},
  buyer: {name: 'BUYER NAME'},
  items: [LINE],
};

const postResolve = (backend, reply, body = {url: MONTENEGRO_LINK}) => {
  backend.upstream.reply = reply;
  return backend.server.inject({
    method: 'POST',
    url: '/receipts/resolve',
    body,
  });
};

describe('a reported receipt', () => {
  const backend = setUpBackend();
  const resolveInvoice = async (changes, body) =>
    (await postResolve(backend, {body: {...INVOICE, ...changes}}, body)).json();

  test('has the time of the QR code and no buyer', async () => {
    expect(
      await resolveInvoice({}, {country: 'ME', qrText: MONTENEGRO_LINK}),
    ).toEqual({
      shop: {name: 'Market Lipa', taxId: '09000001', city: 'Nikšić'},
      dateTime: '2027-01-05T12:10:30+01:00',
      currency: 'EUR',
      total: 23.45,
      officialUrl: MONTENEGRO_LINK.replace('+', '%2B'),
      items: [
        {
          name: 'JABUKE',
          quantity: 0.5,
          unit: 'kg',
          unitPrice: 1.2,
          lineTotal: 0.6,
        },
      ],
    });
  });

  test('is requested with a form-encoded POST', async () => {
    await resolveInvoice();
    expect(backend.upstream.requests).toMatchObject([
      {
        method: 'POST',
        url: '/me/ic/api/verifyInvoice',
        headers: {
          'content-type': expect.stringContaining(
            'application/x-www-form-urlencoded',
          ),
        },
        body: `iic=${FISCAL_ID}&dateTimeCreated=2027-01-05T12%3A10%3A30%2B01%3A00&tin=09000001`,
      },
    ]);
  });

  test('is requested from the portal that the link host selects', async () => {
    await resolveInvoice({}, {country: 'ME', qrText: ALBANIA_LINK});
    expect(backend.upstream.requests[0].url).toBe(
      '/al/invoice-check/api/verifyInvoice',
    );
  });

  test('takes its currency from the country', async () => {
    const receipt = await resolveInvoice(
      {currency: {code: 'EUR'}},
      {url: ALBANIA_LINK},
    );
    expect(receipt.currency).toBe('ALL');
  });

  test('may have no city', async () => {
    const {shop} = await resolveInvoice({
      seller: {...INVOICE.seller, town: null},
    });
    expect(shop.city).toBeNull();
  });

  test('keeps repeated lines as separate items', async () => {
    expect((await resolveInvoice({items: [LINE, LINE]})).items).toHaveLength(2);
  });

  test.each([
    [
      'padding and entities',
      {name: ' SO &amp;  BIBER &#269;   '},
      {name: 'SO & BIBER č'},
    ],
    ['a bare ampersand', {name: 'Print&copy'}, {name: 'Print&copy'}],
    ['no name', {name: null}, {name: '—'}],
    ['a discount', {unitPriceAfterVat: 2, rebate: 40}, {unitPrice: 1.2}],
    ['a zero quantity', {quantity: 0}, {unitPrice: 0}],
    [
      'a return',
      {quantity: -2, priceAfterVat: -3},
      {quantity: -2, unitPrice: 1.5, lineTotal: -3},
    ],
  ])('converts a line with %s', async (_, changes, expected) => {
    const {items} = await resolveInvoice({items: [{...LINE, ...changes}]});
    expect(items).toMatchObject([expected]);
  });
});

describe('a failed lookup', () => {
  const backend = setUpBackend();

  test.each(['', 'null'])('with the body %j is not reported', async body => {
    expect(getStatusAndCode(await postResolve(backend, {body}))).toEqual([
      404,
      'notReported',
    ]);
  });

  test.each([
    ['an error status', {status: 500, body: INVOICE}],
    ['HTTP 404', {status: 404}],
    ['a redirect', {status: 307, location: '/other'}],
    ['a firewall page', {body: '<html>Request Rejected</html>'}],
    ['another schema', {body: {items: 'none'}}],
    ['another receipt', {body: {...INVOICE, iic: 'F'.repeat(32)}}],
    ['more than 2 MB', {body: {...INVOICE, note: 'x'.repeat(2_200_000)}}],
  ])('with %s is unavailable after one request', async (_, reply) => {
    expect(getStatusAndCode(await postResolve(backend, reply))).toEqual([
      503,
      'portalUnavailable',
    ]);
    expect(backend.upstream.requests).toHaveLength(1);
  });

  test.each([
    [{url: SERBIA_LINK}, [422, 'unsupportedCountry']],
    [{url: 'hello'}, [400, 'notReceipt']],
    [{url: 7}, [400, 'invalidRequest']],
    [{}, [400, 'invalidRequest']],
  ])('for %j is refused', async (body, expected) => {
    expect(getStatusAndCode(await postResolve(backend, {}, body))).toEqual(
      expected,
    );
  });

  test('never requests an address that the caller gave', async () => {
    const url = MONTENEGRO_LINK.replace(
      'https://mapr.tax.gov.me',
      backend.upstream.url,
    );
    await postResolve(backend, {body: INVOICE}, {url});
    expect(backend.upstream.requests).toEqual([]);
  });

  test('logs its cause and nothing about the receipt', async () => {
    await postResolve(backend, {body: `Market Lipa ${FISCAL_ID}`});
    const logText = JSON.stringify(backend.logEntries);
    expect(logText).toContain('The ME portal failed: the reply is not JSON.');
    expect(logText).not.toMatch(
      new RegExp(`Market|${FISCAL_ID}|127\\.0\\.0\\.1`),
    );
  });
});

describe('a stalled portal', () => {
  const backend = setUpBackend({portalTimeoutMs: 50});

  test('is unavailable after the timeout', async () => {
    const response = await postResolve(backend, {body: '{', isStalled: true});
    expect(response.json()).toEqual({
      code: 'portalUnavailable',
      message: 'The ME portal failed: timeout after 50 ms.',
    });
  });
});
