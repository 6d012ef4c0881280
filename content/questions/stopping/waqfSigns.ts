import type { WrittenQuestion } from '../writtenQuestion';

export const WAQF_SIGNS_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'waqf-signs-01',
    topicId: 'waqf-signs',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What does the pause mark م mean?', ar: 'ماذا تعني علامة الوقف «م»؟' },
    answer: { en: 'You must stop here', ar: 'الوقف لازم' },
    distractors: {
      en: ['Do not stop here', 'Continuing is better', 'Stop or continue equally'],
      ar: ['الوقف ممنوع', 'الوصل أولى', 'الوقف والوصل سواء'],
    },
    explanation: {
      en: 'It marks a necessary stop, where reading on could suggest a wrong meaning.',
      ar: 'هي علامة الوقف اللازم، لأن الوصل قد يوهم معنى غير المراد.',
    },
  },
  {
    id: 'waqf-signs-02',
    topicId: 'waqf-signs',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What does the pause mark لا mean?', ar: 'ماذا تعني علامة الوقف «لا»؟' },
    answer: { en: 'Do not stop here', ar: 'الوقف ممنوع' },
    distractors: {
      en: ['You must stop here', 'Stopping is better', 'Stop or continue equally'],
      ar: ['الوقف لازم', 'الوقف أولى', 'الوقف والوصل سواء'],
    },
    explanation: {
      en: 'The meaning is not complete, so do not stop there and start from the next word.',
      ar: 'المعنى لم يتم، فلا تقف عندها وتبدأ بما بعدها.',
    },
  },
  {
    id: 'waqf-signs-03',
    topicId: 'waqf-signs',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What does the pause mark ج mean?', ar: 'ماذا تعني علامة الوقف «ج»؟' },
    answer: { en: 'Stop or continue equally', ar: 'الوقف والوصل سواء' },
    distractors: {
      en: ['You must stop here', 'Do not stop here', 'Pause without taking a breath'],
      ar: ['الوقف لازم', 'الوقف ممنوع', 'السكت من غير تنفس'],
    },
    explanation: {
      en: "It stands for ja'iz, permitted: stopping and continuing are equally good.",
      ar: 'هي علامة الوقف الجائز الذي يستوي فيه الوقف والوصل.',
    },
  },
  {
    id: 'waqf-signs-04',
    topicId: 'waqf-signs',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Pause marks help the reader to keep the meaning correct.',
      ar: 'تعين علامات الوقف القارئ على حفظ المعنى.',
    },
    isTrue: true,
    explanation: {
      en: 'Scholars placed them to show where a meaning is complete and where it runs on.',
      ar: 'وضعها العلماء ليبيّنوا أين يتم المعنى وأين يتصل بما بعده.',
    },
  },
  {
    id: 'waqf-signs-05',
    topicId: 'waqf-signs',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'You must stop at every pause mark.',
      ar: 'يجب الوقف عند كل علامة من علامات الوقف.',
    },
    isTrue: false,
    explanation: {
      en: 'Most marks give you a choice, and one of them tells you not to stop.',
      ar: 'أكثر العلامات للتخيير، ومنها ما ينهى عن الوقف.',
    },
  },
  {
    id: 'waqf-signs-06',
    topicId: 'waqf-signs',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'What does the pause mark قلى mean?', ar: 'ماذا تعني علامة الوقف «قلى»؟' },
    answer: { en: 'Stopping is better', ar: 'الوقف أولى' },
    distractors: {
      en: ['Continuing is better', 'You must stop here', 'Do not stop here'],
      ar: ['الوصل أولى', 'الوقف لازم', 'الوقف ممنوع'],
    },
    explanation: {
      en: 'You may continue, but stopping is preferred.',
      ar: 'يجوز الوصل عندها، والوقف أولى.',
    },
  },
  {
    id: 'waqf-signs-07',
    topicId: 'waqf-signs',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'What does the pause mark صلى mean?', ar: 'ماذا تعني علامة الوقف «صلى»؟' },
    answer: { en: 'Continuing is better', ar: 'الوصل أولى' },
    distractors: {
      en: ['Stopping is better', 'Do not stop here', 'Stop or continue equally'],
      ar: ['الوقف أولى', 'الوقف ممنوع', 'الوقف والوصل سواء'],
    },
    explanation: {
      en: 'You may stop, but continuing is preferred.',
      ar: 'يجوز الوقف عندها، والوصل أولى.',
    },
  },
  {
    id: 'waqf-signs-08',
    topicId: 'waqf-signs',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which single letter is the mark of a necessary stop?',
      ar: 'ما الحرف الذي يُرمز به للوقف اللازم؟',
    },
    answerKeys: { en: ['م'], ar: ['م'] },
    explanation: {
      en: 'A small meem above the line marks waqf lazim.',
      ar: 'علامة الوقف اللازم ميم صغيرة فوق السطر.',
    },
  },
  {
    id: 'waqf-signs-09',
    topicId: 'waqf-signs',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which single letter marks a place where stopping and continuing are equally good?',
      ar: 'ما الحرف الذي يُرمز به لموضع يستوي فيه الوقف والوصل؟',
    },
    answerKeys: { en: ['ج'], ar: ['ج'] },
    explanation: {
      en: "Jeem stands for ja'iz, which means permitted.",
      ar: 'الجيم مأخوذة من كلمة «جائز».',
    },
  },
  {
    id: 'waqf-signs-10',
    topicId: 'waqf-signs',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: { en: 'It is a mistake to stop at the mark صلى.', ar: 'الوقف عند علامة «صلى» خطأ.' },
    isTrue: false,
    explanation: {
      en: 'Stopping there is allowed. Continuing is only preferred.',
      ar: 'الوقف عندها جائز، غير أن الوصل أولى.',
    },
  },
  {
    id: 'waqf-signs-11',
    topicId: 'waqf-signs',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'If your breath runs out before the meaning is complete, you stop and then go back a little to restart.',
      ar: 'إذا انقطع نفسك قبل تمام المعنى وقفت، ثم رجعت قليلًا لتصل الكلام.',
    },
    isTrue: true,
    explanation: {
      en: 'Stop at the end of a word, then start again from a place that keeps the meaning whole.',
      ar: 'تقف على آخر الكلمة، ثم تبدأ من موضع يستقيم به المعنى.',
    },
  },
  {
    id: 'waqf-signs-12',
    topicId: 'waqf-signs',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'What do the two sets of three dots in this ayah mean?',
      ar: 'ماذا تعني النقاط الثلاث المكررة في هذه الآية؟',
    },
    ayah: { ref: '2:2', words: [3, 4] },
    answer: {
      en: 'You may stop at one, but not at both',
      ar: 'يجوز الوقف على أحد الموضعين لا كليهما',
    },
    distractors: {
      en: [
        'You must stop at both, one after the other',
        'You may not stop at either of them',
        'You pause at both without a breath',
      ],
      ar: [
        'يجب الوقف على الموضعين واحدًا بعد الآخر',
        'لا يجوز الوقف على أي من الموضعين',
        'يُسكت على الموضعين من غير تنفس',
      ],
    },
    explanation: {
      en: 'This is the embracing stop. The word between the marks belongs with what is before it or with what is after it.',
      ar: 'هذا وقف التعانق، فما بين العلامتين يتصل بما قبله أو بما بعده.',
    },
  },
  {
    id: 'waqf-signs-13',
    topicId: 'waqf-signs',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is the stop after the highlighted word necessary?',
      ar: 'لماذا لزم الوقف بعد الكلمة الملوّنة؟',
    },
    ayah: { ref: '36:76', words: [2] },
    answer: {
      en: "So Allah's words are not taken as theirs",
      ar: 'لئلا يُظن أن ما بعدها من كلامهم',
    },
    distractors: {
      en: [
        'So the meem does not merge into the hamzah',
        'Because the ayah is too long for one breath',
        'Because a prostration is due at that word',
      ],
      ar: [
        'لئلا تُدغم الميم في الهمزة بعدها',
        'لأن الآية أطول من أن تُقرأ بنفس واحد',
        'لأن عند هذه الكلمة سجدة تلاوة',
      ],
    },
    explanation: {
      en: 'What follows is said by Allah. Reading on could make it sound like the saying of the disbelievers.',
      ar: 'ما بعدها من كلام الله تعالى، والوصل يوهم أنه من قول الكافرين.',
    },
  },
  {
    id: 'waqf-signs-14',
    topicId: 'waqf-signs',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'The meem of a necessary stop and the small meem of iqlab mean the same thing.',
      ar: 'ميم الوقف اللازم وميم الإقلاب الصغيرة معناهما واحد.',
    },
    isTrue: false,
    explanation: {
      en: 'One stands after a word and tells you to stop. The other sits on a noon or tanween and changes its sound.',
      ar: 'الأولى تأتي بعد الكلمة وتدل على الوقف، والثانية تأتي مع النون أو التنوين وتدل على قلبهما.',
    },
  },
  {
    id: 'waqf-signs-15',
    topicId: 'waqf-signs',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'You may stop at the end of an ayah even when it has no pause mark.',
      ar: 'يجوز الوقف على رأس الآية وإن لم تكن عليه علامة وقف.',
    },
    isTrue: true,
    explanation: {
      en: 'Stopping at the ends of ayat is a sunnah. If the meaning runs on, carry on with the next ayah.',
      ar: 'الوقف على رؤوس الآي سنة، فإن اتصل المعنى تابعت قراءة الآية التالية.',
    },
  },
];
