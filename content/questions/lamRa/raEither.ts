import type { WrittenQuestion } from '../writtenQuestion';

export const RA_EITHER_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'ra-either-01',
    topicId: 'ra-either',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What does it mean when a ra has “two ways”?',
      ar: 'ما معنى أن في الراء «وجهين»؟',
    },
    answer: { en: 'It may be heavy or light', ar: 'يصح تفخيمها وترقيقها' },
    distractors: {
      en: ['It may be said or dropped', 'It may be long or short', 'It may be merged or clear'],
      ar: ['يصح نطقها وحذفها', 'يصح مدها وقصرها', 'يصح إدغامها وإظهارها'],
    },
    explanation: {
      en: 'Both the heavy and the light reading have been passed down for that word.',
      ar: 'نُقل في تلك الكلمة التفخيم والترقيق، وكلاهما صحيح.',
    },
  },
  {
    id: 'ra-either-02',
    topicId: 'ra-either',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: "A reader may choose heavy or light for any ra in the Qur'an.",
      ar: 'للقارئ أن يختار التفخيم أو الترقيق في أي راء في القرآن.',
    },
    isTrue: false,
    explanation: {
      en: 'The choice exists in only a few words. Every other ra has one correct reading.',
      ar: 'الوجهان في كلمات قليلة فقط، ولسائر الراءات وجه واحد.',
    },
  },
  {
    id: 'ra-either-03',
    topicId: 'ra-either',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Only a few words have a ra that may be read both heavy and light.',
      ar: 'الكلمات التي يجوز في رائها الوجهان قليلة.',
    },
    isTrue: true,
    explanation: {
      en: 'They are known words in which a reason for heaviness meets a reason for lightness.',
      ar: 'هي كلمات معروفة اجتمع فيها سبب للتفخيم وسبب للترقيق.',
    },
  },
  {
    id: 'ra-either-04',
    topicId: 'ra-either',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'How is a ra with a fathah read?', ar: 'ما حكم الراء المفتوحة؟' },
    answer: { en: 'Only heavy', ar: 'التفخيم فقط' },
    distractors: { en: ['Only light', 'Either way'], ar: ['الترقيق فقط', 'كلا الوجهين'] },
    explanation: {
      en: 'There is no choice here: a fathah makes ra heavy.',
      ar: 'لا تخيير هنا، فالراء المفتوحة مفخمة.',
    },
  },
  {
    id: 'ra-either-05',
    topicId: 'ra-either',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Where a ra has two ways, a friend who reads it the other way is also correct.',
      ar: 'إذا جاز في الراء وجهان، فمن قرأ بغير الوجه الذي تقرأ به فقراءته صحيحة.',
    },
    isTrue: true,
    explanation: {
      en: 'Both ways are accepted, so neither is a mistake.',
      ar: 'الوجهان صحيحان، فلا يُخطَّأ من قرأ بأحدهما.',
    },
  },
  {
    id: 'ra-either-06',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'You read on through the highlighted word. Which readings of its ra are accepted?',
      ar: 'إذا وصلت الكلمة الملوّنة بما بعدها، فما الجائز في رائها؟',
    },
    ayah: { ref: '26:63', words: [10] },
    answer: { en: 'Either way', ar: 'كلا الوجهين' },
    distractors: { en: ['Only heavy', 'Only light'], ar: ['التفخيم فقط', 'الترقيق فقط'] },
    explanation: {
      en: 'The kasrah before it calls for lightness. The qaf after it calls for heaviness, but is weakened by its own kasrah.',
      ar: 'الكسرة قبلها تقتضي الترقيق، والقاف بعدها تقتضي التفخيم لكن الكسر أضعفها، فجاز الوجهان.',
    },
  },
  {
    id: 'ra-either-07',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which heavy letter is the reason that the ra in the highlighted word may be heavy?',
      ar: 'ما حرف الاستعلاء الذي جاز بسببه تفخيم الراء في الكلمة الملوّنة؟',
    },
    ayah: { ref: '26:63', words: [10] },
    answerKeys: { en: ['ق'], ar: ['ق'] },
    explanation: {
      en: 'Qaf follows the ra sakinah in the same word.',
      ar: 'جاءت القاف بعد الراء الساكنة في الكلمة نفسها.',
    },
  },
  {
    id: 'ra-either-08',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'You stop on the highlighted word. Which readings of its ra are accepted?',
      ar: 'إذا وقفت على الكلمة الملوّنة، فما الجائز في رائها؟',
    },
    ayah: { ref: '12:99', words: [9] },
    answer: { en: 'Either way', ar: 'كلا الوجهين' },
    distractors: { en: ['Only heavy', 'Only light'], ar: ['التفخيم فقط', 'الترقيق فقط'] },
    explanation: {
      en: 'A heavy letter with a sukoon stands between the kasrah and the ra, so both ways are accepted.',
      ar: 'فصل بين الكسرة والراء حرف استعلاء ساكن، فجاز الوجهان.',
    },
  },
  {
    id: 'ra-either-09',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which heavy letter stands between the kasrah and the ra in the highlighted word?',
      ar: 'ما حرف الاستعلاء الذي فصل بين الكسرة والراء في الكلمة الملوّنة؟',
    },
    ayah: { ref: '12:99', words: [9] },
    answerKeys: { en: ['ص'], ar: ['ص'] },
    explanation: {
      en: 'The sad has a sukoon, and comes after the kasrah of the meem.',
      ar: 'الصاد ساكنة، وقد وقعت بين الميم المكسورة والراء.',
    },
  },
  {
    id: 'ra-either-10',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The ra in the highlighted word may be read heavy or light.',
      ar: 'يجوز في راء الكلمة الملوّنة التفخيم والترقيق.',
    },
    ayah: { ref: '89:10', words: [0] },
    isTrue: false,
    explanation: {
      en: 'It is only light: it follows an original kasrah, and no heavy letter comes after it.',
      ar: 'ليس فيها إلا الترقيق، لأنها ساكنة بعد كسرة أصلية وليس بعدها حرف استعلاء.',
    },
  },
  {
    id: 'ra-either-11',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You read on through the highlighted word without stopping. How is its ra read?',
      ar: 'إذا وصلت الكلمة الملوّنة بما بعدها ولم تقف، فما حكم رائها؟',
    },
    ayah: { ref: '12:99', words: [9] },
    answer: { en: 'Only heavy', ar: 'التفخيم فقط' },
    distractors: { en: ['Only light', 'Either way'], ar: ['الترقيق فقط', 'كلا الوجهين'] },
    explanation: {
      en: 'When you continue, the ra has a fathah, so it is heavy. The two ways apply only when stopping.',
      ar: 'الراء في الوصل مفتوحة فتُفخَّم، والوجهان في الوقف فقط.',
    },
  },
  {
    id: 'ra-either-12',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You join the highlighted word to the next one. How is its ra read?',
      ar: 'إذا وصلت الكلمة الملوّنة بالتي تليها، فما حكم رائها؟',
    },
    ayah: { ref: '34:12', words: [9] },
    answer: { en: 'Only light', ar: 'الترقيق فقط' },
    distractors: { en: ['Only heavy', 'Either way'], ar: ['التفخيم فقط', 'كلا الوجهين'] },
    explanation: {
      en: 'When you continue, the ra has a kasrah, so it is light. The two ways apply only when stopping.',
      ar: 'الراء في الوصل مكسورة فتُرقَّق، والوجهان في الوقف فقط.',
    },
  },
  {
    id: 'ra-either-13',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'When you stop on the highlighted word, its ra may be heavy or light.',
      ar: 'يجوز تفخيم الراء وترقيقها عند الوقف على الكلمة الملوّنة.',
    },
    ayah: { ref: '34:12', words: [9] },
    isTrue: true,
    explanation: {
      en: 'A heavy letter with a sukoon separates the ra from the kasrah before it.',
      ar: 'فصلت الطاء الساكنة، وهي حرف استعلاء، بين الراء والكسرة.',
    },
  },
  {
    id: 'ra-either-14',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'The ra in the highlighted word has two ways, because it lies between a kasrah and a heavy letter.',
      ar: 'في راء الكلمة الملوّنة وجهان، لوقوعها بين كسرة وحرف استعلاء.',
    },
    ayah: { ref: '78:21', words: [3] },
    isTrue: false,
    explanation: {
      en: 'The sad after it has a fathah, so it is at full strength and the ra is only heavy.',
      ar: 'الصاد بعدها مفتوحة قوية، فليس في الراء إلا التفخيم.',
    },
  },
  {
    id: 'ra-either-15',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: 'When you continue, which vowel weakens the heavy letter after the ra in the highlighted word?',
      ar: 'ما الحركة التي أضعفت حرف الاستعلاء بعد الراء في الكلمة الملوّنة عند الوصل؟',
    },
    ayah: { ref: '26:63', words: [10] },
    answerKeys: { en: ['Kasrah', 'Kasratan'], ar: ['الكسرة', 'تنوين الكسر'] },
    explanation: {
      en: 'A heavy letter is at its weakest with a kasrah, which is why the ra may also be light.',
      ar: 'أضعف ما يكون حرف الاستعلاء إذا كُسر، ولذلك جاز ترقيق الراء.',
    },
  },
  {
    id: 'ra-either-16',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why do many teachers allow a light ra when stopping on the highlighted word?',
      ar: 'لماذا يجيز كثير من العلماء ترقيق الراء عند الوقف على الكلمة الملوّنة؟',
    },
    ayah: { ref: '89:4', words: [2] },
    answer: { en: 'To point to a ya dropped from its end', ar: 'للدلالة على ياء محذوفة من آخرها' },
    distractors: {
      en: [
        'Because the seen before it has a kasrah',
        'Because a heavy letter comes after it',
        'To show that the ra has a shaddah',
      ],
      ar: [
        'لأن السين التي قبلها مكسورة',
        'لأن بعدها حرفًا من حروف الاستعلاء',
        'للدلالة على أن الراء مشددة',
      ],
    },
    explanation: {
      en: 'The word originally ends in ya. A light ra points to it, while a heavy ra follows the earlier fathah.',
      ar: 'أصل الكلمة بياء في آخرها، فمن رقق نظر إلى الأصل، ومن فخّم نظر إلى الفتحة قبل الساكن.',
    },
  },
  {
    id: 'ra-either-17',
    topicId: 'ra-either',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'How is a ra read when you say it with a kasrah?',
      ar: 'ما حكم الراء إذا نُطقت مكسورة؟',
    },
    answer: { en: 'Only light', ar: 'الترقيق فقط' },
    distractors: { en: ['Only heavy', 'Either way'], ar: ['التفخيم فقط', 'كلا الوجهين'] },
    explanation: {
      en: 'There is no choice here: a kasrah makes ra light.',
      ar: 'لا تخيير هنا، فالراء المكسورة مرققة.',
    },
  },
  {
    id: 'ra-either-18',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Why do a few words allow both a heavy and a light ra?',
      ar: 'لماذا جاز في بعض الكلمات تفخيم الراء وترقيقها؟',
    },
    answer: { en: 'They have a reason for each reading', ar: 'لأن فيها سببًا لكل من الوجهين' },
    distractors: {
      en: [
        'They are spelled in two different ways',
        'They have two different meanings',
        'They come at the start of a surah',
      ],
      ar: ['لأنها تُكتب بطريقتين مختلفتين', 'لأن لها معنيين مختلفين', 'لأنها تقع في أوائل السور'],
    },
    explanation: {
      en: 'Something in the word calls for heaviness and something else for lightness, and both readings were passed down.',
      ar: 'في الكلمة ما يقتضي التفخيم وما يقتضي الترقيق، وقد نُقل الوجهان.',
    },
  },
  {
    id: 'ra-either-19',
    topicId: 'ra-either',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Ra may be heavy or light whenever you stop on it.',
      ar: 'يجوز الوجهان في كل راء نقف عليها.',
    },
    isTrue: false,
    explanation: {
      en: 'A stopped ra normally has one reading, decided by what comes before it.',
      ar: 'للراء الموقوف عليها في الغالب وجه واحد يحدده ما قبلها.',
    },
  },
  {
    id: 'ra-either-20',
    topicId: 'ra-either',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'In every word where Hafs has two ways for ra, that ra is being read with a sukoon.',
      ar: 'كل راء يجوز فيها الوجهان لحفص تكون ساكنة عند النطق بها.',
    },
    isTrue: true,
    explanation: {
      en: 'Its sukoon is either original or caused by stopping. A ra with a vowel simply follows that vowel.',
      ar: 'سكونها إما أصلي وإما للوقف، أما الراء المتحركة فتتبع حركتها.',
    },
  },
];
