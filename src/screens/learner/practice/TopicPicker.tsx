import { memo, useState, type ReactElement } from 'react';

import { FAMILIES } from '../../../../content/topics';
import { getSelectionState, toggleSelection } from '../../../../domain/practice/topicSelection';
import {
  expandTopicIds,
  FAMILY_IDS,
  isTopicId,
  type TopicOrFamilyId,
} from '../../../../domain/tajweed/syllabus';
import { FAMILY_ICONS } from '../../../components/topics/familyIcons';
import {
  Chip,
  ChoiceTile,
  Column,
  Progressive,
  Row,
  Section,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { useTopicName } from '../../../hooks/topics/useTopicSummary';
import { useTranslation } from '../../../i18n/useTranslation';
import { useColors } from '../../../theme';

const VIEWS = ['families', 'singleTopics'] as const;

interface TopicPickerProps {
  selection: readonly TopicOrFamilyId[];
  onChange: (selection: TopicOrFamilyId[]) => void;
}

function FamilyTiles({ selection, onChange }: TopicPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const getTopicName = useTopicName();
  return (
    <Row wrap gap="xs" align="stretch">
      <Progressive initialCount={2}>
        {FAMILIES.map(({ id, topicIds }) => (
          <ChoiceTile
            key={id}
            role="checkbox"
            icon={FAMILY_ICONS[id]}
            tone={colors.families[id]}
            title={getTopicName(id)}
            subtitle={t('practice.topicCount', { count: topicIds.length })}
            isSelected={getSelectionState(selection, id)}
            onPress={() => onChange(toggleSelection(selection, id))}
          />
        ))}
      </Progressive>
    </Row>
  );
}

function TopicChips({ selection, onChange }: TopicPickerProps): ReactElement {
  const colors = useColors();
  const getTopicName = useTopicName();
  const selectedIds = expandTopicIds(selection);
  return (
    <Column gap="md">
      <Progressive initialCount={2}>
        {FAMILIES.map((family) => (
          <Column key={family.id} gap="xs">
            <Text
              role="heading"
              aria-level={3}
              variant="label"
              style={{ color: colors.families[family.id].foreground }}
            >
              {getTopicName(family.id)}
            </Text>
            <Row wrap gap="xs">
              {family.topicIds.map((topicId) => (
                <Chip
                  key={topicId}
                  role="checkbox"
                  label={getTopicName(topicId)}
                  isSelected={selectedIds.includes(topicId)}
                  onPress={() => onChange(toggleSelection(selection, topicId))}
                />
              ))}
            </Row>
          </Column>
        ))}
      </Progressive>
    </Column>
  );
}

/** Chooses any mix of whole families and single topics. Both views edit the same selection. */
export const TopicPicker = memo(function TopicPicker(props: TopicPickerProps): ReactElement {
  const { t } = useTranslation();
  const { selection, onChange } = props;
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    selection.some(isTopicId) ? 'singleTopics' : 'families',
  );
  const isEmpty = selection.length === 0;
  return (
    <Section
      title={t('practice.setup.chooseTopics')}
      action={{
        label: t(isEmpty ? 'practice.setup.selectAll' : 'practice.setup.clear'),
        onPress: () => onChange(isEmpty ? [...FAMILY_IDS] : []),
      }}
    >
      <SegmentedControl
        label={t('practice.setup.chooseTopics')}
        options={VIEWS.map((value) => ({ value, label: t(`practice.setup.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'families' ? <FamilyTiles {...props} /> : <TopicChips {...props} />}
    </Section>
  );
});
