import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { isHandedIn, type Assignment } from '../../../domain/classroom/assignments';
import { FallbackScreen } from '../../components/classroom/FallbackScreen';
import { useAssignments } from '../../hooks/classroom/useAssignments';
import { useOwnMembership } from '../../hooks/classroom/useOwnMembership';
import { useQueuedSubmissions } from '../../hooks/classroom/useQueuedSubmissions';
import { useQuiz } from '../../hooks/classroom/useQuiz';
import type { RouteProps } from '../../navigation/routes';
import { AssignmentPlayer } from './classQuiz/AssignmentPlayer';

interface QuizRedirectProps {
  routeName: 'ClassQuizResult' | 'QuizBuilder' | 'Submissions';
  quizId: string;
}

function QuizRedirect({ routeName, quizId }: QuizRedirectProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    // `replace` acts on the focused route, whichever screen dispatches it.
    if (isFocused) navigation.dispatch(StackActions.replace(routeName, { quizId }));
  }, [navigation, isFocused, routeName, quizId]);
  return <FallbackScreen subject="player" />;
}

/** The target of every quiz link: it opens the player, or forwards to the user's own screen. */
export function ClassQuizScreen({ route }: RouteProps<'ClassQuiz'>): ReactElement {
  const { quizId } = route.params;
  const quizQuery = useQuiz(quizId);
  const quiz = quizQuery.data;
  const membershipQuery = useOwnMembership(quiz?.classId);
  const [assignment] = useAssignments(quiz ? [quiz] : []);
  const isQueued = useQueuedSubmissions().some((submission) => submission.quizId === quizId);
  // The outbox lists a submission before it is stored. The player stays until that write succeeds.
  const [submittingAssignment, setSubmittingAssignment] = useState<Assignment | null>(null);

  function renderPlayer(playedAssignment: Assignment): ReactElement {
    return (
      <AssignmentPlayer
        key={quizId}
        assignment={playedAssignment}
        isSubmitting={submittingAssignment !== null}
        onSubmitStart={() => setSubmittingAssignment(playedAssignment)}
        onSubmitFailure={() => setSubmittingAssignment(null)}
      />
    );
  }

  if (submittingAssignment) return renderPlayer(submittingAssignment);
  if (isQueued) return <QuizRedirect routeName="ClassQuizResult" quizId={quizId} />;
  if (!quiz) return <FallbackScreen subject="player" query={quizQuery} />;
  if (membershipQuery.data?.role === 'teacher') {
    const routeName = quiz.state === 'draft' ? 'QuizBuilder' : 'Submissions';
    return <QuizRedirect routeName={routeName} quizId={quizId} />;
  }
  if (!assignment) return <FallbackScreen subject="player" query={membershipQuery} />;
  if (!isHandedIn(assignment)) return renderPlayer(assignment);
  // The cached membership may predate a granted retry.
  if (membershipQuery.isFetching) return <FallbackScreen subject="player" />;
  return <QuizRedirect routeName="ClassQuizResult" quizId={quizId} />;
}
