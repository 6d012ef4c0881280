import type { Spellings } from './glossaryEntry';

/**
 * Letter names, matched only as spelled here. A key with several letters holds the names that
 * Latin script gives to all of them; on its own such a name means the first.
 */
export const LETTER_NAMES: Readonly<Record<string, string>> = {
  ء: 'hamzah, hamza, hamz, hamzat, hamzatu, hamzatul, hamzatil, hamzet, ء, همزة, همز',
  اء: 'alif, alef, aleph, aliph, ا, ألف',
  ب: 'b, ba, baa, bah, beh, ب, باء',
  ت: 'teh, ت, تاء',
  تط: 't, ta, taa',
  ث: 'tsa, sa, saa, ث, ثاء',
  ثظط: 'th, tha, thaa',
  ج: 'j, jeem, jim, jiim, geem, ج, جيم',
  ح: 'hha, hhaa, 7a, 7aa, ح, حاء',
  خ: 'kh, kha, khaa, kho, khaw, خ, خاء',
  د: 'dal, daal, د, دال',
  دض: 'd',
  ذ: 'dh, dhal, dhaal, thal, thaal, zal, zaal, dzal, ذ, ذال',
  ر: 'r, ra, raa, ro, ر, راء',
  ز: 'zay, zaay, zai, zayn, zain, ز, زاي, زاء, زين',
  زظ: 'z, za, zaa',
  س: 'seen, sin, siin, س, سين',
  سص: 's',
  ش: 'sh, sheen, shin, shiin, syin, ش, شين',
  ص: 'sad, saad, sod, suad, swad, sawd, shad, shod, ص, صاد',
  ض: 'dad, daad, dhad, dhaad, dod, dhod, duad, dwad, dawd, zwad, ض, ضاد',
  ط: 'tta, ttaa, toa, tua, taw, tho, 6a, 6aa, ط, طاء',
  ظ: 'dha, dhaa, zha, zhaa, zho, dza, dzo, zoa, zua, ظ, ظاء',
  ع: 'ayn, ain, aain, aayn, ein, 3ayn, 3ain, ع, عين',
  غ: 'gh, ghayn, ghain, ghein, ghoin, غ, غين',
  ف: 'f, fa, faa, ف, فاء',
  ق: 'q, qaf, qaaf, qof, ق, قاف',
  ك: 'k, kaf, kaaf, ك, كاف',
  ل: 'l, lam, laam, ل, لام',
  م: 'm, meem, mim, miim, م, ميم, ميما',
  ن: 'n, noon, nun, nuun, ن, نون',
  ه: 'heh, ه, هاء',
  هح: 'h, ha, haa',
  و: 'w, waw, waaw, wau, wao, wow, و, واو',
  ي: 'y, ya, yaa, ي, ياء',
};

/** Spellings whose diacritic identifies the letter, so they are looked up before it is removed. */
export const DIACRITIC_LETTER_NAMES: Readonly<Record<string, string>> = {
  ء: 'إ, ؤ, ئ',
  ءا: 'أ',
  ت: 'tā',
  ح: 'ḥ, ḥa, ḥā, ḥaa',
  ص: 'ṣ',
  ض: 'ḍ',
  ط: 'ṭ, ṭa, ṭā, ṭaa',
  ظ: 'ẓ, ẓa, ẓā, ẓaa',
  ه: 'hā',
};

/** The groups of letters that Tajweed teaches, each with its mnemonics. */
export const LETTER_SETS: Readonly<Record<string, Spellings & { letters: string }>> = {
  qalqalah: {
    letters: 'قطبجد',
    ar: 'قطب جد',
    latin: 'qutb jad, qutbu jad, qutub jad, qutbu jadin, qutb jadin, qatb jad',
  },
  istila: {
    letters: 'خصضغطقظ',
    ar: 'خص ضغط قظ',
    latin: 'khussa daghtin qiz, khussa daght qiz, khus daght qiz, khussa dhaghtin qiz',
  },
  idgham: { letters: 'يرملون', ar: 'يرملون', latin: 'yarmalun, yarmulun' },
  idghamWithGhunnah: { letters: 'ينمو', ar: 'ينمو، يومن', latin: 'yanmu, yumin' },
  idghamWithoutGhunnah: { letters: 'لر' },
  ikhfa: { letters: 'تثجدذزسشصضطظفقك' },
  ghunnah: { letters: 'نم' },
  moon: { letters: 'ءبغحجكوخفعقيمه', ar: 'ابغ حجك وخف عقيمه' },
  sun: { letters: 'تثدذرزسشصضطظلن' },
  madd: { letters: 'اوي', ar: 'واي' },
  leen: { letters: 'وي' },
  sixCountOpenings: {
    letters: 'نقصعسلكم',
    ar: 'نقص عسلكم، كم عسل نقص، سنقص علمك',
    latin: 'naqasa asalukum, naqusa asalukum, kam asal naqas',
  },
  twoCountOpenings: {
    letters: 'حيطهر',
    ar: 'حي طهر',
    latin: 'hayy tahur, hayyun tahur, hayyun tahura',
  },
  hams: { letters: 'فحثهشخصسكت', ar: 'فحثه شخص سكت' },
  shiddah: { letters: 'ءجدقطبكت', ar: 'أجد قط بكت' },
  tawassut: { letters: 'لنعمر', ar: 'لن عمر', latin: 'lin umar' },
  idhlaq: { letters: 'فرمنلب', ar: 'فر من لب' },
  itbaq: { letters: 'صضطظ' },
  safir: { letters: 'صسز' },
  throat: { letters: 'ءهعحغخ' },
  lowerThroat: { letters: 'ءه' },
  middleThroat: { letters: 'عح' },
  upperThroat: { letters: 'غخ' },
  tongueTipAndGums: { letters: 'طدت' },
  tongueTipAndTeeth: { letters: 'ظذث' },
  lips: { letters: 'فبمو' },
};
