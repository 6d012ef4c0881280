import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import { getSubmissionId } from '../../../../domain/api/collections';
import type {
  QuizKey,
  SubmissionAnswer,
  SubmissionDocument,
} from '../../../../domain/classroom/documents';
import { attachKeys, getFinalMark, type KeyedQuestion } from '../../../../domain/classroom/grading';
import { FallbackScreen } from '../../../components/classroom/FallbackScreen';
import type { ReviewedAnswer } from '../../../components/quiz/AnswerReview';
import { QuizResult } from '../../../components/quiz/QuizResult';
import { Card, Column, Decoration, IconTile, Row, Text } from '../../../components/ui';
import { useQuizPaper } from '../../../hooks/classroom/useQuizPaper';
import { useMarkNotificationsRead } from '../../../hooks/inbox/useMarkNotificationsRead';
import { useAccount } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';
import { RetryFooter } from './RetryFooter';

function reviewAnswer(
  question: KeyedQuestion,
  answer: SubmissionAnswer | undefined,
): ReviewedAnswer {
  const outcome = answer && getFinalMark(answer) ? 'correct' : 'incorrect';
  return { question, response: answer?.response, outcome: question.voided ? 'voided' : outcome };
}

interface GradedResultProps {
  submission: SubmissionDocument;
  keys: QuizKey;
  score: number;
}

export function GradedResult({ submission, keys, score }: GradedResultProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount();
  const paperQuery = useQuizPaper(submission.quizId);
  useMarkNotificationsRead('submission', getSubmissionId(submission.quizId, submission.userId));
  if (!paperQuery.data) return <FallbackScreen subject="player" query={paperQuery} />;
  const questions = attachKeys(paperQuery.data.questions, keys);
  return (
    <QuizResult
      quizLabel={submission.quizTitle}
      learnerName={name}
      score={score}
      answers={questions.map((question, index) =>
        reviewAnswer(question, submission.answers[index]),
      )}
      footer={<RetryFooter submission={submission} />}
    >
      {submission.comment ? (
        <Card>
          <Row gap="sm" align="flex-start">
            <Decoration>
              <IconTile icon={MessageSquareText} size={36} />
            </Decoration>
            <Column fill gap="xxs">
              <Text variant="label" color="primary">
                {t('classroom.result.comment')}
              </Text>
              <Text autoDirection>{submission.comment}</Text>
            </Column>
          </Row>
        </Card>
      ) : null}
    </QuizResult>
  );
}
