import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useSessionPhase } from '@msd/state';

import { LockScreen } from './LockScreen';

/** Hides the screens and their dialogs while locked, but keeps them, so that unlocking finds all as it was left. */
export function Lock({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useSessionPhase() === 'locked';
  const [wasOpened, setWasOpened] = useState(false);
  if (!isLocked && !wasOpened) setWasOpened(true);
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        {wasOpened && <Portal.Host>{children}</Portal.Host>}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // A device drops the views under `display: none`, and their scroll positions with them.
  hidden: Platform.select({ web: { display: 'none' }, default: { opacity: 0, pointerEvents: 'none' } }),
});
