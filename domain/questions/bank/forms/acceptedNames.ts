import type { Localized } from '../../../language';
import type { CauseKind, Finding } from '../../../tajweed/finding';
import { NASAL_LETTERS } from '../../../tajweed/letterSets';
import { getTopicName } from '../wording';

const IZHAR: Localized = { en: 'Izhar', ar: 'الإظهار' };
const IKHFA: Localized = { en: 'Ikhfa', ar: 'الإخفاء' };
const MADD_LAZIM: Localized = { en: 'Madd lazim', ar: 'المد اللازم' };
const IDENTICAL_SAGHIR: Localized = {
  en: 'Idgham mutamathilayn saghir',
  ar: 'إدغام المتماثلين الصغير',
};
const RELATED_SAGHIR: Localized = {
  en: 'Idgham mutajanisayn saghir',
  ar: 'إدغام المتجانسين الصغير',
};
const COMPLETE_NASAL_IDGHAM: Localized = {
  en: 'Idgham kamil with ghunnah',
  ar: 'الإدغام الكامل بغنة',
};
const INCOMPLETE_NASAL_IDGHAM: Localized = {
  en: 'Idgham naqis with ghunnah',
  ar: 'الإدغام الناقص بغنة',
};

/** Shorter names are right because the prompt identifies the letter, and longer ones by the cause. */
const ALTERNATIVE_NAMES: Partial<Record<CauseKind, readonly Localized[]>> = {
  'noon-clear': [IZHAR],
  'noon-hidden': [IKHFA],
  'meem-clear': [IZHAR],
  'meem-hidden': [IKHFA],
  'meem-merged': [
    { en: 'Idgham', ar: 'الإدغام' },
    { en: 'Idgham with ghunnah', ar: 'الإدغام بغنة' },
    { en: 'Idgham mutamathilayn', ar: 'إدغام المتماثلين' },
    { en: 'Idgham mutamathilayn with ghunnah', ar: 'إدغام المتماثلين بغنة' },
    IDENTICAL_SAGHIR,
  ],
  'merged-identical': [
    IDENTICAL_SAGHIR,
    { en: 'Idgham mutamathilayn kamil', ar: 'إدغام المتماثلين الكامل' },
  ],
  'merged-related': [
    RELATED_SAGHIR,
    { en: 'Idgham mutajanisayn kamil', ar: 'إدغام المتجانسين الكامل' },
  ],
  'merged-related-incomplete': [
    RELATED_SAGHIR,
    { en: 'Idgham mutajanisayn naqis', ar: 'إدغام المتجانسين الناقص' },
  ],
  'merged-neighbouring': [
    { en: 'Idgham mutaqaribayn saghir', ar: 'إدغام المتقاربين الصغير' },
    { en: 'Idgham mutaqaribayn kamil', ar: 'إدغام المتقاربين الكامل' },
  ],
  tabii: [{ en: "Madd tabi'i kalimi", ar: 'المد الطبيعي الكلمي' }],
  'tabii-in-opening': [{ en: "Madd tabi'i harfi", ar: 'المد الطبيعي الحرفي' }],
  muttasil: [{ en: 'Madd wajib', ar: 'المد الواجب' }],
  munfasil: [{ en: 'Madd munfasil haqiqi', ar: 'المد المنفصل الحقيقي' }],
  'munfasil-joined-in-writing': [{ en: 'Madd munfasil hukmi', ar: 'المد المنفصل الحكمي' }],
  'lazim-shaddah': [
    MADD_LAZIM,
    { en: 'Madd lazim kalimi muthaqqal', ar: 'المد اللازم الكلمي المثقل' },
  ],
  'lazim-letter-unmerged': [
    MADD_LAZIM,
    { en: 'Madd lazim harfi mukhaffaf', ar: 'المد اللازم الحرفي المخفف' },
  ],
};

/** Every right name for `finding`, starting with its topic's. At most `answerKeyCount` names. */
export function listAcceptedNames({ topicId, cause }: Finding): Localized[] {
  const names = [getTopicName(topicId), ...(ALTERNATIVE_NAMES[cause.kind] ?? [])];
  if (cause.kind !== 'noon-merged-nasal' || !cause.nextLetter) return names;
  const isComplete = NASAL_LETTERS.includes(cause.nextLetter);
  return [...names, isComplete ? COMPLETE_NASAL_IDGHAM : INCOMPLETE_NASAL_IDGHAM];
}
