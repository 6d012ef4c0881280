import { getSurahName } from '../../domain/quran/surahs';
import type { TopicData } from './topic';

export const MADD_TOPICS: readonly TopicData[] = [
  {
    id: 'madd-tabii',
    nameEn: "Madd tabi'i",
    nameAr: 'المد الطبيعي',
    vowelledNameAr: 'المَدُّ الطَّبِيعِيّ',
    glossEn: 'Natural madd',
    summary: {
      en: 'A madd letter with no hamzah beside it and no sukoon after it lasts two counts.',
      ar: 'يُمد حرف المد حركتين إذا لم يجاوره همز ولم يأت بعده سكون.',
    },
    clue: {
      en: 'The basic long vowel, with no hamzah beside it and no sukoon after it',
      ar: 'إطالة لا تقوم ذات الحرف إلا بها، ولا تتوقف على همز أو سكون',
    },
    ruleTextEn:
      'The three madd letters are alif after a fathah, waw sakinah after a dammah, and ya sakinah after a kasrah. When there is no hamzah before or after the madd letter, and no sukoon after it, hold it for two counts. A count is the time of one short vowel. It is also called madd asli, the original madd.',
    ruleTextAr:
      'أحرف المد ثلاثة: الألف بعد فتحة، والواو الساكنة بعد ضمة، والياء الساكنة بعد كسرة. فإذا لم يكن قبل حرف المد همزة، ولا بعده همزة أو سكون، مددناه حركتين. والحركة هي زمن النطق بحرف متحرك. ويسمى أيضًا المد الأصلي.',
    letters: ['ا', 'و', 'ي'],
    counts: [2],
    commonMistake: {
      en: 'Clipping it to a short vowel, or stretching it beyond two counts for the tune.',
      ar: 'خطف حرف المد حتى يصير حركة، أو الزيادة على حركتين من أجل النغم.',
    },
    examples: [
      { ref: '114:1', words: [1] },
      { ref: '111:5', words: [0, 1] },
    ],
  },
  {
    id: 'madd-badal',
    nameEn: 'Madd badal',
    nameAr: 'مد البدل',
    vowelledNameAr: 'مَدُّ البَدَل',
    glossEn: 'Substitute madd',
    summary: {
      en: 'When a hamzah comes before the madd letter, hold it for two counts.',
      ar: 'إذا تقدمت الهمزة على حرف المد مددناه حركتين.',
    },
    clue: {
      en: 'A long vowel that comes straight after a hamzah',
      ar: 'إطالة الصوت حركتين حين تتقدم الهمزة على الألف أو الواو أو الياء',
    },
    ruleTextEn:
      'When a hamzah comes before a madd letter in one word, and no hamzah or sukoon follows, Hafs holds the madd for two counts. It is called badal, meaning substitute, because the madd letter often stands in for a second hamzah. If a hamzah or sukoon does follow, the stronger madd applies instead.',
    ruleTextAr:
      'إذا تقدمت الهمزة على حرف المد في كلمة، ولم يأت بعده همز ولا سكون، مدّه حفص حركتين. وسُمّي بدلًا لأن حرف المد فيه مُبدل من همزة في الغالب. فإن جاء بعده همز أو سكون عملنا بالمد الأقوى.',
    letters: ['ا', 'و', 'ي'],
    counts: [2],
    commonMistake: {
      en: 'Stretching it to four counts just because there is a hamzah nearby.',
      ar: 'مدّه أربع حركات لمجرد وجود الهمزة بجانبه.',
    },
    examples: [
      { ref: '106:1', words: [0] },
      { ref: '103:3', words: [2] },
      { ref: '106:4', words: [4] },
    ],
  },
  {
    id: 'madd-iwad',
    nameEn: "Madd 'iwad",
    nameAr: 'مد العوض',
    vowelledNameAr: 'مَدُّ العِوَض',
    glossEn: 'Compensating madd',
    summary: {
      en: 'When you stop on tanween with fathah, say a two-count alif in its place.',
      ar: 'نقف على تنوين الفتح بألف نمدها حركتين.',
    },
    clue: {
      en: 'The alif that replaces tanween with fathah when you stop',
      ar: 'ألف تحل محل تنوين الفتح عند الوقف',
    },
    ruleTextEn:
      'When you stop on a word that ends in tanween with fathah, drop the noon sound and say an alif of two counts in its place. Ta marbutah (ة) is the exception: you stop on it with a ha sakinah and no madd. If you continue, the tanween is read as usual.',
    ruleTextAr:
      'إذا وقفنا على كلمة آخرها تنوين فتح حذفنا التنوين، وعوّضنا عنه بألف نمدها حركتين. وتُستثنى التاء المربوطة، فنقف عليها بهاء ساكنة بلا مد. أما في الوصل فيبقى التنوين ويأخذ حكمه.',
    letters: ['ا'],
    counts: [2],
    commonMistake: {
      en: 'Stretching the alif beyond two counts, or closing it with a hamzah.',
      ar: 'الزيادة على حركتين، أو ختم الألف بهمزة.',
    },
    examples: [
      { ref: '100:1', words: [1] },
      { ref: '78:6', words: [3] },
      { ref: '110:3', words: [6] },
    ],
  },
  {
    id: 'madd-silah-sughra',
    nameEn: 'Madd silah sughra',
    nameAr: 'مد الصلة الصغرى',
    vowelledNameAr: 'مَدُّ الصِّلَةِ الصُّغْرَى',
    glossEn: 'Lesser link',
    summary: {
      en: 'The pronoun ha between two vowelled letters lasts two counts if no hamzah follows.',
      ar: 'تُمد هاء الضمير حركتين إذا وقعت بين متحركين ولم يأت بعدها همز.',
    },
    clue: {
      en: 'The pronoun ha lengthened between two vowelled letters, with no hamzah after it',
      ar: 'إشباع حركة هاء الضمير بين متحركين، وليس بعدها همزة',
    },
    ruleTextEn:
      'The ha that means “him” or “his” is lengthened when the letters on both sides of it have vowels. Its dammah grows into a waw and its kasrah into a ya, shown in the mushaf by a small letter. If no hamzah follows, hold it for two counts. When you stop, the ha takes a sukoon and the madd goes. Hafs has a few exceptions, so follow the small letter.',
    ruleTextAr:
      'إذا وقعت هاء الضمير بين حرفين متحركين وصلنا ضمتها بواو وكسرتها بياء، وعلامة ذلك في المصحف واو أو ياء صغيرة. فإن لم يأت بعدها همزة مددناها حركتين. وإذا وقفنا سكنت الهاء وسقط المد. ولحفص مواضع قليلة مستثناة، فاتبع علامة المصحف.',
    letters: ['ه'],
    counts: [2],
    commonMistake: {
      en: 'Keeping the madd when stopping on the word, or skipping the small letter when continuing.',
      ar: 'إبقاء المد عند الوقف، أو إهمال الحرف الصغير عند الوصل.',
    },
    examples: [
      { ref: '100:4', words: [1] },
      { ref: '111:2', words: [3] },
      { ref: '84:15', words: [2, 4] },
    ],
  },
  {
    id: 'madd-muttasil',
    nameEn: 'Madd muttasil',
    nameAr: 'المد المتصل',
    vowelledNameAr: 'المَدُّ المُتَّصِل',
    glossEn: 'Joined madd',
    summary: {
      en: 'A madd letter followed by a hamzah in the same word lasts four or five counts.',
      ar: 'إذا جاءت الهمزة بعد حرف المد في كلمته مددناه أربع حركات أو خمسًا.',
    },
    clue: {
      en: 'A long vowel followed by a hamzah in the same word',
      ar: 'إطالة الصوت بسبب همزة تأتي بعده في الكلمة نفسها',
    },
    ruleTextEn:
      'When a hamzah follows a madd letter inside one word, hold the madd for four or five counts, by way of ash-Shatibiyyah. It is called muttasil, meaning joined, because both are in one word. It is also called wajib, meaning obligatory, because all the reciters make it longer than the natural madd.',
    ruleTextAr:
      'إذا جاءت الهمزة بعد حرف المد في كلمة واحدة مددناه أربع حركات أو خمسًا من طريق الشاطبية. وسُمّي متصلًا لاتصال حرف المد بالهمزة في الكلمة. وحكمه الوجوب، لأن القراء جميعًا يزيدونه على المد الطبيعي.',
    letters: ['ا', 'و', 'ي'],
    counts: [4, 5],
    commonMistake: {
      en: 'Shortening it to two counts, or changing its length from one word to the next.',
      ar: 'قصره على حركتين، أو تغيير مقداره من كلمة إلى أخرى.',
    },
    examples: [
      { ref: '110:1', words: [1] },
      { ref: '86:1', words: [0] },
      { ref: '93:8', words: [1] },
    ],
  },
  {
    id: 'madd-munfasil',
    nameEn: 'Madd munfasil',
    nameAr: 'المد المنفصل',
    vowelledNameAr: 'المَدُّ المُنْفَصِل',
    glossEn: 'Separated madd',
    summary: {
      en: 'A madd letter lasts four or five counts when the next word begins with a hamzah.',
      ar: 'يُمد حرف المد أربع حركات أو خمسًا إذا بدأت الكلمة التالية بهمزة.',
    },
    clue: {
      en: 'A word ends in a full alif, waw or ya that is stretched for the hamzah opening the next',
      ar: 'إطالة الألف أو الواو أو الياء المرسومة في آخر الكلمة لهمزة في أول التالية',
    },
    ruleTextEn:
      'When a word ends in a madd letter and the next word begins with a hamzah, hold the madd for four or five counts, by way of ash-Shatibiyyah. If you stop on the first word, it goes back to two counts. The “ya” of calling and the “ha” of drawing attention are words of their own, even when the mushaf joins them to the next word.',
    ruleTextAr:
      'إذا انتهت الكلمة بحرف مد، وبدأت الكلمة التالية بهمزة قطع، مددناه أربع حركات أو خمسًا من طريق الشاطبية. فإن وقفنا على الكلمة الأولى عاد حركتين. ومنه المد في «يا» النداء و«ها» التنبيه قبل الهمزة، لأن كلًّا منهما كلمة مستقلة وإن وُصلت في الرسم.',
    letters: ['ا', 'و', 'ي'],
    counts: [4, 5],
    commonMistake: {
      en: 'Keeping the long madd when stopping on the first word.',
      ar: 'إطالة المد عند الوقف على الكلمة الأولى.',
    },
    examples: [
      { ref: '108:1', words: [0, 1] },
      { ref: '109:2', words: [0, 1] },
      { ref: '109:1', words: [1] },
    ],
  },
  {
    id: 'madd-silah-kubra',
    nameEn: 'Madd silah kubra',
    nameAr: 'مد الصلة الكبرى',
    vowelledNameAr: 'مَدُّ الصِّلَةِ الكُبْرَى',
    glossEn: 'Greater link',
    summary: {
      en: 'The lengthened pronoun ha lasts four or five counts before a hamzah.',
      ar: 'تُمد صلة هاء الضمير أربع حركات أو خمسًا إذا جاءت بعدها همزة.',
    },
    clue: {
      en: 'The pronoun ha lengthened before a word that begins with a hamzah',
      ar: 'إشباع حركة هاء الضمير وإطالتها إذا جاءت بعدها همزة قطع',
    },
    ruleTextEn:
      'When the pronoun ha follows a vowelled letter and the next word begins with a hamzah, its small waw or ya is held like madd munfasil: four or five counts, by way of ash-Shatibiyyah. When you stop on the word, the ha takes a sukoon and the madd goes.',
    ruleTextAr:
      'إذا وقعت هاء الضمير بعد حرف متحرك، وبدأت الكلمة التالية بهمزة قطع، مددنا صلتها كما نمد المنفصل: أربع حركات أو خمسًا من طريق الشاطبية. وإذا وقفنا على الكلمة سكنت الهاء وسقط المد.',
    letters: ['ه'],
    counts: [4, 5],
    commonMistake: {
      en: 'Giving it a different length from the madd munfasil in the same reading.',
      ar: 'مدّها بمقدار يخالف مقدار المنفصل في القراءة الواحدة.',
    },
    examples: [
      { ref: '104:3', words: [2, 3] },
      { ref: '90:7', words: [3, 4] },
      { ref: '89:26', words: [2, 3] },
    ],
  },
  {
    id: 'madd-arid',
    nameEn: "Madd 'arid lis-sukoon",
    nameAr: 'المد العارض للسكون',
    vowelledNameAr: 'المَدُّ العَارِضُ لِلسُّكُون',
    glossEn: 'Stopping madd',
    summary: {
      en: 'A madd letter just before the letter you stop on lasts two, four or six counts.',
      ar: 'يُمد حرف المد حركتين أو أربعًا أو ستًّا إذا سكن ما بعده للوقف.',
    },
    clue: {
      en: 'A long vowel before a last letter that loses its vowel because you stop',
      ar: 'إطالة الألف أو الواو أو الياء المدية قبل حرف سكن لأجل الوقف',
    },
    ruleTextEn:
      "When you stop on a word, its last letter takes a sukoon. If a madd letter comes just before it, you may hold the madd for two, four or six counts. It is called 'arid, meaning temporary, because the sukoon is there only while you stop. Choose one length and keep to it.",
    ruleTextAr:
      'إذا وقفنا على كلمة سكّنّا آخرها، فإن كان قبله حرف مد جاز أن نمده حركتين أو أربعًا أو ستًّا. وسُمّي عارضًا لأن سكونه يعرض في الوقف ويزول في الوصل. فاختر مقدارًا واحدًا والتزم به في قراءتك.',
    letters: ['ا', 'و', 'ي'],
    counts: [2, 4, 6],
    commonMistake: {
      en: 'Changing the length from one ayah to the next in the same reading.',
      ar: 'تغيير مقداره من آية إلى أخرى في القراءة الواحدة.',
    },
    examples: [
      { ref: '1:5', words: [3] },
      { ref: '1:2', words: [3] },
      { ref: '107:5', words: [4] },
    ],
  },
  {
    id: 'madd-leen',
    nameEn: 'Madd leen',
    nameAr: 'مد اللين',
    vowelledNameAr: 'مَدُّ اللِّين',
    glossEn: 'Soft madd',
    summary: {
      en: 'Waw or ya sakinah after a fathah is lengthened when you stop on the next letter.',
      ar: 'تُمد الواو والياء الساكنتان بعد فتح إذا وقفنا على الحرف الذي يليهما.',
    },
    clue: {
      en: 'Waw or ya sakinah after a fathah, stretched just before the letter you stop on',
      ar: 'إطالة واو أو ياء ساكنة مفتوح ما قبلها عند الوقف على ما بعدها',
    },
    ruleTextEn:
      'Waw and ya are soft letters when they have a sukoon and follow a fathah, as in “aw” and “ay”. If you stop on the letter straight after one of them, you may hold it for two, four or six counts. If you continue, this madd goes.',
    ruleTextAr:
      'الواو والياء حرفا لين إذا سكنتا وانفتح ما قبلهما. فإذا وقفنا بالسكون على الحرف الذي بعدهما جاز مدهما حركتين أو أربعًا أو ستًّا. وإذا وصلنا سقط هذا المد.',
    letters: ['و', 'ي'],
    counts: [2, 4, 6],
    commonMistake: {
      en: 'Stretching the fathah instead of the waw or ya, or lengthening it while continuing.',
      ar: 'إطالة الفتحة بدل الواو أو الياء، أو المد في حال الوصل.',
    },
    examples: [
      { ref: '106:1', words: [1] },
      { ref: '106:3', words: [3] },
      { ref: '106:4', words: [6] },
    ],
  },
  {
    id: 'madd-lazim-kalimi',
    nameEn: 'Madd lazim kalimi',
    nameAr: 'المد اللازم الكلمي',
    vowelledNameAr: 'المَدُّ اللَّازِمُ الكَلِمِيّ',
    glossEn: 'Necessary madd in a word',
    summary: {
      en: 'A madd letter before a shaddah or a permanent sukoon in its word lasts six counts.',
      ar: 'يُمد حرف المد ست حركات إذا تلاه في كلمته حرف مشدد أو سكون أصلي.',
    },
    clue: {
      en: 'A long vowel before a shaddah or permanent sukoon in an ordinary word',
      ar: 'إطالة الصوت ست حركات قبل شدة أو سكون أصلي، في غير فواتح السور المقطعة',
    },
    ruleTextEn: `When a madd letter is followed in its word by a sukoon that stays whether you stop or continue, hold it for six counts. Usually that sukoon is the first half of a shaddah, and the madd is called muthaqqal, meaning heavy. With a plain sukoon it is mukhaffaf, meaning light, found only in ${getSurahName(10, 'en')} 10:51 and 10:91.`,
    ruleTextAr:
      'إذا جاء بعد حرف المد في كلمته سكون أصلي، يثبت في الوصل والوقف، مددناه ست حركات. فإن كان الحرف الذي بعده مشددًا فهو المثقل، وهو الأكثر. وإن كان ساكنًا غير مشدد فهو المخفف، ولم يرد إلا في الآيتين ٥١ و٩١ من سورة يونس.',
    letters: [],
    counts: [6],
    commonMistake: {
      en: 'Holding it for fewer than six counts, or losing the shaddah after it.',
      ar: 'إنقاصه عن ست حركات، أو إضاعة الشدة التي بعده.',
    },
    examples: [
      { ref: '69:3', words: [3] },
      { ref: '1:7', words: [8] },
      { ref: '10:91', words: [0] },
    ],
  },
  {
    id: 'madd-lazim-harfi',
    nameEn: 'Madd lazim harfi',
    nameAr: 'المد اللازم الحرفي',
    vowelledNameAr: 'المَدُّ اللَّازِمُ الحَرْفِيّ',
    glossEn: 'Necessary madd in a letter',
    summary: {
      en: 'Eight of the letters that open surahs are held for six counts: نقص عسلكم',
      ar: 'تُمد ثمانية من حروف فواتح السور ست حركات، يجمعها: نقص عسلكم.',
    },
    clue: {
      en: 'The six-count stretch in the name of a letter that opens a surah',
      ar: 'إطالة الصوت ست حركات في هجاء بعض فواتح السور',
    },
    ruleTextEn:
      "Some surahs open with letters that are read by name. Eight of those names, gathered in نقص عسلكم, have three letters and end in a sukoon, so the middle one is held for six counts. 'Ayn may be four or six. The madd is muthaqqal when the end of the name merges into the next, and otherwise mukhaffaf. The letters of حي طهر take two counts, and alif has no madd.",
    ruleTextAr:
      'تبدأ بعض السور بحروف تُقرأ بأسمائها. وثمانية منها، يجمعها قولك «نقص عسلكم»، هجاؤها ثلاثة أحرف آخرها ساكن، فنمد أوسطها ست حركات، ويجوز في العين أربع أو ست. فإن أُدغم آخر الحرف فيما بعده فهو مثقل، وإلا فهو مخفف. أما أحرف «حي طهر» فتُمد حركتين، والألف لا مد فيها.',
    letters: ['ن', 'ق', 'ص', 'ع', 'س', 'ل', 'ك', 'م'],
    counts: [6],
    commonMistake: {
      en: 'Giving every opening letter the same length.',
      ar: 'مد حروف الفواتح كلها بمقدار واحد.',
    },
    examples: [
      { ref: '50:1', words: [0] },
      { ref: '2:1', words: [0] },
      { ref: '68:1', words: [0] },
    ],
  },
];
