import fc from 'fast-check';
import {parsePackSize} from '@domain/prices/packSize';

test.each([
  ['Sok višnja 220ML', 0.22, 'l'],
  ['Limunada 1,25L', 1.25, 'l'],
  ['Kreker 92.5g', 0.0925, 'kg'],
  ['Napolitanke 64 GR', 0.064, 'kg'],
  ['Uthull 2LT', 2, 'l'],
  ['Sirće 3 LIT', 3, 'l'],
  ['Liker 70CL', 0.7, 'l'],
  ['Кефир 0.35Л', 0.35, 'l'],
  ['0.6L LEDENI ČAJ', 0.6, 'l'],
  ['Vino b.Sunčano.0.7l', 0.7, 'l'],
  ['Sirup mal.2l', 2, 'l'],
  ['PAVLAKA175GR', 0.175, 'kg'],
  ['Oriz GR.900', 0.9, 'kg'],
  ['Leng molle LT2', 2, 'l'],
  ['Sardele GR.90X3', 0.27, 'kg'],
  ['Kornet 4x110ml', 0.44, 'l'],
  ['Puding 3*125G', 0.375, 'kg'],
  ['Сок 4х200мл', 0.8, 'l'],
  ['Sapun 90GX4', 0.36, 'kg'],
  ['Ton 120GR 3CP', 0.36, 'kg'],
  ['Čaj nana 20x1,5g', 0.03, 'kg'],
  ['Çaj mali 20CP 36GR', 0.036, 'kg'],
  ['Kakao 200g+50g', 0.25, 'kg'],
  ['Vrhnje 1/2L', 0.5, 'l'],
  ['Pivo tamno 05L', 0.5, 'l'],
  ['Griz 1.000g', 1, 'kg'],
  ['Mlijeko 3.2%MM 2L/KOM', 2, 'l'],
  ['Sirup za kašalj 15mg/5ml 150ml', 0.15, 'l'],
  ['Krompir kesa 3kg', 3, 'kg'],
  ['Makarona N.7 GR.500', 0.5, 'kg'],
  ['Balsam 2 IN 1 ML 400', 0.4, 'l'],
  ['Miell tip 00 KG.1', 1, 'kg'],
  ['Šećer 5 GR 100 KOM', 0.005, 'kg'],
  ['Kos 400 grame', 0.4, 'kg'],
  ['Rakija 5g. stara 0,7l', 0.7, 'l'],
  ['Oranžada 2LPET', 2, 'l'],
  ['Voda 0, 5l', 0.5, 'l'],
  ['Pivo 0.33L 6 PACK', 1.98, 'l'],
  ['Пиво 4 х 0,5Л', 2, 'l'],
])('reads the size of %s', (name, size, unit) => {
  expect(parsePackSize(name)).toEqual({size, unit});
});

test.each([
  ['Oranžada 450 ML (12)', 0.45],
  ['Vafer 18 X 75G', 0.075],
  ['Smoki 45G X 30', 0.045],
  ['Tonik 0,2L 12/KOM', 0.2],
])('ignores the wholesale case in %s', (name, size) => {
  expect(parsePackSize(name, {price: 1, currency: 'EUR'}).size).toBe(size);
});

test('counts a whole case when the price pays for it', () => {
  const piecePrice = {price: 14, currency: 'EUR'};

  expect(parsePackSize('Pivo 20x0,5l', piecePrice).size).toBe(10);
});

test.each([
  'Salvete 50/1',
  'Sunđer 3KOM',
  'Peceta 30 cope',
  'Pavlaka 12%MM',
  'Peškir 50x90',
  'Maramice 3SL',
  'Gel 3in1',
  'Majica 2XL',
  'Kisela voda 0.33',
  'Sladoled 4x80m',
  'Šljive /KG/0412345',
  'PVC kesa 5kg',
  '104455 Vreća jaka 10KG',
  'Čelični termos 750ml',
  'Boca za bicikl 0,6l',
  'Eko džakovi za smeće 35L',
  'Jaja domaća 10/1 L',
  'Gaćice za bebe 9-14kg',
  'Papir za štampu 80g/m2',
  'Mobilni telefon 5G',
  'Jaja M 53-63g 10/1',
])('finds no pack size in %s', name => {
  expect(parsePackSize(name)).toBeNull();
});

test('any name gives a positive, finite size or none', () => {
  const fragment = fc.constantFrom(
    ...'0 1 25 999 . , / x * + % g kg ml l gr cp'.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(fc.string({unit: fragment}), name => {
      const size = parsePackSize(name)?.size ?? 1;
      return size > 0 && Number.isFinite(size);
    }),
    {numRuns: 2000},
  );
});
