import type { WrittenQuestion } from '../writtenQuestion';

export const IZHAR_MUTLAQ_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'izhar-mutlaq-01',
    topicId: 'izhar-mutlaq',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Noon sakinah is followed by ya in the same word. How is the noon read?',
      ar: 'جاءت بعد النون الساكنة ياء في الكلمة نفسها. كيف تُقرأ النون؟',
    },
    answer: { en: 'Said clearly, with no hold', ar: 'بالإظهار' },
    distractors: {
      en: ['Merged with ghunnah', 'Hidden with ghunnah', 'Changed into a hidden meem'],
      ar: ['بالإدغام بغنة', 'بالإخفاء', 'بالإقلاب'],
    },
    explanation: {
      en: 'Inside one word the noon stays clear before ya and waw. This is izhar mutlaq.',
      ar: 'تظهر النون قبل الياء والواو في الكلمة الواحدة، وهذا هو الإظهار المطلق.',
    },
  },
  {
    id: 'izhar-mutlaq-02',
    topicId: 'izhar-mutlaq',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which two letters come after the noon in izhar mutlaq?',
      ar: 'ما الحرفان اللذان يأتيان بعد النون في الإظهار المطلق؟',
    },
    answerKeys: { en: ['و ي'], ar: ['و ي'] },
    explanation: {
      en: "Only waw and ya, of the letters of idgham, follow noon sakinah inside a word of the Qur'an.",
      ar: 'لم يقع بعد النون الساكنة في كلمة واحدة من أحرف الإدغام إلا الواو والياء.',
    },
  },
  {
    id: 'izhar-mutlaq-03',
    topicId: 'izhar-mutlaq',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The noon in the highlighted word is said clearly.',
      ar: 'تُنطق النون في الكلمة الملوّنة واضحة.',
    },
    ayah: { ref: '87:16', words: [3] },
    isTrue: true,
    explanation: {
      en: 'The noon sakinah and the ya are in one word, so they do not merge.',
      ar: 'النون الساكنة والياء في كلمة واحدة، فلا إدغام.',
    },
  },
  {
    id: 'izhar-mutlaq-04',
    topicId: 'izhar-mutlaq',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'In izhar mutlaq, the noon is held with a two-count ghunnah.',
      ar: 'في الإظهار المطلق نغنّ النون بمقدار حركتين.',
    },
    isTrue: false,
    explanation: {
      en: 'As in every izhar, the noon is clear and its ghunnah is not held.',
      ar: 'النون فيه واضحة من غير إطالة الغنة، كما في كل إظهار.',
    },
  },
  {
    id: 'izhar-mutlaq-05',
    topicId: 'izhar-mutlaq',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: "In how many different words of the Qur'an does noon sakinah come before waw or ya inside the word?",
      ar: 'كم كلمة مختلفة في القرآن جاءت فيها النون الساكنة قبل واو أو ياء في الكلمة نفسها؟',
    },
    answerKeys: { en: ['4'], ar: ['٤'] },
    explanation: {
      en: 'There are four: two with ya and two with waw.',
      ar: 'هي أربع كلمات: اثنتان مع الياء، واثنتان مع الواو.',
    },
  },
  {
    id: 'izhar-mutlaq-06',
    topicId: 'izhar-mutlaq',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What decides whether noon sakinah before waw is merged or clear?',
      ar: 'ما الذي يحدد إدغام النون الساكنة في الواو أو إظهارها؟',
    },
    answer: { en: 'Whether they are in one word or two', ar: 'كونهما في كلمة أو في كلمتين' },
    distractors: {
      en: [
        'Whether the waw has a fathah or a kasrah',
        'Whether the word is a noun or a verb',
        'Whether a heavy letter comes first',
      ],
      ar: ['كون الواو مفتوحة أو مكسورة', 'كون الكلمة اسمًا أو فعلًا', 'كون ما قبلهما مفخمًا أو مرققًا'],
    },
    explanation: {
      en: 'Across two words the noon merges. Inside one word it stays clear.',
      ar: 'تُدغم النون إذا كانتا في كلمتين، وتظهر إذا كانتا في كلمة واحدة.',
    },
  },
  {
    id: 'izhar-mutlaq-07',
    topicId: 'izhar-mutlaq',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'A word ends in noon sakinah and the next word begins with ya. Which rule applies?',
      ar: 'انتهت كلمة بنون ساكنة وبدأت التي بعدها بياء. ما الحكم؟',
    },
    answer: { en: 'Idgham with ghunnah', ar: 'الإدغام بغنة' },
    distractors: {
      en: ['Izhar mutlaq', 'Idgham without ghunnah', 'Ikhfa haqiqi'],
      ar: ['الإظهار المطلق', 'الإدغام بغير غنة', 'الإخفاء الحقيقي'],
    },
    explanation: {
      en: 'The letters are in two words, so the noon merges with ghunnah.',
      ar: 'الحرفان في كلمتين، فتُدغم النون بغنة.',
    },
  },
  {
    id: 'izhar-mutlaq-08',
    topicId: 'izhar-mutlaq',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter follows the noon sakinah in the middle of the highlighted word?',
      ar: 'ما الحرف الذي جاء بعد النون الساكنة في وسط الكلمة الملوّنة؟',
    },
    ayah: { ref: '9:110', words: [2] },
    answerKeys: { en: ['ي'], ar: ['ي'] },
    explanation: {
      en: 'A ya follows the noon in the same word, so the noon is clear.',
      ar: 'جاءت الياء بعد النون في الكلمة نفسها، فتظهر النون.',
    },
  },
  {
    id: 'izhar-mutlaq-09',
    topicId: 'izhar-mutlaq',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Izhar mutlaq is caused by a throat letter after the noon.',
      ar: 'سبب الإظهار المطلق مجيء حرف حلقي بعد النون.',
    },
    isTrue: false,
    explanation: {
      en: 'A throat letter causes izhar halqi. Izhar mutlaq comes with waw or ya in the same word.',
      ar: 'حرف الحلق سبب الإظهار الحلقي، أما المطلق فيكون مع الواو أو الياء في كلمة واحدة.',
    },
  },
  {
    id: 'izhar-mutlaq-10',
    topicId: 'izhar-mutlaq',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The noon of izhar mutlaq stays clear whether you stop on its word or continue.',
      ar: 'تبقى النون في الإظهار المطلق ظاهرة، وقفنا على كلمتها أو وصلناها.',
    },
    isTrue: true,
    explanation: {
      en: 'Both letters are in the middle of the word, so stopping changes nothing.',
      ar: 'الحرفان في وسط الكلمة، فلا يؤثر فيهما الوقف.',
    },
  },
  {
    id: 'izhar-mutlaq-11',
    topicId: 'izhar-mutlaq',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is noon sakinah not merged into waw or ya inside one word?',
      ar: 'لماذا لا تُدغم النون الساكنة في الواو أو الياء في كلمة واحدة؟',
    },
    answer: { en: 'The word could be mistaken for another', ar: 'لئلا تشتبه الكلمة بغيرها' },
    distractors: {
      en: [
        'Waw and ya are made deep in the throat',
        'A saktah always comes between the letters',
        'The noon is not really a noon sakinah',
      ],
      ar: ['لأن الواو والياء من الحلق', 'لأن بين الحرفين سكتة دائمًا', 'لأن النون ليست ساكنة حقًّا'],
    },
    explanation: {
      en: 'Merging would make it sound like a word with a doubled root letter, and blur its meaning.',
      ar: 'لو أُدغمت لأشبهت الكلمةُ المضعَّف، وهو ما تكرر أحد أصوله، فيخفى معناها.',
    },
  },
  {
    id: 'izhar-mutlaq-12',
    topicId: 'izhar-mutlaq',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is this izhar called mutlaq, meaning unrestricted?',
      ar: 'لماذا سُمّي هذا الإظهار «مطلقًا»؟',
    },
    answer: {
      en: 'It is tied to neither throat nor lips',
      ar: 'لأنه لا يُنسب إلى الحلق ولا الشفتين',
    },
    distractors: {
      en: [
        'It happens before every single letter',
        'The reader may choose to leave it out',
        'It can be held for any length',
      ],
      ar: [
        'لأنه يقع قبل حروف الهجاء جميعها',
        'لأن القارئ مخيّر بين فعله وتركه',
        'لأن زمنه يطول ويقصر بلا حد معيّن',
      ],
    },
    explanation: {
      en: 'The other kinds are named halqi, shafawi or qamari. This one has no such label.',
      ar: 'لم يُقيَّد بكونه حلقيًّا أو شفويًّا أو قمريًّا، فسُمّي مطلقًا.',
    },
  },
  {
    id: 'izhar-mutlaq-13',
    topicId: 'izhar-mutlaq',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: { en: 'Izhar mutlaq can happen with tanween.', ar: 'يقع الإظهار المطلق مع التنوين.' },
    isTrue: false,
    explanation: {
      en: 'Tanween comes only at the end of a word, so the next letter is always in another word.',
      ar: 'التنوين لا يكون إلا في آخر الكلمة، فما بعده في كلمة أخرى دائمًا.',
    },
  },
  {
    id: 'izhar-mutlaq-14',
    topicId: 'izhar-mutlaq',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'The first highlighted word has a clear noon sakinah, and its tanween merges into the next word.',
      ar: 'في الكلمة الملوّنة الأولى نون ساكنة مظهرة، وتنوينها مدغم في الكلمة التالية.',
    },
    ayah: { ref: '61:4', words: [9, 10] },
    isTrue: true,
    explanation: {
      en: 'The noon is before ya in one word, so it is clear. The tanween meets a meem in the next word, so it merges.',
      ar: 'النون قبل الياء في كلمة واحدة فتظهر، والتنوين بعده ميم في كلمة أخرى فيُدغم.',
    },
  },
];
