import { useState, type ReactElement } from 'react';

import { FAMILIES } from '../../../content/topics';
import type { TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { useTopicName } from '../../hooks/topics/useTopicSummary';
import { useTranslation } from '../../i18n/useTranslation';
import { Chip, ChoiceCard, Column, Row, SelectField, Sheet, Text } from '../ui';

interface TopicSelectFieldProps {
  value: TopicOrFamilyId | null;
  onChange: (value: TopicOrFamilyId) => void;
  label?: string;
  placeholder?: string;
  error?: string;
}

/** Chooses one topic or one whole family. */
export function TopicSelectField({
  value,
  onChange,
  label,
  placeholder,
  error,
}: TopicSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const [isOpen, setIsOpen] = useState(false);

  function selectTopic(id: TopicOrFamilyId): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <SelectField
        label={label ?? t('quiz.topic')}
        placeholder={placeholder ?? t('quiz.chooseTopic')}
        valueLabel={value && getTopicName(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('quiz.chooseTopic')} onClose={() => setIsOpen(false)}>
          <Column gap="lg" role="radiogroup" aria-label={t('quiz.topic')}>
            {FAMILIES.map((family) => (
              <Column key={family.id} gap="xs">
                <ChoiceCard
                  role="radio"
                  isSelected={value === family.id}
                  onPress={() => selectTopic(family.id)}
                >
                  <Text variant="subtitle">{getTopicName(family.id)}</Text>
                  <Text variant="caption" color="textBody">
                    {t('quiz.wholeFamily')}
                  </Text>
                </ChoiceCard>
                <Row wrap gap="xs">
                  {family.topicIds.map((topicId) => (
                    <Chip
                      key={topicId}
                      role="radio"
                      label={getTopicName(topicId)}
                      isSelected={value === topicId}
                      onPress={() => selectTopic(topicId)}
                    />
                  ))}
                </Row>
              </Column>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
