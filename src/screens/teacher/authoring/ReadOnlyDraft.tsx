import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { listUnrejectedQuestions } from '../../../../domain/classroom/draftEdits';
import { QuestionDetails } from '../../../components/authoring/QuestionDetails';
import { QuizSummary } from '../../../components/authoring/QuizSummary';
import { ReviewStateBadge } from '../../../components/authoring/ReviewStateBadge';
import { Button, Card, Notice, Row, Section, Text } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useTranslation } from '../../../i18n/useTranslation';
import { CopyQuizSheet } from './CopyQuizSheet';
import { READ_ONLY_MESSAGE_KEYS, type DraftProps } from './DraftLoader';
import { SaveFailureNotice } from './SaveFailureNotice';

/** The Quiz Builder as a co-teacher sees it, and as anyone does in an archived class. */
export function ReadOnlyDraft({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  const { quiz, readOnlyReason } = draft;
  const questions = listUnrejectedQuestions(draft.questions);
  return (
    <>
      <ListScreen
        title={t('authoring.builder.title')}
        subtitle={draft.className}
        items={questions}
        getItemKey={({ id }) => id}
        renderItem={(question, index) => (
          <Card>
            <Row wrap gap="xs" justify="space-between">
              <Text variant="caption" color="textMuted">
                {t('authoring.questionNumber', { number: index + 1 })}
              </Text>
              {question.reviewState === 'pending' && <ReviewStateBadge state="pending" />}
            </Row>
            <QuestionDetails question={question} />
          </Card>
        )}
        footer={
          <Button
            icon={Copy}
            label={t('authoring.copy.title')}
            onPress={() => setIsCopying(true)}
          />
        }
      >
        {readOnlyReason && (
          <Notice icon={Lock} message={t(READ_ONLY_MESSAGE_KEYS[readOnlyReason])} />
        )}
        <SaveFailureNotice writer={draft} />
        <QuizSummary settings={quiz} />
        <Section
          title={t('quiz.questionCount', { count: questions.length })}
          action={{
            icon: Eye,
            label: t('authoring.preview.title'),
            onPress: () => navigation.navigate('QuizPreview', { quizId: quiz.id }),
          }}
        />
      </ListScreen>
      {isCopying && (
        <CopyQuizSheet
          quizId={quiz.id}
          classId={quiz.classId}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
