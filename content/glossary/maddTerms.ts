import type { GlossaryTerms } from './glossaryEntry';

/** The kinds of madd and their qualifiers. */
export const MADD_TERMS: GlossaryTerms = {
  madd: {
    en: 'lengthening, elongation, prolongation',
    latin: 'madd, mudud, maddiyyah',
    ar: 'مد، مدود، مدية',
  },
  wajib: { en: 'obligatory', latin: 'wajib, wujub', ar: 'واجب، وجوب', compounds: 'madd wajib' },
  jaiz: { en: 'permissible, permitted, allowed', latin: 'jaiz, jawaz', ar: 'جائز، جواز' },
  lazim: { en: 'necessary, compulsory', latin: 'lazim, luzum', ar: 'لازم، لزوم' },
  sughra: {
    en: 'lesser, minor, small',
    latin: 'sughra, saghir, qasirah',
    ar: 'صغرى، صغرا، صغير، صغيرة، قصيرة',
  },
  kubra: {
    en: 'greater, major, big',
    latin: 'kubra, kabir, tawilah, thawilah',
    ar: 'كبرى، كبرا، كبير، كبيرة، طويلة',
  },
  hukmi: { latin: 'hukmi', ar: 'حكمي' },
  kalimi: { latin: 'kalimi, kalmi, kilmi', ar: 'كلمي' },
  harfi: { latin: 'harfi', ar: 'حرفي' },
  muthaqqal: { latin: 'muthaqqal', ar: 'مثقل' },
  mukhaffaf: { latin: 'mukhaffaf', ar: 'مخفف' },
  qasr: { en: 'shortening', latin: 'qasr', ar: 'قصر' },
  tawassut: { latin: 'tawassut, bayniyyah', ar: 'توسط، بينية' },
  ishba: { latin: 'ishba, tul', ar: 'إشباع، طول' },
  'madd-tabii': {
    en: 'natural, original',
    latin: "tabi'i, thabi'i, taba'i, asli",
    ar: 'طبيعي، طبعي، أصلي',
    compounds: 'madd madd-tabii',
  },
  'madd-fari': { en: 'secondary', latin: "far'i", ar: 'فرعي', compounds: 'madd madd-fari' },
  'madd-badal': { en: 'substitute', latin: 'badal, badl', ar: 'بدل', compounds: 'madd madd-badal' },
  'madd-iwad': {
    en: 'compensating, compensation',
    latin: 'iwad, iwadh, ewad, awad',
    ar: 'عوض، عوظ',
    compounds: 'madd madd-iwad, madd madd-iwad tanween',
  },
  'madd-muttasil': {
    en: 'joined, connected, attached',
    latin: 'muttasil',
    ar: 'متصل',
    compounds: 'madd madd-muttasil, wajib madd-muttasil, madd wajib madd-muttasil',
  },
  'madd-munfasil': {
    en: 'separated, separate, detached, disconnected',
    latin: 'munfasil',
    ar: 'منفصل',
    compounds: 'madd madd-munfasil, jaiz madd-munfasil, madd jaiz madd-munfasil',
  },
  'munfasil-haqiqi': { compounds: 'madd-munfasil haqiqi, madd madd-munfasil haqiqi' },
  'munfasil-hukmi': { compounds: 'madd-munfasil hukmi, madd madd-munfasil hukmi' },
  'madd-arid': {
    en: 'temporary, stopping madd',
    latin: 'arid, aridh, aridi, arizi',
    ar: 'عارض، عارظ، عارضي',
    compounds:
      'madd madd-arid, madd-arid sukoon, madd madd-arid sukoon, madd madd-arid waqf, ' +
      'madd jaiz madd-arid, madd jaiz madd-arid sukoon',
  },
  leen: {
    en: 'soft, softness',
    latin: 'leen, layn, layyin',
    ar: 'لين',
    compounds: 'madd leen, madd leen madd-arid, madd leen madd-arid sukoon',
  },
  'madd-silah': {
    en: 'link, linking',
    latin: 'silah, silat',
    ar: 'صلة',
    compounds: 'madd madd-silah',
  },
  'madd-silah-sughra': { compounds: 'madd-silah sughra, madd madd-silah sughra' },
  'madd-silah-kubra': { compounds: 'madd-silah kubra, madd madd-silah kubra' },
  'madd-tamkin': { latin: 'tamkin', ar: 'تمكين', compounds: 'madd madd-tamkin' },
  'madd-farq': { latin: 'farq', ar: 'فرق', compounds: 'madd madd-farq' },
  'madd-lazim': { compounds: 'madd lazim, lazim' },
  'madd-lazim-kalimi': { compounds: 'madd lazim kalimi, lazim kalimi, kalimi, madd lazim word' },
  'madd-lazim-harfi': { compounds: 'madd lazim harfi, lazim harfi, harfi, madd lazim letter' },
  'kalimi-muthaqqal': {
    compounds: 'madd lazim kalimi muthaqqal, lazim kalimi muthaqqal, kalimi muthaqqal',
  },
  'kalimi-mukhaffaf': {
    compounds: 'madd lazim kalimi mukhaffaf, lazim kalimi mukhaffaf, kalimi mukhaffaf',
  },
  'harfi-muthaqqal': {
    compounds: 'madd lazim harfi muthaqqal, lazim harfi muthaqqal, harfi muthaqqal',
  },
  'harfi-mukhaffaf': {
    compounds: 'madd lazim harfi mukhaffaf, lazim harfi mukhaffaf, harfi mukhaffaf',
  },
};
