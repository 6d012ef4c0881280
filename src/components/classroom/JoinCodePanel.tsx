import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING, useColors } from '../../theme';
import { Column, HeroPanel, Row, Sheet, Text, Touchable, useWrappingStyle } from '../ui';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';

const SMALL_QR_SIZE = 66;
const LARGE_QR_SIZE = 224;

interface JoinCodePanelProps {
  joinCode: string;
  joinLink: string;
  /** The buttons under the code. */
  children: ReactNode;
}

/** The join code and its QR code, for use on the hero. Pressing the QR code enlarges it. */
export function JoinCodePanel({ joinCode, joinLink, children }: JoinCodePanelProps): ReactElement {
  const labelsStyle = useWrappingStyle(150);
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const qrProps = {
    value: joinLink,
    color: colors.qrForeground,
    backgroundColor: colors.qrBackground,
  };
  return (
    <HeroPanel>
      <Row wrap gap="xs">
        <Column style={labelsStyle}>
          <Text variant="caption" color="onHeroAccent">
            {t('classroom.code.label')}
          </Text>
          <Text
            selectable
            variant={isNarrow ? 'title' : 'display'}
            color="onHero"
            style={styles.code}
          >
            {joinCode}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t('classroom.code.hint')}
          </Text>
        </Column>
        <Touchable
          role="button"
          aria-label={t('classroom.code.showQr')}
          onPress={() => setIsEnlarged(true)}
          style={styles.qr}
        >
          <QRCode {...qrProps} size={SMALL_QR_SIZE} />
        </Touchable>
      </Row>
      <Row wrap gap="xs">
        {children}
      </Row>
      {isEnlarged && (
        <Sheet title={t('classroom.code.qrTitle')} onClose={() => setIsEnlarged(false)}>
          <View
            accessible
            role="img"
            aria-label={t('classroom.code.qrLabel')}
            style={[styles.qr, styles.largeQr]}
          >
            <QRCode {...qrProps} size={LARGE_QR_SIZE} />
          </View>
          <Column gap="xxs">
            <Text selectable variant="display" align="center" style={styles.code}>
              {joinCode}
            </Text>
            <Text selectable color="textBody" align="center">
              {joinLink}
            </Text>
          </Column>
        </Sheet>
      )}
    </HeroPanel>
  );
}

const useStyles = createStyles((colors) => ({
  code: { letterSpacing: 3 },
  qr: { padding: SPACING.xxs + 2, borderRadius: RADIUS.xs, backgroundColor: colors.qrBackground },
  largeQr: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADIUS.md },
}));
