import { createWorksheetPhoto, WORKSHEET_QUESTIONS } from '../support/worksheetPhoto';
import { chooseFile, expect, getTextbox, readQuestions, test } from './support/authoring';
import { getButton, getVisibleText } from './support/classroom';
import {
  containsImage,
  findImageDocuments,
  findImageFiles,
  readEmulatorLogs,
} from './support/findImageCopies';

/** A cold function loads its OCR models first. */
const EXTRACTION_TIMEOUT_MS = 60_000;
/** firebase-functions logs this for every call. */
const CALL_LOG_MESSAGE = 'Callable request verification passed';

/** Returns the image that the app uploaded. */
async function scanPhoto(page, buttonName, buffer) {
  const response = page.waitForResponse('**/extractWorksheet', { timeout: EXTRACTION_TIMEOUT_MS });
  await chooseFile(page, buttonName, { name: 'worksheet.jpg', mimeType: 'image/jpeg', buffer });
  return Buffer.from((await response).request().postDataJSON().data.image, 'base64');
}

test('acceptance 7: a photo of four questions gives four pending drafts, and no image is kept', async ({
  driver,
  openDraft,
  page,
}) => {
  const quizId = await openDraft('scan');

  const image = await scanPhoto(page, 'Take a photo', await createWorksheetPhoto());

  await expect(getVisibleText(page, /^Pending$/)).toHaveCount(4);
  await expect
    .poll(() => readQuestions(driver, quizId))
    .toMatchObject(
      WORKSHEET_QUESTIONS.map((question) => ({
        ...question,
        source: 'ai_scan',
        reviewState: 'pending',
        answerKeys: [],
      })),
    );
  expect(findImageFiles(image)).toEqual([]);
  expect(await findImageDocuments(driver, image)).toEqual([]);
  const deviceStorage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(containsImage(deviceStorage, image), 'the device stores the image').toBe(false);
  await expect
    .poll(() => readEmulatorLogs().includes(CALL_LOG_MESSAGE), 'the logs include function output')
    .toBe(true);
  expect(containsImage(readEmulatorLogs(), image), 'the logs contain the image').toBe(false);
});

test('a blank page gives the no-questions message and offers manual entry', async ({
  openDraft,
  page,
}) => {
  await openDraft('scan');

  await scanPhoto(page, 'Choose a picture', await createWorksheetPhoto({ lines: [] }));

  await expect(page.getByRole('alert')).toHaveText(
    'No questions found — retake or write them yourself.',
  );
  await getButton(page, 'Write them yourself').click();
  await expect(getTextbox(page, 'Question')).toBeVisible();
});

test('a misquoted ayah is flagged, and its question is approved only after an edit', async ({
  openDraft,
  page,
}) => {
  await openDraft('scan');
  const lines = [
    '1. The noon in من رحيق تحتوم is merged.      True / False',
    '',
    '2. Name one throat letter.',
  ];

  await scanPhoto(page, 'Choose a picture', await createWorksheetPhoto({ lines }));
  await page.getByRole('radio', { name: 'True' }).click();

  await expect(getVisibleText(page, /couldn’t be read exactly/)).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
  await getButton(page, 'Edit').click();
  await expect(getTextbox(page, 'Question')).toHaveValue(/^The noon in من .+ \[\?\] is merged\.$/);
  await getTextbox(page, 'Question').fill('The noon in من رحيق مختوم is merged.');
  await getButton(page, 'Save question').click();
  await expect(getButton(page, 'Approve')).toBeEnabled();
});
