import type { WrittenQuestion } from '../writtenQuestion';

export const MAKHARIJ_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'makharij-01',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What does the word makhraj mean in Tajweed?',
      ar: 'ما معنى «المخرج» في علم التجويد؟',
    },
    answer: { en: 'The place where a letter is made', ar: 'المكان الذي يخرج منه الحرف' },
    distractors: {
      en: [
        'The length of time a letter is held',
        'The vowel that a letter carries',
        'The place where a reader stops',
      ],
      ar: [
        'الزمن الذي يستغرقه نطق الحرف',
        'الحركة التي يحملها الحرف',
        'المكان الذي يقف عنده القارئ',
      ],
    },
    explanation: {
      en: "A makhraj is the point where a letter's sound is made, which tells it apart from other letters.",
      ar: 'المخرج هو الموضع الذي يخرج منه الحرف فيتميز به عن غيره.',
    },
  },
  {
    id: 'makharij-02',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which of these letters comes from the throat?',
      ar: 'أي هذه الحروف يخرج من الحلق؟',
    },
    answer: { en: 'ع', ar: 'ع' },
    distractors: { en: ['ق', 'ج', 'ف'], ar: ['ق', 'ج', 'ف'] },
    explanation: {
      en: "'Ayn comes from the middle of the throat. Qaf and jeem are tongue letters, and fa uses the lip.",
      ar: 'العين من وسط الحلق، أما القاف والجيم فمن اللسان، والفاء من الشفة.',
    },
  },
  {
    id: 'makharij-03',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which of these letters is made by closing both lips?',
      ar: 'أي هذه الحروف يخرج بانطباق الشفتين؟',
    },
    answer: { en: 'ب', ar: 'ب' },
    distractors: { en: ['ف', 'ن', 'ت'], ar: ['ف', 'ن', 'ت'] },
    explanation: {
      en: 'The lips close for ba and meem. Fa uses only the lower lip, with the upper teeth.',
      ar: 'تنطبق الشفتان في الباء والميم، أما الفاء فمن الشفة السفلى مع الأسنان العليا.',
    },
  },
  {
    id: 'makharij-04',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The tongue makes more letters than any other region.',
      ar: 'يخرج من اللسان حروف أكثر مما يخرج من أي مخرج عام آخر.',
    },
    isTrue: true,
    explanation: {
      en: 'Eighteen letters come from the tongue, six from the throat and four from the lips.',
      ar: 'للسان ثمانية عشر حرفًا، وللحلق ستة، وللشفتين أربعة.',
    },
  },
  {
    id: 'makharij-05',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The letter qaf is one of the six throat letters.',
      ar: 'القاف من أحرف الحلق الستة.',
    },
    isTrue: false,
    explanation: {
      en: 'Qaf comes from the very back of the tongue, where it meets the soft palate.',
      ar: 'القاف تخرج من أقصى اللسان مع ما فوقه من الحنك، لا من الحلق.',
    },
  },
  {
    id: 'makharij-06',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'How many letters come from the throat?', ar: 'كم حرفًا يخرج من الحلق؟' },
    answerKeys: { en: ['6'], ar: ['٦'] },
    explanation: {
      en: 'The throat has three parts with two letters each: ء ه ع ح غ خ',
      ar: 'للحلق ثلاثة أقسام، في كل قسم حرفان: ء ه ع ح غ خ',
    },
  },
  {
    id: 'makharij-07',
    topicId: 'makharij',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'Which region does the ghunnah come from?', ar: 'من أين تخرج الغنة؟' },
    answerKeys: { en: ['The khayshum'], ar: ['الخيشوم'] },
    explanation: {
      en: 'The ghunnah comes from the khayshum, the nasal passage. Pinching your nose cuts it off.',
      ar: 'تخرج الغنة من الخيشوم، وهو أقصى الأنف من الداخل، ولذلك تنقطع إذا أمسكت أنفك.',
    },
  },
  {
    id: 'makharij-08',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Where do the three madd letters come from?',
      ar: 'من أين تخرج أحرف المد الثلاثة؟',
    },
    answer: { en: 'The open space of the mouth and throat', ar: 'الجوف' },
    distractors: {
      en: [
        'The nasal passage, behind the nose',
        'The tip of the tongue and the front teeth',
        'The deepest part of the throat',
      ],
      ar: ['الخيشوم', 'طرف اللسان', 'أقصى الحلق'],
    },
    explanation: {
      en: 'The madd letters flow through the jawf, the open space of the throat and mouth, with no point of contact.',
      ar: 'تخرج أحرف المد من الجوف، وهو فراغ الحلق والفم، ولا تعتمد على موضع محدد.',
    },
  },
  {
    id: 'makharij-09',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which two letters come from the middle of the throat?',
      ar: 'أي حرفين يخرجان من وسط الحلق؟',
    },
    answer: { en: 'ع ح', ar: 'ع ح' },
    distractors: { en: ['ء ه', 'غ خ', 'ق ك'], ar: ['ء ه', 'غ خ', 'ق ك'] },
    explanation: {
      en: 'The deepest part gives ء ه, the middle gives ع ح, and the part nearest the mouth gives غ خ.',
      ar: 'من أقصى الحلق الهمزة والهاء، ومن وسطه العين والحاء، ومن أدناه الغين والخاء.',
    },
  },
  {
    id: 'makharij-10',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which letters come from the middle of the tongue?',
      ar: 'أي الحروف تخرج من وسط اللسان؟',
    },
    answer: { en: 'ج ش ي', ar: 'ج ش ي' },
    distractors: { en: ['ط د ت', 'ل ن ر', 'ص س ز'], ar: ['ط د ت', 'ل ن ر', 'ص س ز'] },
    explanation: {
      en: 'Jeem, sheen and the ya that is not a madd letter come from the middle of the tongue. The others use its front.',
      ar: 'الجيم والشين والياء غير المدية من وسط اللسان، وبقية الأحرف المذكورة من مقدّمه.',
    },
  },
  {
    id: 'makharij-11',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which letter is made with the upper front teeth on the inside of the lower lip?',
      ar: 'أي حرف يخرج من باطن الشفة السفلى مع أطراف الثنايا العليا؟',
    },
    answer: { en: 'ف', ar: 'ف' },
    distractors: { en: ['ث', 'و', 'م'], ar: ['ث', 'و', 'م'] },
    explanation: {
      en: 'Fa is the only letter made with a lip and the teeth. Tha uses the tongue and the teeth.',
      ar: 'الفاء وحدها تشترك فيها الشفة والأسنان، أما الثاء فمن اللسان والأسنان.',
    },
  },
  {
    id: 'makharij-12',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The letters ط د ت share one makhraj.',
      ar: 'الطاء والدال والتاء تخرج من مخرج واحد.',
    },
    isTrue: true,
    explanation: {
      en: 'All three come from the tip of the tongue at the roots of the upper front teeth. Their qualities tell them apart.',
      ar: 'تخرج الثلاثة من طرف اللسان مع أصول الثنايا العليا، وتفرّق بينها الصفات.',
    },
  },
  {
    id: 'makharij-13',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: "To find a letter's makhraj, you say it with a long vowel after it.",
      ar: 'لمعرفة مخرج الحرف ننطقه متحركًا ونمد الصوت بعده.',
    },
    isTrue: false,
    explanation: {
      en: 'Give the letter a sukoon and say a hamzah before it. Its makhraj is where the sound ends.',
      ar: 'بل نسكّن الحرف وننطق قبله همزة، فحيث انتهى الصوت فذلك مخرجه.',
    },
  },
  {
    id: 'makharij-14',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which two letters come from the back of the tongue?',
      ar: 'ما الحرفان اللذان يخرجان من أقصى اللسان؟',
    },
    answerKeys: { en: ['ق ك'], ar: ['ق ك'] },
    explanation: {
      en: 'Qaf comes from the very back of the tongue, and kaf from just in front of it.',
      ar: 'القاف من أقصى اللسان، والكاف من أقصاه أيضًا لكنها أقرب قليلًا إلى مقدّم الفم.',
    },
  },
  {
    id: 'makharij-15',
    topicId: 'makharij',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which letter comes from the side of the tongue against the upper molars?',
      ar: 'أي حرف يخرج من حافة اللسان مع الأضراس العليا؟',
    },
    answer: { en: 'ض', ar: 'ض' },
    distractors: { en: ['ظ', 'د', 'ص'], ar: ['ظ', 'د', 'ص'] },
    explanation: {
      en: 'Only ض is made at the molars. The other three use the tip of the tongue.',
      ar: 'الضاد وحدها تخرج من الحافة مع الأضراس، والثلاثة الأخرى من طرف اللسان.',
    },
  },
  {
    id: 'makharij-16',
    topicId: 'makharij',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which letters are made with the tip of the tongue on the edges of the upper front teeth?',
      ar: 'أي الحروف تخرج من طرف اللسان مع أطراف الثنايا العليا؟',
    },
    answer: { en: 'ظ ذ ث', ar: 'ظ ذ ث' },
    distractors: { en: ['ص س ز', 'ط د ت', 'ل ن ر'], ar: ['ص س ز', 'ط د ت', 'ل ن ر'] },
    explanation: {
      en: 'For ظ ذ ث the tip of the tongue touches the edges of the upper front teeth, so it can just be seen.',
      ar: 'في الظاء والذال والثاء يلامس طرف اللسان أطراف الثنايا العليا، فيظهر منه شيء يسير.',
    },
  },
  {
    id: 'makharij-17',
    topicId: 'makharij',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Kaf is made further back in the mouth than qaf.',
      ar: 'مخرج الكاف أقرب إلى الحلق من مخرج القاف.',
    },
    isTrue: false,
    explanation: {
      en: 'Qaf is the further back. Kaf is made a little nearer the front of the mouth.',
      ar: 'القاف هي الأقرب إلى الحلق، والكاف بعدها إلى جهة مقدّم الفم.',
    },
  },
  {
    id: 'makharij-18',
    topicId: 'makharij',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Waw with a vowel has a different makhraj from waw as a madd letter.',
      ar: 'مخرج الواو المتحركة غير مخرج الواو المدية.',
    },
    isTrue: true,
    explanation: {
      en: 'Waw with a vowel is made by rounding the lips. As a madd letter it comes from the jawf.',
      ar: 'الواو المتحركة من الشفتين بضمّهما، والواو المدية من الجوف.',
    },
  },
  {
    id: 'makharij-19',
    topicId: 'makharij',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: 'Which two letters come from the part of the throat nearest the mouth?',
      ar: 'ما الحرفان اللذان يخرجان من أدنى الحلق؟',
    },
    answerKeys: { en: ['غ خ'], ar: ['غ خ'] },
    explanation: {
      en: 'Ghayn and kha come from the top of the throat, closest to the tongue.',
      ar: 'الغين والخاء تخرجان من أدنى الحلق، وهو أقربه إلى الفم.',
    },
  },
  {
    id: 'makharij-20',
    topicId: 'makharij',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: 'Which two letters come from the deepest part of the throat?',
      ar: 'ما الحرفان اللذان يخرجان من أقصى الحلق؟',
    },
    answerKeys: { en: ['ء ه'], ar: ['ء ه'] },
    explanation: {
      en: 'The letters ء and ه come from the deepest part of the throat, furthest from the mouth.',
      ar: 'الهمزة والهاء تخرجان من أقصى الحلق، وهو أبعده عن الفم.',
    },
  },
  {
    id: 'makharij-21',
    topicId: 'makharij',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Where does the first letter of the highlighted word come from?',
      ar: 'من أين يخرج الحرف الأول من الكلمة الملوّنة؟',
    },
    ayah: { ref: '113:1', words: [0] },
    answer: { en: 'The back of the tongue', ar: 'أقصى اللسان' },
    distractors: {
      en: ['The middle of the tongue', 'The middle of the throat', 'The tip of the tongue'],
      ar: ['وسط اللسان', 'وسط الحلق', 'طرف اللسان'],
    },
    explanation: {
      en: 'The word begins with qaf, which is made where the back of the tongue meets the soft palate.',
      ar: 'تبدأ الكلمة بالقاف، ومخرجها أقصى اللسان مع ما فوقه من الحنك.',
    },
  },
];
