import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '../../i18n/useErrorMessage';
import { RADIUS, SPACING, useColors, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useWrappingStyle } from './wrappingStyles';

const ICONS_BY_TONE: Record<Tone, IconSource> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

/** An inline message. Screen readers announce errors and confirmations when they appear. */
export function Notice({
  message,
  tone = 'neutral',
  icon = ICONS_BY_TONE[tone],
  action,
}: NoticeProps): ReactElement {
  const bodyStyle = useWrappingStyle(180);
  const { foreground, background } = useColors().tones[tone];
  useAnnouncement(tone === 'danger' || tone === 'success' ? message : undefined);

  return (
    <Row wrap gap="xs" justify="flex-end" style={[styles.notice, { backgroundColor: background }]}>
      <Row gap="xs" role={tone === 'danger' ? 'alert' : 'status'} style={bodyStyle}>
        <Icon source={icon} color={foreground} size={18} />
        <Text variant="label" weight="regular" style={[styles.message, { color: foreground }]}>
          {message}
        </Text>
      </Row>
      {action && <Button variant="secondary" size="compact" {...action} />}
    </Row>
  );
}

/** Shows any caught error in the user's language. Renders nothing when `error` is nullish. */
export function ErrorNotice({
  error,
  action,
}: { error: unknown } & Pick<NoticeProps, 'action'>): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  if (error === null || error === undefined) return null;
  return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm, borderRadius: RADIUS.sm },
  message: { flex: 1 },
});
