import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Language } from '../../../domain/language';
import { LocaleView } from '../../i18n/LocaleView';
import type { ReportContent, ReportQuiz, ReportTopic } from '../../services/reports/reportContent';
import { createStyles, RADIUS, SPACING, useColors } from '../../theme';
import { Badge, Card, Column, ProgressBar, Progressive, Row, Text, useWrappingStyle } from '../ui';

/** Points. A larger name would break mid-word inside the card. */
const MAX_NAME_FONT_SIZE = 34;

function TopicRow({ topic }: { topic: ReportTopic }): ReactElement {
  return (
    <Column accessible gap="xxs">
      <Row gap="xs">
        <Column fill>
          <Text variant="label" weight="regular">
            {topic.name}
          </Text>
        </Column>
        <Text variant="label">{topic.result}</Text>
      </Row>
      <View aria-hidden>
        <ProgressBar label={topic.name} value={topic.percent} total={100} />
      </View>
    </Column>
  );
}

function QuizRow({ quiz }: { quiz: ReportQuiz }): ReactElement {
  const labelsStyle = useWrappingStyle(110);
  const styles = useStyles();
  const { bands, tones } = useColors();
  const colorsByAppearance = { ...bands, missing: tones.danger, pending: tones.neutral };
  return (
    <Row accessible wrap gap="xs" style={styles.quiz}>
      <Column style={labelsStyle}>
        <Text variant="label" weight="regular" autoDirection align="start">
          {quiz.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {quiz.date}
        </Text>
      </Column>
      <Badge label={quiz.result} tone={colorsByAppearance[quiz.appearance]} />
    </Row>
  );
}

/** The content of the printed report, laid out for a phone's width. */
export function ReportPreview({
  report,
  language,
}: {
  report: ReportContent;
  language: Language;
}): ReactElement {
  const styles = useStyles();
  return (
    <LocaleView language={language}>
      <Card>
        <Progressive initialCount={4}>
          <Column style={styles.header}>
            <Text variant="label" color="primary">
              {report.heading}
            </Text>
            <Text role="heading" aria-level={2} variant="title" maxFontSize={MAX_NAME_FONT_SIZE}>
              {report.studentName}
            </Text>
            {report.details.map((detail, index) => (
              <Text key={index} variant="caption" color="textBody">
                {detail}
              </Text>
            ))}
          </Column>
          <Row wrap gap="xs" align="stretch">
            {report.stats.map(({ label, value }) => (
              <Column key={label} accessible style={styles.stat}>
                <Text variant="heading" color="primary" align="center">
                  {value}
                </Text>
                <Text variant="caption" color="textBody" align="center">
                  {label}
                </Text>
              </Column>
            ))}
          </Row>
          {report.topics.length > 0 && (
            <Text role="heading" aria-level={2} variant="subtitle">
              {report.topicsHeading}
            </Text>
          )}
          {report.topics.map((topic) => (
            <TopicRow key={topic.name} topic={topic} />
          ))}
          <Column style={styles.quizzes}>
            <Text role="heading" aria-level={2} variant="subtitle">
              {report.quizzesHeading}
            </Text>
            {report.quizzes.map((quiz) => (
              <QuizRow key={quiz.id} quiz={quiz} />
            ))}
          </Column>
          <Text variant="caption" color="textMuted">
            {report.note}
          </Text>
        </Progressive>
      </Card>
    </LocaleView>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: SPACING.sm, borderBottomWidth: 2, borderColor: colors.gold },
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.primaryTint,
  },
  quizzes: { paddingTop: SPACING.xs },
  quiz: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderColor: colors.border },
}));
