import type { TFunction } from 'i18next';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import Award from 'lucide-react-native/icons/award';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatNotification,
  type NotificationDocument,
  type NotificationKind,
} from '../../../domain/account/notification';
import type { Language } from '../../../domain/language';
import { shiftDay, toLocalDay } from '../../../domain/practice/days';
import { formatDate, formatList, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING, type Tone } from '../../theme';
import { Card, Column, Decoration, IconTile, Text, type IconSource } from '../ui';
import { memoizeControl } from '../ui/memoizeControl';

const TILES_BY_KIND: Record<NotificationKind, { icon: IconSource; tone: Tone }> = {
  quiz_published: { icon: ClipboardList, tone: 'success' },
  quiz_reminder: { icon: BellRing, tone: 'warning' },
  deadline_extended: { icon: Clock, tone: 'warning' },
  retry_granted: { icon: RotateCcw, tone: 'warning' },
  grade_released: { icon: Award, tone: 'success' },
  member_joined: { icon: UserRoundPlus, tone: 'success' },
  class_deleted: { icon: ArchiveX, tone: 'danger' },
};

const UNKNOWN_KIND_TILE = { icon: BellRing, tone: 'success' } as const;

function formatArrivalTime(time: number, today: string, t: TFunction, language: Language): string {
  const day = toLocalDay(time);
  if (day !== today && day !== shiftDay(today, -1)) return formatDate(time, 'dateTime', language);
  const dayLabel = t(day === today ? 'inbox.today' : 'inbox.yesterday');
  return formatList([dayLabel, formatDate(time, 'time', language)], language);
}

interface NotificationRowProps {
  notification: NotificationDocument;
  /** `YYYY-MM-DD`. */
  today: string;
  onPress: () => void;
}

export const NotificationRow = memoizeControl(function NotificationRow({
  notification,
  today,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const styles = useStyles();
  const { kind, read, createdAt } = notification;
  // The server may be newer than this app.
  const isKnownKind = kind in TILES_BY_KIND;
  const { icon, tone } = isKnownKind ? TILES_BY_KIND[kind] : UNKNOWN_KIND_TILE;
  const text = isKnownKind ? formatNotification(notification, language) : notification.text;
  const arrivalTime = formatArrivalTime(createdAt, today, t, language);
  return (
    <Card
      aria-label={joinDetails(text, arrivalTime, !read && t('inbox.unread'))}
      onPress={onPress}
      style={styles.row}
    >
      <Decoration>
        <IconTile icon={icon} tone={read ? 'neutral' : tone} />
      </Decoration>
      <Column fill>
        <Text weight={read ? 'regular' : 'semibold'} color={read ? 'textBody' : 'text'}>
          {text}
        </Text>
        <Text variant="caption" color="textMuted">
          {arrivalTime}
        </Text>
      </Column>
      {!read && <View style={styles.unreadDot} />}
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primary,
  },
}));
