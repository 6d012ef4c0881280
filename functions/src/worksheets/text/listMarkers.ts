import type { Language } from '../../../../domain/language';
import { getLabelIndex } from '../../../../domain/questions/parsing/optionSyntax';
import { foldText } from '../../../../domain/questions/parsing/textCleanup';

/** The number, label or bullet that starts a segment, as far as OCR read it. */
export interface ListMarker {
  kind: 'number' | 'label' | 'unreadable';
  /** The question number, or the label's zero-based index. `null` if it was not read reliably. */
  value: number | null;
  /** The text after the marker. */
  content: string;
}

const LATIN_NUMBER =
  /^(?:(?:Question |[@Q]{1,3} ?|[O0](?=\d))([\dlILS]{1,2})(?:[.,:)]+ ?| |$|(?=[A-Z]))|[({[]?(\d{1,2}|[lIS|])[.,:)}\]-]{1,2}(?!\d{2}) ?|(\d{1,2})$)/;
const LATIN_LABEL = /^[({[]?(?:([a-fA-F])|[Cc©¢€]{1,2})(?:[)}\]]{1,2} ?|[.,](?: |$|(?=[A-Z\d])))/;
const LATIN_BULLET =
  /^(?:[O0o©®«»•*+°[\]|_-]{1,2}|\(\)|[[L][J\]1]|\(?\S{1,2}\)|\(\w|\S?\d{1,2}\S?(?= [A-Z][a-z]* \S+ )) (?=\S)/;

const ARABIC_LABEL = /^[()]{0,2}([أاإآبجدهو])ـ?(?: ?[().:-]{1,2} ?|$)|^-([أاإبجد]) /;
/** The Arabic model lacks most Arabic-Indic digits, and reads them as any symbol or letter. */
const ARABIC_UNREADABLE =
  /^(?:س ?[^\sء-ي_]{1,4}(?: ?:)?|ا?س\S{0,3} ?:|\(?لا[.)-]|[^\sء-ي_]{0,3}[ء-ي]?[^\sء-ي_]{1,4}[ء-ي]?(?: [().:-](?= ))?)(?: |$)|^[^\sء-ي_]{0,3}[).-]/;

function parseLatinMarker(text: string): ListMarker | null {
  const number = LATIN_NUMBER.exec(text);
  if (number) {
    const digits = (number[1] ?? number[2] ?? number[3] ?? '')
      .replace(/[lIL|]/g, '1')
      .replace(/S/g, '5');
    return { kind: 'number', value: Number(digits), content: text.slice(number[0].length) };
  }
  const label = LATIN_LABEL.exec(text);
  if (label) {
    const value = getLabelIndex(foldText(label[1] ?? 'c'));
    return { kind: 'label', value, content: text.slice(label[0].length) };
  }
  const bullet = text.startsWith('__') ? null : LATIN_BULLET.exec(text);
  return bullet && { kind: 'unreadable', value: null, content: text.slice(bullet[0].length) };
}

function parseArabicMarker(text: string): ListMarker | null {
  const label = ARABIC_LABEL.exec(text) ?? /^([أبجد]) /.exec(text);
  if (label) {
    const value = getLabelIndex(foldText(label[1] ?? label[2] ?? ''));
    return { kind: 'label', value, content: text.slice(label[0].length) };
  }
  const marker = ARABIC_UNREADABLE.exec(text);
  return marker && { kind: 'unreadable', value: null, content: text.slice(marker[0].length) };
}

export function parseListMarker(text: string, language: Language): ListMarker | null {
  return language === 'ar' ? parseArabicMarker(text) : parseLatinMarker(text);
}
