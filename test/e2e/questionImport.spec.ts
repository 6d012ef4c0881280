import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { chooseFile, expect, getTextbox, readQuestions, test } from './support/authoring';
import { getButton, getVisibleText } from './support/classroom';

function createTextFile(text) {
  return { name: 'questions.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
}

test('term: an import lists a bad question by line and keeps the rest pending', async ({
  driver,
  openDraft,
  page,
}) => {
  const lines = [
    '1. Which letter causes iqlab?',
    'a) Ba',
    'b) Meem',
    'Answer: a',
    '2. Which letter is heavy?',
    'a) Qaf',
    'b) Qaf',
    '3. How many counts is madd lazim?',
    'Answer: 6',
  ];
  const quizId = await openDraft('import');

  await getTextbox(page, 'Questions to import').fill(lines.join('\n'));
  await getButton(page, 'Read questions').click();
  await expect(getVisibleText(page, 'Line 5: Two options are the same.')).toBeVisible();
  await getButton(page, 'Add for review').click();

  await expect(getVisibleText(page, '2 left to review')).toBeVisible();
  await expect
    .poll(() => readQuestions(driver, quizId))
    .toMatchObject([
      { answerKeys: ['Ba'], source: 'import', reviewState: 'pending' },
      { answerKeys: ['6'], source: 'import', reviewState: 'pending' },
    ]);
});

test('term: the teacher chooses when an imported file exceeds the capacity', async ({
  driver,
  openDraft,
  page,
}) => {
  const lines = Array.from(
    { length: 120 },
    (_, index) => `${index + 1}. Name rule ${index + 1}?\nAnswer: Iqlab`,
  );
  const quizId = await openDraft('import', { questions: [SAMPLE_QUESTIONS.mcq] });

  await chooseFile(page, 'Choose a file', createTextFile(lines.join('\n')));
  await expect(getButton(page, 'Add for review')).toBeDisabled();
  await getButton(page, 'Choose the first 99').click();
  await page.getByRole('checkbox', { name: 'Name rule 1?' }).click();
  await getButton(page, 'Add for review').click();

  await expect.poll(() => readQuestions(driver, quizId)).toHaveLength(99);
  expect((await readQuestions(driver, quizId))[1].prompt).toBe('Name rule 2?');
});

test('term: an imported file over 1 MB is refused', async ({ openDraft, page }) => {
  await openDraft('import');

  await chooseFile(page, 'Choose a file', createTextFile('a'.repeat(1024 * 1024 + 1)));

  await expect(page.getByRole('alert')).toContainText('too long to read at once');
});
