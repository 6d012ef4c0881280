import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, type ButtonProps } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** The main action first. */
  actions: readonly ButtonProps[];
  onCancel: () => void;
  cancelLabel?: string;
  /** The failure of the last action, shown above the buttons. */
  error?: unknown;
  children?: ReactNode;
}

/** Asks before an action that is hard to undo. Render it only while it is open. */
export function ConfirmDialog({
  title,
  message,
  actions,
  onCancel,
  cancelLabel,
  error,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <ErrorNotice error={error} />
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          {/* This button appears over the footer button that opens the dialog. */}
          <DoubleTapGuard>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <Text color="textBody">{message}</Text>
      {children}
    </Sheet>
  );
}
