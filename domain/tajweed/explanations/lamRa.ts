export const LAM_RA_TEMPLATES = {
  'article-clear': {
    en: 'The lam of “al” comes before {next}, a moon letter, so it is read clearly.',
    ar: 'جاء بعد لام التعريف حرف {next}، وهو من الحروف القمرية، فتُنطق اللام واضحة.',
  },
  'article-merged': {
    en: 'The lam of “al” comes before {next}, a sun letter, so it merges into it.',
    ar: 'جاء بعد لام التعريف حرف {next}، وهو من الحروف الشمسية، فتُدغم فيه.',
  },
  'allah-at-start': {
    en: 'Starting on the name Allah begins with a fathah, so its lam is heavy.',
    ar: 'نبدأ لفظ الجلالة بهمزة مفتوحة، فتُفخم لامه.',
  },
  'allah-after-open-vowel': {
    en: 'The last vowel before the name Allah is a {vowel}, so its lam is heavy.',
    ar: 'سبقت لفظَ الجلالة {vowel}، فتُفخم لامه.',
  },
  'allah-after-kasrah': {
    en: 'The last vowel before the lam of the name Allah is a kasrah, so the lam is light.',
    ar: 'سبقت لفظَ الجلالة كسرة، فتُرقق لامه.',
  },
  'allah-after-tanween': {
    en: 'The tanween before the name Allah is joined to it with a kasrah, so its lam is light.',
    ar: 'تُكسر نون التنوين قبل لفظ الجلالة لالتقاء الساكنين، فتُرقق لامه.',
  },
  'ra-open-vowel': {
    en: 'The ra is read with a {vowel}, so it is heavy.',
    ar: 'حركة الراء هنا {vowel}، فتُفخم.',
  },
  'ra-after-open-vowel': {
    en: 'The ra is read with a sukoon after a {vowel}, so it is heavy.',
    ar: 'تُقرأ الراء ساكنة وقبلها {vowel}، فتُفخم.',
  },
  'ra-after-madd': {
    en: 'Stopping puts a sukoon on the ra. Before it is a madd letter that follows a {vowel}, so the ra is heavy.',
    ar: 'تسكن الراء عند الوقف، وقبلها حرف مد قبله {vowel}، فتُفخم.',
  },
  'ra-after-sukun-after-open-vowel': {
    en: 'Stopping puts a sukoon on the ra. The letter before it also has a sukoon and follows a {vowel}, so the ra is heavy.',
    ar: 'تسكن الراء عند الوقف، وقبلها حرف ساكن قبله {vowel}، فتُفخم.',
  },
  'ra-after-wasl': {
    en: 'A ra with a sukoon is always heavy after hamzat al-wasl, whatever vowel is heard before it.',
    ar: 'الراء ساكنة بعد همزة الوصل، فتُفخم مهما كانت الحركة التي قبلها.',
  },
  'ra-before-heavy-letter': {
    en: 'The ra has a sukoon after a kasrah, but the heavy letter {next} follows in the same word with no kasrah, so the ra is heavy.',
    ar: 'الراء ساكنة بعد كسرة، لكن بعدها في الكلمة نفسها حرف استعلاء غير مكسور هو {next}، فتُفخم.',
  },
  'ra-kasrah': {
    en: 'The ra is read with a kasrah, so it is light.',
    ar: 'الراء هنا مكسورة، فتُرقق.',
  },
  'ra-after-kasrah': {
    en: 'The ra is read with a sukoon after an original kasrah, and no heavy letter follows in its word, so it is light.',
    ar: 'تُقرأ الراء ساكنة بعد كسرة أصلية، وليس بعدها في كلمتها حرف استعلاء، فتُرقق.',
  },
  'ra-after-ya': {
    en: 'Stopping puts a sukoon on the ra, and it follows a ya with no vowel, so it is light.',
    ar: 'تسكن الراء عند الوقف وقبلها ياء ساكنة، فتُرقق.',
  },
  'ra-after-sukun-after-kasrah': {
    en: 'Stopping puts a sukoon on the ra. The letter before it also has a sukoon and follows a kasrah, so the ra is light.',
    ar: 'تسكن الراء عند الوقف، وقبلها حرف ساكن قبله كسرة، فتُرقق.',
  },
  'ra-imalah': {
    en: 'The fathah of this ra leans towards a kasrah (imalah), so the ra is light.',
    ar: 'تُمال فتحة الراء هنا نحو الكسرة، فتُرقق الراء.',
  },
  'ra-before-heavy-letter-with-kasrah': {
    en: 'The ra has a sukoon after a kasrah, and the heavy letter after it is weakened by its own kasrah, so both heavy and light are correct.',
    ar: 'الراء ساكنة بعد كسرة، وبعدها حرف استعلاء أضعفته الكسرة، فيجوز تفخيمها وترقيقها.',
  },
  'ra-after-heavy-letter': {
    en: 'When you stop, a heavy letter with a sukoon stands between the ra and a kasrah, so both heavy and light are correct.',
    ar: 'يفصل بين الراء والكسرة عند الوقف حرف استعلاء ساكن، فيجوز تفخيمها وترقيقها.',
  },
  'ra-before-omitted-ya': {
    en: 'When you stop, the ra may be heavy by the usual rule, or light to show that a ya was dropped after it.',
    ar: 'يجوز عند الوقف تفخيم الراء على القاعدة، وترقيقها للدلالة على الياء المحذوفة بعدها.',
  },
};
