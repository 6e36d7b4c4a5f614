import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { DialogLayerProps } from './DialogLayer.types';
import { useBackButton } from './useBackButton';

/** Above the screens but, unlike a system modal, under the lock. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  useBackButton(onDismiss);
  return (
    <Portal>
      <View role="dialog" aria-label={label} aria-modal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
