import type { GlossaryTerms } from './glossaryEntry';

/** Rules of noon, meem, lam and ra, and the mergers. */
export const RULE_TERMS: GlossaryTerms = {
  izhar: {
    en: 'clear, clearly, clarity, clarification, manifestation',
    latin: 'izhar, idhar, edhar, azhar',
    ar: 'إظهار، إضهار، مظهر، مظهرة، تظهر',
    compounds: 'izhar without ghunnah',
  },
  idgham: {
    en: 'merging, merge, merged, merges, merger, assimilation',
    latin: 'idgham, idhgham, idqam, adgham',
    ar: 'إدغام، مدغم، مدغمة، تدغم',
  },
  ikhfa: {
    en: 'hiding, hidden, hide, concealment, concealing',
    latin: 'ikhfa, ihfa, iqfa, akhfa',
    ar: 'إخفاء، إخفائ، مخفاة، تخفى',
    compounds: 'ikhfa ghunnah',
  },
  iqlab: {
    en: 'conversion, converting, changing',
    latin: 'iqlab, qalb, aqlab',
    ar: 'إقلاب، قلب',
    compounds: 'iqlab ghunnah',
  },
  ghunnah: {
    en: 'nasal, nasal sound, nasalisation, nasalization, nasality',
    latin: 'ghunnah, ghunnat, dengung',
    ar: 'غنة، النون والميم المشددتان، النون والميم المشددتين',
  },
  halqi: { latin: 'halqi, halaqi, khalqi', ar: 'حلقي، حلقية' },
  shafawi: {
    en: 'labial',
    latin: 'shafawi, shafwi, shafahi, shafawiyyah',
    ar: 'شفوي، شفهي، شفوية',
  },
  haqiqi: { en: 'real', latin: 'haqiqi', ar: 'حقيقي' },
  mutlaq: { en: 'absolute', latin: 'mutlaq, muthlaq', ar: 'مطلق' },
  without: {
    en: 'without',
    latin: 'bila, bighayr, bighayri, bighair, baghair, ghayr, ghayri, bidun, biduni, duna, tanpa',
    ar: 'بلا، بغير، غير، بدون، دون',
  },
  kamil: { en: 'complete, full', latin: 'kamil, tam', ar: 'كامل، تام' },
  naqis: { en: 'incomplete, partial', latin: 'naqis', ar: 'ناقص' },
  'izhar-halqi': {
    compounds:
      'izhar halqi, halqi, izhar halq, izhar ن, izhar ن sukoon, izhar tanween, ' +
      'izhar halqi without ghunnah',
  },
  'izhar-shafawi': {
    compounds: 'izhar shafawi, izhar م, izhar م sukoon, izhar shafawi without ghunnah',
  },
  'izhar-mutlaq': { en: 'clear within a word', compounds: 'izhar mutlaq, mutlaq' },
  'ikhfa-haqiqi': {
    en: 'true ikhfa',
    compounds: 'ikhfa haqiqi, haqiqi, ikhfa ن, ikhfa ن sukoon, ikhfa tanween, ikhfa haqiqi ghunnah',
  },
  'ikhfa-shafawi': { compounds: 'ikhfa shafawi, ikhfa م, ikhfa م sukoon, ikhfa shafawi ghunnah' },
  'idgham-ghunnah': { compounds: 'idgham ghunnah, idgham ب ghunnah' },
  'idgham-ghunnah-kamil': { compounds: 'idgham kamil ghunnah' },
  'idgham-ghunnah-naqis': { compounds: 'idgham naqis ghunnah' },
  'idgham-no-ghunnah': {
    en: 'plain merging',
    compounds: 'idgham without ghunnah, idgham no ghunnah, idgham kamil without ghunnah',
  },
  'idgham-shafawi': {
    latin: 'mimi',
    compounds:
      'idgham shafawi, idgham م, idgham م sukoon, idgham idgham-shafawi, idgham shafawi ghunnah',
  },
  'idgham-mutamathilayn': {
    en: 'identical',
    latin: 'mutamathilayn, mutamathilan, mutamathil, mithlayn, mithlan, tamathul',
    ar: 'متماثلين، متماثلان، متماثل، مثلين، مثلان، تماثل',
    compounds: 'idgham idgham-mutamathilayn',
  },
  'idgham-mithlayn-saghir': {
    compounds:
      'idgham idgham-mutamathilayn sughra, idgham-mutamathilayn sughra, idgham idgham-mutamathilayn sughra ghunnah',
  },
  'idgham-mutajanisayn': {
    en: 'related',
    latin: 'mutajanisayn, mutajanisan, mutajanis, tajanus',
    ar: 'متجانسين، متجانسان، متجانس، تجانس',
    compounds: 'idgham idgham-mutajanisayn',
  },
  'idgham-mutaqaribayn': {
    en: 'neighbouring, neighboring',
    latin: 'mutaqaribayn, mutaqariban, mutaqarib, taqarub',
    ar: 'متقاربين، متقاربان، متقارب، تقارب',
    compounds: 'idgham idgham-mutaqaribayn',
  },
  'lam-qamariyyah': {
    en: 'moon, lunar',
    latin: 'qamariyyah, qamari, qamriyyah, qamri',
    ar: 'قمرية، قمري',
    compounds: 'ل lam-qamariyyah, izhar lam-qamariyyah, ا ل lam-qamariyyah, ل lam-qamariyyah izhar',
  },
  'lam-shamsiyyah': {
    en: 'sun, solar',
    latin: 'shamsiyyah, shamsi',
    ar: 'شمسية، شمسي',
    compounds:
      'ل lam-shamsiyyah, idgham lam-shamsiyyah, ا ل lam-shamsiyyah, ل lam-shamsiyyah idgham',
  },
  tafkhim: {
    en: 'heavy, heaviness, thick, full mouth',
    latin: 'tafkhim, mufakhkham, mufakhkhamah, tebal',
    ar: 'تفخيم، مفخم، مفخمة، تفخم، يفخم',
  },
  tarqiq: {
    en: 'light, lightness, thin, empty mouth',
    latin: 'tarqiq, muraqqaq, muraqqaqah, nipis, tipis',
    ar: 'ترقيق، مرقق، مرققة، ترقق، يرقق',
  },
  jalalah: {
    en: 'allah',
    latin: 'jalalah, lafz al jalalah, lafzul jalalah',
    ar: 'جلالة، لفظ الجلالة',
  },
  wajhayn: {
    en: 'both, both ways, either way',
    latin: 'wajhayn, wajhan',
    ar: 'وجهين، وجهان، كلاهما',
    compounds: 'jaiz wajhayn',
  },
  'lam-allah-heavy': { compounds: 'tafkhim ل jalalah, tafkhim jalalah' },
  'lam-allah-light': { compounds: 'tarqiq ل jalalah, tarqiq jalalah' },
  'ra-heavy': { compounds: 'tafkhim ر' },
  'ra-light': { compounds: 'tarqiq ر' },
  'ra-either': { compounds: 'jaiz wajhayn ر, wajhayn ر' },
};
