import Frame from 'lucide-react-native/icons/frame';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Card, Column, Decoration, EmptyMessage, IconTile, Row, Text } from '../ui';

const TIPS = [
  { name: 'framing', icon: Frame },
  { name: 'light', icon: Sun },
  { name: 'privacy', icon: ShieldCheck },
] as const;

/** Says why the camera is needed, before the system asks for it. */
export function ScanGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyMessage
        icon={ScanLine}
        title={t('authoring.scan.heading')}
        message={t('authoring.scan.explanation')}
      />
      <Card>
        {TIPS.map(({ name, icon }) => (
          <Row key={name} gap="sm">
            <Decoration>
              <IconTile icon={icon} size={36} />
            </Decoration>
            <Column fill>
              <Text color="textBody">{t(`authoring.scan.tips.${name}`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
