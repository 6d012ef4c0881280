import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { ErrorNotice, StatusFooter } from '../ui';

interface SelectionFooterProps {
  selectedCount: number;
  /** How many more questions the quiz holds. */
  capacity: number;
  actionLabel: string;
  error: unknown;
  onAdd: () => void;
}

export function SelectionFooter({
  selectedCount,
  capacity,
  actionLabel,
  error,
  onAdd,
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const remainingCount = capacity - selectedCount;
  return (
    <>
      <ErrorNotice error={error} />
      <StatusFooter
        status={t('authoring.selection.chosen', { number: selectedCount })}
        hint={
          remainingCount < 0
            ? t('authoring.selection.excess', { number: -remainingCount })
            : t('authoring.selection.remainingCapacity', { number: remainingCount })
        }
        action={{
          label: actionLabel,
          disabled: selectedCount === 0 || remainingCount < 0,
          onPress: onAdd,
        }}
      />
    </>
  );
}
