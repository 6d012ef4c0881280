import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Language } from '../../../domain/language';
import { LANGUAGE_OPTIONS } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { Decoration, IconTile, Row, SegmentedControl, Text } from '../ui';
import { SETTING_ICON_SIZE } from './SettingRow';

interface LanguageRowProps {
  language: Language;
  onChange: (language: Language) => void;
}

export function LanguageRow({ language, onChange }: LanguageRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" style={styles.row}>
      <Decoration>
        <IconTile icon={Languages} size={SETTING_ICON_SIZE} />
      </Decoration>
      <Text variant="subtitle" style={styles.title}>
        {t('auth.language')}
      </Text>
      <SegmentedControl
        label={t('auth.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.xs }, title: { flexGrow: 1 } });
