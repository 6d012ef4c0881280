import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../../content/topics';
import { getFamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { LocaleView } from '../../i18n/LocaleView';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, SPACING, useColors } from '../../theme';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Badge, Card, Divider, Notice, Progressive, Row, Section, Text } from '../ui';
import { formatLength } from './formatLength';

/** A topic's rule, letters, examples and common mistake. It starts with a card. */
export function LessonContent({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const familyColors = useColors().families[getFamilyId(topic.id)];
  return (
    <Progressive initialCount={1}>
      <Card style={styles.ruleCard}>
        <Text role="heading" aria-level={2} variant="subtitle">
          {t('practice.lesson.rule')}
        </Text>
        <Text color="textBody">{language === 'ar' ? topic.ruleTextAr : topic.ruleTextEn}</Text>
        {topic.counts.length > 0 && (
          <Row>
            <Badge
              icon={Timer}
              tone={familyColors}
              label={formatLength(topic.counts, t, language)}
            />
          </Row>
        )}
        {topic.letters.length > 0 && (
          <>
            <Divider />
            <Text variant="label" color="textMuted" align="center">
              {t('practice.lesson.letters')}
            </Text>
            <LocaleView language="ar" style={styles.letters}>
              {topic.letters.map((letter) => (
                <View
                  key={letter}
                  style={[styles.letter, { backgroundColor: familyColors.background }]}
                >
                  <Text variant="title" align="center" style={{ color: familyColors.foreground }}>
                    {letter}
                  </Text>
                </View>
              ))}
            </LocaleView>
          </>
        )}
      </Card>
      <Section title={t('practice.lesson.examples')}>
        {topic.examples.map((example) => (
          <Card key={`${example.ref}/${example.words.join()}`}>
            <QuotedAyah quote={example} topicId={topic.id} />
          </Card>
        ))}
      </Section>
      <Section title={t('practice.lesson.commonMistake')}>
        <Notice tone="warning" message={topic.commonMistake[language]} />
      </Section>
    </Progressive>
  );
}

const styles = StyleSheet.create({
  ruleCard: { padding: SPACING.gutter },
  letters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  letter: { minWidth: 44, padding: SPACING.xxs, borderRadius: RADIUS.sm },
});
