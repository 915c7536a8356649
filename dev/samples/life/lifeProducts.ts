type ProductRow = [
  name: string,
  priceToday: number,
  annualChange: number,
  /** The chance that a shopping trip includes it. */
  probability: number,
  /** Kilograms for a weighed product, and otherwise the most pieces bought at once. */
  quantity: number,
  unit?: 'kg',
];

/** Every name and price is invented. */
export const LIFE_PRODUCTS: ProductRow[] = [
  ['Mlijeko 2,8% 1L', 1.13, 0.05, 0.75, 3],
  ['Hljeb bijeli 500g', 0.92, 0.07, 0.7, 2],
  ['Jaja 10/1', 2.3, 0.11, 0.4, 1],
  ['Banane', 1.55, -0.03, 0.5, 1.2, 'kg'],
  ['Pileći file', 7.1, 0.05, 0.4, 0.7, 'kg'],
  ['Kafa mljevena 200g', 2.85, 0.16, 0.35, 1],
  ['Maslinovo ulje 0,75L', 7.8, -0.09, 0.2, 1],
  ['Sir gauda 45%', 8.9, 0.06, 0.35, 0.35, 'kg'],
  ['Jogurt čaša 180g', 0.48, 0.03, 0.45, 4],
  ['Jabuke crvene', 1.25, 0.02, 0.35, 1.4, 'kg'],
  ['Paradajz', 2.1, 0.04, 0.35, 0.8, 'kg'],
  ['Krompir', 0.85, -0.05, 0.25, 2.2, 'kg'],
  ['Špageti 500g', 1.2, 0.01, 0.3, 2],
  ['Pirinač dugo zrno 1kg', 1.95, 0.02, 0.15, 1],
  ['Voda izvorska 6x1,5L', 3.3, 0.03, 0.3, 1],
  ['Tunjevina komadi 3x80g', 4.2, 0.04, 0.2, 1],
  ['Čokolada lješnik 100g', 1.6, 0.14, 0.25, 2],
  ['Toalet papir 8/1', 3.7, 0.01, 0.2, 1],
  ['Deterdžent za suđe 450ml', 1.75, 0.02, 0.15, 1],
  ['Pasta za zube 75ml', 2.4, 0.03, 0.12, 1],
];

export interface LifeShop {
  name: string;
  priceLevel: number;
  /** By product: the till's own spelling, or null if the shop does not sell it. */
  tillNames: Record<string, string | null>;
}

export const MARKET_LIPA: LifeShop = {
  name: 'Market Lipa',
  priceLevel: 0.97,
  tillNames: {},
};

export const SUPER_BOR: LifeShop = {
  name: 'Super Bor',
  priceLevel: 1.01,
  tillNames: {
    'Hljeb bijeli 500g': 'Hljeb bijeli 500 gr',
    'Kafa mljevena 200g': 'Kafa mljev. 200g',
    'Maslinovo ulje 0,75L': 'Ulje maslinovo 750ml',
  },
};

export const DUCAN_MURVA: LifeShop = {
  name: 'Dućan Murva',
  priceLevel: 1.07,
  tillNames: {
    'Pileći file': null,
    'Voda izvorska 6x1,5L': null,
    'Tunjevina komadi 3x80g': null,
  },
};
