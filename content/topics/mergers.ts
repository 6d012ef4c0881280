import { getSurahName } from '../../domain/quran/surahs';
import type { TopicData } from './topic';

export const MERGER_TOPICS: readonly TopicData[] = [
  {
    id: 'idgham-mutamathilayn',
    nameEn: 'Idgham mutamathilayn',
    nameAr: 'إدغام المتماثلين',
    vowelledNameAr: 'إِدْغَامُ المُتَمَاثِلَيْن',
    glossEn: 'Identical letters',
    summary: {
      en: 'A letter with a sukoon merges into the same letter after it.',
      ar: 'يُدغم الحرف الساكن في مثله، فيصيران حرفًا واحدًا مشددًا.',
    },
    clue: {
      en: 'Any consonant with a sukoon merges into its twin',
      ar: 'إدخال حرف ساكن في حرف يطابقه مخرجًا وصفة، كالباء في الباء',
    },
    ruleTextEn:
      'When a consonant with a sukoon is followed by the same letter with a vowel, say them as one doubled letter. The first has no qalqalah, and there is a ghunnah only if the letter is noon or meem. A madd letter at the end of a word does not merge into a waw or ya after it: it keeps its length.',
    ruleTextAr:
      'المتماثلان حرفان اتفقا في المخرج والصفة. فإذا سكن الأول وتحرك الثاني نطقناهما حرفًا واحدًا مشددًا، فلا قلقلة في الأول، ولا غنة إلا في النون والميم. أما حرف المد في آخر الكلمة فلا يُدغم في واو أو ياء بعده، حتى لا يذهب مده.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Bouncing or separating the first letter instead of merging it.',
      ar: 'قلقلة الحرف الأول أو فصله عن الثاني بدل إدغامه.',
    },
    examples: [
      { ref: '89:17', words: [1, 2] },
      { ref: '27:28', words: [0, 1] },
      { ref: '2:60', words: [5, 6] },
    ],
  },
  {
    id: 'idgham-mutajanisayn',
    nameEn: 'Idgham mutajanisayn',
    nameAr: 'إدغام المتجانسين',
    vowelledNameAr: 'إِدْغَامُ المُتَجَانِسَيْن',
    glossEn: 'Related letters',
    summary: {
      en: 'Certain letters with a sukoon merge into another letter from the same makhraj.',
      ar: 'تُدغم أحرف ساكنة معيّنة في أحرف من مخرجها، كالدال في التاء.',
    },
    clue: {
      en: 'A letter merges into a different letter that is made in the same place',
      ar: 'إدخال حرف ساكن في حرف يوافقه في المخرج ويخالفه في بعض الصفات',
    },
    ruleTextEn: `Related letters share a makhraj but differ in their qualities. Hafs merges the first into the second, when the first has a sukoon, in these pairs: dal into ta, ta into dal, ta into heavy ta (ط), dhal into heavy za (ظ), tha into dhal, and ba into meem in ${getSurahName(11, 'en')} 11:42. Heavy ta also merges into ta, but only partly: its heaviness stays.`,
    ruleTextAr:
      'المتجانسان حرفان اتفقا في المخرج واختلفا في بعض الصفات. ويدغم حفص الأول إذا سكن في الثاني في مواضع معيّنة: الدال في التاء، والتاء في الدال وفي الطاء، والذال في الظاء، والثاء في الذال، والباء في الميم في الآية ٤٢ من سورة هود. ويدغم الطاء في التاء إدغامًا ناقصًا يبقى معه إطباقها.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Giving the dal a qalqalah before ta instead of merging it.',
      ar: 'قلقلة الدال قبل التاء بدل إدغامها فيها.',
    },
    examples: [
      { ref: '109:4', words: [4] },
      { ref: '74:14', words: [0] },
      { ref: '43:39', words: [3, 4] },
    ],
  },
  {
    id: 'idgham-mutaqaribayn',
    nameEn: 'Idgham mutaqaribayn',
    nameAr: 'إدغام المتقاربين',
    vowelledNameAr: 'إِدْغَامُ المُتَقَارِبَيْن',
    glossEn: 'Neighbouring letters',
    summary: {
      en: 'Lam sakinah merges into ra, and qaf sakinah into kaf, because they are made close by.',
      ar: 'تُدغم اللام الساكنة في الراء، والقاف الساكنة في الكاف، لقرب المخرج.',
    },
    clue: {
      en: 'A letter merges into one made close beside it, as qaf does into kaf',
      ar: 'إدخال حرف ساكن في حرف يجاوره في المخرج، كالقاف في الكاف',
    },
    ruleTextEn: `Neighbouring letters are close in makhraj and qualities. Lam sakinah at the end of a word merges into a ra that follows it, with no ghunnah, and qaf merges into kaf in ${getSurahName(77, 'en')} 77:20. In ${getSurahName(83, 'en')} 83:14 a saktah keeps the lam clear. Other close pairs do not merge just because they are close: we follow what was passed down.`,
    ruleTextAr:
      'المتقاربان حرفان تقاربا في المخرج والصفة. فتُدغم اللام الساكنة في آخر الكلمة في الراء بعدها بلا غنة، وتُدغم القاف في الكاف في الآية ٢٠ من سورة المرسلات. وتظهر اللام في الآية ١٤ من سورة المطففين بسبب السكت. وليس كل حرفين متقاربين يُدغمان، فالعمدة على الرواية.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Sounding the lam before the ra, or bouncing the qaf before the kaf.',
      ar: 'إظهار اللام قبل الراء، أو قلقلة القاف قبل الكاف.',
    },
    examples: [
      { ref: '23:93', words: [0, 1] },
      { ref: '77:20', words: [1] },
      { ref: '4:158', words: [0, 1] },
    ],
  },
];
