import {saveCategory} from '@actions/categories';
import {queryCategorySuggestion} from '@db/queries/categorySuggestion';
import {replayInNode} from '../../dev/node/replayInNode';

const at = '2027-03-10T10:00';

const createExpenseStep = fields => ({
  at,
  do: 'expense',
  account: 'Bank',
  amount: '10',
  source: 'Apoteka Žabljak',
  ...fields,
});

const FUEL_RECEIPT_STEP = {
  at,
  do: 'receipt',
  iic: 'A'.repeat(32),
  shop: 'Pumpa',
  items: [
    {name: 'Espresso', quantity: 1, unit: 'pcs', lineTotal: 1.2},
    {name: 'EURODIZEL', quantity: 30, unit: 'l', lineTotal: 42},
  ],
};

const createRuntime = async (...steps) => {
  const {runtime} = await replayInNode({
    now: at,
    steps: [{at, do: 'account', name: 'Bank', balance: '1000'}, ...steps],
  });
  return runtime;
};

describe('suggestion order', () => {
  let database;
  let input;

  beforeAll(async () => {
    ({database} = await createRuntime(
      FUEL_RECEIPT_STEP,
      createExpenseStep({category: 'Household'}),
    ));
    const [receipt] = await database.query('SELECT id FROM receipts');
    input = {
      type: 'expense',
      note: 'Poklon',
      receiptId: receipt.id,
      source: 'Apoteka Žabljak',
    };
  });

  test.each([
    ['note', {}, 'gifts'],
    ['receipt', {note: 'Tuesday'}, 'car'],
    ['previousEntry', {note: '', receiptId: null}, 'household'],
    ['source', {note: '', receiptId: null, source: 'Apoteka Bar'}, 'health'],
  ])(
    '%s decides when nothing before it does',
    async (origin, overrides, categoryId) => {
      const suggestion = await queryCategorySuggestion(database, {
        ...input,
        ...overrides,
      });

      expect(suggestion).toEqual({origin, categoryId});
    },
  );
});

describe('previous entry', () => {
  const querySuggestedId = async ({database}, overrides) => {
    const input = {type: 'expense', source: 'Apoteka Žabljak', ...overrides};
    return (await queryCategorySuggestion(database, input))?.categoryId;
  };

  test('the source matches in any case, spacing or script', async () => {
    const runtime = await createRuntime(createExpenseStep({category: 'Fun'}));

    expect(await querySuggestedId(runtime, {source: ' АПОТЕКА  жабљак'})).toBe(
      'fun',
    );
  });

  test('the latest entry with a category wins', async () => {
    const runtime = await createRuntime(
      createExpenseStep({category: 'Fun'}),
      createExpenseStep({category: 'Travel'}),
      createExpenseStep({}),
    );

    expect(await querySuggestedId(runtime)).toBe('travel');
  });

  test('a reversed entry is ignored', async () => {
    const runtime = await createRuntime(
      createExpenseStep({category: 'Fun'}),
      createExpenseStep({id: 'mistake', category: 'Travel'}),
      {at, do: 'reverse', of: 'mistake'},
    );

    expect(await querySuggestedId(runtime)).toBe('fun');
  });

  test('an expense suggests nothing for an income', async () => {
    const runtime = await createRuntime(createExpenseStep({category: 'Fun'}));

    expect(await querySuggestedId(runtime, {type: 'income'})).toBeUndefined();
  });

  test('two empty sources are not the same source', async () => {
    const runtime = await createRuntime(
      createExpenseStep({category: 'Fun', source: ''}),
    );

    expect(await querySuggestedId(runtime, {source: ''})).toBeUndefined();
  });
});

test.each(['rent', 'for the nest'])(
  'a renamed category is suggested by "%s"',
  async note => {
    const runtime = await createRuntime();
    const category = {name: 'Nest', type: 'expense', icon: 'house'};
    await saveCategory(runtime, category, 'housing');

    const suggestion = await queryCategorySuggestion(runtime.database, {
      type: 'expense',
      note,
    });

    expect(suggestion.categoryId).toBe('housing');
  },
);
