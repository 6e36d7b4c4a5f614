import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState, Modal, Pressable, StyleSheet } from 'react-native';

import { useColors } from '../theme/themes';

interface OverlayProps {
  label: string;
  dimmed?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Holds the focus above the screen, and closes on a tap outside, Escape or Android's back button. */
export function Overlay({ label, dimmed, onDismiss, children }: OverlayProps): ReactElement {
  const colors = useColors();
  // A system modal would lie above the lock screen, so it closes when the app is left.
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && dismiss());
    return () => subscription.remove();
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onDismiss}
        style={[styles.backdrop, dimmed && { backgroundColor: colors.scrim }]}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});
