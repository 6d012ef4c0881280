import { parseISO } from 'date-fns/parseISO';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listWeekDays } from '../../../domain/practice/days';
import { getCurrentStreak } from '../../../domain/practice/streak';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING, useColors } from '../../theme';
import { Column, HeroPanel, Icon, Row, Text } from '../ui/core';

interface DayMarkProps {
  day: string;
  isToday: boolean;
  isPractised: boolean;
}

function DayMark({ day, isToday, isPractised }: DayMarkProps): ReactElement {
  const { language } = useLocale();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Column align="center" gap="xxs">
      <Text variant="micro" color={isToday ? 'onHero' : 'onHeroMuted'}>
        {formatDate(parseISO(day), 'weekdayInitial', language)}
      </Text>
      <View style={[styles.day, isToday && styles.today, isPractised && styles.practisedDay]}>
        {isPractised && <Icon source={Check} color={colors.onGold} size={12} strokeWidth={3} />}
      </View>
    </Column>
  );
}

interface StreakPanelProps {
  practiceDays?: readonly string[];
  today: string;
}

/** The current streak and this week's practice days, for use on the hero. */
export const StreakPanel = memo(function StreakPanel({
  practiceDays = [],
  today,
}: StreakPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const streakDays = getCurrentStreak(practiceDays, today);
  const weekDays = listWeekDays(today);
  const practisedDays = weekDays.filter((day) => practiceDays.includes(day));
  const streakHintKey = practisedDays.includes(today) ? 'doneToday' : 'keepGoing';
  return (
    <HeroPanel style={styles.panel}>
      <Row gap="xs" style={styles.summary}>
        <Icon source={Flame} color={colors.gold} size={22} />
        <Column fill>
          <Text weight="semibold" color="onHero">
            {streakDays > 0 ? t('quiz.streak', { count: streakDays }) : t('home.streak.start')}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t(`home.streak.${streakDays > 0 ? streakHintKey : 'startHint'}`)}
          </Text>
        </Column>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={t('home.streak.week', { dayCount: practisedDays.length })}
        justify="space-between"
        style={styles.week}
      >
        {weekDays.map((day) => (
          <DayMark
            key={day}
            day={day}
            isToday={day === today}
            isPractised={practisedDays.includes(day)}
          />
        ))}
      </Row>
    </HeroPanel>
  );
});

const useStyles = createStyles((colors) => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingVertical: SPACING.sm },
  summary: { flexGrow: 3, flexBasis: 144 },
  week: { flexGrow: 1, gap: 3 },
  day: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.heroControl,
  },
  today: { borderWidth: 1.5, borderColor: colors.gold, backgroundColor: colors.heroPanel },
  practisedDay: { backgroundColor: colors.gold },
}));
