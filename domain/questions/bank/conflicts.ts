import { LANGUAGES } from '../../language';
import { getSkeleton } from '../../tajweed/letter';
import { listAnswerKeys, type Candidate } from './candidate';
import { getTopicName } from './wording';

const MAX_REPEAT_COUNT = 3;

function isAnsweredByOwnTopic({ question }: Candidate): boolean {
  return listAnswerKeys(question, 'en')[0] === getTopicName(question.topicId).en;
}

/** Two questions that share one of these keys ask about the same thing. */
function listSubjectKeys(candidate: Candidate): string[] {
  const { question, occurrence } = candidate;
  const wordIndexes = occurrence?.finding.words ?? question.ayah?.words ?? [];
  const keys = [question.id, ...wordIndexes.map((index) => `${question.ayah?.ref} word ${index}`)];
  if (occurrence) {
    const spelling = occurrence.words.map((word) => getSkeleton(word.letters)).join(' ');
    keys.push(`${occurrence.finding.topicId} in ${spelling}`);
  }
  const [answer = ''] = listAnswerKeys(question, 'en');
  const isLetterAnswer = answer.length === 1;
  if (isLetterAnswer || (!occurrence && isAnsweredByOwnTopic(candidate))) {
    keys.push(`${question.topicId} answered by ${answer}`);
  }
  return keys;
}

function padWords(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/[\s.,:;?!()“”«»،؛؟]+/g, ' ')
    .trim()} `;
}

/** Whether the prompt of `source` states the answer of `target`. Generated prompts state none. */
function revealsAnswer(source: Candidate, target: Candidate): boolean {
  if (source.occurrence || source.question.topicId !== target.question.topicId) return false;
  if (target.question.type === 'truefalse' || isAnsweredByOwnTopic(target)) return false;
  return LANGUAGES.some((language) => {
    const [answer = ''] = listAnswerKeys(target.question, language);
    return padWords(source.question.prompt[language]).includes(padWords(answer));
  });
}

/** The same prompt with the same key, on different words. Claims have only two keys. */
function isRepeat({ question: first }: Candidate, { question: second }: Candidate): boolean {
  return (
    first.type !== 'truefalse' &&
    first.prompt.en === second.prompt.en &&
    listAnswerKeys(first, 'en')[0] === listAnswerKeys(second, 'en')[0]
  );
}

/** The questions already in a quiz, which decide what else it may take. */
export interface ConflictSet {
  add(candidate: Candidate): void;
  conflictsWith(candidate: Candidate): boolean;
}

export function createConflictSet(): ConflictSet {
  const members: Candidate[] = [];
  const subjectKeys = new Set<string>();
  return {
    add(candidate: Candidate): void {
      members.push(candidate);
      listSubjectKeys(candidate).forEach((key) => subjectKeys.add(key));
    },
    conflictsWith(candidate: Candidate): boolean {
      return (
        listSubjectKeys(candidate).some((key) => subjectKeys.has(key)) ||
        members.filter((member) => isRepeat(member, candidate)).length >= MAX_REPEAT_COUNT ||
        members.some(
          (member) => revealsAnswer(member, candidate) || revealsAnswer(candidate, member),
        )
      );
    },
  };
}
