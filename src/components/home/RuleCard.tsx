import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { TopicSummary } from '../../../content/topics/topicSummary';
import { LANGUAGES, type Language } from '../../../domain/language';
import { formatAyahCaption } from '../../../domain/quran/ayahRef';
import { getFamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING, useColors } from '../../theme';
import { AyahWords } from '../quran/AyahWords';
import {
  Card,
  Divider,
  Icon,
  Row,
  SegmentedControl,
  Text,
  Touchable,
  useWrappingStyle,
} from '../ui/core';
import type { MovableCardProps } from './HomeCard';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }));

interface RuleCardProps extends MovableCardProps {
  topic: TopicSummary;
  onLanguageChange: (language: Language) => void;
  onPress: () => void;
}

export function RuleCard({
  topic,
  onLanguageChange,
  onPress,
  onLongPress,
}: RuleCardProps): ReactElement {
  const titleStyle = useWrappingStyle(90);
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const familyColor = colors.families[getFamilyId(topic.id)].foreground;
  return (
    // Not a control: it only lets a drag start from the card's header.
    <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress}>
      <Card style={styles.card}>
        <Row wrap gap="xs">
          <Icon source={Sun} color={colors.primary} size={16} />
          <Text
            role="heading"
            aria-level={2}
            variant="caption"
            weight="semibold"
            color="primary"
            style={titleStyle}
          >
            {t('home.cards.ruleOfTheDay')}
          </Text>
          <SegmentedControl
            label={t('home.ruleLanguage')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={onLanguageChange}
          />
        </Row>
        <Touchable role="button" onPress={onPress} onLongPress={onLongPress} style={styles.body}>
          <Row wrap style={styles.names}>
            <Text variant="title" style={styles.name}>
              {language === 'ar' ? topic.nameAr : topic.nameEn}
            </Text>
            {language === 'en' && (
              <Text
                variant="heading"
                weight="semibold"
                style={[styles.name, { color: familyColor }]}
              >
                {topic.nameAr}
              </Text>
            )}
          </Row>
          <Text color="textBody" style={styles.summary}>
            {topic.summary[language]}
          </Text>
          <Divider />
          <AyahWords
            ayahText={topic.exampleAr}
            highlightedWordIndexes={topic.example.words}
            topicId={topic.id}
          />
          <Text variant="caption" color="textMuted" align="center">
            {formatAyahCaption(topic.example.ref, language)}
          </Text>
        </Touchable>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm, paddingHorizontal: SPACING.gutter },
  body: { gap: SPACING.xxs },
  names: { columnGap: SPACING.xs },
  name: { flexShrink: 1 },
  summary: { marginBottom: SPACING.xs },
});
