import {mergeProducts, setMatchDismissed} from '@actions/prices/merges';
import {queryLikelyMatch} from '@db/queries/prices/productSuggestions';
import {createTestRuntime} from '../support/testRuntime';
import {addReceipt, createItem, listProductNames} from './priceFixtures';

const scanPair = async (
  firstName,
  secondName,
  secondOptions = {shop: 'Bor'},
) => {
  const runtime = await createTestRuntime();
  await addReceipt(runtime, [createItem(firstName, 2)]);
  await addReceipt(runtime, [createItem(secondName, 2)], secondOptions);
  return {runtime, match: await queryLikelyMatch(runtime.database)};
};

test.each([
  ['Kafa mljevena 200g', 'KAFA MLJEV. 200 GR'],
  ['Maslinovo ulje 0,7L', 'Ulje maslinovo 700ml'],
  ['Mlijeko 2,8% 1L', 'МЛЕКО 2.8%ММ 1Л'],
  ['Jaja 10/1', 'Jaja svježa 10 kom'],
])('suggests that %s is %s', async (firstName, secondName) => {
  const {match} = await scanPair(firstName, secondName);

  expect([match.target.product.name, match.source.product.name]).toEqual([
    firstName,
    secondName,
  ]);
});

test.each([
  ['size', 'Kafa mljevena 200g', 'Kafa mljevena 500g'],
  ['count', 'Jaja 10/1', 'Jaja 30 kom'],
  ['fat content', 'Mlijeko 2,8% 1L', 'Mlijeko 0,5% 1L'],
  ['flavour', 'Voćni jogurt jagoda 150g', 'Voćni jogurt višnja 150g'],
])(
  'does not suggest a pair that differs in %s',
  async (_, firstName, secondName) => {
    expect((await scanPair(firstName, secondName)).match).toBeNull();
  },
);

test('does not suggest a pair in two currencies', async () => {
  const {match} = await scanPair('Kafa 200g', 'Kafa 200 gr', {
    shop: 'Bliri',
    currency: 'ALL',
  });

  expect(match).toBeNull();
});

test('treats a name with an extra word from the same till as another product', async () => {
  const {match} = await scanPair('Mlijeko 1L', 'Mlijeko kozje 1L', {
    shop: 'Lipa',
  });

  expect(match).toBeNull();
});

test('never merges a likely pair by itself', async () => {
  const {runtime} = await scanPair('Kafa 200g', 'Kafa 200 gr');

  expect(await listProductNames(runtime)).toHaveLength(2);
});

test('remembers a dismissed pair through later scans', async () => {
  const {runtime, match} = await scanPair('Kafa 200g', 'Kafa 200 gr');

  await setMatchDismissed(runtime, match.matchId, true);
  await addReceipt(runtime, [createItem('Kafa 200 gr', 3)], {shop: 'Bor'});

  expect(await queryLikelyMatch(runtime.database)).toBeNull();
});

test('stops suggesting a merged pair', async () => {
  const {runtime, match} = await scanPair('Kafa 200g', 'Kafa 200 gr');

  await mergeProducts(
    runtime,
    match.source.product.id,
    match.target.product.id,
  );

  expect(await queryLikelyMatch(runtime.database)).toBeNull();
});
