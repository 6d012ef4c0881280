import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getRuleOfTheDay } from '../../../../domain/practice/ruleOfTheDay';
import type { MovableCardProps } from '../../../components/home/HomeCard';
import { RuleCard } from '../../../components/home/RuleCard';
import { useRuleCardLanguage } from '../../../hooks/practice/useRuleCardLanguage';
import { useTopicSummary } from '../../../hooks/topics/useTopicSummary';
import { useToday } from '../../../hooks/useToday';
import { LocaleView } from '../../../i18n/LocaleView';

export function RuleOfTheDayCard({ onLongPress }: MovableCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const topic = useTopicSummary(getRuleOfTheDay(today));
  const [cardLanguage, setCardLanguage] = useRuleCardLanguage(today);
  return (
    <LocaleView language={cardLanguage}>
      <RuleCard
        topic={topic}
        onLanguageChange={setCardLanguage}
        onPress={() => navigation.navigate('Lesson', { topicId: topic.id })}
        onLongPress={onLongPress}
      />
    </LocaleView>
  );
}
