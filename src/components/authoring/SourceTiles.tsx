import FileUp from 'lucide-react-native/icons/file-up';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { Card, Column, IconTile, Row, Text, useTileStyle } from '../ui';

const TILES = [
  { route: 'AiDraft', icon: Sparkles, titleKey: 'authoring.aiDraft.title' },
  { route: 'WorksheetScan', icon: ScanLine, titleKey: 'authoring.scan.title' },
  { route: 'BankPicker', icon: LibraryBig, titleKey: 'authoring.bank.title' },
  { route: 'ImportQuestions', icon: FileUp, titleKey: 'authoring.import.title' },
] as const;

interface SourceTilesProps {
  onOpen: (route: (typeof TILES)[number]['route']) => void;
}

/** The ways to add questions without writing them. */
export function SourceTiles({ onOpen }: SourceTilesProps): ReactElement {
  const tileStyle = useTileStyle();
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" align="stretch">
      {TILES.map(({ route, icon, titleKey }) => (
        <Card key={route} onPress={() => onOpen(route)} style={[styles.tile, tileStyle]}>
          <IconTile icon={icon} size={36} />
          <Column>
            <Text variant="label">{t(titleKey)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`authoring.builder.tileHints.${route}`)}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs, padding: SPACING.sm },
});
