import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getFamily, type Topic } from '../../../content/topics';
import type { AyahQuote } from '../../../domain/questions/question';
import { getFamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SHADOW, SPACING, useColors } from '../../theme';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Badge, Card, Column, Icon, Row, Text } from '../ui';
import { formatLength } from './formatLength';

function RevealedTerm({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  return (
    <>
      <Row gap="xxs">
        <Icon source={Eye} color={colors.primary} size={16} />
        <Text variant="caption" weight="semibold" color="primary">
          {t('practice.flashcards.revealed')}
        </Text>
      </Row>
      <Text variant="display" align="center">
        {topic.vowelledNameAr}
      </Text>
      {language === 'en' && (
        <Column>
          <Text variant="subtitle" align="center">
            {topic.nameEn}
          </Text>
          <Text variant="caption" color="textBody" align="center">
            {topic.glossEn}
          </Text>
        </Column>
      )}
    </>
  );
}

interface FlashcardProps {
  topic: Topic;
  example: AyahQuote;
  isRevealed: boolean;
}

export const Flashcard = memo(function Flashcard({
  topic,
  example,
  isRevealed,
}: FlashcardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const styles = useStyles();
  const family = getFamily(getFamilyId(topic.id));
  return (
    <View style={styles.deck}>
      <View style={[styles.cardEdge, styles.farCardEdge]} />
      <View style={styles.cardEdge} />
      <Card style={styles.card}>
        <Row wrap gap="xs" justify="space-between">
          <Badge tone={colors.families[family.id]} label={family.shortName[language]} />
          <Text variant="caption" color="textMuted">
            {t('practice.flashcards.instruction')}
          </Text>
        </Row>
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="title" align="center">
            {topic.clue[language]}
          </Text>
          {topic.counts.length > 0 && (
            <Text color="textMuted" align="center">
              {formatLength(topic.counts, t, language)}
            </Text>
          )}
        </Column>
        <QuotedAyah quote={example} topicId={topic.id} />
        <View style={[styles.term, isRevealed && styles.revealedTerm]}>
          {isRevealed ? (
            <RevealedTerm topic={topic} />
          ) : (
            <>
              <Icon source={EyeOff} color={colors.textBody} />
              <Text color="textBody" align="center">
                {t('practice.flashcards.hidden')}
              </Text>
            </>
          )}
        </View>
      </Card>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  deck: { flexGrow: 1, paddingBottom: SPACING.md },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: SPACING.gutter,
    borderRadius: RADIUS.lg,
    boxShadow: SHADOW.medium,
  },
  cardEdge: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    bottom: SPACING.xs,
    height: 2 * RADIUS.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.track,
  },
  farCardEdge: { start: SPACING.xl, end: SPACING.xl, bottom: 0, opacity: 0.5 },
  term: {
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  revealedTerm: { backgroundColor: colors.primaryTint },
}));
