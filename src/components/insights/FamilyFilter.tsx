import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { getTopicOrFamilyName } from '../../../content/topics';
import type { FamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, Chip, Row, Sheet } from '../ui';

interface FamilyFilterProps {
  familyIds: readonly FamilyId[];
  /** `undefined` selects every family. */
  value: FamilyId | undefined;
  onChange: (familyId: FamilyId | undefined) => void;
}

export function FamilyFilter({ familyIds, value, onChange }: FamilyFilterProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(familyId: FamilyId | undefined): string {
    return familyId ? getTopicOrFamilyName(familyId, language) : t('insights.topics.all');
  }

  function selectFamily(familyId: FamilyId | undefined): void {
    setIsOpen(false);
    onChange(familyId);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={getLabel(value)}
        endIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('insights.topics.filter')} onClose={() => setIsOpen(false)}>
          <Row wrap gap="xs" role="radiogroup" aria-label={t('insights.topics.filter')}>
            {[undefined, ...familyIds].map((familyId) => (
              <Chip
                key={familyId ?? 'all'}
                role="radio"
                label={getLabel(familyId)}
                isSelected={familyId === value}
                onPress={() => selectFamily(familyId)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
