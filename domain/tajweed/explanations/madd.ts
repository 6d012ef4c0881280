export const MADD_TEMPLATES = {
  tabii: {
    en: 'The madd letter {letter} has no hamzah next to it and no sukoon after it, so it lasts 2 counts.',
    ar: 'حرف المد هنا {letter}، وليس قبله همزة ولا بعده همزة أو سكون، فيُمد حركتين.',
  },
  'tabii-unwritten': {
    en: 'The name Allah has an alif after its lam that is read but not written. It lasts 2 counts.',
    ar: 'في لفظ الجلالة ألف بعد اللام تُنطق ولا تُكتب، وتُمد حركتين.',
  },
  'tabii-at-stop': {
    en: 'When you stop, the final {letter} is read as a madd letter for 2 counts.',
    ar: 'تُقرأ {letter} الأخيرة عند الوقف حرفَ مد بمقدار حركتين.',
  },
  'tabii-in-opening': {
    en: 'The opening letter {letter} is read with an alif and nothing after it, so it lasts 2 counts.',
    ar: 'حرف {letter} من حروف «حي طهر»، وهجاؤه حرفان ثانيهما ألف، فيُمد حركتين.',
  },
  badal: {
    en: 'A hamzah comes before the madd letter {letter}, with no hamzah or sukoon after it, so it lasts 2 counts.',
    ar: 'تقدمت الهمزة على حرف المد، وهو {letter}، وليس بعده همزة ولا سكون، فيُمد حركتين.',
  },
  'badal-like': {
    en: 'A hamzah comes before the madd letter {letter}, which lasts 2 counts. Where that letter replaces no hamzah, some books say “badal-like”.',
    ar: 'تقدمت الهمزة على حرف المد، وهو {letter}، فيُمد حركتين. وإذا لم يكن مبدلًا من همزة سمّاه بعضهم شبيهًا بالبدل.',
  },
  'badal-at-start': {
    en: 'When you start here, the second hamzah turns into the madd letter {letter}, which lasts 2 counts.',
    ar: 'تُبدل الهمزة الثانية عند الابتداء حرفَ مد هو {letter}، ويُمد حركتين.',
  },
  iwad: {
    en: 'When you pause on this word, its tanween of fathah is replaced by an alif of 2 counts.',
    ar: 'يُعوَّض عن تنوين الفتح عند الوقف بألف تُمد حركتين.',
  },
  'silah-sughra': {
    en: 'The final ha stands between two letters with vowels and no hamzah follows, so its vowel is stretched for 2 counts.',
    ar: 'وقعت الهاء بين متحركين وليس بعدها همزة، فتوصل بحرف مد مقداره حركتان.',
  },
  'silah-after-sukun': {
    en: 'Only here does Hafs stretch the pronoun ha after a letter with no vowel. It lasts 2 counts.',
    ar: 'يصل حفص هاء الضمير هنا بمقدار حركتين مع أن قبلها ساكنًا، ولا نظير لذلك في روايته.',
  },
  muttasil: {
    en: 'A hamzah follows the madd letter {letter} in the same word. By way of ash-Shatibiyyah it lasts 4 or 5 counts.',
    ar: 'جاءت الهمزة بعد حرف المد، وهو {letter}، في كلمة واحدة، فيُمد أربع حركات أو خمسًا من طريق الشاطبية.',
  },
  'muttasil-at-stop': {
    en: 'A hamzah follows the madd letter {letter} in the same word. It lasts 4 or 5 counts, and stopping on the hamzah also allows 6.',
    ar: 'جاءت الهمزة بعد حرف المد في كلمة واحدة، فيُمد أربع حركات أو خمسًا، وتجوز الست عند الوقف على الهمزة.',
  },
  munfasil: {
    en: 'The madd letter {letter} ends one word and a hamzah begins the next. By way of ash-Shatibiyyah it lasts 4 or 5 counts.',
    ar: 'جاء حرف المد، وهو {letter}، في آخر كلمة والهمزة في أول التي تليها، فيُمد أربع حركات أو خمسًا من طريق الشاطبية.',
  },
  'munfasil-joined-in-writing': {
    en: 'The “ya” of calling and the “ha” of attention are separate words, joined only in writing, so the hamzah begins a new word. By way of ash-Shatibiyyah the madd lasts 4 or 5 counts.',
    ar: '«يا» النداء و«ها» التنبيه كلمتان مستقلتان وإن اتصلتا بما بعدهما في الرسم، فالهمزة في كلمة أخرى، والمد أربع حركات أو خمس من طريق الشاطبية.',
  },
  'silah-kubra': {
    en: 'The final ha stands between two letters with vowels, and the second is a hamzah. By way of ash-Shatibiyyah it is stretched for 4 or 5 counts.',
    ar: 'وقعت الهاء بين متحركين ثانيهما همزة، فتُمد صلتها أربع حركات أو خمسًا من طريق الشاطبية.',
  },
  arid: {
    en: 'Stopping puts a sukoon on the letter after the madd letter {letter}, so it may last 2, 4 or 6 counts.',
    ar: 'جاء بعد حرف المد، وهو {letter}، سكون عارض بسبب الوقف، فيُمد حركتين أو أربعًا أو ستًّا.',
  },
  leen: {
    en: 'The {letter} has a sukoon after a fathah, and you stop on the next letter, so it may last 2, 4 or 6 counts.',
    ar: '{letter} ساكنة بعد فتحة، وبعدها حرف سكن للوقف، فتُمد حركتين أو أربعًا أو ستًّا.',
  },
  'lazim-shaddah': {
    en: 'A letter with a shaddah follows the madd letter {letter} in the same word (muthaqqal), so it lasts 6 counts.',
    ar: 'جاء بعد حرف المد، وهو {letter}، حرف مشدد في الكلمة نفسها، فهو مثقل يُمد ست حركات.',
  },
  'lazim-sukun': {
    en: 'A permanent sukoon with no shaddah follows the madd letter in the same word (mukhaffaf), so it lasts 6 counts.',
    ar: 'جاء بعد حرف المد سكون أصلي من غير تشديد في الكلمة نفسها، فهو مخفف يُمد ست حركات.',
  },
  'lazim-letter-merged': {
    en: 'The name of the letter {letter} has a madd letter before a permanent sukoon, which merges into the next name (muthaqqal). It lasts 6 counts.',
    ar: 'هجاء حرف {letter} ثلاثة أحرف، أوسطها حرف مد وآخرها ساكن مدغم فيما بعده، فهو مثقل يُمد ست حركات.',
  },
  'lazim-letter-unmerged': {
    en: 'The name of the letter {letter} has a madd letter before a permanent sukoon, which does not merge (mukhaffaf). It lasts 6 counts.',
    ar: 'هجاء حرف {letter} ثلاثة أحرف، أوسطها حرف مد وآخرها ساكن غير مدغم، فهو مخفف يُمد ست حركات.',
  },
  'lazim-letter-ayn': {
    en: 'The name of the letter {letter} has a leen letter before a permanent sukoon. It lasts 4 or 6 counts, and 6 is preferred.',
    ar: 'هجاء حرف العين ثلاثة أحرف أوسطها حرف لين، فيُمد أربع حركات أو ستًّا، والست أولى.',
  },
  'lazim-letter-before-wasl': {
    en: 'Joining to the next ayah gives the end of “meem” a fathah, so its madd may last 6 counts or 2.',
    ar: 'تُفتح الميم عند وصلها بالآية التالية، فيجوز المد ست حركات والقصر حركتين.',
  },
};
