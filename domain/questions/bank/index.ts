export { getAnswerWords } from './answerWords';
export { buildQuiz, countAvailableQuestions, type BuiltQuiz, type QuizChoice } from './buildQuiz';
export {
  draftQuestions,
  type Draft,
  type DraftRequest,
  type DraftWidening,
} from './draftQuestions';
export { findQuestion, listQuestions } from './lookup';
export { createQuestionBank, type QuestionBank, type QuestionBankSources } from './questionBank';
export { listQuestionRefs } from './questionId';
export { findReviewQuestion, pickTopicExample, type ReviewRequest } from './review';
export { buildSampleQuiz } from './sampleQuiz';
