import { describe, expect, it } from 'vitest';
import { getAnswerSignature, matchesAnswer } from './matchesAnswer';

/** Each row is a key, then its responses separated by " | ". */
function expandCases(rows) {
  return rows.flatMap(([key, responses]) =>
    responses.split(' | ').map((response) => [key, response]),
  );
}

const ACCEPTED_CASES = {
  transliterations: [
    [
      'izhar',
      'izhaar | idhaar | ithhar | ith-haar | idzhar | Iẓhār | ezhar | idh-har | izh har | ithaar',
    ],
    ['ikhfa', "ikhfaa | ikhfaa' | ikhfa2 | i5fa2 | ekhfa | Ikhfa’ | ikfa | ikhfah"],
    ['iqlab', 'iklab | i9lab | eqlab | qalb | iqlāb | al-iqlaab | aliqlab'],
    ['qalqalah', 'qalqala | qolqolah | kalkala | qal-qalah | qalqaleh | qalqlah'],
    ['ghunnah', 'ghunna | gunnah | guna | ghonna | ghounna'],
    [
      'madd muttasil',
      'madd e muttasil | madd-e-muttasil | madde muttasil | mad wajib muttashil | maddul muttasil | mad mottasel | maddmuttasil | muttasil',
    ],
    ['madd munfasil', "mad jaiz munfashil | madd ja'iz munfasil | munfasil madd | madd monfasel"],
    [
      "madd tabi'i",
      "mad thobi'i | madd asli | madd tabee3ee | al-madd at-tabi'i | madd tabiee | madd e asli | mad tabi'iy",
    ],
    [
      "madd 'arid lis-sukoon",
      'mad aridh lissukun | madd arid | madd aarid lil sukoon | madd e aariz',
    ],
    ['madd leen', 'mad lin | madd al-leen | mad layyin | leen'],
    ['madd silah kubra', 'mad shilah thawilah | silah kubraa | madd as-silah al-kubra'],
    [
      'madd lazim kalimi muthaqqal',
      'mad lazim kilmi mutsaqqal | madd e laazim kalmi musaqqal | madd lazim muthaqqal kalimi',
    ],
    [
      'idgham with ghunnah',
      "idgham bighunnah | idghaam bil ghunnah | idgham ma'al ghunnah | idghom bi gunnah | idgham bilghunnah",
    ],
    [
      'idgham without ghunnah',
      'idgham bila ghunnah | idgham bilaghunnah | idgham bi ghayri ghunnah | idghaam bi la ghunna | idgham no ghunnah | idgham with no ghunnah | idgham bidoon ghunna | idghambilaghunnah | idgham with out ghunnah',
    ],
    ['ikhfa shafawi', "ikhfa' syafawi | ikhfa e shafwi | ikhfaa shafawee | ikhfa shafavi"],
    [
      'lam shamsiyyah',
      'laam shamsiya | al-lam ash-shamsiyyah | lam syamsiyah | shamsi | lam shamsia',
    ],
    ['lam qamariyyah', 'lam qomariyah | laam kamariya | alif lam qamariah'],
    [
      'hamzat al-wasl',
      "hamzatul wasl | hamzah wasal | hamzatu'l-wasl | hamza al wasl | hamzatu l-wasl",
    ],
    ['idgham mutajanisayn', 'idgham mutajanisain | idghaam mutajaanisayn | mutajanisein'],
    ['noon sakinah', 'nun sakin | noon saakinah | nun mati'],
    ['tafkhim', 'tafkheem | tafkhīm | mufakhkham'],
    ['fathah', 'fatha | fat-ha | zabar | fat7a'],
  ],
  'Arabic spellings': [
    ['izhar halqi', 'إظهار حلقي | الاظهار الحلقى | اظہار حلقی | اظھار حلقي | الإِظْهَارُ الحَلْقِيُّ'],
    [
      'الإدغام بغير غنة',
      'ادغام بلا غنه | ادغام بلاغنة | إدغام بدون غنة | ادغام من غير غنة | ادغام بلا غنہ',
    ],
    ['الإدغام بغنة', 'ادغام مع الغنة | إدغام بالغنة | ادغام ب غنة'],
    ['المد العارض للسكون', 'مد عارض | عارض للسکون | مد عارض للسكون.'],
    ['مَدٌّ لَازِمٌ', 'مَدًّا لَازِمَ | ﻣﺪ ﻻﺯﻡ | مــد لازم | \u200Fمد لازم\u200E | مدلازم'],
    ['مد الصلة الكبرى', 'صله كبري | مد صلہ کبریٰ'],
    ['kasrah', 'بالكسر | الكسرة | ـِ'],
    ['ikhfa', 'إخفاءً | اخفاء | الأخفاء | اخفأ'],
    ['izhar', 'إظهارًا'],
  ],
  'English names': [
    ['madd tabii', 'natural madd'],
    ['lam shamsiyyah', 'sun lam'],
    ['الخيشوم', 'the nose | nasal cavity | from the nasal passage'],
    ['tafkhim', 'heavy | it is read heavy'],
    ['وسط الحلق', 'the middle of the throat | wasat al-halq'],
  ],
  'a qualifier that is always true of the rule': [
    ['ikhfa', 'ikhfa with ghunnah | إخفاء بغنة'],
    ['ikhfa haqiqi', 'إخفاء حقيقي مع الغنة'],
    ['ikhfa shafawi', 'ikhfa shafawi with ghunnah'],
    ['idgham shafawi', 'إدغام شفوي بغنة'],
    ['iqlab', 'اقلاب بغنة'],
    ['izhar halqi', 'إظهار حلقي بدون غنة'],
    ['idgham without ghunnah', 'idgham kamil bila ghunnah | إدغام كامل بغير غنة'],
    ['lam shamsiyyah', 'لام شمسية مدغمة'],
    ['madd leen', 'مد لين عارض للسكون'],
    ["madd 'arid", 'مد جائز عارض للسكون'],
    ["madd 'iwad", 'مد عوض عن التنوين'],
  ],
  'a rule with its true length': [
    [
      'المد الطبيعي',
      'مد طبيعي حركتان | مد طبيعى، حركتين | طبيعي يمد بمقدار حركتين | natural madd (2 counts)',
    ],
    ['madd muttasil', 'مد واجب متصل ٤ أو ٥ حركات | muttasil 4-5 | متصل اربع حركات'],
    ['المد اللازم', 'مد لازم ٦ حركات | ست حركات مد لازم'],
    ['الإدغام بغنة', 'ادغام بغنه حركتين'],
  ],
  'ض and ظ confused where no other term results': [
    ['الإظهار الحلقي', 'اضهار حلقي'],
    ['المد العارض للسكون', 'مد عارظ للسكون'],
  ],
  'a rule named with its letter': [
    ['الإظهار الحلقي', 'اظهار النون الساكنه'],
    ['الإخفاء الحقيقي', 'إخفاء التنوين'],
    ['الإخفاء الشفوي', 'إخفاء الميم الساكنة'],
  ],
  'a letter with its sukoon or shaddah': [
    ['د', 'الدال الساكنة'],
    ['ن', 'النون المشدده | حرف النون المشدد'],
  ],
  'a madd letter named as one': [
    ['الألف', 'ألف مدية | الالف المديه | ألف المد | حرف المد الألف | alif maddiyyah'],
    ['ا و ي', 'الألف المدية والواو المدية والياء المدية'],
  ],
  numbers: [
    [
      '2',
      'two counts | 2 harakat | حركتان | بمقدار حركتين | ٢ حركة | 2counts | harakatain | اثنان',
    ],
    ['6 counts', '6 | six | ست حركات | ستة | ۶ | ٦حركات | 6 beats | hold it for six counts'],
    ['15', 'fifteen | خمسة عشر | خمسة عشر حرفًا | 15 letters | fifteen rules | ١٥'],
    ['26', 'twenty-six | ستة وعشرون | ست و عشرين'],
    [
      '4 or 5',
      '4-5 | 4–5 counts | 5 or 4 | 4/5 | four to five | أربع أو خمس حركات | ٤ و ٥ | 4,5 | 4or5 | between 4 and 5 | either 4 or 5 | أربع حركات أو خمسًا',
    ],
    [
      '2, 4 or 6',
      '2 4 6 | 2-4-6 | 6/4/2 | حركتان أو أربع أو ست | two, four and six counts | ٢ و٤ و٦',
    ],
  ],
  letters: [
    [
      'ق ط ب ج د',
      'قطب جد | قطبجد | بجدطق | د ج ب ط ق | qaf ta ba jeem dal | q t b j d | qutb jad | qutbu jadd | القاف والطاء والباء والجيم والدال | ق-ط-ب-ج-د | ق و ط و ب و ج و د | قْ طْ بْ جْ دْ | ق ط ب ج د (قطب جد)',
    ],
    [
      'ء ه ع ح غ خ',
      'أ هـ ع ح غ خ | ا ہ ع ح غ خ | hamzah, ha, ain, ha, ghain, kha | ءهعحغخ | همزة هاء عين حاء غين خاء',
    ],
    [
      'ينمو',
      'ي ن م و | و م ن ي | ي و م ن | ي ن و م | يومن | yanmoo | ya noon meem waw | الياء و النون و الميم و الواو',
    ],
    ['ل ر', 'ل و ر | ل ور | lam and ra | اللام والراء | lam or raa | رل | L, R'],
    ['ا و ي', 'alif waw ya | أ و ي | الألف والواو والياء | واي | ا، و، ی'],
    ['ب', 'ba | Baa | الباء | حرف الباء | the letter ba | بْ | ب (ba)'],
    ['ء', 'hamza | الهمزة | أ'],
    ['ط', 'ṭā’ | طاء'],
    ['ب د', 'ba dal'],
    ['ط ق', 'ta, qaf'],
    ['بَ', 'بَ'],
  ],
  filler: [
    [
      'iqlab',
      "it is iqlab | It's iqlab. | the rule is iqlab | Answer: iqlab | iqlab rule | iqlab (إقلاب) | الحكم هو الإقلاب | حكمه الإقلاب | «إقلاب» | iqlab!",
    ],
    ['hams', 'صفة الهمس'],
  ],
  'lists of terms': [
    [
      'izhar, idgham, iqlab, ikhfa',
      'ikhfa iqlab idgham izhar | الإظهار والإدغام والإقلاب والإخفاء',
    ],
  ],
  'free text': [
    ['Al-Kahf', 'kahf | surah al kahf | AL KAHF'],
    ['Al-Fatihah', 'fatiha | al-Faatihah'],
    ['ابن الجزري', 'إبن الجزرى | ابْنُ الجَزَرِيّ'],
    ['to protect the meaning', 'To protect meaning. | it is to protect the meaning'],
    ['مِنْ بَعْدِ', 'من بعد | مِن بعد'],
    ['A', 'a'],
    ['রহমান', 'রহমান'],
  ],
};

