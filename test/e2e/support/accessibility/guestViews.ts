import type { TFunction } from 'i18next';
import '../../../../src/i18n/deferredCatalogs';
import type { GuestRouteParams, PublicRouteParams } from '../../../../src/navigation/routes';
import type { View } from './openView';

/** A practice quiz and its result show more with an account, so they are opened with one. */
export type GuestScreenName = Exclude<
  keyof GuestRouteParams | keyof PublicRouteParams,
  'PracticeQuiz' | 'PracticeResult'
>;

/** The return type makes a new route a type error until it is listed here. */
export function listGuestViews(t: TFunction): Record<GuestScreenName, View[]> {
  const reveal = t('practice.flashcards.reveal');
  const neededHelp = t('practice.flashcards.neededHelp');

  return {
    Welcome: [{ path: '/welcome', text: t('home.cards.ruleOfTheDay') }],
    SignUp: [{ path: '/sign-up', text: t('auth.signUpTitle') }],
    SignIn: [{ path: '/sign-in', text: t('auth.signInTitle') }],
    ForgotPassword: [{ path: '/forgot-password', text: t('auth.resetTitle') }],
    Syllabus: [{ path: '/topics', text: t('practice.selfQuizHint') }],
    Lesson: [{ path: '/topics/ikhfa-haqiqi', text: t('practice.lesson.commonMistake') }],
    SelfQuizSetup: [{ path: '/practice/setup', text: t('practice.setup.families') }],
    FlashcardSetup: [{ path: '/flashcards/setup', text: t('practice.setup.families') }],
    Flashcards: [
      {
        path: '/topics/idgham-mutamathilayn',
        buttons: [t('practice.lesson.flashcards'), reveal],
        text: t('practice.flashcards.question'),
      },
      {
        buttons: [neededHelp, reveal, neededHelp, reveal, neededHelp],
        text: t('practice.flashcards.studyMissed'),
      },
    ],
    PassagePicker: [{ path: '/passages', text: t('practice.passage.juz') }],
    PassageReader: [{ path: '/passages/surah/113', text: t('practice.passage.tapHint') }],
    About: [{ path: '/about', text: t('account.about.creditsTitle') }],
    NotFound: [{ path: '/no-such-page', text: t('common.notFound.message') }],
  };
}
