import BookOpen from 'lucide-react-native/icons/book-open';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import type { AyahQuote } from '../../../domain/questions/question';
import { useTranslation } from '../../i18n/useTranslation';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Button, Card, Row } from '../ui';
import { AyahPicker } from './AyahPicker';

interface AyahFieldProps {
  value: AyahQuote | null;
  onChange: (value: AyahQuote | null) => void;
}

export function AyahField({ value, onChange }: AyahFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectQuote(quote: AyahQuote): void {
    setIsPickerOpen(false);
    onChange(quote);
  }

  return (
    <>
      {value ? (
        <Card>
          <QuotedAyah quote={value} size="small" />
          <Row wrap gap="xs" justify="space-between">
            <Button
              variant="link"
              icon={BookOpen}
              label={t('authoring.ayah.change')}
              onPress={() => setIsPickerOpen(true)}
            />
            <Button
              variant="link"
              icon={X}
              label={t('authoring.ayah.remove')}
              onPress={() => onChange(null)}
            />
          </Row>
        </Card>
      ) : (
        <Button
          variant="secondary"
          size="compact"
          icon={BookOpen}
          label={t('authoring.ayah.quote')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <AyahPicker
          initialQuote={value}
          onPick={selectQuote}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
