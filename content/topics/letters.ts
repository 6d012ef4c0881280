import type { TopicData } from './topic';

export const LETTER_TOPICS: readonly TopicData[] = [
  {
    id: 'makharij',
    nameEn: 'Makharij',
    nameAr: 'مخارج الحروف',
    vowelledNameAr: 'مَخَارِجُ الحُرُوف',
    glossEn: 'Articulation points',
    summary: {
      en: 'Every letter comes from its own place in the throat, tongue, lips or open mouth.',
      ar: 'لكل حرف موضع يخرج منه فيتميز به عن غيره، كالحلق واللسان والشفتين.',
    },
    clue: {
      en: 'The places where the sounds of the letters are made',
      ar: 'المواضع التي تتكوّن فيها الأصوات عند النطق، كالحلق واللسان',
    },
    ruleTextEn:
      'A makhraj is the place where a letter is made. There are five regions. The jawf, the open space of the throat and mouth, gives the three madd letters. The throat gives six letters, the tongue eighteen and the lips four. The khayshum, the nasal passage, gives the ghunnah. To find a makhraj, put a sukoon on the letter, say a hamzah before it, and notice where the sound ends.',
    ruleTextAr:
      'المخرج هو المكان الذي يخرج منه الحرف. والمخارج العامة خمسة: الجوف، وهو فراغ الحلق والفم، وتخرج منه حروف المد الثلاثة؛ والحلق وله ستة أحرف؛ واللسان وله ثمانية عشر حرفًا؛ والشفتان ولهما أربعة أحرف؛ والخيشوم وتخرج منه الغنة. وإذا أردت أن تعرف مخرج حرف فسكّنه وانطق قبله همزة، فحيث انتهى الصوت فذلك مخرجه.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Swapping letters that are made close together, such as ه for ح or ك for ق. This can change the meaning.',
      ar: 'إبدال الحرف بحرف قريب منه، كنطق الحاء هاءً أو القاف كافًا، وقد يتغير بذلك المعنى.',
    },
    examples: [
      { ref: '1:2', words: [0] },
      { ref: '113:1', words: [0, 1] },
    ],
  },
  {
    id: 'sifat',
    nameEn: 'Sifat',
    nameAr: 'صفات الحروف',
    vowelledNameAr: 'صِفَاتُ الحُرُوف',
    glossEn: 'Letter qualities',
    summary: {
      en: 'Qualities such as whispering and whistling give each letter its own sound.',
      ar: 'لكل حرف صفات تميّز صوته، كالهمس والجهر والصفير.',
    },
    clue: {
      en: 'The traits, such as whispering or whistling, that tell letters of one place apart',
      ar: 'كيفيات تصاحب النطق وتميّز صوتًا من صوت، كالهمس والجهر',
    },
    ruleTextEn:
      "A sifah is the way a letter sounds as it leaves its makhraj. Some qualities have an opposite: hams (the breath flows) and jahr; shiddah (the sound stops) and rakhawah, with tawassut between them; isti'la (the back of the tongue rises) and istifal; itbaq (the tongue presses towards the palate) and infitah. Others have no opposite, such as safir (whistling), qalqalah, leen, inhiraf, takrir, tafashshi and istitalah.",
    ruleTextAr:
      'الصفة هي الهيئة التي يكون عليها الحرف عند خروجه من مخرجه. فمن الصفات ما له ضد: الهمس وضده الجهر، والشدة وضدها الرخاوة وبينهما التوسط، والاستعلاء وضده الاستفال، والإطباق وضده الانفتاح. ومنها ما لا ضد له، كالصفير والقلقلة واللين والانحراف والتكرير والتفشي والاستطالة.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Losing the quality that separates two letters of one makhraj, so that ص sounds like س.',
      ar: 'إهمال الصفة التي تفرّق بين حرفين من مخرج واحد، فتصير الصاد سينًا والطاء تاءً.',
    },
    examples: [
      { ref: '1:6', words: [1] },
      { ref: '114:4', words: [1, 2] },
    ],
  },
  {
    id: 'heavy-letters',
    nameEn: "Huruf al-isti'la",
    nameAr: 'حروف الاستعلاء',
    vowelledNameAr: 'حُرُوفُ الاسْتِعْلَاء',
    glossEn: 'Heavy letters',
    summary: {
      en: 'Seven letters always have a full, heavy sound: خ ص ض غ ط ق ظ',
      ar: 'سبعة أحرف تُفخَّم دائمًا، يجمعها قولك: خُصَّ ضَغْطٍ قِظْ.',
    },
    clue: {
      en: 'The seven letters that are always heavy, because the back of the tongue rises',
      ar: 'سبعة أحرف يرتفع معها أقصى اللسان فتُفخَّم دائمًا',
    },
    ruleTextEn:
      'The back of the tongue rises for seven letters, gathered in the phrase خص ضغط قظ, so their sound fills the mouth. This heaviness is called tafkhim. They are heavy with every vowel: heaviest with a fathah followed by alif, and least heavy with a kasrah. The strongest are the four letters of itbaq: ص ض ط ظ',
    ruleTextAr:
      'يرتفع أقصى اللسان عند النطق بسبعة أحرف مجموعة في قولك «خص ضغط قظ»، فيمتلئ الفم بصداها، وهذا هو التفخيم. وهي مفخمة مع كل حركة، وأقوى ما يكون تفخيمها إذا فُتحت وبعدها ألف، وأضعف ما يكون إذا كُسرت. وأقواها أحرف الإطباق الأربعة: الصاد والضاد والطاء والظاء.',
    letters: ['خ', 'ص', 'ض', 'غ', 'ط', 'ق', 'ظ'],
    counts: [],
    commonMistake: {
      en: 'Rounding the lips to make the letter heavy, or letting its heaviness spread to a light letter beside it.',
      ar: 'ضم الشفتين لتفخيم الحرف، أو تفخيم الحرف المرقق المجاور له.',
    },
    examples: [
      { ref: '113:2', words: [3] },
      { ref: '103:1', words: [0] },
      { ref: '113:3', words: [2, 4] },
    ],
  },
  {
    id: 'qalqalah',
    nameEn: 'Qalqalah',
    nameAr: 'القلقلة',
    vowelledNameAr: 'القَلْقَلَة',
    glossEn: 'Echo',
    summary: {
      en: 'Five letters are given a light echo when they carry a sukoon: ق ط ب ج د',
      ar: 'نبرة قوية تُسمع عند النطق بخمسة أحرف إذا سكنت: ق ط ب ج د',
    },
    clue: {
      en: 'The bounce heard in five letters when they have no vowel',
      ar: 'اضطراب الصوت عند النطق بالحرف الساكن حتى تُسمع له نبرة قوية',
    },
    ruleTextEn:
      'When one of the letters of قطب جد has a sukoon, release it quickly so that it bounces, without adding a vowel. The sukoon may be written, or may come from stopping on the letter. The echo is lighter in the middle of your reading and clearer when you stop. A letter that is merged into the next one has no echo.',
    ruleTextAr:
      'إذا سكن حرف من أحرف «قطب جد» اهتزّ في مخرجه فسُمعت له نبرة قوية، من غير أن نزيد عليه حركة. وقد يكون سكونه أصليًّا، وقد يكون بسبب الوقف. والقلقلة أخف في وسط القراءة وأوضح عند الوقف. أما الحرف المدغم فيما بعده فلا يُقلقل.',
    letters: ['ق', 'ط', 'ب', 'ج', 'د'],
    counts: [],
    commonMistake: {
      en: 'Turning the echo into a full vowel, or ending it with a hamzah.',
      ar: 'المبالغة في النبرة حتى تصير حركة كاملة، أو ختمها بهمزة.',
    },
    examples: [
      { ref: '112:3', words: [1, 3] },
      { ref: '113:1', words: [3] },
      { ref: '111:1', words: [4] },
    ],
  },
];
