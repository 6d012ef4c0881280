import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, Column, Sheet } from '../ui';

interface QuestionMenuProps {
  index: number;
  lastIndex: number;
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function QuestionMenu({
  index,
  lastIndex,
  onMove,
  onDelete,
  onClose,
}: QuestionMenuProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('authoring.questionNumber', { number: index + 1 })} onClose={onClose}>
      <Column gap="xs">
        {index > 0 && (
          <Button
            variant="secondary"
            icon={ArrowUpToLine}
            label={t('authoring.builder.moveFirst')}
            onPress={() => onMove(0)}
          />
        )}
        {index < lastIndex && (
          <Button
            variant="secondary"
            icon={ArrowDownToLine}
            label={t('authoring.builder.moveLast')}
            onPress={() => onMove(lastIndex)}
          />
        )}
        <Button
          variant="danger"
          icon={Trash2}
          label={t('authoring.builder.deleteQuestion')}
          onPress={onDelete}
        />
      </Column>
    </Sheet>
  );
}
