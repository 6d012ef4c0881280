export { getAnswerWords } from './answerWords';
export { buildQuiz, countAvailableQuestions, type QuizChoice } from './buildQuiz';
export { draftQuestions, type Draft, type DraftRequest } from './draftQuestions';
export { findActiveQuestion, findQuestion, listQuestions } from './lookup';
export { createQuestionBank, type QuestionBank } from './questionBank';
export { listQuestionRefs } from './questionId';
export { findReviewQuestion, pickTopicExample } from './review';
export { buildSampleQuiz } from './sampleQuiz';
