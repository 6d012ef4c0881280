import { useState } from 'react';

import { playLongPressHaptic } from '../services/haptics';

export interface DragState {
  isDragging: boolean;
  /** Also plays the long-press haptic. */
  beginDrag: () => void;
  endDrag: () => void;
}

export function useDragState(): DragState {
  const [isDragging, setIsDragging] = useState(false);
  return {
    isDragging,
    beginDrag() {
      setIsDragging(true);
      playLongPressHaptic();
    },
    endDrag: () => setIsDragging(false),
  };
}
