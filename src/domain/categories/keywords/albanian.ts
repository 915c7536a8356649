import type {KeywordTable} from './keywordTable';

export const ALBANIAN_KEYWORDS: KeywordTable = {
  suffixes: 'a e i u ja en in un es it ut at et ave eve ash esh',
  expense: {
    groceries: `ushqim* market- furr- qumesht* buk- vez- djath- gjiz- kos kosi
      gjalp- salc- mish- pule pula vic vici qengj- sallam- proshut- suxhuk- salcic-
      peshk- vaj- miell- sheqer- krip- oriz- makaron- fasul- uthull- mjalt- recel-
      frut- perim- moll- banan- portokall- limon- rrush- dardh- pjeshk- shalqi-
      domat- patat- kastravec- speca qep- hudh* karot- laker lakra spinaq- ullinj*
      uje uji leng- birr- vere raki cokollat- biskot- akullor- kerpudh-
      sallate_jeshile kungull- patellxhan- miser bizel- thjerrez- luleshtrydh-
      qershi- kumbull- arra bajam-`,
    housing: 'qira- qera- qirane qerane banes- apartament- hidraulik-',
    bills: `fatur- drita dritat energji- oshee ujesjelles* fatura_e_ujit ngrohj-
      internet- vodafone rimbushj- abonim- sigurim- siguracion-`,
    eatingOut: `restorant- kafene- piceri- mengjes- drek- darke darka darken kafe-
      ekspres- makiat- kapucin- byrek- sufllaq- qoft- tav- sanduic- koktej-`,
    car: `makin- karburant- naft- benzin- gazoil- parkim- gom- gomist- lavazh-
      mekanik- vaj_motori`,
    transport:
      'transport- autobus- autobuz- urbani furgon- tren- taksi- traget-',
    health: `shendet- farmaci- ilac- barna barnat mjek- dentist- spital- analiz-
      palester palestra shurup- tableta`,
    household: `detergj* zbutes- sapun- shampo- pastrim- pastrues- pecet- pelen-
      sfungjer- mobilje- higjienik- paste_dhembesh pasta_dhembesh
      furce_dhembesh leng_enesh qumesht_trupi`,
    shopping: `rrob- veshj- kepuc- atlete xhaket- xhup- bluz- kemish- fustan-
      pantallon- corap- parfum-`,
    fun: 'argetim- kinema- teater teatri koncert- muze- loje lojera ndeshj-',
    travel: 'udhetim- pushim- fluturim- aeroport- hotel-',
    gifts: 'dhurat- ditelindj- dasm- lule lulet bamiresi-',
    education: 'arsim- shkoll- universitet- kurs- liber libr- fletor- kopsht-',
    taxes: 'tatim- taksat tvsh dogan-',
    debtPayments: 'kredi- kest- borxh-',
  },
  income: {
    salary: 'rrog- paga pagen pagat shperblim-',
    freelance: 'fatur- klient- projekt- honorar-',
    investments: 'interes- dividend- aksion-',
    rental: 'qira- qera- qirane qerane qiraxhi-',
    benefits: 'pension- burs- asistenc- ndihm-',
    giftsReceived: 'dhurat- ditelindj- dasm-',
    sales: 'shitj- shita shitur',
  },
};
