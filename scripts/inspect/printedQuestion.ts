import type {
  AyahQuote,
  QuestionContent,
  QuestionSource,
  QuestionType,
  ReviewState,
} from '../../domain/questions/question';

export interface PrintedQuestion {
  topicId: QuestionContent['topicId'];
  type: QuestionType;
  prompt: string;
  options: string[];
  /** The first of `answerKeys`, or `''` when no key is known. */
  answerKey: string;
  answerKeys: string[];
  source: QuestionSource;
  reviewState: ReviewState;
  explanation?: string;
  ayah?: AyahQuote;
}

export function toPrintedQuestion(
  question: QuestionContent,
  source: QuestionSource,
  reviewState: ReviewState,
): PrintedQuestion {
  const { topicId, type, prompt, options, answerKeys, explanation, ayah } = question;
  return {
    topicId,
    type,
    prompt,
    options,
    answerKey: answerKeys[0] ?? '',
    answerKeys,
    source,
    reviewState,
    ...(explanation ? { explanation } : {}),
    ...(ayah ? { ayah } : {}),
  };
}
