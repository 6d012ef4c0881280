import { describe, expect, it } from 'vitest';
import { createQuestionBank, findQuestion, listQuestions } from '../questions/bank';
import { scoreAnswers } from './scoring';
import { translateQuiz } from './translateQuiz';

const bank = createQuestionBank();
const generatedQuestions = listQuestions(bank, 'en', { kind: 'surah', number: 104 });
const questionIds = [...bank.writtenQuestions, ...generatedQuestions].map(({ id }) => id);

describe.each([
  ['en', 'ar'],
  ['ar', 'en'],
])('translateQuiz from %s to %s', (sourceLanguage, targetLanguage) => {
  function scoreAfterTranslation(getResponse) {
    const responses = Object.fromEntries(
      questionIds.map((id) => [id, getResponse(findQuestion(bank, id, sourceLanguage))]),
    );
    const quiz = translateQuiz(bank, { language: sourceLanguage, responses }, targetLanguage);
    const questions = questionIds.map((id) => findQuestion(bank, id, targetLanguage));
    return scoreAnswers(questions, quiz.responses);
  }

  it('keeps every correct response correct', () => {
    const answers = scoreAfterTranslation(({ answerKeys }) => answerKeys[0]);

    expect(answers.filter(({ isCorrect }) => !isCorrect)).toEqual([]);
  });

  it('keeps every incorrect choice incorrect', () => {
    const answers = scoreAfterTranslation(
      ({ options, answerKeys }) => options.find((option) => option !== answerKeys[0]) ?? '',
    );

    expect(answers.filter(({ isCorrect }) => isCorrect)).toEqual([]);
  });
});
