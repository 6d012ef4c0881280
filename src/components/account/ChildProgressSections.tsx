import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChildProgress } from '../../../domain/api/accountEndpoints';
import { formatDate, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { formatDueDate } from '../classroom/formatDueDate';
import { ScoreText } from '../classroom/ScoreText';
import { Column, ListRow, RowGroup, Section, Text } from '../ui';

function GradeRow({ grade }: { grade: ChildProgress['grades'][number] }): ReactElement {
  const { language } = useLocale();
  const styles = useStyles();
  return (
    <Column>
      <ListRow
        title={grade.title}
        subtitle={joinDetails(grade.className, formatDate(grade.releasedAt, 'day', language))}
        trailing={<ScoreText score={grade.score} />}
      />
      {grade.comment ? (
        <View style={styles.comment}>
          <Text autoDirection variant="caption" color="textBody">
            {grade.comment}
          </Text>
        </View>
      ) : null}
    </Column>
  );
}

/** A child's due quizzes and released grades, as their guardian sees them. */
export function ChildProgressSections({
  progress: { dueQuizzes, grades },
}: {
  progress: ChildProgress;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <>
      <Section title={t('account.child.dueSection')}>
        <RowGroup>
          {dueQuizzes.map(({ quizId, title, className, dueAt }) => (
            <ListRow
              key={quizId}
              title={title}
              subtitle={joinDetails(className, formatDueDate(dueAt, t, language))}
            />
          ))}
          {dueQuizzes.length === 0 && (
            <ListRow
              title={t('account.family.nothingDue')}
              subtitle={t('account.child.nothingDueHint')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('account.child.gradesSection')}>
        <RowGroup>
          {grades.map((grade) => (
            <GradeRow key={grade.quizId} grade={grade} />
          ))}
          {grades.length === 0 && (
            <ListRow
              title={t('account.child.noGrades')}
              subtitle={t('account.child.noGradesHint')}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  comment: {
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
