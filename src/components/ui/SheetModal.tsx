import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { MODAL_ANIMATION } from './animation';
import type { SheetModalProps } from './sheetModalProps';

export function SheetModal({ label, ...modalProps }: SheetModalProps): ReactElement | null {
  // A modal would otherwise cover the screen that a link or a notification opens.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      aria-label={label}
      {...modalProps}
    />
  );
}
