const CYRILLIC = 'абвгдђежзијклљмнњопрстћуфхцчџшѕіыэюящ';
const LATIN =
  'a b v g d dj e z z i j k l lj m n nj o p r s t c u f h c c dz s dz i y e ju ja sc'.split(
    ' ',
  );

// Unicode decomposition leaves these letters unchanged.
const TRANSLITERATIONS: Record<string, string | undefined> = {
  ...Object.fromEntries(
    [...CYRILLIC].map((letter, index) => [letter, LATIN[index]]),
  ),
  đ: 'dj',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
};

/** Returns the key for matching and search: lower-case, unaccented Latin. */
export const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, letter => TRANSLITERATIONS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
