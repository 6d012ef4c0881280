import { StackActions, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';

import type { ReviewSection } from '../../../../domain/classroom/reviewSections';
import { ReviewCard } from '../../../components/authoring/ReviewCard';
import { ReviewRow } from '../../../components/authoring/ReviewRow';
import { UndoBar } from '../../../components/authoring/UndoBar';
import { Column, EmptyMessage, Notice, ProgressBar, RowGroup } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useDraftingReport } from '../../../hooks/authoring/useAiDraft';
import { useDraftReview } from '../../../hooks/authoring/useDraftReview';
import { useOpenQuestionEditor } from '../../../hooks/authoring/useQuestionEditor';
import { useQuizSettings } from '../../../hooks/authoring/useQuizSettings';
import { useShortTopicName } from '../../../hooks/insights/useShortTopicName';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { DraftLoader, type DraftProps } from './DraftLoader';
import { PublishFooter } from './PublishFooter';
import { StoredQuestionEditor } from './StoredQuestionEditor';

function DraftingReportNotice({ draft }: DraftProps): ReactElement | null {
  const { t } = useTranslation();
  const report = useDraftingReport(draft);
  if (!report) return null;
  const { drafter, widenedBy, requestedCount } = report;
  const draftedCount = report.questionIds.length;
  const sentences: string[] = [
    t(`authoring.aiDraft.drafters.${drafter}`),
    ...widenedBy.map((widening) => t(`authoring.aiDraft.widenedBy.${widening}`)),
  ];
  if (draftedCount < requestedCount) {
    sentences.push(t('authoring.aiDraft.shortfall', { draftedCount, requestedCount }));
  }
  return <Notice icon={Sparkles} message={sentences.join(' ')} />;
}

function ReviewList({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useShortTopicName();
  const navigation = useNavigation();
  const { id: quizId, topicId, difficulty } = draft.quiz;
  const settingsInput = useQuizSettings(draft);
  const openEditor = useOpenQuestionEditor(quizId);
  const review = useDraftReview(draft);
  const { questions, lastDecided, getNumber } = review;
  const total = questions.length;
  const reviewedCount = questions.filter(({ reviewState }) => reviewState !== 'pending').length;
  const progress = t('authoring.review.progress', { reviewedCount, total });
  const builderAction = {
    icon: ListPlus,
    label: t('authoring.review.openBuilder'),
    onPress: () => navigation.dispatch(StackActions.popTo('QuizBuilder', { quizId })),
  };

  function renderSection(section: ReviewSection): ReactNode {
    if (section.isExpanded) {
      return section.questions.map((question) => (
        <Column key={question.id} gap="xs">
          {!lastDecided && <DraftingReportNotice draft={draft} />}
          <ReviewCard
            question={question}
            number={getNumber(question)}
            onReviewStateChange={(reviewState) => review.setReviewState(question, reviewState)}
            onKeysChange={(answerKeys) => review.setAnswerKeys(question, answerKeys)}
            onEdit={() => openEditor(question)}
          />
        </Column>
      ));
    }
    return (
      <RowGroup initialRowCount={section.questions.length}>
        {section.questions.map((question) => (
          <ReviewRow
            key={question.id}
            question={question}
            number={getNumber(question)}
            onPress={() => review.expandQuestion(question.id)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <ListScreen
        title={t('authoring.review.title')}
        subtitle={joinDetails(
          topicId && getTopicName(topicId),
          t(`quiz.difficulties.${difficulty}`),
          total > 0 && progress,
        )}
        actions={[builderAction]}
        toolbar={total > 0 && <ProgressBar label={progress} value={reviewedCount} total={total} />}
        items={review.sections}
        getItemKey={({ id }) => id}
        getItemType={({ isExpanded }) => (isExpanded ? 'card' : 'rows')}
        renderItem={renderSection}
        scrollTargetKey={review.expandedId}
        footer={
          <>
            {lastDecided && (
              <UndoBar
                message={
                  lastDecided.reviewState === 'approved'
                    ? t('authoring.review.approved', { number: getNumber(lastDecided) })
                    : t('authoring.review.rejected')
                }
                onUndo={() => review.setReviewState(lastDecided, 'pending')}
              />
            )}
            <PublishFooter hasSettingsInDialog draft={draft} settingsInput={settingsInput} />
          </>
        }
      >
        {total === 0 && (
          <EmptyMessage
            icon={ListChecks}
            title={t('authoring.review.empty')}
            message={t('authoring.review.emptyHint')}
          />
        )}
      </ListScreen>
      <StoredQuestionEditor draft={draft} />
    </>
  );
}

export function DraftReviewScreen({ route }: RouteProps<'DraftReview'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.review.title')}
      editableView={ReviewList}
    />
  );
}
