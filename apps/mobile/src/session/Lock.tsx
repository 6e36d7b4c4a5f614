import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useSessionPhase } from '@msd/state';

import { HIDDEN } from '../device/hidden';
import { useIsPutAway } from '../device/useIsPutAway';

import { LockScreen } from './LockScreen';

/** Hides the screens and their dialogs while locked, but keeps them, so that unlocking finds all as it was left. */
export function Lock({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useSessionPhase() === 'locked';
  const isPutAway = useIsPutAway();
  const [wasOpened, setWasOpened] = useState(false);
  if (!isLocked && !wasOpened) setWasOpened(true);
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, (isLocked || isPutAway) && HIDDEN]}>
        {wasOpened && <Portal.Host>{children}</Portal.Host>}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
