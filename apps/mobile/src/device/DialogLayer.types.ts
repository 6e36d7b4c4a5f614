import type { ReactNode } from 'react';

export interface DialogLayerProps {
  label: string;
  /** Escape, or Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}
