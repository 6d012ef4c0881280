import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getTopic } from '../../../content/topics';
import { createSeededRandom } from '../../../domain/random';
import { createModelDrafter } from './modelDrafter';

vi.mock('firebase-functions/logger');

const REQUEST = {
  topicId: 'iqlab',
  difficulty: 'easy',
  count: 3,
  language: 'en',
  excludedBankIds: [],
};
const CHOICE = {
  kind: 'rule_choice',
  exampleIndex: 0,
  answerRuleId: 'iqlab',
  wrongRuleIds: ['saktah', 'izhar-mutlaq'],
};
const CLAIM = { kind: 'rule_claim', exampleIndex: 1, ruleId: 'saktah', isTrue: false };
const THEORY = {
  kind: 'theory',
  ruleId: 'iqlab',
  type: 'mcq',
  prompt: 'Which letter causes iqlab?',
  options: ['ب', 'م'],
  answers: ['ب'],
  explanation: 'Only ba does.',
};

function replyWith(message) {
  return (response) => {
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ message }] }));
  };
}

function replyWithQuestions(...questions) {
  return replyWith({ content: JSON.stringify({ questions }) });
}

async function startModelServer(respond, { apiKey = null, timeoutMs = 20_000 } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const settings = {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    modelName: 'small',
    apiKey,
  };
  const drafter = createModelDrafter(settings, createSeededRandom(1), timeoutMs);
  return { requests, draftQuiz: () => drafter.draftQuiz(REQUEST) };
}

async function draftFromReply(...questions) {
  const { draftQuiz } = await startModelServer(replyWithQuestions(...questions));
  return (await draftQuiz()).questions;
}

describe('the request', () => {
  async function captureRequest(options) {
    const { requests, draftQuiz } = await startModelServer(replyWithQuestions(THEORY), options);
    await draftQuiz();
    return requests[0];
  }

  it('names the model and the output schema', async () => {
    expect(await captureRequest()).toMatchObject({
      url: '/v1/chat/completions',
      body: { model: 'small', response_format: { type: 'json_schema' } },
    });
  });

  it('gives ayat and their rules by reference', async () => {
    const { examples } = JSON.parse((await captureRequest()).body.messages[1].content);
    expect(examples).toMatchObject(
      Array(3).fill({ ayah: expect.stringMatching(/^\d+:\d+$/), ruleId: 'iqlab' }),
    );
  });

  it("carries the operator's key", async () => {
    expect((await captureRequest({ apiKey: 'operator-key' })).headers.authorization).toBe(
      'Bearer operator-key',
    );
  });

  it('has no authorization header without a key', async () => {
    expect((await captureRequest()).headers).not.toHaveProperty('authorization');
  });
});

describe('a valid reply', () => {
  it('becomes pending questions', async () => {
    const { draftQuiz } = await startModelServer(replyWithQuestions(CHOICE, CLAIM, THEORY));
    const pending = { reviewState: 'pending', source: 'ai_topic', topicId: 'iqlab' };
    expect(await draftQuiz()).toMatchObject({
      drafter: 'model',
      questions: [
        {
          ...pending,
          type: 'mcq',
          answerKeys: [getTopic('iqlab').nameEn],
          ayah: { ref: expect.any(String) },
        },
        { ...pending, type: 'truefalse', answerKeys: ['false'] },
        { ...pending, prompt: THEORY.prompt, answerKeys: ['ب'], ayah: null },
      ],
    });
  });

  it('may be in Arabic', async () => {
    const prompt = 'ما الحرف الذي تقلب عنده النون الساكنة ميمًا؟';
    expect(await draftFromReply({ ...THEORY, prompt })).toMatchObject([{ prompt }]);
  });

  it('is cut to the requested count', async () => {
    expect(
      await draftFromReply(CHOICE, CLAIM, THEORY, { ...CHOICE, exampleIndex: 2 }),
    ).toHaveLength(3);
  });

  it('loses a distractor that is also true of the example', async () => {
    const [question] = await draftFromReply({
      ...CHOICE,
      wrongRuleIds: ['ghunnah', 'iqlab', 'saktah'],
    });
    expect(new Set(question.options)).toEqual(
      new Set([getTopic('iqlab').nameEn, getTopic('saktah').nameEn]),
    );
  });

  it.each([
    ['a key that the finder contradicts', { ...CHOICE, answerRuleId: 'izhar-mutlaq' }],
    ['a true claim keyed false', { ...CLAIM, ruleId: 'iqlab' }],
    ['a false claim keyed true', { ...CLAIM, isTrue: true }],
    ['an unknown example', { ...CHOICE, exampleIndex: 99 }],
    ['a key that is not an option', { ...THEORY, prompt: 'Which?', answers: ['ن'] }],
    ['another topic', { ...THEORY, prompt: 'Which?', ruleId: 'qalqalah' }],
    ['a vowelled quotation', { ...THEORY, prompt: 'Which letter follows the noon in مِنْ بَعْدِ?' }],
    ['an unvowelled quotation', { ...THEORY, prompt: 'ما الحكم في قل أعوذ برب الفلق؟' }],
    ['a repeated prompt', THEORY],
    ['missing fields', { kind: 'theory' }],
  ])('loses only the question with %s', async (_, question) => {
    expect(await draftFromReply(question, THEORY)).toMatchObject([{ prompt: THEORY.prompt }]);
  });
});

describe('drafting fails', () => {
  it.each([
    ['a refusal', replyWith({ content: null, refusal: 'I cannot help with that.' })],
    ['prose', replyWith({ content: 'Here is your quiz!' })],
    ['JSON of another shape', replyWith({ content: '{"quiz":[]}' })],
    ['no valid question', replyWithQuestions({ kind: 'poem' })],
    ['an HTML page', (response) => response.end('<html></html>')],
    ['a server error', (response) => response.writeHead(500).end()],
  ])('on %s, without a retry', async (_, respond) => {
    const { requests, draftQuiz } = await startModelServer(respond);
    await expect(draftQuiz()).rejects.toMatchObject({ code: 'drafting_failed' });
    expect(requests).toHaveLength(1);
  });

  it.each([
    ['never responds', () => {}],
    [
      'stalls in the response body',
      (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
    ],
  ])('at the timeout when the server %s', async (_, respond) => {
    const { draftQuiz } = await startModelServer(respond, { timeoutMs: 300 });
    await expect(draftQuiz()).rejects.toMatchObject({ code: 'drafting_failed' });
  });
});
