import type { ReactElement } from 'react';

import type { QuestionContent } from '../../../domain/questions/question';
import { useTranslation } from '../../i18n/useTranslation';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Text } from '../ui';
import { KeyedOptions } from './KeyedOptions';

interface QuestionDetailsProps {
  question: QuestionContent & { uncertainWords?: string[] };
  onKeysChange?: (answerKeys: string[]) => void;
}

/** A whole question with its key and explanation, as the content of a card. */
export function QuestionDetails({ question, onKeysChange }: QuestionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { prompt, ayah, answerKeys, explanation, uncertainWords } = question;
  return (
    <>
      <Text autoDirection variant="subtitle" markedWords={uncertainWords}>
        {prompt}
      </Text>
      {ayah && <QuotedAyah quote={ayah} />}
      <KeyedOptions question={question} markedWords={uncertainWords} onKeysChange={onKeysChange} />
      {answerKeys.length === 0 && !onKeysChange && (
        <Text variant="caption" weight="semibold" color="warning">
          {t('authoring.noKey')}
        </Text>
      )}
      {explanation !== '' && (
        <Text autoDirection variant="caption" color="textBody">
          {explanation}
        </Text>
      )}
    </>
  );
}
