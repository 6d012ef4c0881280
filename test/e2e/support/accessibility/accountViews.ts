import type { TFunction } from 'i18next';
import { SAMPLE_QUESTIONS } from '../../../../dev/driver/sampleQuestions';
import '../../../../src/i18n/deferredCatalogs';
import type { RouteName, TabParams } from '../../../../src/navigation/routes';
import type { GuestScreenName } from './guestViews';
import type { View } from './openView';
import type { SeededSchool } from './seedSchool';

export const ROLES = ['newStudent', 'student', 'teacher'] as const;

type ScreenName = Exclude<RouteName, 'Tabs' | GuestScreenName> | keyof TabParams;

type ViewsByRole = Partial<Record<(typeof ROLES)[number], View[]>>;

/** The return type makes a new route a type error until it is listed here. */
export function listAccountViews(
  school: SeededSchool,
  t: TFunction,
): Record<ScreenName, ViewsByRole> {
  const { studentName, childName, className, gradedTitle, openTitle, prompt } = school;
  const classPath = `/classes/${school.classId}`;
  const memberPath = `${classPath}/members/${school.accounts.student.id}`;
  const draftPath = `/quizzes/${school.draftId}`;
  const ungradedPath = `/quizzes/${school.ungradedQuizId}`;
  const next = t('quiz.next');
  const close = t('common.close');

  return {
    PracticeQuiz: {
      newStudent: [
        {
          path: '/topics/iqlab',
          buttons: [t('practice.lesson.quiz')],
          text: t('quiz.questionPosition', { number: 1, total: 10 }),
        },
      ],
    },
    PracticeResult: {
      newStudent: [
        {
          buttons: [...Array<string>(9).fill(next), t('quiz.submit'), t('quiz.confirmSubmit')],
          text: t('practice.result.practiseMistakes'),
        },
      ],
    },
    PastAttempts: {
      newStudent: [
        { path: '/practice/results', text: t('quiz.correctCount', { correctCount: 0, total: 10 }) },
      ],
    },
    Practice: { newStudent: [{ path: '/practice', text: t('practice.path.upNext') }] },
    CreateClass: { newStudent: [{ path: '/new-class', text: t('classroom.create.heading') }] },
    JoinClass: {
      newStudent: [{ path: `/join/${school.joinCode}`, text: t('classroom.join.heading') }],
    },

    Home: {
      student: [
        { path: '/', text: openTitle },
        { buttons: [t('home.order.title')], text: t('home.order.title') },
      ],
      teacher: [{ path: '/', text: t('classroom.toGradeCount', { submissionCount: 2 }) }],
    },
    Classes: {
      newStudent: [{ path: '/classes', text: t('classroom.empty.studentTitle') }],
      teacher: [{ path: '/classes', text: className }],
    },
    Inbox: { student: [{ path: '/inbox', text: gradedTitle }] },
    Profile: {
      student: [
        { path: '/profile', text: t('account.signOut.action') },
        { buttons: [t('account.signOut.action')], text: t('account.signOut.familyTitle') },
      ],
    },
    SwitchAccount: { student: [{ path: '/switch-account', text: childName }] },
    Family: { student: [{ path: '/family', text: childName }] },
    Child: { student: [{ path: `/family/${school.childId}`, text: gradedTitle }] },
    DeleteAccount: { teacher: [{ path: '/profile/delete', text: className }] },

    ClassDetail: {
      student: [{ path: classPath, text: openTitle }],
      teacher: [{ path: classPath, text: studentName }],
    },
    ClassMembers: { teacher: [{ path: `${classPath}/members`, text: studentName }] },
    ClassSettings: {
      teacher: [{ path: `${classPath}/settings`, text: t('classroom.settings.archive') }],
    },
    Member: { teacher: [{ path: memberPath, text: gradedTitle }] },
    ClassQuiz: {
      student: [
        { path: `/quizzes/${school.openQuizId}`, text: prompt },
        { buttons: [next, next], text: t('quiz.typedAnswerHint') },
        { buttons: [next, t('quiz.submit')], text: t('quiz.confirmMessage') },
        { path: `/quizzes/${school.closedQuizId}`, text: t('classroom.player.closedMessage') },
        { path: '/quizzes/deleted', text: t('classroom.player.unavailableTitle') },
      ],
    },
    ClassQuizResult: {
      student: [
        { path: `${ungradedPath}/result`, text: prompt },
        { path: `/quizzes/${school.gradedQuizId}/result`, text: school.comment },
      ],
    },

    // Before QuizBuilder, whose open editor would be restored over this screen.
    DraftReview: { teacher: [{ path: `${draftPath}/review`, text: prompt }] },
    QuizBuilder: {
      teacher: [
        { path: `${draftPath}/edit`, text: prompt },
        {
          buttons: [t('authoring.builder.editQuestion', { number: 1 })],
          text: t('authoring.editor.save'),
        },
        { buttons: [t('authoring.ayah.change')], text: t('authoring.ayah.rules') },
        { buttons: [close, `${t('quiz.topic')}:`], text: t('quiz.wholeFamily') },
      ],
    },
    AiDraft: { teacher: [{ path: `${draftPath}/draft`, text: t('authoring.aiDraft.action') }] },
    WorksheetScan: { teacher: [{ path: `${draftPath}/scan`, text: t('authoring.scan.heading') }] },
    ImportQuestions: {
      teacher: [{ path: `${draftPath}/import`, text: t('authoring.import.read') }],
    },
    BankPicker: { teacher: [{ path: `${draftPath}/bank`, text: t('authoring.bank.showOthers') }] },
    QuizPreview: {
      teacher: [{ path: `${draftPath}/preview`, text: SAMPLE_QUESTIONS.truefalse.prompt }],
    },

    Submissions: { teacher: [{ path: `${ungradedPath}/submissions`, text: studentName }] },
    Grading: {
      teacher: [
        { path: `${ungradedPath}/grading`, text: childName },
        { buttons: [t('grading.review.title')], text: t('grading.release.all') },
        { path: `${ungradedPath}/grading?userId=${school.childId}`, text: prompt },
      ],
    },
    QuizAnalysis: { teacher: [{ path: `/quizzes/${school.gradedQuizId}/analysis`, text: prompt }] },

    ClassInsights: { teacher: [{ path: `${classPath}/insights`, text: childName }] },
    TopicScores: { teacher: [{ path: `${classPath}/insights/topics`, text: childName }] },
    Gradebook: { teacher: [{ path: `${classPath}/gradebook`, text: childName }] },
    StudentReport: { teacher: [{ path: `${memberPath}/report`, text: gradedTitle }] },
  };
}
