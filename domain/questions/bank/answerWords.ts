import { splitWords } from '../../quran/words';
import { findAyahRules } from '../../tajweed/ruleFinder';
import type { QuestionContent } from '../question';

/**
 * The words to colour once the answer is shown: the question's own highlight or, when its key is a
 * word of the ayah, the words that the rule spans from there. It needs no bank id, so it also
 * serves a question that was copied into a class quiz.
 */
export function getAnswerWords(
  { ayah, answerKeys, topicId }: Pick<QuestionContent, 'ayah' | 'answerKeys' | 'topicId'>,
  ayahText: string,
): number[] {
  if (!ayah) return [];
  if (ayah.words.length > 0) return ayah.words;
  const wordIndex = splitWords(ayahText).findIndex((word) => answerKeys.includes(word));
  if (wordIndex < 0) return [];
  const finding = findAyahRules(ayah.ref, ayahText).find(
    (found) => found.wordIndex === wordIndex && found.topicId === topicId,
  );
  return finding?.words ?? [wordIndex];
}
