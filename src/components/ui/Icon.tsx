import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../i18n/locale';

export type IconSource = LucideIcon;

const MIRRORED_ICONS = [ArrowLeft, ArrowRight, ChevronLeft, ChevronRight, LogOut, Send, Undo2];

interface IconProps {
  source: IconSource;
  /** A value from `useColors`. */
  color: string;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. Those that point along the reading direction are mirrored in Arabic. */
export const Icon = memo(function Icon({
  source: Source,
  color,
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const isMirrored = useLocale().direction === 'rtl' && MIRRORED_ICONS.includes(Source);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Source color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
