import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface StatusFooterProps {
  status: string;
  hint?: string;
  action: ButtonProps;
}

/** A screen's main action beside its status, which says why the action is disabled. */
export function StatusFooter({ status, hint, action }: StatusFooterProps): ReactElement {
  return (
    <Row wrap gap="sm">
      <Column role="status" style={styles.status}>
        <Text variant="label">{status}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Button grow {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 2, flexShrink: 1, flexBasis: 110 } });
