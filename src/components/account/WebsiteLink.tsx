import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { SPACING, useColors } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** Opens `address`, which has no scheme, in the browser. */
export function WebsiteLink({ address }: { address: string }): ReactElement {
  const colors = useColors();
  const { openUrl } = useSystemLinks();
  return (
    <Touchable role="link" onPress={() => openUrl(`https://${address}`)} style={styles.link}>
      <Icon source={ExternalLink} color={colors.primary} size={16} />
      <Text variant="label" color="primary" style={styles.label}>
        {address}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1, minWidth: 0 },
});
