import { streamOccurrences } from '../../../domain/questions/bank/candidateStreams';
import type { Occurrence } from '../../../domain/questions/bank/occurrence';
import type { QuestionBank } from '../../../domain/questions/bank/questionBank';
import type { Passage } from '../../../domain/quran/passage';
import { shuffleItems, type RandomSource } from '../../../domain/random';
import { expandTopicIds } from '../../../domain/tajweed/syllabus';
import type { DraftQuizRequest } from './quizDrafter';

/** Up to `count` findings, spread over the topics. Each is in its own ayah, so none reveals another. */
export function selectExamples(
  bank: QuestionBank,
  { topicId, surah, count }: DraftQuizRequest,
  random: RandomSource,
): Occurrence[] {
  const passage: Passage | undefined = surah ? { kind: 'surah', number: surah } : undefined;
  const streams = shuffleItems(expandTopicIds([topicId]), random).map((id) =>
    streamOccurrences({ bank, passage, random }, id),
  );
  const exampleByRef = new Map<string, Occurrence>();
  for (
    let stream = streams.shift();
    stream && exampleByRef.size < count;
    stream = streams.shift()
  ) {
    const example = stream.next().value;
    if (!example) continue;
    if (!exampleByRef.has(example.analysis.ref)) exampleByRef.set(example.analysis.ref, example);
    streams.push(stream);
  }
  return [...exampleByRef.values()];
}
