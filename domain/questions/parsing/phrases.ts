import { foldText } from './textCleanup';
import { parseTrueFalseStatement } from './trueFalseSyntax';

// Every pattern here is matched against the output of `foldText`, so the Arabic has no hamzah marks.

const SECTION_TITLE =
  /^(?:(?:part|section|exercise|unit|lesson) (?:\d+|[a-h]|[ivx]+|one|two|three|four|five)(?: ?[:.)–—-]|$)|(?:القسم|الجزء|التمرين) (?:ال\S+|\d+)(?: ?[:.)–—-]|$)|(?:اولا|ثانيا|ثالثا|رابعا|خامسا) ?[:–—-])/;
const GENERIC_INSTRUCTION = new RegExp(
  `^(?:${[
    '(?:choose|circle|select|tick|underline) (?:the )?(?:one|(?:correct|best|right) (?:answer|option|choice)s?)',
    'multiple[ -]choice(?: questions)?',
    'short[ -]answers?(?: questions)?',
    'fill in the (?:blank|gap)s?',
    '(?:answer|complete) (?:all )?(?:the )?(?:following|(?:following )?(?:questions|sentences))',
    'اختر الاجابة الصحيحة(?: (?:مما|فيما) (?:يلي|ياتي)| من بين (?:القوسين|الاقواس))?',
    '(?:اكمل|املا) (?:ما (?:يلي|ياتي)|(?:الفراغ(?:ات)?|الجمل|العبارات)(?: (?:التالية|الاتية|بما يناسبها))?)',
    'اجب (?:عن (?:جميع )?الاسيلة(?: (?:التالية|الاتية))?|عما (?:يلي|ياتي))',
  ].join('|')}) ?[:.]?$`,
);
const TRUE_FALSE_INSTRUCTION =
  /^(?:true ?(?:or|\/) ?false(?: questions)?|(?:صح|صواب) ?(?:او|ام|\/|و) ?خطا) ?[:.?؟]?$|^(?:write|mark|circle|put|tick|answer|(?:state|say|decide) (?:whether|if) (?:each|the following|these))\b.{0,60}\b(?:true|t)\b.{1,30}\b(?:false|f)\b[^:]{0,60}:?$|^(?:ضع|ضعي|اجب|اجيبي|اكتب) .{0,40}(?:صح|صواب|[✓✔√]).{1,60}(?:خطا|خاطي|[✗✘×])[^:]{0,60}:?$|^ضعي? علامة .{1,40} (?:او|وعلامة) [^:]{0,60}:?$/;
const MENTIONS_TRUE_FALSE = /\btrue\b.{1,30}\bfalse\b|(?:صح|صواب).{1,60}(?:خطا|خاطي)/;
const FORM_FIELD =
  /^(?:(?:(?:student|pupil)(?:['’]s)? |full |your )?name|class|date|score|total|marks?|grade|teacher|الاسم|اسم الطالبة?|الصف|الفصل|التاريخ|الدرجة|المعلمة?) ?(?::|_{2}|\.{3}|…)|^(?:answer|الاجابة|الجواب) ?:? ?[_.]{3}/;
const PAGE_NOTE =
  /^(?:(?:instructions?|directions?|تعليمات|التعليمات) ?:|good luck|well done|end of (?:the )?(?:quiz|test|exam|paper)|page \d|صفحة \d|(?:مع )?(?:تمنيات|اطيب)|بالتوفيق|انتهت الاسيلة)/;
const INSTRUCTIONS_TITLE = /^(?:instructions|directions|(?:ال)?تعليمات) ?:?$/;
const QUESTION_OPENING =
  /^(?:what|which|why|how|when|where|who|name|list|define|explain|describe|give|mention|identify|write|state|say|find|compare|translate|pick|ما|ماذا|لماذا|كم|كيف|متى|اين|هل|اذكر|عرف|اشرح|وضح|علل|استخرج|اكتب|هات|حدد|قارن|بين) /;
const GENERAL_ADVICE =
  /\byour (?:name|answers)|(?:each|every|the) questions?\b|in pen|neatly|اسمك|اجاباتك|الاسيلة/;
const BLANK = /_{3}|\.{4}|……/;
const CHOOSE_ALL =
  /(?:choose|select|tick|check|circle|mark) all\b|all that apply|اختر (?:كل|جميع) /;

/** Whether `text` is only an instruction for the questions below it, such as "Fill in the blanks". */
export function isInstruction(text: string): boolean {
  const folded = foldText(text);
  return GENERIC_INSTRUCTION.test(folded) || TRUE_FALSE_INSTRUCTION.test(folded);
}

export function isInstructionsTitle(text: string): boolean {
  return INSTRUCTIONS_TITLE.test(foldText(text));
}

export function isSectionTitle(text: string): boolean {
  return SECTION_TITLE.test(foldText(text));
}

export function isTrueFalseHeading(heading: string): boolean {
  const folded = foldText(heading);
  return MENTIONS_TRUE_FALSE.test(folded) || TRUE_FALSE_INSTRUCTION.test(folded);
}

/** Whether `text` is a name or date field, a page number or a closing wish. */
export function isBoilerplate(text: string): boolean {
  const folded = foldText(text);
  return FORM_FIELD.test(folded) || PAGE_NOTE.test(folded);
}

/** Whether `text` has a question mark, a blank or a true/false marker. */
export function hasQuestionSyntax(text: string): boolean {
  const folded = foldText(text);
  return /[?؟]/.test(folded) || BLANK.test(folded) || parseTrueFalseStatement(folded) !== null;
}

export function hasQuestionOpening(text: string): boolean {
  const folded = foldText(text);
  return QUESTION_OPENING.test(folded) && !GENERAL_ADVICE.test(folded);
}

export function isQuestionText(text: string): boolean {
  return hasQuestionSyntax(text) || (hasQuestionOpening(text) && text.endsWith('.'));
}

export function isChooseAllPrompt(prompt: string): boolean {
  return CHOOSE_ALL.test(foldText(prompt));
}
