import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '../../theme';
import { IconTile } from './Badge';
import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyMessageProps {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Fills the space of absent content and says what to do next. */
export function EmptyMessage({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyMessageProps): ReactElement {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xxs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textBody" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
  text: { width: '100%', maxWidth: 360 },
});
