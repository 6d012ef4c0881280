import { getStateFromPath } from '@react-navigation/native';
// The pure entry does not unmount after each test, so the cases of a session share one launch.
import { screen } from '@testing-library/react-native/pure';
import { IQLAB_QUESTIONS } from '../../content/questions/noon/iqlab';
import { LANGUAGES } from '../../domain/language';
import { buildFlashcardDeck } from '../../domain/practice/flashcardDeck';
import { CURRENT_QUIZ_STORE, FLASHCARD_DECK_STORE } from '../../src/hooks/practice/practiceStores';
import { ar } from '../../src/i18n/ar';
import { en } from '../../src/i18n/en';
import { DEFERRED_CATALOGS } from '../../src/i18n/deferredCatalogs';
import { formatPercent } from '../../src/i18n/format';
import { ROUTE_PATHS } from '../../src/navigation/routePaths';
import {
  getServices,
  launchApp,
  openLink,
  startAccountSession,
  startGuestSession,
} from './support/app';
import { describeScreen } from './support/hostTree';
import {
  CHILD_NAME,
  CLASS_NAME,
  COMMENT,
  JOIN_CODE,
  QUESTION,
  QUIZ_TITLE,
  STUDENT_NAME,
  USER,
} from './support/school';

const CATALOGS = { en, ar };
const [BANK_QUESTION] = IQLAB_QUESTIONS;

/** Pairs of a link's path and a text that its screen shows once it has loaded. */
function listGuestCases(language) {
  const { auth, common, home, practice } = CATALOGS[language];
  const { account } = DEFERRED_CATALOGS[language];
  return [
    ['welcome', home.cards.ruleOfTheDay],
    ['sign-up', auth.institution],
    ['sign-in', auth.forgotPassword],
    ['forgot-password', auth.sendResetLink],
    ['topics', practice.selfQuizHint],
    ['topics/iqlab', practice.lesson.commonMistake],
    ['practice/setup', practice.setup.questionCount],
    ['flashcards/setup', practice.flashcards.start],
    ['passages', practice.passage.juz],
    ['passages/surah/112', 'قُلْ'],
    ['about', account.about.noAds],
    ['no-such-page', common.notFound.message],
  ];
}

function listAccountCases(language) {
  const { home, practice } = CATALOGS[language];
  const { account, authoring, classroom, grading } = DEFERRED_CATALOGS[language];
  return [
    ['', home.order.dragHint],
    ['classes', CLASS_NAME],
    ['practice', practice.history.title],
    ['inbox', QUIZ_TITLE],
    ['profile', practice.reminder.hint],
    ['practice/quiz', BANK_QUESTION.prompt[language]],
    ['practice/results', formatPercent(100, language)],
    ['practice/results/attempt', BANK_QUESTION.prompt[language]],
    ['flashcards', practice.flashcards.reveal],
    ['switch-account', CHILD_NAME],
    ['family', CHILD_NAME],
    ['family/child', QUIZ_TITLE],
    ['profile/delete', account.deletion.classesTitle],
    ['new-class', classroom.create.name],
    ['join', classroom.join.heading],
    ['classes/taughtClass', JOIN_CODE],
    ['classes/joinedClass', QUIZ_TITLE],
    ['classes/taughtClass/members', STUDENT_NAME],
    ['classes/taughtClass/settings', classroom.settings.archiveHint],
    ['classes/taughtClass/members/student', QUIZ_TITLE],
    ['quizzes/openQuiz', QUESTION.prompt],
    ['quizzes/gradedQuiz/result', COMMENT],
    ['quizzes/draft/edit', QUESTION.prompt],
    ['quizzes/draft/draft', authoring.aiDraft.action],
    ['quizzes/draft/scan', authoring.scan.takePhoto],
    ['quizzes/draft/import', authoring.import.chooseFile],
    ['quizzes/draft/bank', authoring.bank.showOthers],
    ['quizzes/draft/review', QUESTION.prompt],
    ['quizzes/draft/preview', QUESTION.prompt],
    ['quizzes/ungradedQuiz/preview', QUESTION.prompt],
    ['quizzes/ungradedQuiz/submissions', STUDENT_NAME],
    ['quizzes/ungradedQuiz/grading', QUESTION.prompt],
    ['quizzes/ungradedQuiz/grading?userId=student', grading.release.single],
    ['quizzes/releasedQuiz/analysis', QUESTION.prompt],
    ['classes/taughtClass/insights', STUDENT_NAME],
    ['classes/taughtClass/insights/topics', STUDENT_NAME],
    ['classes/taughtClass/gradebook', STUDENT_NAME],
    ['classes/taughtClass/members/student/report', QUIZ_TITLE],
  ];
}

function getRouteName(path) {
  const [route] = getStateFromPath(path, { screens: ROUTE_PATHS }).routes;
  return route.state?.routes[0].name ?? route.name;
}

async function storeUnfinishedPractice(language) {
  const { storage } = getServices();
  const deck = buildFlashcardDeck('deck', ['iqlab']);
  await storage.getStore(FLASHCARD_DECK_STORE, USER.id).update(() => deck);
  await storage.getStore(CURRENT_QUIZ_STORE, USER.id).update(() => ({
    id: 'unfinished',
    request: { kind: 'self', topicIds: ['iqlab'], count: 1 },
    language,
    questionIds: [BANK_QUESTION.id],
    questionIndex: 0,
    responses: {},
    submittedAt: null,
  }));
}

async function expectLoadedScreen(language, path, expectedText) {
  // Returning to the home screen first keeps the stack short.
  await openLink('shaddah://');
  await openLink(`shaddah://${path}`);
  const { text, accessibleNames, unwrappedStrings, unreachableControls } = describeScreen();
  const { common } = CATALOGS[language];
  expect(text).toContain(expectedText);
  expect(text).not.toContain(common.loadFailed);
  expect(accessibleNames).not.toContain(common.loading);
  expect(unwrappedStrings).toEqual([]);
  expect(unreachableControls).toEqual([]);
}

it('has a case for every route', () => {
  const { Tabs, ...stackPaths } = ROUTE_PATHS;
  const cases = [...listGuestCases('en'), ...listAccountCases('en')];
  expect(new Set(cases.map(([path]) => getRouteName(path)))).toEqual(
    new Set(Object.keys({ ...stackPaths, ...Tabs.screens })),
  );
});

describe.each(LANGUAGES)('a guest, in %s', (language) => {
  beforeAll(async () => {
    await startGuestSession(language);
    await launchApp();
  });
  afterAll(() => screen.unmountAsync());

  it.each(listGuestCases(language))('opens /%s', (path, expectedText) =>
    expectLoadedScreen(language, path, expectedText),
  );
});

describe.each(LANGUAGES)('an account, in %s', (language) => {
  beforeAll(async () => {
    await startAccountSession(language);
    await storeUnfinishedPractice(language);
    await launchApp();
  });
  afterAll(() => screen.unmountAsync());

  it.each(listAccountCases(language))('opens /%s', (path, expectedText) =>
    expectLoadedScreen(language, path, expectedText),
  );
});
