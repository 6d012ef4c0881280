import { z } from 'zod/v3';
import type { Language } from '../../../domain/language';
import { isRuleAbsent } from '../../../domain/questions/bank/absence';
import { quoteOccurrence } from '../../../domain/questions/bank/forms/questionForm';
import { CLAIM_PROMPT, NAME_PROMPT } from '../../../domain/questions/bank/forms/recognitionForms';
import type { Occurrence } from '../../../domain/questions/bank/occurrence';
import {
  getTopicName,
  writeExplanation,
  writePrompt,
} from '../../../domain/questions/bank/wording';
import { QUESTION_TYPES, type QuestionContent } from '../../../domain/questions/question';
import { questionSchema } from '../../../domain/questions/questionSchema';
import { shuffleItems, type RandomSource } from '../../../domain/random';
import { TOPIC_IDS, type TopicId } from '../../../domain/tajweed/syllabus';
import type { QuranIndex } from '../quran/quranIndex';
import { hasQuranicText } from './quranicText';

export interface ConversionContext {
  language: Language;
  topicIds: TopicId[];
  examples: Occurrence[];
  quranIndex: QuranIndex;
  random: RandomSource;
}

/** Every word has articulation points and attributes, although the finder reports neither. */
const UNIVERSAL_TOPIC_IDS: readonly TopicId[] = ['makharij', 'sifat'];

const ruleIdSchema = z.enum(TOPIC_IDS as [TopicId, ...TopicId[]]);

const ruleChoiceSchema = z.object({
  kind: z.literal('rule_choice'),
  exampleIndex: z.number().int(),
  answerRuleId: ruleIdSchema,
  wrongRuleIds: z.array(ruleIdSchema),
});

const ruleClaimSchema = z.object({
  kind: z.literal('rule_claim'),
  exampleIndex: z.number().int(),
  ruleId: ruleIdSchema,
  isTrue: z.boolean(),
});

const theorySchema = z.object({
  kind: z.literal('theory'),
  ruleId: ruleIdSchema,
  type: z.enum(QUESTION_TYPES),
  prompt: z.string(),
  options: z.array(z.string()),
  answers: z.array(z.string()),
  explanation: z.string(),
});

/** The model words no question about an ayah: the finder can verify a key only for a known prompt. */
export const modelQuestionSchema = z.union([ruleChoiceSchema, ruleClaimSchema, theorySchema]);

function isAbsentFromExample({ analysis, words }: Occurrence, topicId: TopicId): boolean {
  return (
    !UNIVERSAL_TOPIC_IDS.includes(topicId) &&
    words.every((word) => isRuleAbsent(analysis, word, topicId))
  );
}

function convertRuleChoice(
  { exampleIndex, answerRuleId, wrongRuleIds }: z.infer<typeof ruleChoiceSchema>,
  { examples, language, random }: ConversionContext,
): QuestionContent | null {
  const example = examples[exampleIndex];
  if (example?.finding.topicId !== answerRuleId) return null;
  const distractorIds = [...new Set(wrongRuleIds)].filter((id) => isAbsentFromExample(example, id));
  return {
    type: 'mcq',
    prompt: writePrompt(NAME_PROMPT, example)[language],
    options: shuffleItems([answerRuleId, ...distractorIds], random).map(
      (id) => getTopicName(id)[language],
    ),
    ayah: quoteOccurrence(example),
    answerKeys: [getTopicName(answerRuleId)[language]],
    explanation: writeExplanation(example)[language],
    topicId: answerRuleId,
  };
}

function convertRuleClaim(
  { exampleIndex, ruleId, isTrue }: z.infer<typeof ruleClaimSchema>,
  { examples, language }: ConversionContext,
): QuestionContent | null {
  const example = examples[exampleIndex];
  if (!example) return null;
  const isConfirmed = isTrue
    ? example.finding.topicId === ruleId
    : isAbsentFromExample(example, ruleId);
  if (!isConfirmed) return null;
  return {
    type: 'truefalse',
    prompt: writePrompt(CLAIM_PROMPT, example, ruleId)[language],
    options: [],
    ayah: quoteOccurrence(example),
    answerKeys: [String(isTrue)],
    explanation: writeExplanation(example, isTrue ? undefined : ruleId)[language],
    topicId: example.finding.topicId,
  };
}

function convertTheory(
  { ruleId, type, prompt, options, answers, explanation }: z.infer<typeof theorySchema>,
  { topicIds, quranIndex }: ConversionContext,
): QuestionContent | null {
  const text = [prompt, ...options, ...answers, explanation].join('\n');
  if (!topicIds.includes(ruleId) || hasQuranicText(text, quranIndex)) return null;
  return { type, prompt, options, ayah: null, answerKeys: answers, explanation, topicId: ruleId };
}

function convertByKind(
  question: z.infer<typeof modelQuestionSchema>,
  context: ConversionContext,
): QuestionContent | null {
  switch (question.kind) {
    case 'rule_choice':
      return convertRuleChoice(question, context);
    case 'rule_claim':
      return convertRuleClaim(question, context);
    case 'theory':
      return convertTheory(question, context);
  }
}

/** `null` if `item` is malformed, quotes the Qur'an, or has a key that the finder contradicts. */
export function convertModelQuestion(
  item: unknown,
  context: ConversionContext,
): QuestionContent | null {
  const { data: question } = modelQuestionSchema.safeParse(item);
  if (!question) return null;
  return questionSchema.safeParse(convertByKind(question, context)).data ?? null;
}
