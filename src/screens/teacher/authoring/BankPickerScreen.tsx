import { StackActions, useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement } from 'react';

import { buildDraftQuestion } from '../../../../domain/classroom/draft';
import { getRemainingCapacity } from '../../../../domain/classroom/draftEdits';
import { findQuestion } from '../../../../domain/questions/bank';
import { DIFFICULTIES } from '../../../../domain/questions/question';
import { QuestionLanguageField, SegmentedField } from '../../../components/authoring/ChoiceFields';
import { SelectableQuestion } from '../../../components/authoring/SelectableQuestion';
import { SelectionFooter } from '../../../components/authoring/SelectionFooter';
import { TopicSelectField } from '../../../components/topics/TopicSelectField';
import { Card, EmptyMessage, Section } from '../../../components/ui';
import { useHasPainted } from '../../../components/ui/useHasPainted';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useAppendQuestions } from '../../../hooks/authoring/useAppendQuestions';
import { useBankQuestions, type BankFilter } from '../../../hooks/authoring/useBankQuestions';
import { useQuestionBank } from '../../../hooks/topics/useQuestionBank';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { toggleItem } from '../../../utils/toggleItem';
import { DraftLoader, type DraftProps } from './DraftLoader';

function BankPicker({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interfaceLanguage = useLocale().language;
  const bank = useQuestionBank();
  const appendQuestions = useAppendQuestions(draft);
  const [filter, setFilter] = useState<BankFilter>(() => ({
    topicId: draft.quiz.topicId,
    difficulty: 'any',
    language: interfaceLanguage,
    seed: Date.now(),
  }));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addedIds = draft.questions.map(({ bankId }) => bankId);
  // Drawing the sample would delay the first frame.
  const hasPainted = useHasPainted();
  const sample = useBankQuestions(bank, hasPainted ? filter : { ...filter, topicId: null });
  const questions = sample.filter(({ id }) => !addedIds.includes(id));
  const difficultyOptions = [
    { value: 'any' as const, label: t('authoring.bank.anyDifficulty') },
    ...DIFFICULTIES.map((value) => ({ value, label: t(`quiz.difficulties.${value}`) })),
  ];

  async function addSelected(): Promise<void> {
    const added = selectedIds
      .flatMap((id) => findQuestion(bank, id, filter.language) ?? [])
      .map((question) => buildDraftQuestion({ ...question, bankId: question.id }, 'bank'));
    if (await appendQuestions(added, { topicId: draft.quiz.topicId ?? filter.topicId })) {
      navigation.dispatch(StackActions.popTo('QuizBuilder', { quizId: draft.quiz.id }));
    }
  }

  return (
    <ListScreen
      title={t('authoring.bank.title')}
      subtitle={draft.className}
      items={questions}
      getItemKey={({ id }) => id}
      renderItem={(question) => (
        <SelectableQuestion
          question={question}
          isSelected={selectedIds.includes(question.id)}
          onToggle={() => setSelectedIds(toggleItem(selectedIds, question.id))}
        />
      )}
      footer={
        <SelectionFooter
          selectedCount={selectedIds.length}
          capacity={getRemainingCapacity(draft.questions)}
          actionLabel={t('authoring.bank.add')}
          error={draft.storageError}
          onAdd={addSelected}
        />
      }
    >
      <Card>
        <TopicSelectField
          value={filter.topicId}
          onChange={(topicId) => setFilter({ ...filter, topicId })}
        />
        <SegmentedField
          label={t('quiz.difficulty')}
          options={difficultyOptions}
          value={filter.difficulty}
          onChange={(difficulty) => setFilter({ ...filter, difficulty })}
        />
        <QuestionLanguageField
          value={filter.language}
          onChange={(language) => setFilter({ ...filter, language })}
        />
      </Card>
      {filter.topicId && hasPainted && (
        <Section
          title={t('quiz.questionCount', { count: questions.length })}
          action={{
            icon: Shuffle,
            label: t('authoring.bank.showOthers'),
            onPress: () => setFilter({ ...filter, seed: filter.seed + 1 }),
          }}
        >
          {questions.length === 0 && (
            <EmptyMessage
              icon={LibraryBig}
              title={t('authoring.bank.empty')}
              message={t('authoring.bank.emptyHint')}
            />
          )}
        </Section>
      )}
      {!filter.topicId && (
        <EmptyMessage icon={LibraryBig} title={t('authoring.bank.chooseTopic')} />
      )}
    </ListScreen>
  );
}

export function BankPickerScreen({ route }: RouteProps<'BankPicker'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.bank.title')}
      editableView={BankPicker}
    />
  );
}
