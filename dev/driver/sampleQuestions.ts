import type { QuestionContent, QuestionType } from '../../domain/questions/question';

/** One valid question of each type. */
export const SAMPLE_QUESTIONS: Record<QuestionType, QuestionContent> = {
  mcq: {
    type: 'mcq',
    prompt: 'Which rule applies to the highlighted noon?',
    options: ['Izhar', 'Idgham', 'Iqlab', 'Ikhfa'],
    ayah: { ref: '113:2', words: [0, 1] },
    answerKeys: ['Ikhfa'],
    explanation: 'Sheen is one of the fifteen letters of ikhfa.',
    topicId: 'ikhfa-haqiqi',
  },
  truefalse: {
    type: 'truefalse',
    prompt: 'Tanween follows the same rules as noon sakinah.',
    options: [],
    ayah: null,
    answerKeys: ['true'],
    explanation: 'Tanween is pronounced as a noon sakinah at the end of a word.',
    topicId: null,
  },
  short: {
    type: 'short',
    prompt: 'Name the rule for a noon sakinah before ba.',
    options: [],
    ayah: null,
    answerKeys: ['Iqlab'],
    explanation: 'Before ba, the noon turns into a hidden meem with ghunnah.',
    topicId: 'iqlab',
  },
  multi: {
    type: 'multi',
    prompt: 'Which of these are letters of qalqalah?',
    options: ['ق', 'س', 'ط', 'م'],
    ayah: null,
    answerKeys: ['ق', 'ط'],
    explanation: 'The five letters of qalqalah are ق ط ب ج د.',
    topicId: 'qalqalah',
  },
};
