import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { coreQuranText } from '../../../domain/quran/quranText';
import { createWorksheetPhoto, WORKSHEET_QUESTIONS } from '../../../test/support/worksheetPhoto';
import { stopOcrWorkers } from './recognition/ocrEngine';
import { scanWorksheet } from './scanWorksheet';

afterAll(stopOcrWorkers);

async function scanPage(options) {
  return scanWorksheet(await createWorksheetPhoto(options));
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

describe('scanWorksheet', () => {
  it('reads a skewed, shadowed page without its title and name line, and invents no key', async () => {
    expect(await scanPage({})).toMatchObject(
      WORKSHEET_QUESTIONS.map((question) => ({ ...question, answerKeys: [] })),
    );
  });

  it('reads concurrent photos that are turned in opposite directions', async () => {
    const results = await Promise.all([
      scanPage({ rotation: 94, lines: ['1. What does izhar mean?', '2. Name one throat letter.'] }),
      scanPage({ rotation: 268, lines: ['1. What does madd mean?', '2. Name one heavy letter.'] }),
    ]);
    expect(results.map((questions) => questions.map(({ prompt }) => prompt))).toEqual([
      ['What does izhar mean?', 'Name one throat letter.'],
      ['What does madd mean?', 'Name one heavy letter.'],
    ]);
  });

  it('reads an Arabic page with Arabic-Indic numbers', async () => {
    const lines = [
      '١- ما حكم النون الساكنة قبل الباء؟',
      '    أ) الإظهار',
      '    ب) الإقلاب',
      '',
      '٢- حروف القلقلة خمسة.      (صح / خطأ)',
      '',
      '٣- ما مقدار المد الطبيعي؟',
    ];
    expect(await scanPage({ lines, isRightToLeft: true })).toMatchObject([
      { type: 'mcq', prompt: 'ما حكم النون الساكنة قبل الباء؟', options: ['الإظهار', 'الإقلاب'] },
      { type: 'truefalse', prompt: 'حروف القلقلة خمسة.' },
      { type: 'short', prompt: 'ما مقدار المد الطبيعي؟' },
    ]);
  });

  it('reads two columns in order', async () => {
    const questions = await scanPage({
      lines: [
        '1. Which letters are read from the',
        '   middle of the throat?',
        '',
        '2. How long is a ghunnah held?',
      ],
      secondColumn: [
        '3. Name the three madd letters.',
        '',
        '4. When is the letter ra read with',
        '   a light sound?',
      ],
    });
    expect(questions.map(({ prompt }) => prompt)).toEqual([
      'Which letters are read from the middle of the throat?',
      'How long is a ghunnah held?',
      'Name the three madd letters.',
      'When is the letter ra read with a light sound?',
    ]);
  });

  it("replaces a quotation in an English line with the Qur'an's own text", async () => {
    const word = coreQuranText.getAyahText('113:1').split(' ').at(-1);
    const [question] = await scanPage({
      lines: ['1. Which letter of الْفَلَقِ has qalqalah?', '', '2. Name the other qalqalah letters.'],
    });
    expect(question).toMatchObject({
      prompt: `Which letter of ${word} has qalqalah?`,
      uncertainWords: [],
    });
  });

  it('finds no questions in a letter with a numbered list', async () => {
    const lines = [
      'Dear parents,',
      '',
      'Can you help on Friday? We need:',
      '1. Two large tables',
      '2. A box of pencils',
    ];
    expect(await scanPage({ lines })).toEqual([]);
  });

  it.each([
    [30, 40],
    [1, 9000],
  ])('finds no questions in a blank photo of %i by %i', async (width, height) => {
    expect(await scanWorksheet(await createBlankImage(width, height).jpeg().toBuffer())).toEqual(
      [],
    );
  });

  it.each([
    ['an empty file', ''],
    ['a text file', '1. What is izhar?'],
    ['an SVG document', '<svg width="10" height="10"></svg>'],
  ])('refuses %s', async (_, content) => {
    await expect(scanWorksheet(Buffer.from(content))).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });

  it('refuses a truncated JPEG', async () => {
    const photo = await createBlankImage(800, 800).jpeg().toBuffer();
    await expect(scanWorksheet(photo.subarray(0, 1000))).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });

  it('refuses a file over 5 MB', async () => {
    await expect(scanWorksheet(Buffer.alloc(5 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  it('refuses an image over 40 megapixels', async () => {
    const photo = await createBlankImage(8000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
    await expect(scanWorksheet(photo)).rejects.toMatchObject({ code: 'image_too_large' });
  });
});
