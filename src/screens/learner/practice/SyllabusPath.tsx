import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactElement } from 'react';

import { FAMILIES, type Family } from '../../../../content/topics';
import {
  countMastered,
  findNextTopicId,
  getMasteryPercent,
  MASTERED_PERCENT,
  MASTERY_ANSWER_COUNT,
  type TopicResults,
} from '../../../../domain/practice/mastery';
import { FAMILY_ICONS } from '../../../components/topics/familyIcons';
import {
  Column,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '../../../components/ui';
import { useTopicName } from '../../../hooks/topics/useTopicSummary';
import { useTranslation } from '../../../i18n/useTranslation';
import { useColors } from '../../../theme';
import { TopicStep } from './TopicStep';

interface FamilyStepsProps {
  family: Family;
  topicResults: TopicResults;
}

/** Until it is toggled, only the family of the next topic is expanded. */
function FamilySteps({ family: { id, topicIds }, topicResults }: FamilyStepsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const getTopicName = useTopicName();
  const [expansionChoice, setExpansionChoice] = useState<boolean | null>(null);
  const nextTopicId = findNextTopicId(topicResults);
  const isExpanded = expansionChoice ?? topicIds.includes(nextTopicId);
  const masteredCount = countMastered(topicResults, topicIds);
  const total = topicIds.length;
  return (
    <RowGroup>
      <Column>
        <Touchable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setExpansionChoice(!isExpanded)}
        >
          <ListRow
            leading={<IconTile icon={FAMILY_ICONS[id]} tone={colors.families[id]} />}
            title={getTopicName(id)}
            subtitle={
              masteredCount > 0
                ? t('practice.path.masteredInFamily', { masteredCount, total })
                : t('practice.topicCount', { count: total })
            }
            endIcon={
              <Icon source={isExpanded ? ChevronUp : ChevronDown} color={colors.controlBorder} />
            }
          />
        </Touchable>
        {isExpanded &&
          topicIds.map((topicId, index) => (
            <TopicStep
              key={topicId}
              topicId={topicId}
              masteryPercent={getMasteryPercent(topicResults, topicId)}
              isNext={topicId === nextTopicId}
              isLastInFamily={index === total - 1}
            />
          ))}
      </Column>
    </RowGroup>
  );
}

interface SyllabusPathProps {
  isGuest: boolean;
  topicResults?: TopicResults;
}

export const SyllabusPath = memo(function SyllabusPath({
  isGuest,
  topicResults = {},
}: SyllabusPathProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(isGuest ? 'practice.path.guestTitle' : 'practice.path.title')}>
      {FAMILIES.map((family) => (
        <FamilySteps key={family.id} family={family} topicResults={topicResults} />
      ))}
      {!isGuest && (
        <Text variant="caption" color="textMuted" align="center">
          {t('practice.path.masteryHint', {
            correctCount: (MASTERED_PERCENT * MASTERY_ANSWER_COUNT) / 100,
            answerCount: MASTERY_ANSWER_COUNT,
          })}
        </Text>
      )}
    </Section>
  );
});
