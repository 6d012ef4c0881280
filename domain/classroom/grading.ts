import type { QuestionResponse, QuestionType } from '../questions/question';
import { isAnswered, isResponseCorrect, QUESTION_TYPE_RULES } from '../questions/questionTypes';
import type {
  KeyEntry,
  PaperQuestion,
  QuizKey,
  SubmissionAnswer,
  SubmissionDocument,
  TopicStats,
} from './documents';
import { applyMarkingEdit, stampMarkingEdit, type Marking, type TeacherMarks } from './marking';
import { calculateScore, sumTopicStats } from './scores';

export type KeyedQuestion = PaperQuestion & KeyEntry;

export interface Grade {
  answers: SubmissionAnswer[];
  /** `null` while an unvoided short answer is unmarked. */
  score: number | null;
  topicStats: TopicStats;
}

/** Joins a paper's questions with their keys. */
export function attachKeys(questions: readonly PaperQuestion[], keys: QuizKey): KeyedQuestion[] {
  return questions.map((question) => {
    const key = keys[question.id];
    if (!key) throw new Error(`keys has no entry for question ${question.id}.`);
    return { ...question, ...key };
  });
}

/** The mark that counts, or `null` if the answer still needs the teacher's. */
export function getFinalMark(answer: SubmissionAnswer): boolean | null {
  return answer.teacherMark ?? answer.autoCorrect;
}

/** `null` for a response that only the teacher can mark. */
export function getAutoMark(
  question: { type: QuestionType; answerKeys: string[] },
  response: QuestionResponse,
): boolean | null {
  const needsTeacher = QUESTION_TYPE_RULES[question.type].needsTeacherMark && isAnswered(response);
  return needsTeacher ? null : isResponseCorrect(question, response);
}

function indexResponses(answers: readonly SubmissionAnswer[]): Map<string, QuestionResponse> {
  return new Map(answers.map((answer) => [answer.questionId, answer.response]));
}

/** The grade that a release would store. Grading screens preview it with the same function. */
export function gradeAnswers(
  questions: readonly KeyedQuestion[],
  submittedAnswers: readonly SubmissionAnswer[],
  marks: TeacherMarks,
): Grade {
  const responses = indexResponses(submittedAnswers);
  const rows = questions.map((question) => {
    const response = responses.get(question.id) ?? '';
    const answer: SubmissionAnswer = {
      questionId: question.id,
      response,
      autoCorrect: getAutoMark(question, response),
      teacherMark: marks[question.id] ?? null,
    };
    return { question, answer, mark: getFinalMark(answer) };
  });

  const counted = rows.filter((row) => !row.question.voided);
  const correctCount = counted.filter((row) => row.mark).length;
  const isComplete = counted.every((row) => row.mark !== null);
  return {
    answers: rows.map((row) => row.answer),
    score: isComplete ? calculateScore(correctCount, counted.length) : null,
    topicStats: sumTopicStats(
      counted.map((row) => ({ [row.question.topicId]: { correct: Number(row.mark), total: 1 } })),
    ),
  };
}

/** A response whose verdict a key correction changes follows the new key. Other marks stand. */
function getMarkCorrections(
  questions: readonly KeyedQuestion[],
  answers: readonly SubmissionAnswer[],
  previousKeys: QuizKey | null,
): Record<string, boolean | null> {
  const responses = indexResponses(answers);
  const corrections: Record<string, boolean | null> = {};
  for (const question of questions) {
    const response = responses.get(question.id);
    const isCorrect = isResponseCorrect(question, response);
    const wasCorrect = isResponseCorrect({ ...question, ...previousKeys?.[question.id] }, response);
    if (isCorrect !== wasCorrect) {
      const { needsTeacherMark } = QUESTION_TYPE_RULES[question.type];
      corrections[question.id] = needsTeacherMark ? isCorrect : null;
    }
  }
  return corrections;
}

/** `marking` after a key correction made at `now`. `questions` hold the corrected keys. */
export function correctMarking(
  marking: Marking,
  questions: readonly KeyedQuestion[],
  { answers, keys: previousKeys }: Pick<SubmissionDocument, 'answers' | 'keys'>,
  now: number,
): Marking {
  const marks = getMarkCorrections(questions, answers, previousKeys);
  const editTimes = stampMarkingEdit({ marks }, marking.editTimes, now);
  return applyMarkingEdit(marking, { marks, editTimes });
}
