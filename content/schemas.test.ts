import { describe, expect, it } from 'vitest';
import { WRITTEN_QUESTIONS } from './questions';
import { TOPIC_DOCUMENT_VERSION, topicDocumentSchema } from './schemas';
import { getTopic } from './topics';

const questions = WRITTEN_QUESTIONS.filter(({ topicId }) => topicId === 'iqlab');
const multipleChoice = questions.find(({ type }) => type === 'mcq');
const topicDocument = { ...getTopic('iqlab'), schemaVersion: TOPIC_DOCUMENT_VERSION, questions };

describe('topicDocumentSchema', () => {
  it('accepts a bundled topic with its questions after a JSON round trip', () => {
    expect(topicDocumentSchema.parse(JSON.parse(JSON.stringify(topicDocument)))).toEqual(
      topicDocument,
    );
  });

  it.each([
    ['an unknown schemaVersion', { schemaVersion: TOPIC_DOCUMENT_VERSION + 1 }],
    ['an unknown topic id', { id: 'unknown' }],
    ['blank rule text', { ruleTextAr: ' ' }],
    ['no examples', { examples: [] }],
    ["another topic's question", { questions: [WRITTEN_QUESTIONS[0]] }],
    ['a repeated question id', { questions: [multipleChoice, multipleChoice] }],
    [
      'a distractor equal to the answer',
      {
        questions: [
          {
            ...multipleChoice,
            distractors: { ...multipleChoice.distractors, en: [multipleChoice.answer.en] },
          },
        ],
      },
    ],
  ])('rejects %s', (_name, overrides) => {
    expect(topicDocumentSchema.safeParse({ ...topicDocument, ...overrides }).success).toBe(false);
  });
});
