import type { Language, Localized } from '../../language';
import { TANWEEN, type Cause, type CauseKind, type Finding } from '../finding';
import { getLetterName, VOWEL_NAMES } from '../letterNames';
import { CONSONANT_TEMPLATES } from './consonants';
import { LAM_RA_TEMPLATES } from './lamRa';
import { MADD_TEMPLATES } from './madd';
import { STOPPING_TEMPLATES } from './stopping';
import { fillTemplate } from './template';

const TEMPLATES: Record<CauseKind, Localized> = {
  ...CONSONANT_TEMPLATES,
  ...LAM_RA_TEMPLATES,
  ...MADD_TEMPLATES,
  ...STOPPING_TEMPLATES,
};

const NOON_SAKINAH_NAME: Localized = { en: 'noon sakinah', ar: 'النون الساكنة' };
const TANWEEN_NAME: Localized = { en: 'tanween', ar: 'التنوين' };

/** The value of the placeholder `{noon}`, `{letter}`, `{next}` or `{vowel}`. */
export function getCauseTerm(placeholder: string, cause: Cause, language: Language): string {
  const { letter, nextLetter, vowel } = cause;
  if (placeholder === 'noon')
    return (letter === TANWEEN ? TANWEEN_NAME : NOON_SAKINAH_NAME)[language];
  if (placeholder === 'letter') return getLetterName(letter, language);
  if (placeholder === 'next' && nextLetter) return getLetterName(nextLetter, language);
  if (placeholder === 'vowel' && vowel) return VOWEL_NAMES[vowel][language];
  throw new Error(`Cause "${cause.kind}" has no value for placeholder "${placeholder}"`);
}

/** Why the rule applies here and what the reader does. The topic's name is left to the caller. */
export function explainFinding({ cause }: Finding, language: Language): string {
  return fillTemplate(TEMPLATES[cause.kind][language], (name) =>
    getCauseTerm(name, cause, language),
  );
}
