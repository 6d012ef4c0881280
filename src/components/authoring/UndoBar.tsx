import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { Button, Row, Text, useAnnouncement } from '../ui';

export function UndoBar({
  message,
  onUndo,
}: {
  message: string;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.bar}>
      <Text
        role="status"
        aria-live="polite"
        variant="label"
        weight="regular"
        color="textBody"
        style={styles.message}
      >
        {message}
      </Text>
      <Button variant="link" icon={Undo2} label={t('common.undo')} onPress={onUndo} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flex: 1 },
}));
