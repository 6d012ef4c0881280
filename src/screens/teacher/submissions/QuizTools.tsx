import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '../../../components/ui';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS, SPACING, useColors, useFontScale } from '../../../theme';
import { CopyQuizSheet } from '../authoring/CopyQuizSheet';

const MIN_TILE_WIDTH = 84;

export function QuizTools({ quiz }: Pick<TaughtQuiz, 'quiz'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const [isCopying, setIsCopying] = useState(false);
  const tools = [
    {
      icon: ChartNoAxesColumn,
      label: t('grading.analysis.title'),
      onPress: () => navigation.navigate('QuizAnalysis', { quizId: quiz.id }),
    },
    {
      icon: Eye,
      label: t('authoring.preview.title'),
      onPress: () => navigation.navigate('QuizPreview', { quizId: quiz.id }),
    },
    { icon: Copy, label: t('authoring.copy.title'), onPress: () => setIsCopying(true) },
  ];
  return (
    <Row wrap gap="xs" align="stretch">
      {tools.map(({ icon, label, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon source={icon} color={colors.primary} />
          <Text variant="caption" weight="semibold" align="center">
            {label}
          </Text>
        </Card>
      ))}
      {isCopying && (
        <CopyQuizSheet
          quizId={quiz.id}
          classId={quiz.classId}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
