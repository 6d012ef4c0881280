import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useProgressiveChildren } from './useProgressiveChildren';

const INITIAL_CHILD_COUNT = 2;

interface SectionProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel' | 'isBusy'>;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const visibleChildren = useProgressiveChildren(children, INITIAL_CHILD_COUNT);
  return (
    <Column>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Row>
      <Column gap="sm">{visibleChildren}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  title: { flexShrink: 1 },
});
