import { expect, test } from 'vitest';
import { buildGradebookRow } from '../../../domain/insights/gradebook';
import { buildMembership, buildPublishedQuiz } from '../../../test/support/classroomDocuments';
import { buildReportContent } from './reportContent';
import { renderReportsHtml } from './reportHtml';

const MARKUP = '</title><i class="x">A & B</i>';

function renderHtml({
  language = 'en',
  quizTitle = 'Quiz',
  documentTitle = 'Report',
  institutionName = null,
  ...studentOverrides
}) {
  const quiz = { ...buildPublishedQuiz('quiz', 500), title: quizTitle };
  const row = buildGradebookRow(buildMembership(studentOverrides), [quiz], 1000);
  const report = buildReportContent(row, {
    language,
    institutionName,
    now: 1000,
    getTopicName: String,
  });
  return renderReportsHtml([report], documentTitle, language);
}

test.each(['name', 'className', 'institutionName', 'quizTitle', 'documentTitle'])(
  'markup in %s stays text',
  (field) => {
    const html = renderHtml({ [field]: MARKUP });

    expect(html).toContain('&lt;/title&gt;&lt;i class=&quot;x&quot;&gt;A &amp; B&lt;/i&gt;');
    expect(html).not.toContain('<i ');
  },
);

test('an Arabic report is right to left', () => {
  expect(renderHtml({ language: 'ar' })).toContain('<html lang="ar" dir="rtl">');
});

test('a Latin name keeps its direction in an Arabic report', () => {
  expect(renderHtml({ language: 'ar', name: 'Yusra K.' })).toContain(
    '<bdi dir="ltr">Yusra K.</bdi>',
  );
});

test.each([
  [
    'a score of 0',
    '<span class="result low">0%<',
    { workStatuses: { quiz: 'graded' }, scores: { quiz: 0 } },
  ],
  [
    'ungraded work',
    '<span class="result pending">Not graded yet<',
    { workStatuses: { quiz: 'submitted' } },
  ],
  ['missing work', '<span class="result missing">Not handed in<', {}],
])('%s is printed as %s', (_description, expected, overrides) => {
  expect(renderHtml(overrides)).toContain(expected);
});
