import { SCHEMA_VERSION, type WithId } from '../api/collections';
import { topicIdSchema } from '../api/commonFields';
import type { QuestionContent } from '../questions/question';
import { questionSchema } from '../questions/questionSchema';
import type { KeyDocument, PaperDocument, QuizDocument } from './documents';

/** Splits publishable `questions` into what students may read and what gives the answers away. */
export function freezeQuestions(
  { classId, topicId: quizTopicId }: Pick<QuizDocument, 'classId' | 'topicId'>,
  questions: readonly WithId<QuestionContent>[],
): { paper: PaperDocument; key: KeyDocument } {
  const paper: PaperDocument = { schemaVersion: SCHEMA_VERSION, classId, questions: [] };
  const key: KeyDocument = { schemaVersion: SCHEMA_VERSION, classId, keys: {}, regrading: false };

  questions.forEach(({ id, ...content }, order) => {
    const { type, prompt, options, ayah, answerKeys, explanation } = questionSchema.parse(content);
    const topicId = topicIdSchema.parse(content.topicId ?? quizTopicId);
    paper.questions.push({ id, type, prompt, options, ayah, order });
    key.keys[id] = { answerKeys, explanation, topicId, voided: false };
  });
  return { paper, key };
}
