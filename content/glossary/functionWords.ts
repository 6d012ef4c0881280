/** Words that surround an answer, matched only as spelled here. Never add a negation or a hedge. */
export const FUNCTION_WORDS = {
  /** Ignored everywhere. */
  article: 'the, a, an, al, el, ul, ال',
  /** Ignored at the start of any answer, and anywhere among glossary words. */
  preamble:
    'it, its, is, are, this, that, thats, they, there, answer, my, i think, rule, called, surah, sura, surat, ' +
    'جواب, إجابة, حكم, حكمه, حكمها, يسمى, تسمى, سورة',
  /** Ignored only among glossary words, because it can carry meaning in free text. */
  filler:
    'of, for, from, in, with, by, only, long, held, hold, read, said, pronounced, sound, part, ' +
    'type, types, kinds, rules, أحكام, أنواع, ' +
    'either, ash, as, at, ad, ar, az, ush, us, ut, e, i, bi, be, bil, ma, maa, maal, li, lis, lil, ' +
    'هو, هي, هما, هذا, هذه, إنه, إنها, من, عن, في, مع, مقدار, مقداره, مقدارها, فقط, يمد, تمد, نوع, نوعه, عددها',
  and: 'and, wa, dan, aur, اور',
  or: 'or, aw, atau, أو',
  range: 'to, between, إلى, بين',
} as const;
