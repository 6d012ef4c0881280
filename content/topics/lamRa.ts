import { getSurahName } from '../../domain/quran/surahs';
import type { TopicData } from './topic';

export const LAM_RA_TOPICS: readonly TopicData[] = [
  {
    id: 'lam-qamariyyah',
    nameEn: 'Lam qamariyyah',
    nameAr: 'اللام القمرية',
    vowelledNameAr: 'اللَّامُ القَمَرِيَّة',
    glossEn: 'Moon lam',
    summary: {
      en: 'The lam of “al” is said clearly before the fourteen moon letters.',
      ar: 'تظهر لام «ال» قبل أربعة عشر حرفًا يجمعها: ابغِ حجّك وخَفْ عقيمه.',
    },
    clue: {
      en: 'The lam of “al” when it is written and also pronounced',
      ar: 'ما يُكتب ويُنطق ساكنًا من «ال» التعريف قبل أحرف «ابغ حجك وخف عقيمه»',
    },
    ruleTextEn:
      'The lam of the article “al” is pronounced clearly before fourteen letters, gathered in the phrase ابغ حجك وخف عقيمه. In the mushaf this lam carries a sukoon. It is named after al-qamar, the moon, a word in which you can hear it.',
    ruleTextAr:
      'ننطق لام «ال» التعريف ساكنة واضحة إذا جاء بعدها حرف من أربعة عشر حرفًا مجموعة في قولك «ابغ حجك وخف عقيمه». وعلامتها في المصحف سكون فوق اللام. وسُمّيت قمرية لأنها تظهر كما تظهر في كلمة «القمر».',
    letters: ['ء', 'ب', 'غ', 'ح', 'ج', 'ك', 'و', 'خ', 'ف', 'ع', 'ق', 'ي', 'م', 'ه'],
    counts: [],
    commonMistake: {
      en: 'Dropping the lam before ج, or bouncing it like a qalqalah letter.',
      ar: 'إدغام اللام في الجيم، أو قلقلتها.',
    },
    examples: [
      { ref: '113:1', words: [3] },
      { ref: '91:2', words: [0] },
      { ref: '1:2', words: [0, 3] },
    ],
  },
  {
    id: 'lam-shamsiyyah',
    nameEn: 'Lam shamsiyyah',
    nameAr: 'اللام الشمسية',
    vowelledNameAr: 'اللَّامُ الشَّمْسِيَّة',
    glossEn: 'Sun lam',
    summary: {
      en: 'The lam of “al” is silent before the fourteen sun letters, which are doubled.',
      ar: 'لا تُنطق لام «ال» قبل أربعة عشر حرفًا، ويُشدَّد الحرف الذي بعدها.',
    },
    clue: {
      en: 'The lam of “al” when it is written but merges into the next letter',
      ar: 'ما يُكتب من «ال» التعريف ولا يُنطق، ويُشدَّد الحرف بعده',
    },
    ruleTextEn:
      'Before fourteen letters, the lam of the article “al” is written but not pronounced. It merges into the next letter, which is doubled. In the mushaf the lam has no mark and the next letter has a shaddah. It is named after ash-shams, the sun, a word in which you cannot hear it.',
    ruleTextAr:
      'تُكتب لام «ال» التعريف ولا تُنطق قبل أربعة عشر حرفًا، لأنها تُدغم في الحرف الذي بعدها فيصير مشددًا. وعلامتها في المصحف خلوّ اللام من السكون، وشدة على الحرف التالي. وسُمّيت شمسية لأنها تُدغم كما تُدغم في كلمة «الشمس».',
    letters: ['ت', 'ث', 'د', 'ذ', 'ر', 'ز', 'س', 'ش', 'ص', 'ض', 'ط', 'ظ', 'ل', 'ن'],
    counts: [],
    commonMistake: {
      en: 'Sounding the lam, or forgetting to double the letter after it.',
      ar: 'نطق اللام، أو ترك تشديد الحرف الذي بعدها.',
    },
    examples: [
      { ref: '91:1', words: [0] },
      { ref: '95:1', words: [0, 1] },
      { ref: '112:2', words: [1] },
    ],
  },
  {
    id: 'lam-allah-heavy',
    nameEn: 'Tafkhim of lam al-jalalah',
    nameAr: 'تفخيم لام الجلالة',
    vowelledNameAr: 'تَفْخِيمُ لَامِ الجَلَالَة',
    glossEn: 'Heavy lam of Allah',
    summary: {
      en: 'The lam in the name Allah is heavy after a fathah or dammah, or when you start on it.',
      ar: 'تُفخَّم لام لفظ الجلالة بعد الفتح والضم، وعند الابتداء به.',
    },
    clue: {
      en: 'How the name Allah is said after a fathah or a dammah',
      ar: 'تغليظ الصوت في اسم الله تعالى إذا سبقه فتح أو ضم',
    },
    ruleTextEn:
      'Lam is normally a light letter. In the name Allah it is heavy, filling the mouth, when the sound before it is a fathah or a dammah. It is also heavy when you start on the name, because you start with a fathah. The word Allahumma follows the same rule.',
    ruleTextAr:
      'اللام في أصلها حرف مرقق، لكنها تُفخَّم في لفظ الجلالة فيمتلئ بها الفم إذا سبقتها فتحة أو ضمة. وتُفخَّم كذلك إذا بدأنا بلفظ الجلالة، لأننا نبدأ بهمزة مفتوحة. والحكم نفسه في «اللهم».',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Rounding the lips, or making the hamzah before the lam heavy too.',
      ar: 'ضم الشفتين عند التفخيم، أو تفخيم الهمزة التي قبل اللام.',
    },
    examples: [
      { ref: '112:1', words: [2] },
      { ref: '110:1', words: [3] },
      { ref: '112:2', words: [0] },
    ],
  },
  {
    id: 'lam-allah-light',
    nameEn: 'Tarqiq of lam al-jalalah',
    nameAr: 'ترقيق لام الجلالة',
    vowelledNameAr: 'تَرْقِيقُ لَامِ الجَلَالَة',
    glossEn: 'Light lam of Allah',
    summary: {
      en: 'The lam in the name Allah is light when a kasrah comes before it.',
      ar: 'تُرقَّق لام لفظ الجلالة إذا سبقتها كسرة.',
    },
    clue: {
      en: 'How the name Allah is said after a kasrah',
      ar: 'تنحيف الصوت في اسم الله تعالى إذا سبقه كسر',
    },
    ruleTextEn:
      'When the sound before the name Allah is a kasrah, its lam is light, like any other lam. The kasrah may be on a letter joined to the name or at the end of the word before. A kasrah that is only added to join two words, as after tanween, counts too.',
    ruleTextAr:
      'إذا سبقت لفظَ الجلالة كسرةٌ نطقنا لامه رقيقة كسائر اللامات، سواء أكانت الكسرة في حرف متصل به أم في آخر الكلمة التي قبله. وتُرقَّق كذلك بعد الكسرة العارضة التي نأتي بها للوصل، كالتي تأتي بعد التنوين.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Making the lam heavy everywhere, without looking at the vowel before it.',
      ar: 'تفخيم اللام في كل موضع من غير نظر إلى الحركة التي قبلها.',
    },
    examples: [
      { ref: '1:2', words: [1] },
      { ref: '1:1', words: [1] },
      { ref: '110:2', words: [5] },
    ],
  },
  {
    id: 'ra-heavy',
    nameEn: 'Tafkhim of ra',
    nameAr: 'تفخيم الراء',
    vowelledNameAr: 'تَفْخِيمُ الرَّاء',
    glossEn: 'Heavy ra',
    summary: {
      en: 'Ra is heavy with a fathah or dammah, or with a sukoon after one of them.',
      ar: 'تُفخَّم الراء إذا كانت مفتوحة أو مضمومة، أو ساكنة بعد فتح أو ضم.',
    },
    clue: {
      en: 'How ر is said when it has a fathah or a dammah',
      ar: 'تغليظ صوت «ر» إذا كانت مفتوحة أو مضمومة',
    },
    ruleTextEn:
      'Ra is heavy when it has a fathah or dammah, or has a sukoon after one of them. Ra with a sukoon is also heavy after hamzat al-wasl, and when a heavy letter with a fathah follows it in the same word. If you stop on ra and the letter before it has a sukoon and is not ya, look one letter further back: a fathah or dammah makes it heavy.',
    ruleTextAr:
      'تُفخَّم الراء إذا كانت مفتوحة أو مضمومة، أو ساكنة بعد فتح أو ضم. وتُفخَّم الساكنة أيضًا بعد همزة الوصل، وإذا جاء بعدها في كلمتها حرف استعلاء مفتوح. وإذا وقفنا عليها وقبلها ساكن غير الياء نظرنا إلى ما قبله، فإن كان مفتوحًا أو مضمومًا فخّمناها.',
    letters: ['ر'],
    counts: [],
    commonMistake: {
      en: 'Rolling the tongue so that several ra sounds are heard.',
      ar: 'المبالغة في ارتعاد اللسان حتى تُسمع أكثر من راء.',
    },
    examples: [
      { ref: '105:3', words: [0] },
      { ref: '108:2', words: [1, 2] },
      { ref: '89:14', words: [2] },
    ],
  },
  {
    id: 'ra-light',
    nameEn: 'Tarqiq of ra',
    nameAr: 'ترقيق الراء',
    vowelledNameAr: 'تَرْقِيقُ الرَّاء',
    glossEn: 'Light ra',
    summary: {
      en: 'Ra is light with a kasrah, or with a sukoon after an original kasrah or ya sakinah.',
      ar: 'تُرقَّق الراء المكسورة، والساكنة بعد كسر أصلي أو ياء ساكنة.',
    },
    clue: {
      en: 'How ر is said when it has a kasrah',
      ar: 'تنحيف صوت «ر» إذا كانت مكسورة',
    },
    ruleTextEn:
      'Ra is light when it has a kasrah. Ra with a sukoon is light after an original kasrah in the same word, as long as no heavy letter follows it in that word. When you stop on ra, it is light after ya sakinah, and after a light letter with a sukoon that follows a kasrah.',
    ruleTextAr:
      'تُرقَّق الراء إذا كانت مكسورة. وتُرقَّق الساكنة إذا سبقتها كسرة أصلية في كلمتها، ولم يأت بعدها في الكلمة حرف استعلاء. وإذا وقفنا عليها رقّقناها بعد الياء الساكنة، وبعد الحرف الساكن المرقق الذي قبله كسرة.',
    letters: ['ر'],
    counts: [],
    commonMistake: {
      en: 'Keeping a final ra light when stopping, although its kasrah is no longer said and a fathah comes before it.',
      ar: 'إبقاء الراء مرققة عند الوقف، مع أن كسرتها زالت وقبلها فتحة.',
    },
    examples: [
      { ref: '89:10', words: [0] },
      { ref: '101:1', words: [0] },
      { ref: '100:11', words: [4] },
    ],
  },
  {
    id: 'ra-either',
    nameEn: 'Jawaz al-wajhayn in ra',
    nameAr: 'جواز الوجهين في الراء',
    vowelledNameAr: 'جَوَازُ الوَجْهَيْنِ فِي الرَّاء',
    glossEn: 'Ra read both ways',
    summary: {
      en: 'In a few words, ra may be read either heavy or light, and both are correct.',
      ar: 'في كلمات قليلة يصح تفخيم الراء ويصح ترقيقها.',
    },
    clue: {
      en: 'The few places where ر is correct both heavy and light',
      ar: 'كلمات قليلة يصح فيها تفخيم «ر» وترقيقها',
    },
    ruleTextEn: `In a few words, ra has one reason to be heavy and another to be light, so both are accepted. In ${getSurahName(26, 'en')} 26:63, when you continue, ra sakinah follows a kasrah and comes before a heavy letter that is weakened by its own kasrah. In ${getSurahName(12, 'en')} 12:99 and ${getSurahName(34, 'en')} 34:12, when you stop, a heavy letter with a sukoon stands between the kasrah and the ra. Many teachers also allow both when you stop on a ra whose following ya was dropped, as in ${getSurahName(89, 'en')} 89:4 and ${getSurahName(54, 'en')} 54:16. Read the way your teacher taught you.`,
    ruleTextAr:
      'يجتمع في كلمات قليلة سبب لتفخيم الراء وسبب لترقيقها، فيصح الوجهان. ففي الآية ٦٣ من سورة الشعراء، عند الوصل، راء ساكنة قبلها كسرة وبعدها حرف استعلاء أضعفه الكسر. وفي الآية ٩٩ من سورة يوسف والآية ١٢ من سورة سبأ، عند الوقف، يفصل بين الكسرة والراء حرف استعلاء ساكن. وأجاز كثير من العلماء الوجهين عند الوقف على راء حُذفت الياء بعدها، كما في الآية ٤ من سورة الفجر والآية ١٦ من سورة القمر. فاقرأ بالوجه الذي علّمك إياه معلمك.',
    letters: ['ر'],
    counts: [],
    commonMistake: {
      en: 'Treating any ra as a free choice, or correcting someone who reads the other accepted way.',
      ar: 'التخيير في كل راء، أو تخطئة من يقرأ بالوجه الآخر الصحيح.',
    },
    examples: [
      { ref: '26:63', words: [10] },
      { ref: '12:99', words: [9] },
      { ref: '34:12', words: [9] },
    ],
  },
];
