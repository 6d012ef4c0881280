import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MASTERED_PERCENT } from '../../../../domain/practice/mastery';
import { TOPIC_IDS, type TopicId } from '../../../../domain/tajweed/syllabus';
import { Badge, Decoration, Icon, ListRow, Text } from '../../../components/ui';
import { useTopic } from '../../../hooks/topics/useTopic';
import { formatNumber, formatPercent } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useColors } from '../../../theme';

const NODE_SIZE = 32;
const LINE_WIDTH = 2;

interface TopicStepProps {
  topicId: TopicId;
  masteryPercent: number | null;
  isNext: boolean;
  isLastInFamily: boolean;
}

/** One topic on the syllabus path. It opens the topic's lesson. */
export function TopicStep({
  topicId,
  masteryPercent,
  isNext,
  isLastInFamily,
}: TopicStepProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const colors = useColors();
  const styles = useStyles();
  const topic = useTopic(topicId);
  const isMastered = (masteryPercent ?? 0) >= MASTERED_PERCENT;

  function renderStatus(): ReactElement | null {
    if (isMastered) return <Badge tone="success" label={t('practice.path.mastered')} />;
    if (masteryPercent !== null)
      return <Badge tone="warning" label={formatPercent(masteryPercent, language)} />;
    return isNext ? <Badge label={t('practice.path.upNext')} /> : null;
  }

  return (
    <View>
      <Decoration>
        <View
          style={[styles.line, isLastInFamily && styles.lastLine, isMastered && styles.mastered]}
        />
      </Decoration>
      <ListRow
        leading={
          <View
            aria-hidden
            style={[styles.node, isNext && styles.nextNode, isMastered && styles.mastered]}
          >
            {isMastered ? (
              <Icon source={Check} color={colors.onFill} size={16} strokeWidth={3} />
            ) : (
              <Text
                variant="caption"
                weight="semibold"
                color={isNext ? 'primary' : 'textBody'}
                allowFontScaling={false}
              >
                {formatNumber(TOPIC_IDS.indexOf(topicId) + 1, language)}
              </Text>
            )}
          </View>
        }
        title={language === 'ar' ? topic.nameAr : topic.nameEn}
        subtitle={language === 'en' ? topic.glossEn : undefined}
        trailing={renderStatus()}
        onPress={() => navigation.navigate('Lesson', { topicId })}
      />
    </View>
  );
}

// Nodes are centered under the family's icon tile, which is `MIN_TOUCH_SIZE` wide.
const useStyles = createStyles((colors) => ({
  line: {
    position: 'absolute',
    start: (MIN_TOUCH_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    height: '100%',
    backgroundColor: colors.track,
  },
  lastLine: { height: '50%' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    marginHorizontal: (MIN_TOUCH_SIZE - NODE_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    borderWidth: LINE_WIDTH,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  nextNode: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  mastered: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
