import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE, Text, TOUCH_TARGET, Touchable } from '@msd/ui';

import { messageOf } from '../forms/useAttempt';

const MESSAGE_MS = 7000;

interface ToastProps {
  children: string;
  action?: { label: string; onPress: () => void };
}

/** A message at the foot of the screen, for as long as it is rendered. */
export function Toast({ children, action }: ToastProps): ReactElement {
  const { inverseSurface, inverseOnSurface, inversePrimary } = useTheme().colors;
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.toast, { bottom: bottom + SPACE.lg, backgroundColor: inverseSurface }]}
    >
      <Text style={[styles.message, { color: inverseOnSurface }]}>{children}</Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="strong" style={{ color: inversePrimary }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

type Report = (task: Promise<unknown>, doneMessage?: string) => void;

const ReportContext = createContext<Report>(() => undefined);

/** For an action with no form of its own: shows why the task failed, or `doneMessage` once it is done. */
export const useReport = (): Report => useContext(ReportContext);

export function ReportProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string>();
  const report = useCallback<Report>(
    (task, doneMessage) => void task.then(() => doneMessage, messageOf).then(setMessage),
    [],
  );
  useEffect(() => {
    const timer = message === undefined ? undefined : setTimeout(() => setMessage(undefined), MESSAGE_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <ReportContext value={report}>
      {children}
      {message !== undefined && <Toast>{message}</Toast>}
    </ReportContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: 440,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
