import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { COLUMN_STYLE, createStyles, SPACING } from '../../theme';

/** Read by whoever made the build, so it is in English and needs no provider or font. */
export function MissingSettingsScreen({ names }: { names: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.screen}>
      <Text role="heading" style={[styles.text, styles.title]}>
        Shaddah is not configured
      </Text>
      <Text style={styles.text}>Set these environment variables and build again:</Text>
      <Text selectable style={styles.text}>
        {names.join('\n')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    backgroundColor: colors.background,
  },
  text: { ...COLUMN_STYLE, color: colors.text, fontSize: 15 },
  title: { fontSize: 22, fontWeight: '700' },
}));
