import type { WrittenQuestion } from '../writtenQuestion';

export const SIFAT_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'sifat-01',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What do the sifat of a letter describe?', ar: 'ماذا تبيّن صفات الحرف؟' },
    answer: { en: 'How it sounds when it is said', ar: 'كيفية صوته عند النطق' },
    distractors: {
      en: [
        'Where in the mouth it is made',
        'How it is written in a word',
        'Where it comes in the alphabet',
      ],
      ar: ['موضع خروجه من الفم', 'شكل كتابته في الكلمة', 'ترتيبه بين حروف الهجاء'],
    },
    explanation: {
      en: 'The makhraj is where a letter is made. Its sifat are how it sounds there.',
      ar: 'المخرج موضع خروج الحرف، والصفة كيفية صوته عند خروجه.',
    },
  },
  {
    id: 'sifat-02',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Which letters have safir, a whistling sound?', ar: 'ما أحرف الصفير؟' },
    answer: { en: 'ص س ز', ar: 'ص س ز' },
    distractors: { en: ['ظ ذ ث', 'ج ش ي', 'ط د ت'], ar: ['ظ ذ ث', 'ج ش ي', 'ط د ت'] },
    explanation: {
      en: 'A sharp whistle is heard with sad, seen and zay.',
      ar: 'الصفير صوت حادّ يصاحب الصاد والسين والزاي.',
    },
  },
  {
    id: 'sifat-03',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Which quality is the opposite of hams?', ar: 'ما الصفة المضادة للهمس؟' },
    answer: { en: 'Jahr', ar: 'الجهر' },
    distractors: { en: ['Shiddah', 'Itbaq', 'Safir'], ar: ['الشدة', 'الإطباق', 'الصفير'] },
    explanation: {
      en: 'In hams the breath flows with the letter. In jahr it is held back.',
      ar: 'في الهمس يجري النفس مع الحرف، وفي الجهر ينحبس.',
    },
  },
  {
    id: 'sifat-04',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Two letters can share a makhraj and still sound different because of their qualities.',
      ar: 'قد يشترك حرفان في المخرج ويختلف صوتهما بسبب الصفات.',
    },
    isTrue: true,
    explanation: {
      en: 'Seen and sad share a makhraj, but sad is heavy and seen is light.',
      ar: 'السين والصاد من مخرج واحد، لكن الصاد مستعلية مطبقة والسين مستفلة منفتحة.',
    },
  },
  {
    id: 'sifat-05',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Every quality of the letters has an opposite.',
      ar: 'لكل صفة من صفات الحروف صفة تضادها.',
    },
    isTrue: false,
    explanation: {
      en: 'Some qualities, such as safir and qalqalah, have no opposite.',
      ar: 'من الصفات ما لا ضد له، كالصفير والقلقلة.',
    },
  },
  {
    id: 'sifat-06',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'Each letter has only one quality.', ar: 'لكل حرف صفة واحدة فقط.' },
    isTrue: false,
    explanation: {
      en: 'Every letter has several: one from each pair of opposites, and sometimes more.',
      ar: 'لكل حرف صفات عدة: واحدة من كل صفتين متضادتين، وقد يزيد عليها.',
    },
  },
  {
    id: 'sifat-07',
    topicId: 'sifat',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which quality means that the breath flows as the letter is said?',
      ar: 'ما الصفة التي تعني جريان النفس عند النطق بالحرف؟',
    },
    answerKeys: { en: ['Hams'], ar: ['الهمس'] },
    explanation: {
      en: 'Hams is the flow of breath. Its ten letters are gathered in فحثه شخص سكت.',
      ar: 'الهمس جريان النفس، وأحرفه عشرة يجمعها «فحثه شخص سكت».',
    },
  },
  {
    id: 'sifat-08',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'Which phrase gathers the letters of hams?', ar: 'أي عبارة تجمع أحرف الهمس؟' },
    answer: { en: 'فحثه شخص سكت', ar: 'فحثه شخص سكت' },
    distractors: {
      en: ['أجد قط بكت', 'خص ضغط قظ', 'ابغ حجك وخف عقيمه'],
      ar: ['أجد قط بكت', 'خص ضغط قظ', 'ابغ حجك وخف عقيمه'],
    },
    explanation: {
      en: 'The breath flows with the ten letters of فحثه شخص سكت.',
      ar: 'يجري النفس مع عشرة أحرف يجمعها «فحثه شخص سكت».',
    },
  },
  {
    id: 'sifat-09',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What happens in a letter that has the quality of shiddah?',
      ar: 'ماذا يحدث عند النطق بحرف فيه صفة الشدة؟',
    },
    answer: { en: 'The sound is stopped completely', ar: 'ينحبس الصوت انحباسًا تامًّا' },
    distractors: {
      en: [
        'The sound keeps flowing freely',
        'The air spreads through the mouth',
        'The sound passes through the nose',
      ],
      ar: ['يجري الصوت جريانًا تامًّا', 'ينتشر الهواء في داخل الفم', 'يخرج الصوت من الخيشوم'],
    },
    explanation: {
      en: 'In shiddah the makhraj closes fully and stops the sound. Its letters are أجد قط بكت.',
      ar: 'في الشدة ينغلق المخرج فينحبس الصوت، وأحرفها «أجد قط بكت».',
    },
  },
  {
    id: 'sifat-10',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'Which four letters have itbaq?', ar: 'ما أحرف الإطباق الأربعة؟' },
    answer: { en: 'ص ض ط ظ', ar: 'ص ض ط ظ' },
    distractors: { en: ['خ غ ق ط', 'ق ط ب ج', 'ص س ز ظ'], ar: ['خ غ ق ط', 'ق ط ب ج', 'ص س ز ظ'] },
    explanation: {
      en: 'With ص ض ط ظ the tongue presses towards the palate and traps the sound.',
      ar: 'مع الصاد والضاد والطاء والظاء ينحصر الصوت بين اللسان والحنك الأعلى.',
    },
  },
  {
    id: 'sifat-11',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: "Which quality is the opposite of isti'la?", ar: 'ما الصفة المضادة للاستعلاء؟' },
    answer: { en: 'Istifal', ar: 'الاستفال' },
    distractors: {
      en: ['Infitah', 'Rakhawah', 'Istitalah'],
      ar: ['الانفتاح', 'الرخاوة', 'الاستطالة'],
    },
    explanation: {
      en: "In isti'la the back of the tongue rises. In istifal it stays low.",
      ar: 'في الاستعلاء يرتفع أقصى اللسان، وفي الاستفال ينخفض.',
    },
  },
  {
    id: 'sifat-12',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'In rakhawah, the sound of the letter keeps flowing.',
      ar: 'الرخاوة هي جريان الصوت عند النطق بالحرف.',
    },
    isTrue: true,
    explanation: {
      en: 'The makhraj is not fully closed, so you can hold the sound, as with seen.',
      ar: 'لا ينغلق المخرج تمامًا فيجري الصوت، كما في السين الساكنة.',
    },
  },
  {
    id: 'sifat-13',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: { en: 'The letter zay has the quality of hams.', ar: 'الزاي من أحرف الهمس.' },
    isTrue: false,
    explanation: {
      en: 'Zay has jahr. That is what separates it from seen, which has hams.',
      ar: 'الزاي مجهورة، وبذلك تتميز عن السين المهموسة.',
    },
  },
  {
    id: 'sifat-14',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter has tafashshi, the spreading of air in the mouth?',
      ar: 'ما الحرف الذي يتصف بالتفشي، وهو انتشار الهواء في الفم؟',
    },
    answerKeys: { en: ['ش'], ar: ['ش'] },
    explanation: {
      en: 'When you say sheen, the air spreads between the tongue and the palate.',
      ar: 'عند النطق بالشين ينتشر الهواء بين اللسان والحنك.',
    },
  },
  {
    id: 'sifat-15',
    topicId: 'sifat',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter has takrir, a trill that must be kept in check?',
      ar: 'ما الحرف الذي يتصف بالتكرير؟',
    },
    answerKeys: { en: ['ر'], ar: ['ر'] },
    explanation: {
      en: 'The tip of the tongue tends to trill on ra. We learn this so that we do not overdo it.',
      ar: 'يرتعد طرف اللسان عند النطق بالراء، ونتعلم هذه الصفة لنتجنب المبالغة فيها.',
    },
  },
  {
    id: 'sifat-16',
    topicId: 'sifat',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which phrase gathers the letters that lie between shiddah and rakhawah?',
      ar: 'أي عبارة تجمع الأحرف المتوسطة بين الشدة والرخاوة؟',
    },
    answer: { en: 'لن عمر', ar: 'لن عمر' },
    distractors: { en: ['قطب جد', 'حي طهر', 'يرملون'], ar: ['قطب جد', 'حي طهر', 'يرملون'] },
    explanation: {
      en: 'With the five letters of لن عمر the sound neither stops fully nor flows fully.',
      ar: 'في أحرف «لن عمر» الخمسة لا ينحبس الصوت كله ولا يجري كله.',
    },
  },
  {
    id: 'sifat-17',
    topicId: 'sifat',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which two letters have both shiddah and hams?',
      ar: 'أي حرفين يجمعان بين الشدة والهمس؟',
    },
    answer: { en: 'ك ت', ar: 'ك ت' },
    distractors: { en: ['ق ط', 'ب د', 'س ف'], ar: ['ق ط', 'ب د', 'س ف'] },
    explanation: {
      en: 'In kaf and ta the sound is stopped first, and then a little breath is released.',
      ar: 'في الكاف والتاء ينحبس الصوت أولًا، ثم يجري النفس.',
    },
  },
  {
    id: 'sifat-18',
    topicId: 'sifat',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which two letters have inhiraf, where the sound leans away from its path?',
      ar: 'أي حرفين يتصفان بالانحراف؟',
    },
    answer: { en: 'ل ر', ar: 'ل ر' },
    distractors: { en: ['ن م', 'و ي', 'ض ش'], ar: ['ن م', 'و ي', 'ض ش'] },
    explanation: {
      en: 'The tongue blocks the direct path of lam and ra, so their sound leans around it.',
      ar: 'يعترض اللسان طريق الصوت في اللام والراء، فيميل الصوت عنه.',
    },
  },
  {
    id: 'sifat-19',
    topicId: 'sifat',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: "Every letter of itbaq is also a letter of isti'la.",
      ar: 'كل حرف مطبق هو من حروف الاستعلاء.',
    },
    isTrue: true,
    explanation: {
      en: "All four letters of itbaq are among the seven letters of isti'la.",
      ar: 'أحرف الإطباق الأربعة كلها من أحرف الاستعلاء السبعة.',
    },
  },
  {
    id: 'sifat-20',
    topicId: 'sifat',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: 'Which letter has the quality of istitalah?',
      ar: 'ما الحرف الذي يتصف بالاستطالة؟',
    },
    answerKeys: { en: ['ض'], ar: ['ض'] },
    explanation: {
      en: 'The sound of ض stretches along the side of the tongue. No other letter has this quality.',
      ar: 'يمتد صوت الضاد على طول حافة اللسان، ولا يشاركها في ذلك حرف آخر.',
    },
  },
  {
    id: 'sifat-21',
    topicId: 'sifat',
    difficulty: 'hard',
    type: 'short',
    prompt: { en: 'Which quality is the opposite of itbaq?', ar: 'ما الصفة المضادة للإطباق؟' },
    answerKeys: { en: ['Infitah'], ar: ['الانفتاح'] },
    explanation: {
      en: 'In infitah the tongue stays apart from the palate, so the sound is not trapped.',
      ar: 'في الانفتاح يبتعد اللسان عن الحنك، فلا ينحصر الصوت بينهما.',
    },
  },
];
