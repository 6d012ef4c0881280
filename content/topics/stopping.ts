import { getSurahName } from '../../domain/quran/surahs';
import type { TopicData } from './topic';

export const STOPPING_TOPICS: readonly TopicData[] = [
  {
    id: 'hamzat-wasl',
    nameEn: 'Hamzat al-wasl',
    nameAr: 'همزة الوصل',
    vowelledNameAr: 'هَمْزَةُ الوَصْل',
    glossEn: 'Connecting hamzah',
    summary: {
      en: 'This hamzah is said when you start on its word and dropped when you join to it.',
      ar: 'همزة ننطقها إذا بدأنا بكلمتها، وتسقط إذا وصلناها بما قبلها.',
    },
    clue: {
      en: 'An opening sound that is said when you start on a word and skipped when you join to it',
      ar: 'ما يُنطق في أول الكلمة عند الابتداء، ويسقط في أثناء الكلام',
    },
    ruleTextEn:
      'Arabic does not start on a sukoon, so this hamzah helps you begin, and is dropped when you join from the word before. The mushaf writes it as an alif with a small sad. Start with a fathah in “al”, and with a kasrah in other nouns. In a verb, start with a dammah if the third letter has an original dammah, and otherwise with a kasrah.',
    ruleTextAr:
      'العرب لا تبدأ بساكن، فنأتي بهمزة الوصل لنبدأ بها، ونسقطها إذا وصلنا الكلمة بما قبلها. وعلامتها في المصحف صاد صغيرة فوق الألف. نبدأ بها مفتوحة في «ال»، ومكسورة في سائر الأسماء. وفي الفعل نضمها إذا كان ثالثه مضمومًا ضمًّا أصليًّا، ونكسرها في غير ذلك.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Pronouncing it in the middle of a phrase, or starting it with the wrong vowel.',
      ar: 'نطقها في وسط الكلام، أو الابتداء بها بحركة غير صحيحة.',
    },
    examples: [
      { ref: '1:6', words: [0] },
      { ref: '96:1', words: [0] },
      { ref: '1:2', words: [0, 3] },
    ],
  },
  {
    id: 'waqf-signs',
    nameEn: 'Waqf signs',
    nameAr: 'علامات الوقف',
    vowelledNameAr: 'عَلَامَاتُ الوَقْف',
    glossEn: 'Pause marks',
    summary: {
      en: 'Small signs above the line show where to stop and where to keep going.',
      ar: 'رموز صغيرة في المصحف تدلّك أين تقف وأين تصل.',
    },
    clue: {
      en: 'The small marks that tell you whether to take a breath or keep reading',
      ar: 'رموز في المصحف ترشد القارئ إلى مواضع قطع القراءة للتنفس ومواضع وصلها',
    },
    ruleTextEn:
      'Pause marks protect the meaning. The sign م means you must stop. The sign قلى means stopping is better. The sign ج means stopping and continuing are equal. The sign صلى means continuing is better. The sign لا means do not stop here and start from the next word. Where you see two sets of three dots, you may stop at one of them, but not at both.',
    ruleTextAr:
      'وُضعت علامات الوقف لتحفظ المعنى. فعلامة «م» للوقف اللازم، و«قلى» لجواز الوصل والوقفُ أولى، و«ج» لجواز الأمرين على السواء، و«صلى» لجواز الوقف والوصلُ أولى، و«لا» للنهي عن الوقف والابتداء بما بعده. وإذا رأيت ثلاث نقاط في موضعين متجاورين ووقفت على أحدهما فلا تقف على الآخر.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Stopping wherever the breath runs out and carrying on without going back to complete the meaning.',
      ar: 'الوقف حيث ينقطع النفس، ثم المتابعة من غير رجوع إلى ما يتم به المعنى.',
    },
    examples: [
      { ref: '36:76', words: [2] },
      { ref: '16:17', words: [4] },
      { ref: '6:36', words: [3] },
      { ref: '2:2', words: [3, 4] },
    ],
  },
  {
    id: 'saktah',
    nameEn: 'Saktah',
    nameAr: 'السكت',
    vowelledNameAr: 'السَّكْت',
    glossEn: 'Breathless pause',
    summary: {
      en: 'In four places, stop your voice for a moment without taking a breath.',
      ar: 'قطع الصوت لحظة يسيرة من غير تنفس، وهو لحفص في أربعة مواضع.',
    },
    clue: {
      en: 'A short break in the voice without taking a breath',
      ar: 'قطع الصوت زمنًا يسيرًا من غير تنفس، بنية متابعة القراءة',
    },
    ruleTextEn: `A saktah is a short break in the voice, with no breath, before you read on. By way of ash-Shatibiyyah, Hafs makes it in four places when continuing: ${getSurahName(18, 'en')} 18:1, ${getSurahName(36, 'en')} 36:52, ${getSurahName(75, 'en')} 75:27 and ${getSurahName(83, 'en')} 83:14. A small seen marks it. It keeps the two words apart, so nothing merges or is hidden across it.`,
    ruleTextAr:
      'السكت أن تقطع صوتك لحظة يسيرة من غير أن تتنفس، ثم تتابع القراءة. ويجب لحفص من طريق الشاطبية عند الوصل في أربعة مواضع: في الآية الأولى من الكهف، والآية ٥٢ من يس، والآية ٢٧ من القيامة، والآية ١٤ من المطففين. وعلامته سين صغيرة. وهو يفصل بين الكلمتين، فلا إدغام معه ولا إخفاء.',
    letters: [],
    counts: [],
    commonMistake: {
      en: 'Taking a breath during the pause, or making it as long as a full stop.',
      ar: 'التنفس في أثناء السكت، أو إطالته حتى يصير كالوقف.',
    },
    examples: [
      { ref: '75:27', words: [1] },
      { ref: '83:14', words: [1] },
      { ref: '36:52', words: [5] },
      { ref: '18:1', words: [10] },
    ],
  },
];
