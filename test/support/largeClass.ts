import type { WithId } from '../../domain/api/collections';
import { DAY_MS } from '../../domain/api/time';
import type { MembershipDocument, QuizDocument } from '../../domain/classroom/documents';
import { createSeededRandom, getRandomIndex } from '../../domain/random';
import { TOPIC_IDS } from '../../domain/tajweed/syllabus';
import { buildMembership, buildPublishedQuiz } from './classroomDocuments';

export interface LargeClass {
  students: MembershipDocument[];
  /** Newest first, and all closed at `now`. */
  quizzes: WithId<QuizDocument>[];
  now: number;
}

const MISSING_WORK_SHARE = 0.1;

/** A class with seeded random grades in every topic of the syllabus. */
export function buildLargeClass(studentCount: number, quizCount: number): LargeClass {
  const random = createSeededRandom('largeClass');
  const now = Date.UTC(2026, 11, 1);
  const quizzes = Array.from({ length: quizCount }, (_, index) => {
    const dueAt = now - (index + 1) * 7 * DAY_MS;
    const title = `Week ${quizCount - index} homework`;
    return { ...buildPublishedQuiz(`quiz${index}`, dueAt), title, publishedAt: dueAt - 6 * DAY_MS };
  });
  const students = Array.from({ length: studentCount }, (_, index) => {
    const quizIds = quizzes.filter(() => random() > MISSING_WORK_SHARE).map(({ id }) => id);
    return buildMembership({
      userId: `student${index}`,
      name: `Student ${String(index + 1).padStart(3, '0')}`,
      workStatuses: Object.fromEntries(quizIds.map((id) => [id, 'graded'])),
      scores: Object.fromEntries(quizIds.map((id) => [id, 30 + getRandomIndex(71, random)])),
      topicStats: Object.fromEntries(
        TOPIC_IDS.map((id) => [id, { correct: 4 + getRandomIndex(7, random), total: 10 }]),
      ),
    });
  });
  return { students, quizzes, now };
}
