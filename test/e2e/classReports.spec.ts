import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { getTopicOrFamilyName } from '../../content/topics';
import { buildGradebookRow } from '../../domain/insights/gradebook';
import { LANGUAGES } from '../../domain/language';
import { buildReportContent } from '../../src/services/reports/reportContent';
import { renderReportsHtml } from '../../src/services/reports/reportHtml';
import { buildLargeClass } from '../support/largeClass';
import { chooseOption, getButton, publishClassQuiz } from './support/classroom';
import { expect, test } from './support/fixtures';
import {
  addStudent,
  capturePrinting,
  closeQuiz,
  countPdfPages,
  gradeFirstQuiz,
  RESPONSES_BY_SCORE,
} from './support/insights';

test('term: the gradebook tells missing work from ungraded work and late joining', async ({
  page,
  device,
  driver,
  school,
}) => {
  const { quizId } = await gradeFirstQuiz(driver, school);
  await driver.submitQuiz(
    await addStudent(driver, school, 'Amina'),
    quizId,
    RESPONSES_BY_SCORE[100],
  );
  await addStudent(driver, school, 'Hamza');
  await closeQuiz(driver, school, quizId);
  await addStudent(driver, school, 'Omar');
  await device.signIn(school.teacher);

  await page.goto(`/classes/${school.classId}/gradebook`);

  for (const rowName of [
    'Yusra Karim: average 75%, 1 of 1 handed in, Week 1 75%',
    'Amina: nothing graded, 1 of 1 handed in, Week 1 To grade',
    'Hamza: nothing graded, 0 of 1 handed in, Week 1 Missing',
    'Omar: nothing graded, 0 of 0 handed in, Week 1 Joined later',
  ]) {
    await expect(getButton(page, rowName)).toBeVisible();
  }
});

test('term: the CSV has the quizzes that the gradebook has not loaded', async ({
  page,
  device,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school, { title: 'Oldest quiz' });
  // Copies, because publishing 50 quizzes would queue 50 triggers on the emulator.
  const newerQuiz = await driver.db.quizzes.doc(await publishClassQuiz(driver, school)).get();
  await Promise.all(Array.from({ length: 49 }, () => driver.db.quizzes.add(newerQuiz.data()!)));
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/gradebook`);
  await expect(getButton(page, 'Include quizzes before these 50')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Oldest quiz');
});

test('term: the gradebook downloads as a CSV for Excel', async ({
  page,
  device,
  driver,
  school,
}) => {
  const { quizId } = await gradeFirstQuiz(driver, school);
  await Promise.all(
    ['مريم', 'Ali, "Junior"', '=1+1'].map((name) => addStudent(driver, school, name)),
  );
  await closeQuiz(driver, school, quizId);
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/gradebook`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/^Year 3 gradebook [\d-]+\.csv$/);
  expect(csv).toMatch(/^\uFEFF"Student","Average \(%\)","Handed in","To grade","Missing","Week 1 /);
  expect(Papa.parse(csv).data.slice(1)).toEqual([
    ["'=1+1", '', '0', '0', '1', '', 'Missing'],
    ['Ali, "Junior"', '', '0', '0', '1', '', 'Missing'],
    ['Bilal', '25', '1', '0', '0', '25', 'Graded'],
    ['Yusra Karim', '75', '1', '0', '0', '75', 'Graded'],
    ['مريم', '', '0', '0', '1', '', 'Missing'],
  ]);
});

test("term: one student's report previews and prints in Arabic from the English interface", async ({
  page,
  device,
  driver,
  school,
}) => {
  await gradeFirstQuiz(driver, school);
  const waitForPrintedHtml = await capturePrinting(page);
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/members/${school.student.id}/report`);

  await chooseOption(page, 'العربية');
  await getButton(page, 'Print or save as PDF').click();

  await expect(page.getByText(/^٧٥٪\s*المعدل$/)).toBeVisible();
  const html = await waitForPrintedHtml();
  expect(html).toMatch(/Yusra Karim.*<b>٧٥٪<\/b>المعدل/s);
  expect(html).not.toContain('Bilal');
});

test("term: the gradebook prints the class's reports, a page for each student", async ({
  browser,
  page,
  device,
  driver,
  school,
}) => {
  await gradeFirstQuiz(driver, school);
  const waitForPrintedHtml = await capturePrinting(page);
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/gradebook`);

  await getButton(page, 'Reports').click();
  await getButton(page, 'Print or save as PDF').click();

  const html = await waitForPrintedHtml();
  expect(html).toMatch(/Bilal.*Yusra Karim/s);
  expect(await countPdfPages(browser, html, 'A4')).toBe(2);
});

const FILLER_TEXT = { en: 'Muhammad Abdurrahman ', ar: 'محمد عبد الرحمن الشنقيطي ' };

for (const language of LANGUAGES) {
  test(`term: the longest possible report is one page (${language})`, async ({ browser }) => {
    function createText(length) {
      return ''.padEnd(length, FILLER_TEXT[language]);
    }
    const { students, quizzes, now } = buildLargeClass(1, 45);
    const student = { ...students[0], name: createText(60), className: createText(80) };
    const row = buildGradebookRow(
      student,
      quizzes.map((quiz) => ({ ...quiz, title: createText(120) })),
      now,
    );
    const report = buildReportContent(row, {
      language,
      institutionName: createText(120),
      now,
      getTopicName: (id) => getTopicOrFamilyName(id, language),
    });

    const html = renderReportsHtml([report], 'Report', language);

    expect(await countPdfPages(browser, html, 'A4')).toBe(1);
    expect(await countPdfPages(browser, html, 'Letter')).toBe(1);
  });
}
