import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import { DAY_MS, HOUR_MS } from '../../domain/api/time';
import type { Language, Localized } from '../../domain/language';
import type { QuestionContent, QuestionResponse } from '../../domain/questions/question';
import { isResponseCorrect } from '../../domain/questions/questionTypes';
import { createSeededRandom, getRandomIndex } from '../../domain/random';
import { getQuestionId, type Driver, type DriverUser } from '../driver/driver';
import { runWithTriggers } from '../driver/triggers';
import { drawQuestions } from './drawQuestions';
import { ACCURACY_BY_NAME, type QuizPlan } from './plan';
import { ACCURACY_OFFSET_BY_DIFFICULTY, simulateResponse } from './simulateResponse';

export interface SeededClass {
  classId: string;
  language: Language;
  teacher: DriverUser;
  students: readonly DriverUser[];
}

const LESSON_HOUR = 18;
const PRAISE: Localized = { en: 'Well done, ma sha Allah.', ar: 'ممتاز، ما شاء الله.' };
const ADVICE: Localized = {
  en: 'Read the ayat you missed aloud, and we will go over them in class.',
  ar: 'سنراجع معًا في الحلقة الآيات التي وقع فيها الخطأ.',
};

function getLessonTime(dayOffset: number): number {
  return setHours(addDays(startOfToday(), dayOffset), LESSON_HOUR).getTime();
}

function markResponses(
  questions: readonly QuestionContent[],
  responses: readonly QuestionResponse[],
  language: Language,
): { marks: Record<string, boolean>; comment: string } {
  const verdicts = questions.map((question, index) =>
    isResponseCorrect(question, responses[index]),
  );
  const shortAnswerMarks = verdicts.flatMap((isCorrect, index) =>
    questions[index]?.type === 'short' ? [[getQuestionId(index), isCorrect]] : [],
  );
  const wrongCount = verdicts.filter((isCorrect) => !isCorrect).length;
  return {
    marks: Object.fromEntries(shortAnswerMarks),
    comment: (wrongCount <= 1 ? PRAISE : ADVICE)[language],
  };
}

/** Replays one quiz's history, moving the driver's clock to each event. */
export async function seedQuiz(
  driver: Driver,
  classroom: SeededClass,
  plan: QuizPlan,
): Promise<void> {
  const { classId, language, teacher } = classroom;
  const random = createSeededRandom(plan.title);
  const questions = drawQuestions(plan, language, random);
  const createdAt = getLessonTime(-plan.ageInDays);
  const dueAt = getLessonTime(7 - plan.ageInDays);

  driver.setNow(createdAt);
  const quizId = await driver.createDraft(teacher, classId, { ...plan, dueAt, questions });
  if (plan.stage === 'draft') return;
  await runWithTriggers(driver, quizId, () => driver.call(teacher, 'publishQuiz', { quizId }));

  const grades = [];
  for (const student of classroom.students.filter(
    ({ name }) => !plan.missingNames?.includes(name),
  )) {
    const accuracy =
      (ACCURACY_BY_NAME[student.name] ?? 1) + ACCURACY_OFFSET_BY_DIFFICULTY[plan.difficulty];
    const responses = questions.map((question) => simulateResponse(question, accuracy, random));
    driver.setNow(
      createdAt + getRandomIndex(2, random) * DAY_MS + getRandomIndex(3 * HOUR_MS, random),
    );
    await driver.submitQuiz(student, quizId, responses);
    grades.push({
      userId: student.id,
      attempt: 1,
      ...markResponses(questions, responses, language),
    });
  }
  if (plan.stage === 'submitted') return;

  driver.setNow(dueAt + 2 * HOUR_MS);
  const input = { quizId, grades, release: true };
  await runWithTriggers(driver, quizId, () => driver.call(teacher, 'gradeSubmissions', input));
}
