/**
 * For a term id, the terms that it can stand for although their names share no part. They never
 * match each other, but only a teacher can say that one is a wrong answer for the other.
 */
export const RELATED_TERM_IDS: Readonly<Record<string, readonly string[]>> = {
  'idgham-mutamathilayn': ['idgham-shafawi'],
  'idgham-mithlayn-saghir': ['idgham-shafawi'],
  'madd-tabii': ['madd-badal', 'madd-iwad', 'madd-silah-sughra', 'madd-tamkin'],
  'madd-fari': [
    'madd-muttasil',
    'madd-munfasil',
    'madd-arid',
    'madd-badal',
    'leen',
    'madd-silah-kubra',
    'madd-lazim',
    'madd-lazim-kalimi',
    'madd-lazim-harfi',
  ],
  'madd-munfasil': ['madd-silah-kubra'],
  'madd-lazim': ['madd-farq'],
  qasr: ['madd-tabii'],
  tarqiq: ['istifal'],
  shafatan: ['shafawi'],
  shaddah: ['mushaddad'],
  mouth: ['jawf'],
  waqf: ['saktah'],
};
