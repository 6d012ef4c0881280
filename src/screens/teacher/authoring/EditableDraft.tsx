import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { needsReview } from '../../../../domain/classroom/draft';
import { getRemainingCapacity } from '../../../../domain/classroom/draftEdits';
import { QuestionMenu } from '../../../components/authoring/QuestionMenu';
import { QuestionRow } from '../../../components/authoring/QuestionRow';
import { QuizSettingsFields } from '../../../components/authoring/QuizSettingsFields';
import { SourceTiles } from '../../../components/authoring/SourceTiles';
import { UndoBar } from '../../../components/authoring/UndoBar';
import { Button, Card, Notice, Section } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useDeleteEmptyDraftOnExit } from '../../../hooks/authoring/useDeleteDraft';
import { useOpenQuestionEditor } from '../../../hooks/authoring/useQuestionEditor';
import { useQuestionList } from '../../../hooks/authoring/useQuestionList';
import { useQuizSettings } from '../../../hooks/authoring/useQuizSettings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { DraftProps } from './DraftLoader';
import { DraftOptionsSection } from './DraftOptionsSection';
import { PublishFooter } from './PublishFooter';
import { StoredQuestionEditor } from './StoredQuestionEditor';

function ReviewLink({ draft }: DraftProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = draft.questions.filter(
    ({ reviewState }) => reviewState === 'pending',
  ).length;

  function openReview(): void {
    navigation.navigate('DraftReview', { quizId: draft.quiz.id });
  }

  if (pendingCount > 0) {
    return (
      <Notice
        tone="warning"
        message={t('authoring.builder.pending', { count: pendingCount })}
        action={{ label: t('authoring.builder.review'), onPress: openReview }}
      />
    );
  }
  if (!draft.questions.some(({ source }) => needsReview(source))) return null;
  return (
    <Button
      variant="secondary"
      size="compact"
      icon={ListChecks}
      label={t('authoring.review.title')}
      onPress={openReview}
    />
  );
}

function AddQuestionsSection({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const quizId = draft.quiz.id;
  const openEditor = useOpenQuestionEditor(quizId);
  if (getRemainingCapacity(draft.questions) === 0)
    return <Notice message={getErrorMessage('too_many_questions')} />;
  return (
    <Section title={t('authoring.builder.addQuestions')}>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('authoring.builder.writeQuestion')}
        onPress={() => openEditor()}
      />
      <SourceTiles onOpen={(routeName) => navigation.navigate(routeName, { quizId })} />
    </Section>
  );
}

/** The Quiz Builder as the draft's author sees it. */
export function EditableDraft({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const quizId = draft.quiz.id;
  const settingsInput = useQuizSettings(draft);
  const openEditor = useOpenQuestionEditor(quizId);
  const { questions, canUndoDeletion, moveQuestion, deleteQuestion, undoDeletion } =
    useQuestionList(draft);
  const [menuQuestionId, setMenuQuestionId] = useState<string | null>(null);
  const menuQuestion = questions.find(({ id }) => id === menuQuestionId);
  // Stable handlers, so that an edit renders only the rows that it changes.
  const handleEdit = useLatestCallback(openEditor);
  const handleMove = useLatestCallback(moveQuestion);
  useDeleteEmptyDraftOnExit(draft);

  return (
    <>
      <ListScreen
        title={t('authoring.builder.title')}
        subtitle={t(`authoring.saving.${draft.saveStatus}`)}
        items={questions}
        getItemKey={({ id }) => id}
        renderItem={(question, index) => (
          <QuestionRow
            question={question}
            index={index}
            isLast={index === questions.length - 1}
            onEdit={handleEdit}
            onMove={handleMove}
            onOpenMenu={setMenuQuestionId}
          />
        )}
        listFooter={
          <>
            <AddQuestionsSection draft={draft} />
            {draft.saveStatus !== 'unedited' && <DraftOptionsSection draft={draft} />}
          </>
        }
        footer={
          <>
            {canUndoDeletion && (
              <UndoBar message={t('authoring.builder.questionDeleted')} onUndo={undoDeletion} />
            )}
            <PublishFooter draft={draft} settingsInput={settingsInput} />
          </>
        }
      >
        <Card>
          <QuizSettingsFields {...settingsInput} now={now} />
        </Card>
        <ReviewLink draft={draft} />
        {questions.length > 0 && (
          <Section
            title={t('quiz.questionCount', { count: questions.length })}
            action={{
              icon: Eye,
              label: t('authoring.preview.title'),
              onPress: () => navigation.navigate('QuizPreview', { quizId }),
            }}
          />
        )}
      </ListScreen>
      <StoredQuestionEditor draft={draft} />
      {menuQuestion && (
        <QuestionMenu
          index={questions.indexOf(menuQuestion)}
          lastIndex={questions.length - 1}
          onMove={(targetIndex) => {
            setMenuQuestionId(null);
            moveQuestion(menuQuestion, targetIndex);
          }}
          onDelete={() => {
            setMenuQuestionId(null);
            deleteQuestion(menuQuestion);
          }}
          onClose={() => setMenuQuestionId(null)}
        />
      )}
    </>
  );
}
