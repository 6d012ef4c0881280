import type { Driver } from '../../../../dev/driver/driver';
import { SAMPLE_QUESTIONS } from '../../../../dev/driver/sampleQuestions';
import { runWithTriggers } from '../../../../dev/driver/triggers';
import type { Language } from '../../../../domain/language';
import type { QuestionContent } from '../../../../domain/questions/question';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const TEXTS = {
  en: {
    teacherName: 'Ustadha Khadijah Rahman',
    studentName: 'Abdurrahman Siddiqui',
    childName: 'Sumayyah Siddiqui',
    className: 'Year 3 Saturday morning',
    gradedTitle: 'Noon sakinah and tanween',
    ungradedTitle: 'Week 4 homework',
    openTitle: 'End of term revision',
    closedTitle: 'Placement test',
    prompt: SAMPLE_QUESTIONS.mcq.prompt,
    comment: 'Well done. Revise the letters of qalqalah.',
  },
  ar: {
    teacherName: 'الأستاذة خديجة عبد الرحمن',
    studentName: 'عبدالرحمن الصديقي',
    childName: 'سمية الصديقي',
    className: 'الصف الثالث صباح السبت',
    gradedTitle: 'النون الساكنة والتنوين',
    ungradedTitle: 'واجب الأسبوع الرابع',
    openTitle: 'مراجعة نهاية الفصل',
    closedTitle: 'تحديد المستوى',
    prompt: 'ما حكم النون الساكنة في الكلمة المظللة؟',
    comment: 'أحسنت. راجع حروف القلقلة.',
  },
};

const STUDENT_RESPONSES = ['Ikhfa', 'true', 'Iqlab', ['ق']];
const CHILD_RESPONSES = ['Izhar', 'false', 'It becomes a meem', ['ق', 'ط']];

export type SeededSchool = Awaited<ReturnType<typeof seedSchool>>;

/** A class of an adult student and their child, with a quiz in each state. */
export async function seedSchool(driver: Driver, language: Language) {
  const texts = TEXTS[language];
  const [teacher, student, newStudent] = await Promise.all([
    driver.createUser(texts.teacherName, { language }),
    driver.createUser(texts.studentName, { language }),
    driver.createUser(texts.studentName, { language }),
  ]);
  const child = await driver.addChild(student, texts.childName);
  const { classId, joinCode } = await driver.createClass(teacher, texts.className, [
    student,
    child,
  ]);
  const { mcq, truefalse, short, multi } = SAMPLE_QUESTIONS;
  const questions: QuestionContent[] = [{ ...mcq, prompt: texts.prompt }, truefalse, short, multi];

  function publishQuiz(title: string): Promise<string> {
    return driver.publishQuiz(teacher, classId, { title, questions, dueAt: Date.now() + WEEK_MS });
  }

  const [gradedQuizId, ungradedQuizId, openQuizId, closedQuizId, draftId] = await Promise.all([
    publishQuiz(texts.gradedTitle),
    publishQuiz(texts.ungradedTitle),
    publishQuiz(texts.openTitle),
    publishQuiz(texts.closedTitle),
    driver.createDraft(teacher, classId, {
      dueAt: Date.now() + WEEK_MS,
      questions: questions.map((question, index) => ({
        ...question,
        source: index === 0 ? 'import' : 'manual',
      })),
    }),
  ]);
  await driver.call(teacher, 'updateQuiz', { action: 'close', quizId: closedQuizId });
  for (const quizId of [gradedQuizId, ungradedQuizId]) {
    await driver.submitQuiz(student, quizId, STUDENT_RESPONSES);
    await driver.submitQuiz(child, quizId, CHILD_RESPONSES);
  }
  await runWithTriggers(driver, gradedQuizId, () =>
    driver.call(teacher, 'gradeSubmissions', {
      quizId: gradedQuizId,
      grades: [student, child].map(({ id }) => ({
        userId: id,
        attempt: 1,
        marks: { q3: true },
        comment: texts.comment,
      })),
      release: true,
    }),
  );
  return {
    ...texts,
    accounts: { teacher, student, newStudent },
    childId: child.id,
    classId,
    joinCode,
    gradedQuizId,
    ungradedQuizId,
    openQuizId,
    closedQuizId,
    draftId,
  };
}
