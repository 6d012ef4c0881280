import OpenAI from 'openai';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod/v3';
import { ApiError } from '../../../domain/api/apiErrors';
import type { DraftQuizResult } from '../../../domain/api/quizEndpoints';
import { buildDraftQuestion } from '../../../domain/classroom/draft';
import { AI_LIMITS } from '../../../domain/classroom/limits';
import { createQuestionBank } from '../../../domain/questions/bank';
import type { QuestionContent } from '../../../domain/questions/question';
import { loadFullQuranText } from '../../../domain/quran/quranText';
import type { RandomSource } from '../../../domain/random';
import { expandTopicIds } from '../../../domain/tajweed/syllabus';
import { loadQuranIndex } from '../quran/quranIndex';
import { selectExamples } from './modelExamples';
import { buildMessages, RESPONSE_FORMAT } from './modelPrompt';
import { convertModelQuestion } from './modelQuestion';
import type { ModelSettings } from './modelSettings';
import type { QuizDrafter } from './quizDrafter';

const MAX_OUTPUT_TOKENS = 4000;

/** The items are validated one at a time, so that a malformed one does not discard the others. */
const replySchema = z.object({ questions: z.array(z.unknown()) });

function createClient({ baseUrl, apiKey }: ModelSettings): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The client requires a key. A `null` header keeps this placeholder out of the request.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    // Left undefined, these are read from the OPENAI_* environment variables.
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
  });
}

async function requestQuestions(
  settings: ModelSettings,
  messages: ChatCompletionMessageParam[],
  timeoutMs: number,
): Promise<unknown[]> {
  const completion = await createClient(settings).chat.completions.create(
    {
      model: settings.modelName,
      messages,
      response_format: RESPONSE_FORMAT,
      max_tokens: MAX_OUTPUT_TOKENS,
    },
    // Unlike the client's own timeout, a signal also covers a response body that stalls.
    { signal: AbortSignal.timeout(timeoutMs) },
  );
  const message = completion.choices[0]?.message;
  if (!message?.content || message.refusal)
    throw new Error('The model refused or returned no content.');
  return replySchema.parse(JSON.parse(message.content)).questions;
}

/** The cause goes only to the log, because it can contain the server's address or key. */
function failDrafting(cause: unknown): never {
  logger.warn('Model drafting failed.', { cause: String(cause) });
  throw new ApiError('drafting_failed');
}

/** Drafts with any server that implements the chat-completions API. */
export function createModelDrafter(
  settings: ModelSettings,
  random: RandomSource,
  timeoutMs: number = AI_LIMITS.draftTimeoutMs,
): QuizDrafter {
  return {
    async draftQuiz(request): Promise<DraftQuizResult> {
      const bank = createQuestionBank({ quranText: await loadFullQuranText() });
      const examples = selectExamples(bank, request, random);
      const messages = buildMessages(request, examples);
      const items = await requestQuestions(settings, messages, timeoutMs).catch(failDrafting);

      const context = {
        language: request.language,
        topicIds: expandTopicIds([request.topicId]),
        examples,
        quranIndex: await loadQuranIndex(),
        random,
      };
      const questionBySubject = new Map<string, QuestionContent>();
      for (const item of items) {
        const question = convertModelQuestion(item, context);
        if (question) questionBySubject.set(question.ayah?.ref ?? question.prompt, question);
        if (questionBySubject.size === request.count) break;
      }
      if (questionBySubject.size === 0) failDrafting(`None of ${items.length} questions is valid.`);

      const questions = [...questionBySubject.values()].map((question) =>
        buildDraftQuestion(question, 'ai_topic'),
      );
      return { drafter: 'model', questions, widenedBy: [] };
    },
  };
}
