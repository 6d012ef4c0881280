import { useMemo, useState, type ReactElement } from 'react';

import { buildDraftQuestion } from '../../../../domain/classroom/draft';
import { getRemainingCapacity } from '../../../../domain/classroom/draftEdits';
import type { SkippedLine } from '../../../../domain/questions/parsing/parseResult';
import type { ExtractedQuestion } from '../../../../domain/questions/question';
import { SelectableQuestion } from '../../../components/authoring/SelectableQuestion';
import { SelectionFooter } from '../../../components/authoring/SelectionFooter';
import { SkippedLineRow } from '../../../components/authoring/SkippedLineRow';
import { Button, Notice } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useAppendQuestions } from '../../../hooks/authoring/useAppendQuestions';
import type { ImportResult } from '../../../hooks/authoring/useQuestionImport';
import { useTranslation } from '../../../i18n/useTranslation';
import { toggleItem } from '../../../utils/toggleItem';
import type { DraftProps } from './DraftLoader';

type ImportItem =
  | { type: 'skipped'; index: number; skippedLine: SkippedLine }
  | { type: 'question'; index: number; question: ExtractedQuestion };

interface ImportSelectionProps extends DraftProps {
  result: ImportResult;
  onBack: () => void;
  onAdded: () => void;
}

function listItems({ skipped, questions }: ImportResult): ImportItem[] {
  return [
    ...skipped.map((skippedLine, index): ImportItem => ({ type: 'skipped', index, skippedLine })),
    ...questions.map((question, index): ImportItem => ({ type: 'question', index, question })),
  ];
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** What an import skipped and found. Every question starts selected if all of them fit. */
export function ImportSelection({
  draft,
  result,
  onBack,
  onAdded,
}: ImportSelectionProps): ReactElement {
  const { t } = useTranslation();
  const appendQuestions = useAppendQuestions(draft);
  const items = useMemo(() => listItems(result), [result]);
  const foundCount = result.questions.length;
  const [capacity] = useState(getRemainingCapacity(draft.questions));
  const [selectedIndexes, setSelectedIndexes] = useState(
    listIndexes(foundCount <= capacity ? foundCount : 0),
  );

  async function addSelected(): Promise<void> {
    const questions = result.questions
      .filter((_question, index) => selectedIndexes.includes(index))
      .map((question) => buildDraftQuestion(question, 'import'));
    if (await appendQuestions(questions)) onAdded();
  }

  function renderItem(item: ImportItem): ReactElement {
    return item.type === 'skipped' ? (
      <SkippedLineRow
        {...item.skippedLine}
        text={result.sourceLines[item.skippedLine.line - 1] ?? ''}
      />
    ) : (
      <SelectableQuestion
        question={item.question}
        isSelected={selectedIndexes.includes(item.index)}
        onToggle={() => setSelectedIndexes(toggleItem(selectedIndexes, item.index))}
      />
    );
  }

  return (
    <ListScreen
      title={t('authoring.import.title')}
      subtitle={t('authoring.import.found', { count: foundCount })}
      onLeadingPress={onBack}
      items={items}
      getItemKey={({ type, index }) => `${type}-${index}`}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      footer={
        foundCount === 0 ? (
          <Button label={t('authoring.import.startOver')} onPress={onBack} />
        ) : (
          <SelectionFooter
            selectedCount={selectedIndexes.length}
            capacity={capacity}
            actionLabel={t('authoring.import.add')}
            error={draft.storageError}
            onAdd={addSelected}
          />
        )
      }
    >
      {foundCount === 0 && <Notice tone="danger" message={t('authoring.import.noneFound')} />}
      {foundCount > capacity && (
        <Notice
          message={t('authoring.import.overCapacity', { number: capacity })}
          action={{
            label: t('authoring.import.chooseFirst', { number: capacity }),
            onPress: () => setSelectedIndexes(listIndexes(capacity)),
          }}
        />
      )}
    </ListScreen>
  );
}
