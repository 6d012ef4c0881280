import type { Locator } from '@playwright/test';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { LANGUAGES } from '../../domain/language';
import { AYAH_TEXTS_BY_SURAH } from '../../domain/quran/generated/fullText';
import { splitDisplayWords } from '../../domain/quran/words';
import { DOUBLED_TEXT_DISPLAY, REGULAR_DISPLAY, setDisplay } from './support/accessibility/audit';
import {
  chooseOption,
  getButton,
  getHeading,
  getRow,
  publishClassQuiz,
  QUIZ_TITLE,
} from './support/classroom';
import { expect, test } from './support/fixtures';

/** The rendered position of the first `character` inside `locator`. */
function getCharacterPosition(locator: Locator, character: string) {
  return locator.evaluate((element, expected) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const index = walker.currentNode.textContent!.indexOf(expected);
      if (index === -1) continue;
      const range = document.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + 1);
      return range.getBoundingClientRect().x;
    }
    throw new Error(`The element has no character "${expected}".`);
  }, character);
}

/** The smaller of the gaps above and below a word's glyphs within its line box, in pixels. */
function measureGlyphClearance(word: Locator) {
  return word.evaluate(async (element) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
    const context = document.createElement('canvas').getContext('2d')!;
    await document.fonts.load(`${fontSize} ${fontFamily}`);
    context.font = `${fontSize} ${fontFamily}`;
    const metrics = context.measureText(element.textContent!);
    const { fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } = metrics;
    const halfLeading = (parseFloat(lineHeight) - ascent - descent) / 2;
    return Math.min(
      halfLeading + ascent - metrics.actualBoundingBoxAscent,
      halfLeading + descent - metrics.actualBoundingBoxDescent,
    );
  });
}

test('the position, the answers and the order of options survive a restart', async ({
  device,
  page,
  driver,
  school,
}) => {
  const options = ['ق', 'ط', 'د', 'All of the above'];
  const choiceQuestion = { ...SAMPLE_QUESTIONS.mcq, options, answerKeys: ['All of the above'] };
  await publishClassQuiz(driver, school, { questions: [choiceQuestion, SAMPLE_QUESTIONS.short] });
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'ط');
  await getButton(page, 'Next').click();
  await page.getByRole('textbox').fill('ikh');

  await device.restartApp();
  await getRow(page, QUIZ_TITLE).click();

  await expect(getHeading(page, 'Question 2 of 2')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('ikh');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio')).toHaveText(options);
  await expect(page.getByRole('radio', { checked: true })).toHaveText('ط');
});

for (const language of LANGUAGES) {
  test.describe(`interface language ${language}`, () => {
    // Wide enough for the prompt to fit on one line.
    test.use({ deviceOptions: { language, viewport: { width: 700, height: 700 } } });

    test('an English prompt that opens in Arabic reads left to right', async ({
      device,
      page,
      driver,
      school,
    }) => {
      const prompt = 'مِنْ بَعْدِ shows which rule (2 counts)?';
      await publishClassQuiz(driver, school, {
        questions: [{ ...SAMPLE_QUESTIONS.short, prompt }],
      });
      await device.signIn(school.student);

      await getRow(page, QUIZ_TITLE).click();

      const heading = getHeading(page, prompt);
      const positions = await Promise.all(
        [...'دمs(2)?'].map((character) => getCharacterPosition(heading, character)),
      );
      expect(positions).toEqual([...positions].sort((first, second) => first - second));
    });
  });
}

test('accessibility: the stacked marks of 22:61 are unclipped at normal and doubled size', async ({
  device,
  page,
  driver,
  school,
}) => {
  const words = splitDisplayWords(AYAH_TEXTS_BY_SURAH[21]![60]!);
  const ayah = { ref: '22:61', words: [words.length - 2, words.length - 1] };
  await publishClassQuiz(driver, school, { questions: [{ ...SAMPLE_QUESTIONS.mcq, ayah }] });
  await device.signIn(school.student);

  await getRow(page, QUIZ_TITLE).click();

  for (const display of [REGULAR_DISPLAY, DOUBLED_TEXT_DISPLAY]) {
    await setDisplay(page, display);
    for (const text of words.slice(-2)) {
      const word = page.getByRole('img').getByText(text, { exact: true });
      await expect(word).toHaveCSS('font-family', /AmiriQuran/);
      expect(await measureGlyphClearance(word)).toBeGreaterThan(0);
    }
  }
});

test('the field and Submit stay visible above the keyboard on a long question', async ({
  device,
  page,
  driver,
  school,
}) => {
  const prompt = 'Read the ayah slowly and name the rule of the highlighted noon. '.repeat(12);
  await publishClassQuiz(driver, school, { questions: [{ ...SAMPLE_QUESTIONS.short, prompt }] });
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();

  for (const { width, height, keyboardHeight } of [
    { width: 390, height: 844, keyboardHeight: 336 },
    { width: 320, height: 568, keyboardHeight: 253 },
  ]) {
    await page.setViewportSize({ width, height });
    await page.getByRole('textbox').click();
    await page.setViewportSize({ width, height: height - keyboardHeight });

    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 0.95 });
    await expect(getButton(page, 'Submit')).toBeInViewport({ ratio: 1 });
  }
});
