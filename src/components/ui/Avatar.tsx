import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasLetters } from '../../../domain/text/direction';
import { createStyles, RADIUS } from '../../theme';
import { Text } from './Text';

const LARGE_AVATAR_SIZE = 56;

/** Two Arabic initials would join into a word, so an Arabic name gets one. */
function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .slice(0, hasLetters(name, 'rtl') ? 1 : 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  isOnHero?: boolean;
}

export function Avatar({ name, size = 40, isOnHero = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, isOnHero && styles.hero, { minWidth: size, minHeight: size }]}
    >
      <Text
        variant={size >= LARGE_AVATAR_SIZE ? 'title' : 'label'}
        color={isOnHero ? 'onHero' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primaryTint,
  },
  hero: { backgroundColor: colors.heroBorder, borderWidth: 1, borderColor: colors.heroBorder },
}));
