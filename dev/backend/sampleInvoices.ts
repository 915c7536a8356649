type SampleLine = [
  name: string,
  quantity: number,
  unit: string,
  unitPrice: number,
];

export interface SampleInvoice {
  country: 'ME' | 'AL';
  seller: {name: string; idNum: string; town: string};
  lines: SampleLine[];
}

const MARKET_LIPA = {name: 'Market Lipa', idNum: '09000001', town: 'Podgorica'};
const SUPER_BOR = {name: 'Super Bor', idNum: '09000002', town: 'Nikšić'};

/** Every shop, tax id and price is invented. */
export const SAMPLE_INVOICES = {
  groceries: {
    country: 'ME',
    seller: MARKET_LIPA,
    lines: [
      ['MLIJEKO 2,8% 1L', 2, 'KOM', 1.15],
      ['HLJEB BIJELI 500G', 1, 'KOM', 0.9],
      ['JAJA 10/1', 1, 'KOM', 2.35],
      ['BANANE', 1.2, 'KG', 1.5],
      ['PILECI FILE', 0.75, 'KG', 7.2],
      ['KAFA MLJEVENA 200G', 1, 'KOM', 2.75],
      ['MASLINOVO ULJE 0,75L', 1, 'KOM', 7.9],
    ],
  },
  secondShop: {
    country: 'ME',
    seller: SUPER_BOR,
    // The first three match Market Lipa's names but for case and accents.
    lines: [
      ['Mlijeko 2,8% 1l', 2, 'kom', 1.05],
      ['Banane', 0.8, 'kg', 1.65],
      ['Pileći file', 0.6, 'kg', 6.8],
      ['Hljeb bijeli 500 gr', 1, 'kom', 0.95],
      ['Jaja svježa 10 kom', 1, 'kom', 2.2],
      ['Kafa mljev. 200g', 1, 'kom', 2.95],
      ['Ulje maslinovo 750ml', 1, 'kom', 7.5],
    ],
  },
  appliance: {
    country: 'ME',
    seller: {name: 'Tehno Javor', idNum: '09000003', town: 'Bar'},
    lines: [
      ['USISIVAC WET &amp; DRY 900W', 1, 'KOM', 149],
      ['KESE ZA USISIVAC 5/1', 1, 'KOM', 8.5],
    ],
  },
  albanian: {
    country: 'AL',
    seller: {name: 'Market Bliri', idNum: 'L00000001A', town: 'Shkodër'},
    lines: [
      ['Qumësht 1L', 2, 'Copë', 160],
      ['Bukë 500g', 1, 'Copë', 90],
      ['Djathë i bardhë', 0.4, 'Kg.', 950],
      ['Domate', 1.5, 'kg', 140],
    ],
  },
  slow: {
    country: 'ME',
    seller: {name: 'Pekara Jasen', idNum: '09000004', town: 'Cetinje'},
    lines: [
      ['BUREK SA SIROM', 2, 'KOM', 1.8],
      ['JOGURT 200G', 2, 'KOM', 0.6],
    ],
  },
  notReported: {
    country: 'ME',
    seller: MARKET_LIPA,
    lines: [['MED LIVADSKI 450G', 1, 'KOM', 6.3]],
  },
  portalDown: {
    country: 'ME',
    seller: SUPER_BOR,
    lines: [['Deterdžent 3l', 1, 'kom', 11.2]],
  },
} satisfies Record<string, SampleInvoice>;

export const getLineTotal = ([, quantity, , unitPrice]: SampleLine): number =>
  Number((quantity * unitPrice).toFixed(4));

export const getInvoiceTotal = ({lines}: SampleInvoice): number =>
  Number(lines.reduce((sum, line) => sum + getLineTotal(line), 0).toFixed(2));
