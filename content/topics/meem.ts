import type { TopicData } from './topic';

export const MEEM_TOPICS: readonly TopicData[] = [
  {
    id: 'ghunnah',
    nameEn: 'Ghunnah',
    nameAr: 'النون والميم المشددتان',
    vowelledNameAr: 'النُّونُ وَالمِيمُ المُشَدَّدَتَان',
    glossEn: 'Doubled noon and meem',
    summary: {
      en: 'A noon or meem with a shaddah is held in the nose for two counts.',
      ar: 'تُغَنّ النون والميم المشددتان بمقدار حركتين، في الوصل والوقف.',
    },
    clue: {
      en: 'The two-count nasal sound of a noon or meem that has a shaddah',
      ar: 'حرفان تجب فيهما أكمل غنة كلما جاء أحدهما مضعَّفًا',
    },
    ruleTextEn:
      'Ghunnah is a sound that comes from the nasal passage. Whenever ن or م has a shaddah, hold its ghunnah for two counts, in the middle of a word or at its end, whether you continue or stop. To test it, pinch your nose: a true ghunnah is cut off.',
    ruleTextAr:
      'الغنة صوت يخرج من الخيشوم. وكلما جاءت النون أو الميم مشددة وجب أن نغنّها بمقدار حركتين، في وسط الكلمة وفي آخرها، وصلًا ووقفًا، ويسمى كل منهما حرف غنة مشددًا. جرّب أن تمسك أنفك وأنت تغنّ، فستجد أن الصوت ينقطع.',
    letters: ['ن', 'م'],
    counts: [2],
    commonMistake: {
      en: 'Cutting the ghunnah short, especially when stopping on the word.',
      ar: 'إنقاص الغنة عن حركتين، ولا سيما عند الوقف على الكلمة.',
    },
    examples: [
      { ref: '114:1', words: [3] },
      { ref: '78:1', words: [0] },
      { ref: '102:4', words: [0] },
    ],
  },
  {
    id: 'ikhfa-shafawi',
    nameEn: 'Ikhfa shafawi',
    nameAr: 'الإخفاء الشفوي',
    vowelledNameAr: 'الإِخْفَاءُ الشَّفَوِيّ',
    glossEn: 'Hidden meem',
    summary: {
      en: 'Before ب, meem sakinah is hidden at the lips with a ghunnah.',
      ar: 'تُخفى الميم الساكنة مع الغنة إذا جاءت بعدها الباء.',
    },
    clue: {
      en: 'Meem sakinah is hidden with a nasal sound before ba',
      ar: 'ستر الميم الساكنة مع الغنة إذا وقعت قبل الباء',
    },
    ruleTextEn:
      'When a word ends in meem sakinah and the next word begins with ب, hide the meem gently and hold a ghunnah for two counts before you say the ba. It is called shafawi, meaning of the lips, because both letters are made there.',
    ruleTextAr:
      'إذا انتهت الكلمة بميم ساكنة، وبدأت الكلمة التالية بالباء، أخفينا الميم برفق مع غنة مقدارها حركتان، ثم نطقنا الباء. وسُمّي شفويًّا لأن الميم والباء تخرجان من الشفتين.',
    letters: ['ب'],
    counts: [2],
    commonMistake: {
      en: 'Going straight to the ba with no ghunnah, or pressing the lips together hard.',
      ar: 'الانتقال إلى الباء بلا غنة، أو الضغط على الشفتين بقوة.',
    },
    examples: [
      { ref: '105:4', words: [0, 1] },
      { ref: '100:11', words: [1, 2] },
      { ref: '96:14', words: [1, 2] },
    ],
  },
  {
    id: 'idgham-shafawi',
    nameEn: 'Idgham shafawi',
    nameAr: 'الإدغام الشفوي',
    vowelledNameAr: 'الإِدْغَامُ الشَّفَوِيّ',
    glossEn: 'Merged meem',
    summary: {
      en: 'Meem sakinah merges into a following meem, with a two-count ghunnah.',
      ar: 'تُدغم الميم الساكنة في الميم التي بعدها مع غنة مقدارها حركتان.',
    },
    clue: {
      en: 'Meem sakinah merges into another meem with a nasal sound',
      ar: 'إدخال الميم الساكنة في ميم متحركة بعدها مع الغنة',
    },
    ruleTextEn:
      'When meem sakinah is followed by a meem with a vowel, the two become one doubled meem, held with a ghunnah for two counts. Because the two letters are the same, it is also called idgham mithlayn saghir.',
    ruleTextAr:
      'إذا جاءت بعد الميم الساكنة ميم متحركة صارتا ميمًا واحدة مشددة، نغنّها بمقدار حركتين. ويسمى أيضًا إدغام مثلين صغيرًا، لأن الحرفين متماثلان وأولهما ساكن.',
    letters: ['م'],
    counts: [2],
    commonMistake: {
      en: 'Saying two separate meems, or merging them without holding the ghunnah.',
      ar: 'نطق الميمين منفصلتين، أو إدغامهما من غير إتمام الغنة.',
    },
    examples: [
      { ref: '104:8', words: [1, 2] },
      { ref: '106:4', words: [1, 2] },
      { ref: '83:4', words: [3, 4] },
    ],
  },
  {
    id: 'izhar-shafawi',
    nameEn: 'Izhar shafawi',
    nameAr: 'الإظهار الشفوي',
    vowelledNameAr: 'الإِظْهَارُ الشَّفَوِيّ',
    glossEn: 'Clear meem',
    summary: {
      en: 'Meem sakinah is said clearly before every letter except ب and م.',
      ar: 'تُنطق الميم الساكنة واضحة قبل جميع الحروف إلا الباء والميم.',
    },
    clue: {
      en: 'Meem sakinah said clearly before any letter but ba and meem',
      ar: 'نطق الميم الساكنة بوضوح قبل ستة وعشرين حرفًا',
    },
    ruleTextEn:
      'Before the twenty-six letters other than ب and م, close the lips on meem sakinah and move on without holding a ghunnah. It happens inside one word and between two words. Take special care before و and ف, which are also made at the lips.',
    ruleTextAr:
      'إذا جاء بعد الميم الساكنة أي حرف غير الباء والميم أطبقنا الشفتين ونطقناها واضحة من غير أن نطيل غنتها. وحروفه ستة وعشرون، ويكون في كلمة واحدة وبين كلمتين. ونعتني به أكثر عند الواو والفاء، لأنهما من أحرف الشفتين أيضًا.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Hiding the meem before و or ف because they are made so close to it.',
      ar: 'إخفاء الميم عند الواو أو الفاء لقربهما منها.',
    },
    examples: [
      { ref: '94:1', words: [0, 1] },
      { ref: '1:2', words: [0] },
      { ref: '105:2', words: [2, 3] },
    ],
  },
];