const REJECTED_CASES = {
  'a different rule': [
    ['izhar', 'idgham | idhgham | ikhfa | idhlaq | unclear'],
    ['madd muttasil', 'madd munfasil | mad munfashil | مد جائز منفصل | madd jaiz muttasil'],
    ['idgham mutajanisayn', 'idgham mutaqaribayn | idgham mutamathilayn'],
    [
      'idgham with ghunnah',
      'idgham bilaghunnah | idgham bi la ghunnah | idgham with no ghunnah | إدغام بغير غنة | idgham with out ghunnah | idgham w/o ghunnah',
    ],
    ['idgham without ghunnah', 'idgham bil ghunnah | idgham bilghunnah | إدغام بالغنة'],
    ['hams', 'hamz | hamza | khams | jahr'],
    ['kasrah', 'qasr | fathah | kathrah'],
    ['madd arid', 'madd iwad'],
    ['istila', 'istitalah | istifal'],
    ['tarqiq', 'tahqiq | takrir | tafkhim'],
    ['halq', 'halqi'],
    ['fathah', 'fathatan'],
  ],
  'a less or more specific rule': [
    ['ikhfa shafawi', 'ikhfa | shafawi | ikhfa haqiqi'],
    ['ikhfa', 'ikhfa shafawi'],
    ['idgham with ghunnah', 'idgham | ghunnah | بغنة'],
    ['madd lazim kalimi', 'madd lazim | madd | madd lazim harfi'],
    ['madd silah sughra', 'madd silah | sughra'],
    ['نون ساكنة', 'نون | ميم ساكنة'],
  ],
  'a qualifier that is false of the rule': [
    ['ikhfa', 'ikhfa without ghunnah | ikhfa or ghunnah'],
    ['izhar', 'izhar with ghunnah'],
    ['idgham without ghunnah', 'idgham naqis bila ghunnah'],
    ['lam shamsiyyah', 'لام شمسية مظهرة'],
    ["madd 'arid", 'مد لين عارض للسكون'],
  ],
  'a rule with a false length, or another rule with a true one': [
    [
      'المد الطبيعي',
      'مد طبيعي ست حركات | مد طبيعي ٢ أو ٤ | مد بدل حركتان | حركتان | طبيعي أو بدل حركتان | ليس مد طبيعي حركتان | مد طبيعي حرفان',
    ],
    ['مد طبيعي حركتان', 'مد طبيعي'],
    ['izhar', 'إظهار حركتان'],
  ],
  'a consonant named as a madd letter': [
    ['و', 'واو مدية | ألف مدية'],
    ['ا و ي', 'ألف مدية'],
  ],
  'a negation or a hedge': [
    [
      'ikhfa',
      "not ikhfa | no ikhfa | it isn't ikhfa | non-ikhfa | ليس إخفاء | لا إخفاء | غير الإخفاء | anything but ikhfa | maybe ikhfa | ikhfa or idgham | ikhfa/idgham | ikhfa idgham | إخفاء أو إدغام | ≠ ikhfa | notikhfa",
    ],
    ['ghunnah', 'without ghunnah | بلا غنة | bilaghunnah | noghunnah'],
    ['idgham with ghunnah', 'idgham or ghunnah'],
    ['2', 'not 2 | 2 or 4 | 2or 4 | more than 2 | >2 | -2'],
  ],
  'a different number': [
    ['4 or 5', '4 | 5 | 45 | 4.5 | 4, 5 or 6 | 4-6'],
    ['2, 4 or 6', '2-6 | 246 | 2 or 4'],
    ['4 or 6', '4-6 | 4 to 6 | between 4 and 6'],
    ['15', '1 5 | خمسة | عشر | fifty | 5 10'],
    ['6 counts', '6 letters | 6 alifs | 16'],
    ['4', '2or 4 | 3or 4'],
    ['2:5', '5:2 | 25'],
  ],
  'a partial or padded list': [
    ['ق ط ب ج د', 'قطب | ق ط ب ج د ت | ق ت ب ج د | kaf ta ba jeem dal | qaf ba jeem dal'],
    ['ينمو', 'يرملون | ي ن م'],
    ['ء ه ع ح غ خ', 'hamzah ha ain ghain kha'],
    ['ا و ي', 'ا ي | و ي'],
    ['ل ر', 'ل، و، ر | ل ر و | ل'],
    ['izhar, idgham', 'izhar | izhar, idgham, iqlab'],
    ['fathah heavy, kasrah light', 'fathah light, kasrah heavy'],
  ],
  'a wrong lone letter': [
    ['ح', 'ه | خ | hā | ha'],
    ['ط', 'ت | tā | ta'],
    ['ت', 'ṭa | ث | ة'],
    ['ه', 'ة | ḥa'],
    ['ء', 'ا | ع | alif or hamza | الألف (ا)'],
    ['ي', 'وي | ئ'],
    ['د', 'dad | dhal'],
    ['seen', 'sheen | sad'],
    ['بَ', 'بُ | ب'],
    ['نّ', 'نْ'],
  ],
  'different free text': [
    ['مَنْ', 'مِنْ | في'],
    ['من بعد', 'بعد'],
    ['أَنْعَمْتَ', 'أَنْعَمْتُ'],
    ['noon into meem', 'meem into noon'],
    ['noon to meem', 'meem to noon'],
    ['الله', 'له'],
    ['group a', 'group | group b'],
  ],
  'a blank answer': [
    ['iqlab', ' |    | ... | it is'],
    ['?', '? | ,'],
    ['ـ', 'ـ'],
  ],
};

