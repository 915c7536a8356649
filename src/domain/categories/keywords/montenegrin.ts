import type {KeywordTable} from './keywordTable';

// Includes the ekavian spellings (mleko, hleb) that imported products carry.
export const MONTENEGRIN_KEYWORDS: KeywordTable = {
  suffixes: 'a e i o u om em ama ima ovi ove ova',
  expense: {
    groceries: `namirnic- hran- prodavnic- pijac- pekar- mesar- marketu voli aroma
      mlijek* mlek- mlijec* hljeb- hleb- kruh- peciv- kifl- baget- jaja jaje sir
      sira sirevi kackaval* gaud- feta jogurt* kefir- pavlak* kajmak- maslac-
      margarin- meso mesa pilet* pilec* junet* junec* telet* telec* svinj* prsut-
      sunk- salam- kobasic* virsl- slanin- pastet- rib- tunjevin- sardin- ulje ulja
      brasn- secer- morska_so kuhinjska_so pirinac pirinc- riz- tjestenin* testenin*
      spaget* makaron- pasulj- sirce kvas* zacin- vegeta majonez- kecap- senf ajvar-
      dzem- med pahuljic- musli voce voca povrc- jabuk- banan- pomorandz* narandz*
      mandarin- limun- grozdj- jagod- krusk- breskv- lubenic- paradajz- krompir-
      krastav* paprik- luk kupus- sargarep- mrkv- spanac maslin* voda kisela_voda
      sok- piv- vin- vranac rakij- caj- cokol* keks- napolitank- bombon- cips- smoki
      plazma kikiriki sladoled- mljeven- mleven- kafa_mljevena sampinjon* pecurk-
      zelena_salata tikvic- patlidzan- karfiol- brokol- cvekl- kukuruz* grasak
      boranij- sociv- kroasan- somun- lepinj- eurokrem zvak- mocarel- avokado kivi
      sljiv- tresnj- visnj- kajsij- malin- smokv- ananas- orah- badem- ljesnik-
      batak bataci curec- oslic- knjaz_milos grand_kafa kafa_grand`,
    housing:
      'kirij- stanarin- zakup- najam stan stana hipotek- vodoinstalater-',
    bills: `racuni racune rezij- struj- epcg vodovod- racun_za_vodu komunal*
      grijanj- grejanj- interneta telekom- mtel dopun- pretplat- osiguranj-
      racun_za_telefon`,
    eatingOut: `restoran- kafic- kafan- konob- picerij- dorucak rucak rucka vecer-
      kafa kafe kafu kapucin- makijat- dojc nes produzen- toceno toceno_pivo
      pivo_toceno casa_vina cijedjen- limunad- koktel- pica picu cevap* pljeskavic-
      burek- sendvic- pomfrit- palacink- omlet- rizot- corb- giros- topla_cokolada`,
    car: `auto auta automobil- goriv- benzin- dizel- eurodiz* evrodiz* eurosuper*
      bmb autogas motorno_ulje parkinga putarin- tunel- gume registracij- mehanicar-
      vulkanizer- autoservis- autoperionic- antifriz- jugopetrol tng`,
    transport: 'prevoz- prijevoz- autobus* voz- taksi taksij- trajekt-',
    health: `zdravlj- apotek- lijek- lekovi lekove ljekar- lekar- doktor- zubar-
      stomatolog- bolnic- klinik- pregled- terapij- teretan- naocar- tablete tbl
      sirup- kapi flaster- zavoj- andol kafetin caffetin febricet diklofen*
      magnezij* amoksi*`,
    household: `domacinstv- deterd* omeksiv* sapun- sampon- dezodorans- toalet*
      ubrus- salvet- maramic- pelen- ulosci sundjer- sunder- izbjeljiv* varikin-
      ciscenj- sijalic- baterij- folij- namjestaj- za_zube za_sudove za_sudje za_ves
      za_smece za_tusiranje za_tijelo za_kosu za_ruke za_lice za_brijanje
      zubna_pasta pasta_colgate`,
    shopping: `odjec- odec- obuc- patik- cipel- cizm- jakn- majic- kosulj- haljin-
      pantalon- farmerk- carap- parfem- slusalic- punjac-`,
    fun: 'zabav- bioskop- pozorist- koncert- muzej- izlazak utakmic- igric-',
    travel: `putovanj- odmor- ljetovanj- letovanj- avion* avio aerodrom- hotelu
      smjestaj- nocenj-`,
    gifts: 'poklon- rodjendan* rodendan* svadb- cvijec- buket- donacij-',
    education: `obrazovanj- skol- skolarin- fakultet- kurs- casovi knjig- udzbeni*
      svesk- vrtic-`,
    taxes: 'porez- pdv doprinos- carin- taksa takse taksu',
    debtPayments: 'kredit- rata ratu dugovi pozajmic-',
  },
  income: {
    salary: 'plata platu plate zarad- regres- dnevnic-',
    freelance: 'honorar- faktur- klijent- projekat projekt- frilens*',
    investments: 'kamat- dividend- akcij- ulaganj-',
    rental: 'kirij- zakup- zakupnin- stanarin- podstanar- izdavanj- najam',
    benefits: 'penzij- stipendij- naknad- socijaln- djeciji_dodatak',
    giftsReceived: 'poklon- rodjendan* rodendan* svadb-',
    sales: 'prodaj- prodat- prodao prodal-',
  },
};
