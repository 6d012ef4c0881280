import { StackActions, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { getRemainingCapacity } from '../../../../domain/classroom/draftEdits';
import { AI_LIMITS } from '../../../../domain/classroom/limits';
import { DifficultyField, QuestionLanguageField } from '../../../components/authoring/ChoiceFields';
import { SurahSelectField } from '../../../components/authoring/SurahSelectField';
import { TopicSelectField } from '../../../components/topics/TopicSelectField';
import { Button, Card, Column, Notice, Row, Screen, Stepper, Text } from '../../../components/ui';
import { useAiDraft } from '../../../hooks/authoring/useAiDraft';
import { useDraftingAutoStart } from '../../../hooks/authoring/useDraftingAutoStart';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../i18n/locale';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import type { ErrorCode } from '../../../services/errors';
import { DraftLoader, type DraftProps } from './DraftLoader';

const DEFAULT_QUESTION_COUNT = 5;

function DraftingFailure({
  error,
  hasQuestions,
}: {
  error: ErrorCode;
  hasQuestions: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Column gap="xxs">
      <Notice tone="danger" message={t('errors.drafting_failed')} />
      {error !== 'drafting_failed' && (
        <Text variant="caption" color="textBody">
          {getErrorMessage(error)}
        </Text>
      )}
      {hasQuestions && (
        <Text variant="caption" color="textBody">
          {t('authoring.aiDraft.kept')}
        </Text>
      )}
    </Column>
  );
}

function AiDraftForm({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const drafting = useAiDraft(draft);
  const [topicId, setTopicId] = useState(draft.quiz.topicId);
  const [difficulty, setDifficulty] = useState(draft.quiz.difficulty);
  const [requestedCount, setRequestedCount] = useState(DEFAULT_QUESTION_COUNT);
  const [language, setLanguage] = useState(useLocale().language);
  const [surah, setSurah] = useState<number | null>(null);
  const [isExhausted, setIsExhausted] = useState(false);
  const maxCount = Math.min(AI_LIMITS.maxDraftCount, getRemainingCapacity(draft.questions));
  const count = Math.min(requestedCount, maxCount);
  const hasQuestions = draft.questions.length > 0;

  function getDisabledReason(): string | null {
    if (maxCount < AI_LIMITS.minDraftCount) return getErrorMessage('too_many_questions');
    if (!isOnline) return t('common.needsConnection');
    return topicId ? null : t('errors.topic_required');
  }

  async function draftQuestions(): Promise<void> {
    if (!topicId) return;
    setIsExhausted(false);
    const result = await drafting.run({ topicId, difficulty, count, language, surah });
    if (!result.ok) return;
    if (result.value === 0) setIsExhausted(true);
    else navigation.dispatch(StackActions.replace('DraftReview', { quizId: draft.quiz.id }));
  }

  useDraftingAutoStart(draftQuestions);

  const disabledReason = getDisabledReason();
  const idleLabel = t(drafting.error ? 'common.retry' : 'authoring.aiDraft.action');
  return (
    <Screen
      title={t('authoring.aiDraft.title')}
      subtitle={draft.className}
      footer={
        <>
          {drafting.error && <DraftingFailure error={drafting.error} hasQuestions={hasQuestions} />}
          {isExhausted && <Notice tone="warning" message={t('authoring.aiDraft.exhausted')} />}
          {disabledReason !== null && (
            <Text variant="caption" color="textBody" align="center">
              {disabledReason}
            </Text>
          )}
          <Button
            icon={drafting.error ? RefreshCw : Sparkles}
            label={drafting.isPending ? t('authoring.aiDraft.drafting') : idleLabel}
            disabled={disabledReason !== null}
            isBusy={drafting.isPending}
            onPress={draftQuestions}
          />
        </>
      }
    >
      <Card>
        <TopicSelectField value={topicId} onChange={setTopicId} />
        <DifficultyField value={difficulty} onChange={setDifficulty} />
        <Stepper
          label={t('authoring.aiDraft.count')}
          value={count}
          min={AI_LIMITS.minDraftCount}
          max={maxCount}
          onChange={setRequestedCount}
        />
      </Card>
      <Card>
        <QuestionLanguageField value={language} onChange={setLanguage} />
        <Column>
          <SurahSelectField
            label={t('authoring.aiDraft.surah')}
            placeholder={t('authoring.aiDraft.anySurah')}
            value={surah}
            onChange={setSurah}
          />
          {surah !== null && (
            <Row>
              <Button
                variant="link"
                label={t('authoring.aiDraft.clearSurah')}
                onPress={() => setSurah(null)}
              />
            </Row>
          )}
        </Column>
      </Card>
      <Notice
        message={t(hasQuestions ? 'authoring.aiDraft.addsToExisting' : 'authoring.aiDraft.intro')}
      />
    </Screen>
  );
}

export function AiDraftScreen({ route }: RouteProps<'AiDraft'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.aiDraft.title')}
      editableView={AiDraftForm}
    />
  );
}
