import AudioLines from 'lucide-react-native/icons/audio-lines';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Merge from 'lucide-react-native/icons/merge';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Speech from 'lucide-react-native/icons/speech';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import type { FamilyId } from '../../../domain/tajweed/syllabus';
import type { IconSource } from '../ui';

export const FAMILY_ICONS: Record<FamilyId, IconSource> = {
  letters: Speech,
  noon: CircleDot,
  meem: AudioLines,
  'lam-ra': SunMoon,
  madd: MoveHorizontal,
  mergers: Merge,
  stopping: CirclePause,
};
