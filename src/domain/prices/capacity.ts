// The words are normalised Montenegrin, Albanian, Italian and English.
const MATERIALS =
  'pvc|pe|pet|hdpe|eko|bio|biorazgr\\w*|plast\\w*|stakl\\w*|papirn\\w*|inox|termo|velika|mala';
const BAGS = 'kes[ae]|vrec[ae]|vrecic[ae]|torb[ae]|qese|thes|cante|bags?';
const VESSELS =
  'boca|bocica|flasa|flasica|cas[ae]|solj[ae]|soljica|tegla|bokal|posud[ae]|kutija|cinija|zdjela|kanta|kofa|korpa|saksija|kanister|shishe|got[ae]|kavanoz|kove|ene|bottle|mug';

/** "Kesa 5kg" is a bag, whereas "Krompir kesa 5kg" is what the bag holds. */
const createLeadingNounPattern = (nouns: string) =>
  new RegExp(
    `^(?:[^a-z ]\\S* )*(?:(?:${MATERIALS})[ .]+)*(?:${nouns})(?![a-z])`,
  );

const LEADING_BAG = createLeadingNounPattern(BAGS);
const LEADING_CONTAINER = createLeadingNounPattern(`${BAGS}|${VESSELS}`);
// `L` is also a size of eggs, gloves and nappies.
const RATED_IN_LITRES =
  /\b(?:termos|lonac|serpa|dzezva|tenxhere|biberon|kuvalo|bojler|friteza|blender|mikrotalasna|smece|otpad|mbeturin\w*|plehra\w*|jaja|veze|rukavice|pelen[ae])\b/;
const RATED_IN_KILOGRAMS =
  /\b(?:treger\w*|pelen[ae]|pannolini|diapers|pampers|huggies|vaga|peshore|nosivost\w*)\b|^(?:ves masina|masina za|lavatrice)\b/;
const RATED_IN_GRAMS = /\b(?:telefon|ruter|router|modem|sim|usb|sd|a4)\b/;

/** Tells whether a size in `normalizedName` rates the item instead of measuring its content. */
export const isCapacity = (
  normalizedName: string,
  unit: 'kg' | 'l',
  size: number,
): boolean => {
  const weightPatterns =
    size >= 1 ? [LEADING_BAG, RATED_IN_KILOGRAMS] : [RATED_IN_GRAMS];
  const patterns =
    unit === 'l' ? [LEADING_CONTAINER, RATED_IN_LITRES] : weightPatterns;
  return patterns.some(pattern => pattern.test(normalizedName));
};
