import { useState, type ReactElement } from 'react';

import {
  Button,
  Card,
  ConfirmDialog,
  ErrorNotice,
  Notice,
  Row,
  Section,
  Text,
} from '../../../components/ui';
import type { ActionResult } from '../../../hooks/actionResult';
import { useOutbox, useOutboxActions } from '../../../hooks/useOutbox';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ErrorCode } from '../../../services/errors';
import type { Operation, OperationKind } from '../../../services/outbox/operations';
import type { OutboxEntry } from '../../../services/outbox/outbox';

interface RefusedWorkCardProps {
  kind: Exclude<OperationKind, 'submission'>;
  entries: OutboxEntry<Operation>[];
}

function RefusedWorkCard({ kind, entries }: RefusedWorkCardProps): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = useOutboxActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [actionError, setActionError] = useState<ErrorCode | null>(null);
  const subject = t(`account.refused.kinds.${kind}`);
  const error = actionError ?? entries[0]?.error;

  async function applyToEntries(action: (entryId: string) => Promise<ActionResult>): Promise<void> {
    setIsConfirmingDiscard(false);
    const results = await Promise.all(entries.map(({ id }) => action(id)));
    setActionError(results.find((result) => !result.ok)?.error ?? null);
  }

  return (
    <Card>
      <Text variant="subtitle">{subject}</Text>
      {/* The general message for `forbidden` describes a denied read. */}
      {error === 'forbidden' ? (
        <Notice tone="danger" message={t('account.refused.notAccepted')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          size="compact"
          variant="danger"
          label={t('account.form.discard')}
          accessibilityLabel={t('account.refused.discardLabel', { subject })}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          grow
          size="compact"
          label={t('common.retry')}
          accessibilityLabel={t('account.refused.retryLabel', { subject })}
          onPress={() => applyToEntries(retry)}
        />
      </Row>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('account.refused.discardTitle')}
          message={t('account.refused.discardMessage', { subject })}
          actions={[
            {
              label: t('account.form.discard'),
              variant: 'destructive',
              onPress: () => applyToEntries(discard),
            },
          ]}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

/** The refused outbox entries, by kind. A refused submission is shown with its quiz instead. */
export function RefusedWorkSection(): ReactElement | null {
  const { t } = useTranslation();
  const refusedEntries = useOutbox().entries.filter(({ status }) => status === 'refused');
  const kinds = [...new Set(refusedEntries.map(({ operation }) => operation.kind))].filter(
    (kind) => kind !== 'submission',
  );
  if (kinds.length === 0) return null;
  return (
    <Section title={t('account.refused.title')}>
      {kinds.map((kind) => (
        <RefusedWorkCard
          key={kind}
          kind={kind}
          entries={refusedEntries.filter(({ operation }) => operation.kind === kind)}
        />
      ))}
    </Section>
  );
}
