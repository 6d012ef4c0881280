import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod/v3';
import { getTopic } from '../../../content/topics';
import { listNeighbours } from '../../../domain/questions/bank/neighbours';
import type { Occurrence } from '../../../domain/questions/bank/occurrence';
import { explainFinding } from '../../../domain/tajweed/explanations';
import { expandTopicIds } from '../../../domain/tajweed/syllabus';
import { modelQuestionSchema } from './modelQuestion';
import type { DraftQuizRequest } from './quizDrafter';

export const RESPONSE_FORMAT = zodResponseFormat(
  z.object({ questions: z.array(modelQuestionSchema) }),
  'quiz',
);

const LANGUAGE_NAMES = { en: 'English', ar: 'Arabic' };

// Some servers constrain the output with the schema but do not show it to the model.
const INSTRUCTIONS = `You draft Tajweed quizzes for children who recite in the narration of Hafs.
The user message is JSON: the quiz to draft, the rules to test, and examples of them in the Qur'an.
Write exactly questionCount distinct questions in the given language, mixing these kinds:
- rule_choice: the student picks the rule in one example. Give two or three wrong rules.
- rule_claim: the student says whether a rule is in one example. Make about half of them false.
- theory: your own question about the rules, using only the facts given. Its type is mcq (one right
  option), multi (several), truefalse (no options; the answer is "true" or "false") or short (no
  options; list every accepted answer). An answer repeats its option's text exactly.
Use each example at most once. Name rules by their id in the fields that end in "Id" or "Ids".
Never write any word or phrase of the Qur'an, and write Arabic without vowel marks: the app shows
each example's ayah itself.
Reply with JSON that matches this schema:
${JSON.stringify(RESPONSE_FORMAT.json_schema.schema)}`;

/** The messages hold no text from a user, and give ayat only by reference. */
export function buildMessages(
  { topicId, difficulty, count, language }: DraftQuizRequest,
  examples: Occurrence[],
): ChatCompletionMessageParam[] {
  const task = {
    questionCount: count,
    difficulty,
    language: LANGUAGE_NAMES[language],
    rules: expandTopicIds([topicId])
      .map(getTopic)
      .map(({ id, nameEn, nameAr, ruleTextEn, ruleTextAr }) =>
        language === 'ar'
          ? { id, name: nameAr, facts: ruleTextAr }
          : { id, name: nameEn, facts: ruleTextEn },
      ),
    examples: examples.map(({ analysis, finding }, exampleIndex) => ({
      exampleIndex,
      ayah: analysis.ref,
      wordIndexes: finding.words,
      ruleId: finding.topicId,
      reason: explainFinding(finding, 'en'),
      similarRuleIds: listNeighbours(finding.topicId),
    })),
  };
  return [
    { role: 'system', content: INSTRUCTIONS },
    { role: 'user', content: JSON.stringify(task) },
  ];
}
