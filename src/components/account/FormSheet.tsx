import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, ErrorNotice, Notice, Row, Sheet, type ButtonProps } from '../ui';

interface FormSheetProps {
  title: string;
  action: ButtonProps;
  error: unknown;
  /** Whether closing would lose typed text. The sheet then asks first. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Render it only while it is open. */
export function FormSheet({
  title,
  action,
  error,
  isDirty = false,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardPrompt = (
    <>
      <Notice tone="warning" message={t('account.form.discardQuestion')} />
      <Row wrap gap="sm">
        <Button grow variant="danger" label={t('account.form.discard')} onPress={onClose} />
        <Button
          grow
          label={t('account.form.keepEditing')}
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {isConfirmingDiscard ? discardPrompt : <Button {...action} />}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
