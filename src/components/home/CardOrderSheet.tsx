import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';

import type { HomeCardId } from '../../../domain/practice/homeCards';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, ErrorNotice, IconButton, ListRow, Notice, Row, RowGroup, Sheet } from '../ui/core';

interface CardOrderSheetProps {
  cardIds: readonly HomeCardId[];
  onReorder: (cardIds: HomeCardId[]) => void;
  /** The failure of the last `onReorder`. */
  error: unknown;
  onClose: () => void;
}

/** Reorders Home's cards with buttons, for a screen reader, a keyboard or a switch control. */
export function CardOrderSheet({
  cardIds,
  onReorder,
  error,
  onClose,
}: CardOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [announcement, setAnnouncement] = useState<string | null>(null);

  function moveCard(cardId: HomeCardId, targetIndex: number): void {
    const reorderedIds = cardIds.filter((id) => id !== cardId);
    reorderedIds.splice(targetIndex, 0, cardId);
    onReorder(reorderedIds);
    const name = t(`home.cards.${cardId}`);
    setAnnouncement(
      t('home.order.position', { name, number: targetIndex + 1, total: cardIds.length }),
    );
  }

  return (
    <Sheet
      title={t('home.order.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ErrorNotice error={error} />
      {announcement !== null && !error && <Notice tone="success" message={announcement} />}
      <RowGroup>
        {cardIds.map((cardId, index) => {
          const name = t(`home.cards.${cardId}`);
          return (
            <ListRow
              key={cardId}
              title={name}
              trailing={
                <Row gap="xs">
                  <IconButton
                    icon={ArrowUp}
                    label={t('home.order.moveUp', { name })}
                    disabled={index === 0}
                    onPress={() => moveCard(cardId, index - 1)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    label={t('home.order.moveDown', { name })}
                    disabled={index === cardIds.length - 1}
                    onPress={() => moveCard(cardId, index + 1)}
                  />
                </Row>
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
