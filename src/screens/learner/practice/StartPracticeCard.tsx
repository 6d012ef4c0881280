import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NextPractice } from '../../../../domain/practice/nextPractice';
import { HomeCard, type MovableCardProps } from '../../../components/home/HomeCard';
import { Icon, type IconSource } from '../../../components/ui/core';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { createStyles, RADIUS, SPACING, useColors } from '../../../theme';

interface StartPracticeCardProps extends MovableCardProps {
  title: string;
  practice: NextPractice;
  /** Defaults to a description of `practice`. */
  subtitle?: string;
  icon?: IconSource;
}

/** Opens the first question or card of `practice` in one tap. */
export function StartPracticeCard({
  practice,
  subtitle,
  icon = Target,
  ...cardProps
}: StartPracticeCardProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { formatPractice } = usePracticeLabels();
  const { startPractice } = useStartPractice();
  return (
    <HomeCard
      {...cardProps}
      icon={icon}
      subtitle={subtitle ?? formatPractice(practice)}
      endIcon={
        <View style={styles.arrow}>
          <Icon source={ArrowRight} color={colors.onFill} />
        </View>
      }
      onPress={() => startPractice(practice)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  arrow: {
    padding: SPACING.xs + 2,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primaryFill,
  },
}));
