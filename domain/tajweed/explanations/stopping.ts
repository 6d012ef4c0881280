export const STOPPING_TEMPLATES = {
  'wasl-joined': {
    en: 'The word begins with hamzat al-wasl, which is skipped when you join from the word before. Starting here, it takes a {vowel}.',
    ar: 'في أول الكلمة همزة وصل تسقط عند وصلها بما قبلها، وحركتها عند الابتداء {vowel}.',
  },
  'wasl-after-prefix': {
    en: 'A letter is attached before the hamzat al-wasl, so this hamzah is written but not sounded.',
    ar: 'اتصل بالكلمة حرف قبل همزة الوصل، فتُكتب الهمزة ولا تُنطق.',
  },
  'wasl-article': {
    en: 'The word begins with “al”, so you start its hamzat al-wasl with a fathah.',
    ar: 'الكلمة مبدوءة بـ«ال»، فنبدأ بهمزة الوصل مفتوحة.',
  },
  'wasl-default': {
    en: 'This hamzat al-wasl is not part of “al”, and the third letter has no dammah, so you start it with a kasrah.',
    ar: 'همزة الوصل هنا ليست همزة «ال»، وثالث الكلمة غير مضموم، فنبدأ بها مكسورة.',
  },
  'wasl-noun': {
    en: 'The word is a noun without “al”, so you start its hamzat al-wasl with a kasrah.',
    ar: 'الكلمة اسم غير مبدوء بـ«ال»، فنبدأ بهمزة الوصل مكسورة.',
  },
  'wasl-third-dammah': {
    en: 'The third letter of this verb has an original dammah, so you start its hamzat al-wasl with a dammah.',
    ar: 'ثالث هذا الفعل مضموم ضمًّا أصليًّا، فنبدأ بهمزة الوصل مضمومة.',
  },
  'wasl-temporary-dammah': {
    en: 'The dammah on the third letter of this verb is not original, so you start its hamzat al-wasl with a kasrah.',
    ar: 'ضمة الحرف الثالث في هذا الفعل عارضة، فنبدأ بهمزة الوصل مكسورة.',
  },
  'stop-required': {
    en: 'The mark م means you must stop, because joining could give a wrong meaning.',
    ar: 'علامة «م» للوقف اللازم؛ لأن الوصل قد يوهم معنى غير مراد.',
  },
  'stop-preferred': {
    en: 'The mark قلى means you may continue, but stopping is better.',
    ar: 'علامة «قلى» تعني جواز الوصل، والوقف أولى.',
  },
  'stop-allowed': {
    en: 'The mark ج means stopping and continuing are equally good.',
    ar: 'علامة «ج» تعني جواز الوقف والوصل على السواء.',
  },
  'continue-preferred': {
    en: 'The mark صلى means you may stop, but continuing is better.',
    ar: 'علامة «صلى» تعني جواز الوقف، والوصل أولى.',
  },
  'stop-discouraged': {
    en: 'The mark لا means do not stop here and then start from the next word.',
    ar: 'علامة «لا» تعني النهي عن الوقف هنا والابتداء بما بعده.',
  },
  'stop-at-one-of-two': {
    en: 'The three dots come as a pair. You may stop at one of them, but not at both.',
    ar: 'النقاط الثلاث علامة تعانق الوقف، فإذا وقفت على أحد الموضعين فلا تقف على الآخر.',
  },
  saktah: {
    en: 'The small seen marks one of the four places where Hafs pauses briefly, without a breath, before continuing.',
    ar: 'السين الصغيرة علامة على أحد مواضع السكت الأربعة لحفص، فتقطع صوتك لحظة من غير تنفس ثم تتابع.',
  },
  'saktah-optional': {
    en: 'When continuing here, you may pause briefly without a breath, which is preferred, or merge the ha into the next ha.',
    ar: 'يجوز عند الوصل هنا السكت من غير تنفس، وهو المقدَّم، ويجوز إدغام الهاء في الهاء.',
  },
};
