/** The families `letters`, `noon`, `meem` and `mergers`. */
export const CONSONANT_TEMPLATES = {
  'heavy-letter': {
    en: 'The letter {letter} is one of the seven letters that are always heavy.',
    ar: 'حرف {letter} من حروف الاستعلاء السبعة «خص ضغط قظ»، وهي مفخمة دائمًا.',
  },
  'qalqalah-sukun': {
    en: 'The {letter} is a qalqalah letter and has a sukoon, so it is read with an echo.',
    ar: '{letter} من حروف «قطب جد»، وقد جاءت ساكنة، فتُقلقل.',
  },
  'qalqalah-stop': {
    en: 'Stopping puts a sukoon on the {letter}, a qalqalah letter, so it is read with an echo.',
    ar: '{letter} من حروف «قطب جد»، وتسكن عند الوقف، فتُقلقل.',
  },
  'noon-clear': {
    en: 'The {noon} comes before {next}, a throat letter, so it is read clearly.',
    ar: 'جاء بعد {noon} حرف {next}، وهو من حروف الحلق، فوجب الإظهار.',
  },
  'noon-merged-nasal': {
    en: 'The {noon} comes before {next}, so it merges into it with ghunnah.',
    ar: 'جاء بعد {noon} حرف {next}، وهو من حروف «ينمو»، فوجب الإدغام مع الغنة.',
  },
  'noon-merged-plain': {
    en: 'The {noon} comes before {next}, so it merges into it with no ghunnah.',
    ar: 'جاء بعد {noon} حرف {next}، فوجب الإدغام من غير غنة.',
  },
  'noon-clear-in-word': {
    en: 'The noon sakinah meets {next} inside one word, so it stays clear and does not merge.',
    ar: 'اجتمعت النون الساكنة مع {next} في كلمة واحدة، فتُظهر ولا تُدغم.',
  },
  'noon-clear-in-opening': {
    en: 'The name of this opening letter ends in a noon sakinah, which Hafs keeps clear before the {next}.',
    ar: 'ينتهي اسم هذا الحرف بنون ساكنة، ويُظهرها حفص عند {next} ولا يدغمها.',
  },
  'noon-converted': {
    en: 'The {noon} comes before {next}, so it turns into a hidden meem with ghunnah.',
    ar: 'جاء بعد {noon} حرف الباء، فنقلب {noon} ميمًا مخفاة مع الغنة.',
  },
  'noon-hidden': {
    en: 'The {noon} comes before {next}, one of the fifteen ikhfa letters, so it is hidden with ghunnah.',
    ar: 'جاء بعد {noon} حرف {next}، وهو من حروف الإخفاء الخمسة عشر، فوجب الإخفاء مع الغنة.',
  },
  'nasal-doubled': {
    en: 'The {letter} has a shaddah, so its nasal sound is held for 2 counts.',
    ar: 'جاءت {letter} مشددة، فتُغنّ بمقدار حركتين.',
  },
  'meem-hidden': {
    en: 'The meem sakinah comes before {next}, so it is hidden with ghunnah.',
    ar: 'جاء بعد الميم الساكنة حرف الباء، فتُخفى مع الغنة.',
  },
  'meem-merged': {
    en: 'The meem sakinah comes before another meem, so the two merge with ghunnah.',
    ar: 'جاء بعد الميم الساكنة ميم أخرى، فتُدغم فيها مع الغنة.',
  },
  'meem-clear': {
    en: 'The meem sakinah comes before {next}, which is neither ba nor meem, so it is read clearly.',
    ar: 'جاء بعد الميم الساكنة حرف {next}، وهو غير الباء والميم، فوجب إظهارها.',
  },
  'merged-identical': {
    en: 'The {letter} has no vowel and meets the same letter, so the two are read as one with a shaddah.',
    ar: 'التقت {letter} الساكنة بمثلها، فتُدغم فيها وتُنطقان حرفًا واحدًا مشددًا.',
  },
  'merged-related': {
    en: 'The {letter} has no vowel and merges into the {next}, which shares its articulation point.',
    ar: 'تُدغم {letter} الساكنة في {next}؛ لاتحادهما في المخرج مع اختلافهما في بعض الصفات.',
  },
  'merged-related-incomplete': {
    en: 'The {letter} merges into the {next}, which shares its articulation point. It stays heavy and has no echo.',
    ar: 'تُدغم الطاء الساكنة في التاء إدغامًا ناقصًا لاتحاد مخرجهما، فيبقى إطباقها ولا تُقلقل.',
  },
  'merged-neighbouring': {
    en: 'The {letter} has no vowel and merges into the {next}, whose articulation point is close to its own.',
    ar: 'تُدغم {letter} الساكنة في {next}؛ لتقاربهما في المخرج.',
  },
};
