import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

import { MODAL_ANIMATION } from './animation';
import { recoverLostFocus } from './keyboardFocus';
import type { SheetModalProps } from './sheetModalProps';

/** Lets a sheet tell the sheet that opened it that it is covered. */
const CoverContext = createContext<(isCovered: boolean) => void>(() => undefined);

export function SheetModal({
  label,
  children,
  ...modalProps
}: SheetModalProps): ReactElement | null {
  const setIsParentCovered = useContext(CoverContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    setIsParentCovered(true);
    return () => setIsParentCovered(false);
  }, [setIsParentCovered]);
  // The timer runs after the modal has tried to refocus its opener, which may be gone.
  useEffect(() => () => void setTimeout(recoverLostFocus), []);

  // A modal would otherwise cover the screen that a link or a notification opens.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      aria-label={label}
      // Android itself hides a covered dialog from TalkBack.
      aria-hidden={Platform.OS === 'web' && isCovered}
      {...modalProps}
    >
      <CoverContext value={setIsCovered}>{children}</CoverContext>
    </Modal>
  );
}
