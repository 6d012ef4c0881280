import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SHADDAH_PATH } from '../assets/shaddahPath';
import { createStarPath } from '../assets/starPath';
import { I18N } from '../i18n/i18n';
import { createStyles, useColors } from '../theme';
import { Row, Text } from './ui/core';

const STAR_PATH = createStarPath({ x: 0, y: 0 }, 420);

/** The app's mark with its name in both scripts, for use on the hero. */
export function Wordmark(): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={styles.row}>
      <Svg aria-hidden width={48} height={48} viewBox="-440 -440 880 880">
        <Path
          d={STAR_PATH}
          fill="none"
          stroke={colors.gold}
          strokeWidth={24}
          strokeLinejoin="round"
        />
        <Path d={SHADDAH_PATH} fill={colors.gold} />
      </Svg>
      <Text variant="heading" color="onHero">
        {I18N.en.t('common.appName')}
      </Text>
      <View style={styles.divider} />
      <Text variant="heading" color="gold">
        {I18N.ar.t('common.appName')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexShrink: 1 },
  divider: { width: 1, height: 20, backgroundColor: colors.heroControl },
}));
