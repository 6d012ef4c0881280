import { z } from 'zod/v3';
import { loadFullQuranText } from '../../domain/quran/quranText';
import { findWordRules, READINGS } from '../../domain/tajweed/ruleFinder';
import type { TopicId } from '../../domain/tajweed/syllabus';
import { readJsonInput } from './standardInput';

const requestsSchema = z.array(
  z.object({ ref: z.string(), word: z.number().int(), reading: z.enum(READINGS) }),
);

/** For each requested word, the ids of the topics whose rule starts in it. */
export async function runCommand(): Promise<TopicId[][]> {
  const requests = await readJsonInput(requestsSchema);
  const quranText = await loadFullQuranText();
  return requests.map(({ ref, word, reading }) => {
    const findings = findWordRules(quranText, ref, word, reading);
    return [...new Set(findings.map((finding) => finding.topicId))];
  });
}