describe('matchesAnswer', () => {
  describe.each(Object.entries(ACCEPTED_CASES))('accepts %s', (_kind, rows) => {
    it.each(expandCases(rows))('key %j, response %j', (key, response) => {
      expect(matchesAnswer([key], response)).toBe(true);
    });
  });

  describe.each(Object.entries(REJECTED_CASES))('rejects %s', (_kind, rows) => {
    it.each(expandCases(rows))('key %j, response %j', (key, response) => {
      expect(matchesAnswer([key], response)).toBe(false);
    });
  });

  it('accepts any of several keys', () => {
    expect(matchesAnswer(['ikhfa haqiqi', 'ikhfa'], 'اخفاء')).toBe(true);
  });

  it('rejects every response when there is no key', () => {
    expect(matchesAnswer([], 'iqlab')).toBe(false);
  });

  it('rejects a response over the length limit', () => {
    expect(matchesAnswer(['iqlab'], 'iqlab'.padEnd(1001))).toBe(false);
  });
});

describe('getAnswerSignature', () => {
  it.each([
    ['Izhar halqi', 'الإظهار الحلقي'],
    ['6', 'ست حركات'],
    ['قطب جد', 'dal, jeem, ba, ta, qaf'],
    ["I don't know", 'i dont know.'],
  ])('is equal for %j and %j', (first, second) => {
    expect(getAnswerSignature(first)).toBe(getAnswerSignature(second));
  });

  it.each([
    ['izhar', 'izhar halqi'],
    ['مَن', 'مِن'],
    ['بَ تَ', 'بِ تِ'],
    ['one word', 'one letter'],
  ])('differs for %j and %j', (first, second) => {
    expect(getAnswerSignature(first)).not.toBe(getAnswerSignature(second));
  });

  it('is empty for a blank answer', () => {
    expect(getAnswerSignature(' ؟ ')).toBe('');
  });
});
