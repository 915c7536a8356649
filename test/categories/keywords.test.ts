import {findCategoryIdByKeyword} from '@domain/categories/findCategoryIdByKeyword';
import {ALBANIAN_KEYWORDS} from '@domain/categories/keywords/albanian';
import {ENGLISH_KEYWORDS} from '@domain/categories/keywords/english';
import {MONTENEGRIN_KEYWORDS} from '@domain/categories/keywords/montenegrin';
import {createTestRuntime} from '../support/testRuntime';

const getStarterCategories = async () =>
  (await createTestRuntime()).store.getState().categories;

test.each([
  ['March rent', 'housing'],
  ['Two coffees', 'eatingOut'],
  ['Car insurance', 'car'],
  ['rent a car', 'travel'],
  ['Platio kiriju', 'housing'],
  ['Račun za struju', 'bills'],
  ['Рачун за воду', 'bills'],
  ['Љекови из апотеке', 'health'],
  ['Poklon za rođendan', 'gifts'],
  ['Qiraja e shtëpisë', 'housing'],
  ['Ilaçe për gjyshen', 'health'],
  ['Naftë', 'car'],
])('the note "%s" suggests %s', (note, expectedId) => {
  expect(findCategoryIdByKeyword(note, 'expense')).toBe(expectedId);
});

test.each([
  ['MLIJEKO 2,8% 1L', 'groceries'],
  ['BUKE E ZEZE', 'groceries'],
  ['NIKSICKO PIVO 0.5L', 'groceries'],
  ['COKOL.MILKA100G', 'groceries'],
  ['KAFA GRAND 200G', 'groceries'],
  ['KAFE LORI GR.250', 'groceries'],
  ['DETERDZENT ZA SUDJE LIMUN', 'household'],
  ['MLIJEKO ZA TIJELO', 'household'],
  ['PASTA ZA ZUBE', 'household'],
  ['ZUBNA PASTA 75ML', 'household'],
  ['FAIRY LIMUN 450ML', 'household'],
  ['LETER HIGJIENIKE', 'household'],
  ['BRUFEN TBL 400MG', 'health'],
  ['EURODIZEL', 'car'],
  ['BMB 95', 'car'],
  ['Espresso', 'eatingOut'],
  ['Pivo točeno 0,3', 'eatingOut'],
])('the product "%s" belongs to %s', (name, expectedId) => {
  expect(findCategoryIdByKeyword(name, 'expense')).toBe(expectedId);
});

test.each([
  'paid by card',
  'skin care',
  'business',
  'current account',
  'refund',
  'taxidermy',
  'training',
  'Bar, Luka',
  '500 lek',
  'constructor',
  '',
])('"%s" suggests nothing', text => {
  expect(findCategoryIdByKeyword(text, 'expense')).toBeNull();
});

test.each([
  ['Rent', 'rental'],
  ['Плата за март', 'salary'],
  ['Rroga e marsit', 'salary'],
  ['Invoice 12', 'freelance'],
  ['Milk', null],
])('the income note "%s" suggests %s', (note, expectedId) => {
  expect(findCategoryIdByKeyword(note, 'income')).toBe(expectedId);
});

test.each([
  ['Pets', 'food for the pet', 'own'],
  ['Teretana', 'članarina za teretanu', 'own'],
  ['Garden tools', 'New garden tools', 'own'],
  ['Art', 'party', 'fun'],
  ['🐶', '', null],
])('with a category called "%s", "%s" suggests %s', (name, note, expected) => {
  const categories = [{id: 'own', name, type: 'expense', icon: 'paw'}];

  expect(findCategoryIdByKeyword(note, 'expense', categories)).toBe(expected);
});

test('a starter name has no priority over an earlier keyword', async () => {
  const categories = await getStarterCategories();

  expect(
    findCategoryIdByKeyword('grocery shopping', 'expense', categories),
  ).toBe('groceries');
});

test.each([
  ['English', ENGLISH_KEYWORDS],
  ['Montenegrin', MONTENEGRIN_KEYWORDS],
  ['Albanian', ALBANIAN_KEYWORDS],
])('%s has keywords for exactly the starter categories', async (_, table) => {
  const categories = await getStarterCategories();

  expect(Object.keys({...table.expense, ...table.income})).toEqual(
    categories.map(({id}) => id),
  );
});

test.each(['expense', 'income'])('no %s keyword is shadowed', type => {
  const shadowedKeywords = [
    ENGLISH_KEYWORDS,
    MONTENEGRIN_KEYWORDS,
    ALBANIAN_KEYWORDS,
  ]
    .flatMap(table => Object.entries(table[type]))
    .flatMap(([categoryId, keywords]) =>
      keywords
        .split(/\s+/)
        .filter(word => findCategoryIdByKeyword(word, type) !== categoryId),
    );

  expect(shadowedKeywords).toEqual([]);
});
