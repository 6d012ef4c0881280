import { z } from 'zod/v3';
import { LANGUAGES } from '../../domain/language';
import { createQuestionBank, draftQuestions } from '../../domain/questions/bank';
import { DIFFICULTIES } from '../../domain/questions/question';
import { loadFullQuranText } from '../../domain/quran/quranText';
import { SURAHS } from '../../domain/quran/surahs';
import { isTopicOrFamilyId } from '../../domain/tajweed/syllabus';
import { toPrintedQuestion, type PrintedQuestion } from './printedQuestion';
import { readJsonInput } from './standardInput';

const requestsSchema = z.array(
  z.object({
    topic: z.string().refine(isTopicOrFamilyId, 'Unknown topic or family id'),
    difficulty: z.enum(DIFFICULTIES),
    count: z.number().int().positive(),
    language: z.enum(LANGUAGES),
    surah: z.number().int().min(1).max(SURAHS.length).optional(),
  }),
);

/** For each request, the built-in drafter's questions. */
export async function runCommand(): Promise<PrintedQuestion[][]> {
  const requests = await readJsonInput(requestsSchema);
  const bank = createQuestionBank({ quranText: await loadFullQuranText() });
  return requests.map(({ topic, ...request }) => {
    const { questions } = draftQuestions(bank, { ...request, topicId: topic }, Math.random);
    return questions.map((question) => toPrintedQuestion(question, 'ai_topic', 'pending'));
  });
}
