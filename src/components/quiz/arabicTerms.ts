import { splitList } from '../../../content/glossary/glossaryEntry';
import { RULE_TERMS } from '../../../content/glossary/ruleTerms';
import { TOPICS } from '../../../content/topics';

function findArabicTerm(option: string): string | undefined {
  const name = option.toLowerCase();
  const [glossaryTerm] = splitList(RULE_TERMS[name]?.ar);
  return glossaryTerm ?? TOPICS.find(({ nameEn }) => nameEn.toLowerCase() === name)?.nameAr;
}

/**
 * The Arabic term for each of the transliterated `options`. Empty unless every option has one,
 * because an option that looks different from the others is a clue.
 */
export function listArabicTerms(options: readonly string[]): string[] {
  const terms = options.flatMap((option) => findArabicTerm(option) ?? []);
  return terms.length === options.length ? terms : [];
}
