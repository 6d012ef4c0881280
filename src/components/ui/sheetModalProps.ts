import type { ReactNode } from 'react';

export interface SheetModalProps {
  /** The accessible name. */
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}
