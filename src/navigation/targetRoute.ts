import { parseSubmissionId } from '../../domain/api/collections';
import type { TapTarget } from '../services/notificationTaps';
import type { RouteName, RouteParams } from './routes';

export type TargetRoute = {
  [Name in RouteName]: { name: Name; params: RouteParams[Name] };
}[RouteName];

/** The screen that an Inbox row, a push or a reminder opens. That screen reports a missing target. */
export function getTargetRoute(target: TapTarget, isSignedIn: boolean): TargetRoute {
  switch (target.targetType) {
    case 'quiz':
      return { name: 'ClassQuiz', params: { quizId: target.targetId } };
    case 'submission':
      return {
        name: 'ClassQuizResult',
        params: { quizId: parseSubmissionId(target.targetId).quizId },
      };
    case 'class':
      return { name: 'ClassDetail', params: { classId: target.targetId } };
    case 'classes':
      return { name: 'Tabs', params: { screen: 'Classes' } };
    case 'practice':
      return isSignedIn
        ? { name: 'Tabs', params: { screen: 'Practice' } }
        : { name: 'Syllabus', params: undefined };
    default:
      // The server may be newer than this app.
      return { name: 'NotFound', params: undefined };
  }
}
