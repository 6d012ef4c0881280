import { getSurahName } from '../../domain/quran/surahs';
import type { TopicData } from './topic';

export const NOON_TOPICS: readonly TopicData[] = [
  {
    id: 'izhar-halqi',
    nameEn: 'Izhar halqi',
    nameAr: 'الإظهار الحلقي',
    vowelledNameAr: 'الإِظْهَارُ الحَلْقِيّ',
    glossEn: 'Clear noon',
    summary: {
      en: 'Noon sakinah and tanween stay clear before the throat letters: ء ه ع ح غ خ',
      ar: 'تُنطق النون الساكنة والتنوين بوضوح قبل أحرف الحلق: ء ه ع ح غ خ',
    },
    clue: {
      en: 'Noon sakinah or tanween said clearly before a throat letter',
      ar: 'نطق النون الساكنة أو التنوين بوضوح قبل ستة أحرف، منها الهمزة والعين',
    },
    ruleTextEn:
      'When noon sakinah or tanween comes before one of the six throat letters, say the noon clearly and move straight on, without holding a ghunnah. The throat is far from the place of the noon, so the two sounds stay apart. This happens inside one word and between two words.',
    ruleTextAr:
      'إذا جاء بعد النون الساكنة أو التنوين حرف من أحرف الحلق الستة، وهي الهمزة والهاء والعين والحاء والغين والخاء، نطقنا النون واضحة من غير أن نطيل غنتها. وسبب ذلك أن مخرج النون بعيد عن الحلق. ويكون في كلمة واحدة وبين كلمتين.',
    letters: ['ء', 'ه', 'ع', 'ح', 'غ', 'خ'],
    counts: [],
    commonMistake: {
      en: 'Holding the noon in the nose, or pausing between it and the throat letter.',
      ar: 'إطالة غنة النون، أو السكت بينها وبين حرف الحلق.',
    },
    examples: [
      { ref: '108:2', words: [2] },
      { ref: '101:11', words: [0, 1] },
      { ref: '1:7', words: [2] },
    ],
  },
  {
    id: 'idgham-ghunnah',
    nameEn: 'Idgham with ghunnah',
    nameAr: 'الإدغام بغنة',
    vowelledNameAr: 'الإِدْغَامُ بِغُنَّة',
    glossEn: 'Nasal merging',
    summary: {
      en: 'Noon sakinah and tanween merge with a nasal sound into: ي ن م و',
      ar: 'تُدغم النون الساكنة والتنوين مع بقاء الغنة في أحرف «ينمو».',
    },
    clue: {
      en: 'Noon sakinah or tanween merges into the next word and keeps its nasal sound',
      ar: 'إدخال النون الساكنة أو التنوين في أحد أحرف «ينمو» مع صوت من الأنف',
    },
    ruleTextEn:
      'When a word ends in noon sakinah or tanween and the next word begins with a letter of ينمو, the noon merges into that letter, and you hold a ghunnah for two counts. It happens only between two words, and only when you join them.',
    ruleTextAr:
      'إذا انتهت الكلمة بنون ساكنة أو تنوين، وبدأت الكلمة التالية بحرف من أحرف «ينمو»، أدخلنا النون في ذلك الحرف مع غنة مقدارها حركتان. ولا يكون هذا إلا بين كلمتين، وفي حال الوصل.',
    letters: ['ي', 'ن', 'م', 'و'],
    counts: [2],
    commonMistake: {
      en: 'Dropping the ghunnah before ي or و, or letting the tongue sound the noon first.',
      ar: 'ترك الغنة عند الياء والواو، أو نطق النون قبلهما.',
    },
    examples: [
      { ref: '88:2', words: [0, 1] },
      { ref: '99:7', words: [0, 1] },
      { ref: '111:5', words: [2, 3, 4] },
    ],
  },
  {
    id: 'idgham-no-ghunnah',
    nameEn: 'Idgham without ghunnah',
    nameAr: 'الإدغام بغير غنة',
    vowelledNameAr: 'الإِدْغَامُ بِغَيْرِ غُنَّة',
    glossEn: 'Plain merging',
    summary: {
      en: 'Noon sakinah and tanween merge fully, with no nasal sound, into: ل ر',
      ar: 'تُدغم النون الساكنة والتنوين في اللام والراء إدغامًا كاملًا بلا غنة.',
    },
    clue: {
      en: 'Noon sakinah or tanween disappears into the next word, leaving no nasal sound',
      ar: 'إدخال النون الساكنة أو التنوين في اللام أو الراء حتى لا يبقى لهما أثر',
    },
    ruleTextEn: `When a word ends in noon sakinah or tanween and the next word begins with ل or ر, the noon disappears completely. Go straight to the lam or ra and double it, with no nasal sound. The one exception is in ${getSurahName(75, 'en')} 75:27, where a saktah keeps the noon clear.`,
    ruleTextAr:
      'إذا انتهت الكلمة بنون ساكنة أو تنوين، وبدأت الكلمة التالية بلام أو راء، ذهبت النون كلها، ونطقنا اللام أو الراء مشددة بلا غنة. ويُستثنى موضع واحد في الآية ٢٧ من سورة القيامة، تظهر فيه النون بسبب السكت.',
    letters: ['ل', 'ر'],
    counts: [],
    commonMistake: {
      en: 'Leaving a trace of nasal sound on the lam or ra.',
      ar: 'إبقاء شيء من الغنة عند نطق اللام أو الراء.',
    },
    examples: [
      { ref: '104:1', words: [0, 1] },
      { ref: '112:4', words: [1, 2] },
      { ref: '101:7', words: [2, 3] },
    ],
  },
  {
    id: 'izhar-mutlaq',
    nameEn: 'Izhar mutlaq',
    nameAr: 'الإظهار المطلق',
    vowelledNameAr: 'الإِظْهَارُ المُطْلَق',
    glossEn: 'Clear within a word',
    summary: {
      en: 'Noon sakinah stays clear when و or ي follows it inside the same word.',
      ar: 'تظهر النون الساكنة إذا جاء بعدها واو أو ياء في الكلمة نفسها.',
    },
    clue: {
      en: 'Noon sakinah said clearly before waw or ya inside one word',
      ar: 'نطق النون الساكنة بوضوح قبل الواو أو الياء في كلمة واحدة',
    },
    ruleTextEn: `Noon sakinah merges into و and ي only across two words. Inside one word it is said clearly, because merging would make the word sound like a different one. This happens in just four words of the Qur'an, shown in the examples. It is called mutlaq, meaning unrestricted, because it is named after neither the throat nor the lips. Hafs also keeps the noon clear at the openings of ${getSurahName(36, 'en')} and ${getSurahName(68, 'en')}.`,
    ruleTextAr:
      'لا تُدغم النون الساكنة في الواو والياء إلا بين كلمتين، فإذا اجتمعت مع إحداهما في كلمة واحدة أظهرناها، حتى لا تشتبه الكلمة بغيرها. وقد وقع ذلك في أربع كلمات من القرآن تراها في الأمثلة. وسُمّي مطلقًا لأنه لا يُنسب إلى الحلق ولا إلى الشفتين. ويُلحق به إظهار النون لحفص في أول سورتي يس والقلم.',
    letters: ['و', 'ي'],
    counts: [],
    commonMistake: {
      en: 'Merging the noon out of habit, as if the two letters were in separate words.',
      ar: 'إدغام النون بحكم العادة، كأن الحرفين في كلمتين.',
    },
    examples: [
      { ref: '87:16', words: [3] },
      { ref: '61:4', words: [9] },
      { ref: '13:4', words: [9, 11] },
      { ref: '6:99', words: [22] },
    ],
  },
  {
    id: 'iqlab',
    nameEn: 'Iqlab',
    nameAr: 'الإقلاب',
    vowelledNameAr: 'الإِقْلَاب',
    glossEn: 'Conversion',
    summary: {
      en: 'Before ب, noon sakinah and tanween become a hidden meem with ghunnah.',
      ar: 'تُقلب النون الساكنة والتنوين قبل الباء ميمًا مخفاة مع الغنة.',
    },
    clue: {
      en: 'Noon sakinah or tanween turns into a hidden meem',
      ar: 'تحويل النون الساكنة أو التنوين إلى ميم مخفاة قبل الباء',
    },
    ruleTextEn:
      'When noon sakinah or tanween comes before ب, change the noon into a meem, hide that meem gently at the lips, and hold a ghunnah for two counts. It happens inside one word and between two words. The mushaf shows it with a small meem.',
    ruleTextAr:
      'إذا جاءت الباء بعد النون الساكنة أو التنوين قلبنا النون ميمًا، وأخفينا هذه الميم مع غنة مقدارها حركتان. ويكون ذلك في كلمة واحدة وبين كلمتين، وعلامته في المصحف ميم صغيرة.',
    letters: ['ب'],
    counts: [2],
    commonMistake: {
      en: 'Pressing the lips together hard, or hurrying past the ghunnah.',
      ar: 'الضغط على الشفتين بقوة، أو الإسراع وترك الغنة.',
    },
    examples: [
      { ref: '104:4', words: [1] },
      { ref: '80:16', words: [0, 1] },
      { ref: '92:8', words: [1, 2] },
    ],
  },
  {
    id: 'ikhfa-haqiqi',
    nameEn: 'Ikhfa haqiqi',
    nameAr: 'الإخفاء الحقيقي',
    vowelledNameAr: 'الإِخْفَاءُ الحَقِيقِيّ',
    glossEn: 'Hidden noon',
    summary: {
      en: 'Noon sakinah and tanween are hidden, with ghunnah, before fifteen letters.',
      ar: 'تُخفى النون الساكنة والتنوين مع الغنة عند خمسة عشر حرفًا.',
    },
    clue: {
      en: 'Noon sakinah or tanween is hidden, halfway between clear and merged',
      ar: 'نطق النون الساكنة أو التنوين بحالة بين الإظهار والإدغام عند خمسة عشر حرفًا',
    },
    ruleTextEn:
      'Fifteen letters are left after those of izhar, idgham and iqlab. Before them, noon sakinah and tanween are neither clear nor merged. Keep the tongue off the place of the noon, get ready for the next letter, and hold a ghunnah for two counts. The ghunnah is heavy before a heavy letter and light before a light one.',
    ruleTextAr:
      'يبقى بعد أحرف الإظهار والإدغام والإقلاب خمسة عشر حرفًا، ننطق النون الساكنة والتنوين قبلها بحالة بين الإظهار والإدغام، بلا تشديد. فلا نلصق اللسان بمخرج النون، بل نتهيأ للحرف التالي مع غنة مقدارها حركتان. وتُفخَّم الغنة قبل الحرف المفخم، وتُرقَّق قبل المرقق.',
    letters: ['ت', 'ث', 'ج', 'د', 'ذ', 'ز', 'س', 'ش', 'ص', 'ض', 'ط', 'ظ', 'ف', 'ق', 'ك'],
    counts: [2],
    commonMistake: {
      en: 'Pressing the tongue on the place of the noon, or stretching the vowel before it into a madd.',
      ar: 'إلصاق اللسان بمخرج النون فتظهر، أو إطالة الحركة التي قبلها حتى تصير حرف مد.',
    },
    examples: [
      { ref: '113:2', words: [0, 1] },
      { ref: '96:2', words: [1] },
      { ref: '111:3', words: [1, 2] },
    ],
  },
];
