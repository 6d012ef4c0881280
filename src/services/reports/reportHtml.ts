import { encode } from 'html-entities';
import type { Language } from '../../../domain/language';
import { detectDirection, type Direction } from '../../../domain/text/direction';
import { SHADDAH_PATH } from '../../assets/shaddahPath';
import { createStarPath } from '../../assets/starPath';
import { LOCALES } from '../../i18n/locale';
import { LIGHT_COLORS } from '../../theme/colors';
import type { ReportContent, ReportQuiz, ReportTopic } from './reportContent';
import { REPORT_STYLES } from './reportStyles';

const MAX_SINGLE_COLUMN_QUIZ_COUNT = 15;

const LOGO_SVG = `<svg aria-hidden="true" width="60" height="60" viewBox="-440 -440 880 880">
  <path d="${createStarPath({ x: 0, y: 0 }, 420)}" fill="none" stroke="${LIGHT_COLORS.gold}"
    stroke-width="24" stroke-linejoin="round"/>
  <path d="${SHADDAH_PATH}" fill="${LIGHT_COLORS.gold}"/>
</svg>`;

/** Escapes text that a user wrote, and isolates its direction from the page's. */
function renderUserText(text: string, pageDirection: Direction): string {
  return `<bdi dir="${detectDirection(text, pageDirection)}">${encode(text)}</bdi>`;
}

function renderTopics(heading: string, topics: readonly ReportTopic[]): string {
  if (topics.length === 0) return '';
  const items = topics.map(
    ({ name, percent, result }) => `<li>
      <span class="name">${encode(name)}</span>
      <span class="bar"><span style="width: ${percent}%"></span></span>
      <b>${encode(result)}</b>
    </li>`,
  );
  return `<h2>${encode(heading)}</h2><ul class="topics">${items.join('')}</ul>`;
}

function renderQuizzes(quizzes: readonly ReportQuiz[], direction: Direction): string {
  const isDense = quizzes.length > MAX_SINGLE_COLUMN_QUIZ_COUNT;
  const rowCount = isDense ? Math.ceil(quizzes.length / 2) : quizzes.length;
  const items = quizzes.map(
    ({ title, date, result, appearance }) => `<li>
      <span class="date">${encode(date)}</span>
      <span class="name">${renderUserText(title, direction)}</span>
      <span class="result ${appearance}">${encode(result)}</span>
    </li>`,
  );
  return `<ol class="quizzes ${isDense ? 'dense' : ''}"
    style="grid-template-rows: repeat(${rowCount}, auto)">${items.join('')}</ol>`;
}

function renderReport(report: ReportContent, direction: Direction): string {
  const details = report.details.map((detail) => renderUserText(detail, direction));
  const stats = report.stats.map(
    ({ label, value }) => `<p><b>${encode(value)}</b>${encode(label)}</p>`,
  );
  return `<article>
    <header>
      <div>
        <p class="heading">${encode(report.heading)}</p>
        <h1>${renderUserText(report.studentName, direction)}</h1>
        <p class="details">${details.join('')}</p>
      </div>
      ${LOGO_SVG}
    </header>
    <div class="stats">${stats.join('')}</div>
    ${renderTopics(report.topicsHeading, report.topics)}
    <h2>${encode(report.quizzesHeading)}</h2>
    ${renderQuizzes(report.quizzes, direction)}
    <footer>${encode(report.note)}</footer>
  </article>`;
}

/** A self-contained document with one page for each of `reports`. */
export function renderReportsHtml(
  reports: readonly ReportContent[],
  title: string,
  language: Language,
): string {
  const { direction } = LOCALES[language];
  return `<!DOCTYPE html>
<html lang="${language}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <title>${encode(title)}</title>
    <style>${REPORT_STYLES}</style>
  </head>
  <body>${reports.map((report) => renderReport(report, direction)).join('')}</body>
</html>`;
}
