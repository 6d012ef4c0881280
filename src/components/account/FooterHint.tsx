import type { ReactElement } from 'react';

import { Text } from '../ui';

/** Explains the footer's button, or why it is disabled. */
export function FooterHint({ message }: { message: string }): ReactElement {
  return (
    <Text role="status" variant="caption" color="textMuted" align="center">
      {message}
    </Text>
  );
}
